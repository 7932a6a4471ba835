import {useQuery} from '@tanstack/react-query';
import {publicClient} from './client';
import type {OperatorContact} from './schema';

const fetchOperator = async (): Promise<OperatorContact> =>
  (await publicClient.get<OperatorContact>('/operator')).data;

export const useOperator = () =>
  useQuery({
    queryKey: ['operator'],
    queryFn: fetchOperator,
    meta: {isPersisted: true},
  });
