import {useMutation, useQueryClient} from '@tanstack/react-query';
import {apiClient} from './client';
import {eventKeys} from './events';
import {usePagedQuery} from './paging';
import type {GalleryPhoto} from './schema';

const PAGE_SIZE = 60;

export const useGallery = (eventId: string) =>
  usePagedQuery<GalleryPhoto>({
    queryKey: eventKeys.gallery(eventId),
    path: `/events/${eventId}/gallery`,
    params: {limit: PAGE_SIZE},
  });

/** Settles once the gallery has reloaded. */
const useGalleryMutation = (
  eventId: string,
  mutationFn: (id: string) => Promise<unknown>,
) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: eventKeys.gallery(eventId)}),
  });
};

export const useAddGalleryPhoto = (eventId: string) =>
  useGalleryMutation(eventId, mediaKey =>
    apiClient.post(
      `/events/${eventId}/gallery`,
      {mediaKey},
      {isIdempotent: true},
    ),
  );

export const useRemoveGalleryPhoto = (eventId: string) =>
  useGalleryMutation(eventId, photoId =>
    apiClient.delete(`/gallery/${photoId}`),
  );

export const useRequestPhotoReview = (eventId: string) =>
  useGalleryMutation(eventId, photoId =>
    apiClient.post(`/gallery/${photoId}/review-request`),
  );
