import { setImmediate as nextTurn } from 'node:timers/promises';
import { openMonthlySubscribersApp, openUnsubscribedApp } from '../../../test/support/subscription';
import { openTestApp } from '../../../test/support/testApp';
import { toDate } from '../../domain/day';
import { notEntitled } from '../../domain/entitlement';
import { followEntitlement, isSubscribed, refreshEntitlement } from './entitlementStore';
import { buyPlan } from './subscriptionActions';

async function buyYearly(app) {
  const [yearly] = await app.services.billing.getPlans();
  return buyPlan(app, yearly, () => true);
}

test('after a restart the subscription is known before the store is asked', async () => {
  const { services } = await openMonthlySubscribersApp();

  expect(isSubscribed(await openTestApp(services))).toBe(true);
});

test('a store that cannot be reached takes nothing away', async () => {
  const app = await openMonthlySubscribersApp();
  app.services.billing.switches.offline = true;

  expect(await refreshEntitlement(app)).toBe(false);
  expect(isSubscribed(app)).toBe(true);
});

test('when the store says that it has ended, it has, though the cached date is ahead', async () => {
  const app = await openMonthlySubscribersApp();
  app.services.billing.switches.expired = true;

  await refreshEntitlement(app);

  expect(isSubscribed(app)).toBe(false);
  expect(isSubscribed(await openTestApp(app.services))).toBe(false);
});

test('a renewal is picked up on returning to the app', async () => {
  const app = await openMonthlySubscribersApp();
  followEntitlement(app);
  await nextTurn();
  app.services.clock.set(toDate('2027-02-20'));
  expect(isSubscribed(app)).toBe(false);

  app.services.lifecycle.become('active');
  await nextTurn();

  expect(isSubscribed(app)).toBe(true);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const app = await openUnsubscribedApp();
  let answer;
  jest
    .spyOn(app.services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const slowQuestion = refreshEntitlement(app);
  await buyYearly(app);

  answer(notEntitled(app.services.clock.now()));
  await slowQuestion;

  expect(isSubscribed(app)).toBe(true);
});

test('a buyer with a full disk is subscribed all the same', async () => {
  const app = await openUnsubscribedApp();
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  expect(await buyYearly(app)).toBe('subscribed');
  expect(isSubscribed(app)).toBe(true);
});

test.each(['{"active":tr', '{"active":true}', '7'])(
  'the damaged cache %s neither stops the app nor opens the gate',
  async (cache) => {
    const { services } = await openUnsubscribedApp();
    await services.storage.setItem('entitlement', cache);

    expect(isSubscribed(await openTestApp(services))).toBe(false);
  },
);
