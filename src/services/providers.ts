import type {NotificationContent} from './notifications';

export type Plan = 'monthly' | 'yearly';

export interface Product {
  plan: Plan;
  price: number;
  currencyCode: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** A store's in-app purchases. Methods reject when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves after the receipt listener has finished with the receipt. */
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>;
  /** Passes every earlier receipt to the listener, then resolves. */
  restorePurchases(): Promise<void>;
  /**
   * A receipt counts as delivered once the listener resolves. Returns a
   * function that removes the listener.
   */
  onReceipt(listener: (receipt: string) => Promise<void>): () => void;
}

export interface PushService {
  /** Resolves to the token that the server's PushSender addresses. */
  registerDevice(): Promise<string>;
  /** Returns a function that removes the listener. */
  onMessage(listener: (message: NotificationContent) => void): () => void;
}

/** Vendor integrations. The app works without either. */
export interface Providers {
  billing?: Billing;
  push?: PushService;
}
