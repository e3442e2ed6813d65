import type { SubscriptionPlan } from '../../domain/subscriptionPlan';
import type { PurchaseResult } from '../../services/billing';
import type { AppCore } from '../appCore';
import { withoutLocking } from '../lock/lockStore';
import { createEntitlementStore, isSubscribed, refreshEntitlement } from './entitlementStore';

const PATIENCE_MS = 15_000;

type SheetResult = PurchaseResult | { outcome: 'nothingToRestore' };
export type StoreOutcome = SheetResult['outcome'] | 'unreachable';

/** Null if the store fails, or has not answered in time. */
function answerInTime<T>(question: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const giveUp = () => resolve(null);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    void question.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

export function loadPlans({ services }: AppCore): Promise<SubscriptionPlan[] | null> {
  return answerInTime(services.billing.getPlans());
}

/**
 * A person may take minutes in the store's sheet, so the time limit is on a question asked before it opens.
 * That question also keeps a subscriber from paying for a second plan.
 */
async function visitStore(
  app: AppCore,
  openSheet: () => Promise<SheetResult>,
  isStillWanted: () => boolean,
): Promise<StoreOutcome> {
  if (!(await answerInTime(refreshEntitlement(app)))) return 'unreachable';
  if (isSubscribed(app)) return 'subscribed';
  if (!isStillWanted()) return 'cancelled';

  const result = await withoutLocking(app, openSheet).catch(() => null);
  if (result?.outcome === 'subscribed')
    await app.store(createEntitlementStore).getState().accept(result.entitlement);
  return result?.outcome ?? 'unreachable';
}

/** `isStillWanted` keeps the sheet from opening over whatever the mediator has gone on to. */
export function buyPlan(
  app: AppCore,
  plan: SubscriptionPlan,
  isStillWanted: () => boolean,
): Promise<StoreOutcome> {
  return visitStore(app, () => app.services.billing.purchase(plan.productId), isStillWanted);
}

export function restorePurchases(app: AppCore, isStillWanted: () => boolean): Promise<StoreOutcome> {
  async function restore(): Promise<SheetResult> {
    const entitlement = await app.services.billing.restore();
    if (!entitlement) return { outcome: 'cancelled' };
    return entitlement.active ? { outcome: 'subscribed', entitlement } : { outcome: 'nothingToRestore' };
  }
  return visitStore(app, restore, isStillWanted);
}
