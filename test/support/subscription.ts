import { createBillingFake } from '../../dev/billing-fake';
import { refreshEntitlement } from '../../src/stores/subscription/entitlementStore';
import { openTestApp } from './testApp';
import { createMemoryStorage, createTestServices } from './testServices';

/** The app on a phone whose store account has never bought anything. */
export function openUnsubscribedApp() {
  const services = createTestServices();
  return openTestApp({ ...services, billing: createBillingFake(services.clock, createMemoryStorage()) });
}

/** The app with a cached monthly subscription, which is due on 7 February 2027 at 10:00. */
export async function openMonthlySubscribersApp() {
  const app = await openUnsubscribedApp();
  await app.services.billing.sellOutsideTheApp('monthly');
  await refreshEntitlement(app);
  return app;
}
