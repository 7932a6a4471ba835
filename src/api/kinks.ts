import {useQuery} from '@tanstack/react-query';
import {fetchJson} from './client';
import type {PageKinkResponse} from './schema';

const fetchKinks = async () =>
  (await fetchJson<PageKinkResponse>('/kinks')).items;

export const useKinks = () =>
  useQuery({
    queryKey: ['kinks'],
    queryFn: fetchKinks,
    staleTime: 60 * 60 * 1000,
    meta: {isPersisted: true},
  });
