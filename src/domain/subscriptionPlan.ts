import { addMonths } from 'date-fns/addMonths';

/** In the order that the Paywall offers them. */
export const PLAN_PERIODS = ['yearly', 'monthly'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanPeriod, string> = {
  yearly: 'app.mutabik.pro.yearly',
  monthly: 'app.mutabik.pro.monthly',
};

const MONTHS: Record<PlanPeriod, number> = { yearly: 12, monthly: 1 };

export interface SubscriptionPlan {
  productId: string;
  period: PlanPeriod;
  /** As the store writes it. */
  price: string;
}

export function periodOfProduct(productId: string): PlanPeriod {
  return productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
}

/** When a subscription that has renewed on time ever since `start` is next due. */
export function nextRenewal(start: Date, period: PlanPeriod, now: Date): Date {
  // Each is counted from the start, or one February would move a renewal on the 31st to the 28th for good.
  let months = MONTHS[period];
  while (addMonths(start, months) <= now) months += MONTHS[period];
  return addMonths(start, months);
}
