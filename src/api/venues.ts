import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import {usePagedQuery} from './paging';
import type {NearbyVenue, operations, VenueDetail, VenueInput} from './schema';

type VenueSearch = operations['list_venues']['parameters']['query'];

const suggestVenue = async (body: VenueInput): Promise<VenueDetail> =>
  (await apiClient.post<VenueDetail>('/venues', body)).data;

const getVenueKey = (venueId: string) => ['venues', 'detail', venueId];

export const useVenues = (search: VenueSearch, isEnabled = true) =>
  usePagedQuery<NearbyVenue>({
    queryKey: ['venues', 'list', search],
    path: '/venues',
    params: search,
    isEnabled,
  });

export const useVenue = (venueId: string) =>
  useQuery({
    queryKey: getVenueKey(venueId),
    queryFn: () => fetchJson<VenueDetail>(`/venues/${venueId}`),
  });

export const useSuggestVenue = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: suggestVenue,
    onSuccess: venue => queryClient.setQueryData(getVenueKey(venue.id), venue),
  });
};
