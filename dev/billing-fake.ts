import { entitledUntil, notEntitled, type Entitlement } from '../src/domain/entitlement';
import {
  nextRenewal,
  periodOfProduct,
  PRODUCT_IDS,
  type PlanPeriod,
  type SubscriptionPlan,
} from '../src/domain/subscriptionPlan';
import type { Billing } from '../src/services/billing';
import type { Clock } from '../src/services/clock';
import type { Storage } from '../src/services/storage';
import { Refusal } from '../src/stores/describeFailure';

export interface BillingSwitches {
  purchase: 'succeeds' | 'refused' | 'cancelled' | 'pending';
  offline: boolean;
  /** The store says that the subscription has ended. Buying again turns this off. */
  expired: boolean;
  /** Each answer takes longer than the Paywall waits. */
  slow: boolean;
}

interface BillingFake extends Billing {
  switches: BillingSwitches;
  /** As when a pending payment is approved, or the plan is bought on another phone. */
  sellOutsideTheApp(period: PlanPeriod): Promise<void>;
}

interface Sale {
  period: PlanPeriod;
  soldAt: number;
}

const PLANS: SubscriptionPlan[] = [
  { productId: PRODUCT_IDS.yearly, period: 'yearly', price: '₺2.999,99' },
  { productId: PRODUCT_IDS.monthly, period: 'monthly', price: '₺299,99' },
];
const SLOW_ANSWER_MS = 20_000;
const SALE_KEY = 'billingFake.sale';

/** A store with invented prices, whose subscription renews by `clock`. `account` keeps the sale across a reload. */
export function createBillingFake(clock: Clock, account: Storage): BillingFake {
  const switches: BillingSwitches = { purchase: 'succeeds', offline: false, expired: false, slow: false };
  const listeners = new Set<() => void>();

  async function reachStore() {
    if (switches.slow) await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    if (switches.offline) throw new Error('The fake store is offline');
  }

  function sell(period: PlanPeriod) {
    const sale: Sale = { period, soldAt: clock.now().getTime() };
    switches.expired = false;
    return account.setItem(SALE_KEY, JSON.stringify(sale));
  }

  async function readAccount(): Promise<Entitlement> {
    const stored = await account.getItem(SALE_KEY);
    const now = clock.now();
    if (!stored || switches.expired) return notEntitled(now);
    const { period, soldAt } = JSON.parse(stored) as Sale;
    return entitledUntil(nextRenewal(new Date(soldAt), period, now), PRODUCT_IDS[period], now);
  }

  return {
    store: 'appStore',
    switches,
    getPlans: () => reachStore().then(() => PLANS),
    getEntitlement: () => reachStore().then(readAccount),
    restore: () => reachStore().then(readAccount),

    async purchase(productId) {
      await reachStore();
      if (switches.purchase !== 'succeeds') return { outcome: switches.purchase };
      await sell(periodOfProduct(productId));
      return { outcome: 'subscribed', entitlement: await readAccount() };
    },

    async sellOutsideTheApp(period) {
      await sell(period);
      listeners.forEach((listener) => listener());
    },

    onPurchasesChanged(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async openSubscriptionPage() {
      throw new Refusal('Sahte mağazanın abonelik sayfası yok. Geliştirici panelini kullanın.');
    },
  };
}
