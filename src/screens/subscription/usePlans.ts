import { useCallback, useEffect, useState } from 'react';
import type { SubscriptionPlan } from '../../domain/subscriptionPlan';
import { useApp } from '../../stores/appCore';
import { refreshEntitlement } from '../../stores/subscription/entitlementStore';
import { loadPlans } from '../../stores/subscription/subscriptionActions';

/** `plans` is empty while they load, and when they could not be had. */
export function usePlans() {
  const app = useApp();
  const [plans, setPlans] = useState<SubscriptionPlan[]>([]);
  const [loading, setLoading] = useState(true);

  const load = useCallback(async () => {
    setLoading(true);
    // A subscriber who is here only for having been offline is let through as soon as the store answers.
    void refreshEntitlement(app);
    setPlans((await loadPlans(app)) ?? []);
    setLoading(false);
  }, [app]);

  useEffect(() => void load(), [load]);

  return { plans, loading, retry: load };
}
