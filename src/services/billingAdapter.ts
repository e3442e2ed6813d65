import { max } from 'date-fns/max';
import { Linking, Platform } from 'react-native';
import type { StoreAnswer, StoreBilling, StorePurchase } from '../../modules/store-billing';
import { entitledUntil, notEntitled, type Entitlement } from '../domain/entitlement';
import { nextRenewal, PLAN_PERIODS, PRODUCT_IDS } from '../domain/subscriptionPlan';
import type { Billing, PurchaseResult } from './billing';
import type { Clock } from './clock';

const SUBSCRIPTION_PAGES = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Google Play's `BillingResponseCode`. */
const PLAY = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
};

const OWNED: StoreAnswer[] = ['success', PLAY.ok, PLAY.itemAlreadyOwned];
const CANCELLED: StoreAnswer[] = ['userCancelled', PLAY.userCanceled];
const UNREACHABLE: StoreAnswer[] = [
  'networkError',
  PLAY.networkError,
  PLAY.serviceUnavailable,
  PLAY.serviceDisconnected,
];

const isPending = ({ state }: StorePurchase) => state === 'pending';

function entitlementOf(purchases: StorePurchase[], now: Date): Entitlement {
  for (const period of PLAN_PERIODS) {
    const paid = purchases.find(
      ({ productId, state }) => productId === PRODUCT_IDS[period] && state === 'paid',
    );
    if (!paid) continue;
    const expiry = paid.expiresAt ?? nextRenewal(new Date(paid.purchasedAt), period, now);
    // While the App Store retries a card it lists the subscription past its date, and the mediator is owed the service.
    return entitledUntil(max([expiry, now]), paid.productId, now);
  }
  return notEntitled(now);
}

/** Makes every decision about what StoreKit or Google Play reports. */
export function createBillingAdapter(native: StoreBilling, clock: Clock): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  const getProducts = () => native.getProducts(Object.values(PRODUCT_IDS));

  async function readPurchases(): Promise<StorePurchase[]> {
    const purchases = await native.getPurchases();
    // Google Play refunds a purchase left unfinished for three days. One that fails here is tried at the next reading.
    const unfinished = purchases.filter((purchase) => !purchase.finished && !isPending(purchase));
    void Promise.allSettled(unfinished.map(({ token }) => native.finish(token)));
    return purchases;
  }

  async function resultOf(answer: StoreAnswer): Promise<PurchaseResult> {
    if (UNREACHABLE.includes(answer)) throw new Error(`The store answered ${answer}`);
    if (CANCELLED.includes(answer)) return { outcome: 'cancelled' };
    if (answer === 'pending') return { outcome: 'pending' };
    if (!OWNED.includes(answer)) return { outcome: 'refused' };

    // Google Play also says "ok" of a purchase that is not paid for yet.
    const purchases = await readPurchases();
    const entitlement = entitlementOf(purchases, clock.now());
    if (entitlement.active) return { outcome: 'subscribed', entitlement };
    return { outcome: purchases.some(isPending) ? 'pending' : 'notActive' };
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await readPurchases();
    const now = clock.now();
    // With no network both stores list purchases from the phone's own copy, which has missed any renewal or ending.
    // Only a date still ahead speaks for itself. For the rest, asking for the products shows that the store is in reach.
    const isPaidAhead = purchases.some(
      ({ state, expiresAt = 0 }) => state === 'paid' && expiresAt > now.getTime(),
    );
    if (!isPaidAhead) await getProducts();
    return entitlementOf(purchases, now);
  }

  return {
    store,
    getEntitlement,

    async getPlans() {
      const products = await getProducts();
      const plans = PLAN_PERIODS.flatMap((period) => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
        return product ? [{ ...product, period }] : [];
      });
      if (plans.length === 0) throw new Error('The store lists neither plan');
      return plans;
    },

    async purchase(productId) {
      // Google Play would sell the other plan beside one that awaits payment, and charge for both.
      if ((await readPurchases()).some(isPending)) return { outcome: 'pending' };
      return resultOf(await native.purchase(productId));
    },

    async restore() {
      const answer = (await native.syncAccount?.()) ?? 'success';
      if (answer === 'userCancelled') return null;
      if (answer !== 'success') throw new Error(`The store answered ${answer}`);
      return getEntitlement();
    },

    onPurchasesChanged(listener) {
      const subscription = native.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },

    openSubscriptionPage: () => Linking.openURL(SUBSCRIPTION_PAGES[store]),
  };
}
