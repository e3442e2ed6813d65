import { Linking, Platform } from 'react-native';
import { toDate } from '../domain/day';
import { createBillingAdapter } from './billingAdapter';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() }, Platform: {} }));

const MONTHLY = 'app.mutabik.pro.monthly';
const YEARLY = 'app.mutabik.pro.yearly';
const NOW = toDate('2027-01-07');
const instant = (day) => toDate(day).toISOString();

const fromPlay = {
  token: 'token-1',
  productId: MONTHLY,
  state: 'paid',
  finished: true,
  purchasedAt: toDate('2026-10-20').getTime(),
};
const fromApple = { ...fromPlay, expiresAt: toDate('2027-01-25').getTime() };

function storeListing(...purchases) {
  const native = {
    getProducts: jest.fn(async () => [
      { productId: MONTHLY, price: '₺100,00' },
      { productId: YEARLY, price: '₺1.000,00' },
    ]),
    getPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(),
    finish: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
  return { native, billing: createBillingAdapter(native, { now: () => NOW }) };
}

function offlineStoreListing(...purchases) {
  const store = storeListing(...purchases);
  store.native.getProducts.mockRejectedValue(new Error('No network'));
  return store;
}

/** The sheet closes with `answer`, after which the store lists `purchases`. */
function storeWhoseSheetAnswers(answer, ...purchases) {
  const store = storeListing();
  store.native.purchase.mockImplementation(async () => {
    store.native.getPurchases.mockResolvedValue(purchases);
    return answer;
  });
  return store;
}

describe('plans', () => {
  test('carry the store’s own price strings, yearly first', async () => {
    expect(await storeListing().billing.getPlans()).toEqual([
      { productId: YEARLY, period: 'yearly', price: '₺1.000,00' },
      { productId: MONTHLY, period: 'monthly', price: '₺100,00' },
    ]);
  });

  test('leave out one that the store does not sell', async () => {
    const { native, billing } = storeListing();
    native.getProducts.mockResolvedValue([{ productId: MONTHLY, price: '₺100,00' }]);

    expect(await billing.getPlans()).toEqual([{ productId: MONTHLY, period: 'monthly', price: '₺100,00' }]);
  });

  test('fail when the store sells neither', async () => {
    const { native, billing } = storeListing();
    native.getProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('neither plan');
  });
});

describe('the entitlement', () => {
  test('runs to the App Store’s date', async () => {
    expect(await storeListing(fromApple).billing.getEntitlement()).toEqual({
      active: true,
      productId: MONTHLY,
      expiresAt: instant('2027-01-25'),
      lastVerified: instant('2027-01-07'),
    });
  });

  test.each([
    [MONTHLY, '2027-01-20'],
    [YEARLY, '2027-10-20'],
  ])('of %s on Google Play runs to the next anniversary of signing up, %s', async (productId, day) => {
    const { billing } = storeListing({ ...fromPlay, productId });

    expect((await billing.getEntitlement()).expiresAt).toBe(instant(day));
  });

  test('holds while the App Store lists it past its date, retrying the card', async () => {
    const { billing } = storeListing({ ...fromApple, expiresAt: toDate('2026-12-28').getTime() });

    expect(await billing.getEntitlement()).toMatchObject({ active: true, expiresAt: instant('2027-01-07') });
  });

  test.each([
    ['awaits payment', { state: 'pending' }],
    ['has ended', { state: 'ended' }],
    ['is of an unknown product', { productId: 'app.mutabik.other' }],
  ])('is not given for a purchase that %s', async (_case, fields) => {
    const { billing } = storeListing({ ...fromApple, ...fields });

    expect((await billing.getEntitlement()).active).toBe(false);
  });
});

describe('with no network', () => {
  test('an App Store date that is still ahead is believed', async () => {
    expect((await offlineStoreListing(fromApple).billing.getEntitlement()).active).toBe(true);
  });

  test('an empty list is not taken for an ending', async () => {
    await expect(offlineStoreListing().billing.getEntitlement()).rejects.toThrow('No network');
  });

  test('Google Play’s old copy is not taken for a renewal', async () => {
    await expect(offlineStoreListing(fromPlay).billing.getEntitlement()).rejects.toThrow('No network');
  });
});

describe('finishing', () => {
  test('is done for each unfinished purchase that does not await payment', async () => {
    const { native, billing } = storeListing(
      { ...fromPlay, token: 'bought outside the app', finished: false },
      { ...fromApple, token: 'last month’s renewal', state: 'ended', finished: false },
      { ...fromPlay, token: 'unpaid', state: 'pending', finished: false },
      { ...fromPlay, token: 'finished before' },
    );

    await billing.getEntitlement();

    expect(native.finish.mock.calls).toEqual([['bought outside the app'], ['last month’s renewal']]);
  });

  test('that fails does not cost the buyer the subscription', async () => {
    const { native, billing } = storeWhoseSheetAnswers(0, { ...fromPlay, finished: false });
    native.finish.mockRejectedValue(new Error('No network'));

    expect((await billing.purchase(MONTHLY)).outcome).toBe('subscribed');
    expect(native.finish).toHaveBeenCalledWith('token-1');
  });
});

describe('a purchase', () => {
  test.each([
    ['success', 'subscribed', 'success', [fromApple]],
    ['pending', 'pending', 'pending', []],
    ['userCancelled', 'cancelled', 'userCancelled', []],
    ['any other StoreKit error', 'refused', 'failed', []],
    ['OK', 'subscribed', 0, [fromPlay]],
    ['OK, unpaid', 'pending', 0, [{ ...fromPlay, state: 'pending' }]],
    ['USER_CANCELED', 'cancelled', 1, []],
    ['BILLING_UNAVAILABLE', 'refused', 3, []],
    ['ITEM_ALREADY_OWNED', 'subscribed', 7, [fromPlay]],
    ['ITEM_ALREADY_OWNED, on hold', 'notActive', 7, []],
  ])('that ends in %s is %s', async (_name, outcome, answer, purchases) => {
    const { billing } = storeWhoseSheetAnswers(answer, ...purchases);

    expect((await billing.purchase(MONTHLY)).outcome).toBe(outcome);
  });

  test.each(['networkError', -1, 2, 12])('that ends in %s did not reach the store', async (answer) => {
    await expect(storeWhoseSheetAnswers(answer).billing.purchase(MONTHLY)).rejects.toThrow(
      'The store answered',
    );
  });

  test('is not begun beside one that awaits payment', async () => {
    const { native, billing } = storeListing({ ...fromPlay, state: 'pending' });

    expect(await billing.purchase(YEARLY)).toEqual({ outcome: 'pending' });
    expect(native.purchase).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  test('on Google Play reads the purchases again', async () => {
    expect((await storeListing(fromPlay).billing.restore()).active).toBe(true);
  });

  test('on the App Store reads them after signing in', async () => {
    const { native, billing } = storeListing();
    native.syncAccount = async () => {
      native.getPurchases.mockResolvedValue([fromApple]);
      return 'success';
    };

    expect((await billing.restore()).active).toBe(true);
  });

  test('has no answer when the mediator backs out of signing in', async () => {
    const { native, billing } = storeListing();
    native.syncAccount = async () => 'userCancelled';

    expect(await billing.restore()).toBeNull();
  });

  test('does not take a failed sign-in for an account with no purchases', async () => {
    const { native, billing } = storeListing();
    native.syncAccount = async () => 'failed';

    await expect(billing.restore()).rejects.toThrow('The store answered failed');
  });
});

test('the store’s news is listened to until that is stopped', () => {
  const { native, billing } = storeListing();
  const [listener, remove] = [jest.fn(), jest.fn()];
  native.addListener.mockReturnValue({ remove });

  const stop = billing.onPurchasesChanged(listener);
  stop();

  expect(native.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalled();
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('on %s the subscription page is %s', async (platform, page) => {
  Platform.OS = platform;

  await storeListing().billing.openSubscriptionPage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(page);
});
