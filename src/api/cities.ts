import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {Bounds, Coordinates} from '../services/location';
import {fetchJson} from './client';
import type {CityResponse, PageCityLabel, PageCityResponse} from './schema';

const fetchSuggestions = async (query: string) =>
  (await fetchJson<PageCityResponse>('/cities', {query})).items;

const fetchCityLabels = async (bounds: Bounds) =>
  (await fetchJson<PageCityLabel>('/discover/city-labels', bounds)).items;

export const fetchNearestCity = ({lat, lng}: Coordinates) =>
  fetchJson<CityResponse>('/cities/nearest', {lat, lng});

export const useCitySuggestions = (query: string) =>
  useQuery({
    queryKey: ['cities', 'suggestions', query],
    queryFn: () => fetchSuggestions(query),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

/** The largest cities first. */
export const useCitiesInBounds = (bounds: Bounds) =>
  useQuery({
    queryKey: ['cities', 'bounds', bounds],
    queryFn: () => fetchCityLabels(bounds),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
