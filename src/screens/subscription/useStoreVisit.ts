import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { SubscriptionPlan } from '../../domain/subscriptionPlan';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { buyPlan, restorePurchases, type StoreOutcome } from '../../stores/subscription/subscriptionActions';

/** An outcome that leaves the mediator on the Paywall, and needs explaining. */
export type Setback = Exclude<StoreOutcome, 'subscribed' | 'cancelled'>;

type Errand = 'buying' | 'restoring';

/** Buying and restoring from the Paywall, one at a time. */
export function useStoreVisit() {
  const { t } = useTranslation();
  const app = useApp();
  const { isFocused } = useStackNavigation();
  const [errand, setErrand] = useState<Errand | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);

  async function run(next: Errand, visit: () => Promise<StoreOutcome>) {
    if (errand) return;
    setErrand(next);
    setSetback(null);
    const outcome = await visit();
    setErrand(null);
    if (outcome === 'subscribed' || outcome === 'cancelled') return;
    setSetback(outcome);
    if (isFocused()) AccessibilityInfo.announceForAccessibility(t(`subscription.outcome.${outcome}`));
  }

  return {
    errand,
    setback,
    buy: (plan: SubscriptionPlan) => run('buying', () => buyPlan(app, plan, isFocused)),
    restore: () => run('restoring', () => restorePurchases(app, isFocused)),
  };
}
