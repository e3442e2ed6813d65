import type { Entitlement } from '../domain/entitlement';
import type { SubscriptionPlan } from '../domain/subscriptionPlan';

export type PurchaseResult =
  | { outcome: 'subscribed'; entitlement: Entitlement }
  /** `notActive`: the store says that the account has the plan, yet lists no subscription, as when it is on hold. */
  | { outcome: 'pending' | 'cancelled' | 'refused' | 'notActive' };

/** Each call rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<SubscriptionPlan[]>;
  /** Opens the store's own sheet, and answers when it has closed. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** May open the store's sign-in. Null if the mediator backs out of that. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
}

/** The phone's app store. */
export interface Billing extends BillingService {
  store: 'appStore' | 'googlePlay';
  /** Calls back on a renewal, a refund, a late approval or a purchase outside the app. Returns the way to stop. */
  onPurchasesChanged(listener: () => void): () => void;
  openSubscriptionPage(): Promise<unknown>;
}
