import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../services/context';
import type {Billing} from '../services/providers';
import {apiClient} from './client';
import {ownProfileKey, queryClient} from './queryClient';
import type {Membership, OwnProfile} from './schema';

const submitReceipt = async (receipt: string): Promise<void> => {
  const {data} = await apiClient.post<Membership>(
    '/billing/receipts',
    {receipt},
    {isIdempotent: true},
  );
  queryClient.setQueryData<OwnProfile>(
    ownProfileKey,
    profile => profile && {...profile, ...data},
  );
  // Guest lists, filters and the rank all depend on the membership.
  queryClient.invalidateQueries();
};

export const useProducts = (billing: Billing) =>
  useQuery({queryKey: ['products'], queryFn: () => billing.getProducts()});

/** Sends every receipt to the server, also renewals that arrive outside the paywall. */
export const useReceiptDelivery = (): void => {
  const {billing} = useServices().providers;
  useEffect(() => billing?.onReceipt(submitReceipt), [billing]);
};
