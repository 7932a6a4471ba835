import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as createId} from 'uuid';
import type {Billing} from '../src/services/providers';

// Stands for the store account, which outlives a sign-out of the app.
const RECEIPT_KEY = 'fakeStore.receipt';

const listeners = new Set<(receipt: string) => Promise<void>>();

const deliverReceipt = async (receipt: string): Promise<void> => {
  await Promise.all([...listeners].map(listener => listener(receipt)));
};

/** Grants every purchase, with a receipt that the dev server accepts. */
export const fakeBilling: Billing = {
  getProducts: async () => [
    {plan: 'yearly', price: 59.99, currencyCode: 'EUR'},
    {plan: 'monthly', price: 7.99, currencyCode: 'EUR'},
  ],
  purchasePlan: async plan => {
    const receipt = JSON.stringify({
      subscriptionId: createId(),
      kind: plan,
      occurredAt: new Date(),
    });
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    await deliverReceipt(receipt);
    return 'purchased';
  },
  restorePurchases: async () => {
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    if (receipt) {
      await deliverReceipt(receipt);
    }
  },
  onReceipt: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
