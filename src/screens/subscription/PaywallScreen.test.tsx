import { fireEvent, screen } from '@testing-library/react-native';
import { launch, meanwhile, settle, tap, wait } from '../../../test/support/screens';
import { openMonthlySubscribersApp, openUnsubscribedApp } from '../../../test/support/subscription';
import { paywall } from '../../../test/support/subscriptionScreens';
import { changePreferences } from '../../stores/preferencesStore';
import { isSubscribed } from '../../stores/subscription/entitlementStore';

const retryMessage = () => screen.queryByText(/^Mağazaya ulaşılamadı/);

async function openPaywall(switches = {}) {
  const { services } = await openUnsubscribedApp();
  Object.assign(services.billing.switches, switches);
  const app = await launch(services);
  await tap('Ayarlar');
  await tap(/^Mutabık Pro/);
  return { app, billing: services.billing };
}

/** Keeps the store's sheet open until the returned function pays in it. */
function holdSheetOpen(billing) {
  const { purchase } = billing;
  let pay;
  const paid = new Promise((resolve) => (pay = resolve));
  billing.purchase = jest.fn((productId) => paid.then(() => purchase(productId)));
  return () => meanwhile(pay);
}

describe('the offer', () => {
  test('has both plans at the store’s prices, with the yearly one chosen', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: /Yıllık.*₺2\.999,99/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Aylık.*₺299,99/ })).not.toBeChecked();
  });

  test('says what the chosen plan will charge, and how it renews', async () => {
    await openPaywall();

    await tap(/^Aylık/);

    expect(screen.getByText('Ayda ₺299,99 · otomatik yenilenir')).toBeOnTheScreen();
    expect(screen.getByText(/App Store hesabınızdan alınır.*24 saat önce/)).toBeOnTheScreen();
  });

  test.each([
    ['Kullanım koşulları', 'İptal ve iade'],
    ['Gizlilik bildirimi', 'Saklama ve silme'],
  ])('leads to “%s”, also offline', async (title, heading) => {
    await openPaywall({ offline: true });

    await tap(title);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('is a spinner for 15 seconds when the store is slow, and then a retry message', async () => {
    await openPaywall({ slow: true });

    await wait(14_900);
    expect(screen.getByText('Fiyatlar mağazadan alınıyor…')).toBeOnTheScreen();
    await wait(100);
    expect(retryMessage()).toBeOnTheScreen();
  });

  test('comes with a retry once the store is back', async () => {
    const { billing } = await openPaywall({ offline: true });
    billing.switches.offline = false;

    await tap('Yeniden dene');

    expect(screen.getByText('₺299,99')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('buys the chosen plan and closes the Paywall', async () => {
    await openPaywall();

    await tap(/^Aylık/);
    await tap('Abone ol');

    expect(screen.getByText('Aylık plan Dönem sonu 07.02.2027')).toBeOnTheScreen();
  });

  test.each(['refused', 'cancelled', 'pending'])(
    'that is %s stays on the Paywall, unsubscribed',
    async (purchase) => {
      const { app } = await openPaywall({ purchase });

      await tap('Abone ol');

      expect(paywall()).toBeOnTheScreen();
      expect(isSubscribed(app)).toBe(false);
    },
  );

  test.each([
    ['refused', /^Mağaza satın almayı onaylamadı/],
    ['pending', /^Ödemeniz onay bekliyor/],
  ])('that is %s says so', async (purchase, message) => {
    await openPaywall({ purchase });

    await tap('Abone ol');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('that was pending closes the Paywall when it is approved', async () => {
    const { billing } = await openPaywall({ purchase: 'pending' });
    await tap('Abone ol');

    await meanwhile(() => billing.sellOutsideTheApp('yearly'));

    expect(paywall()).not.toBeOnTheScreen();
  });

  test('of a plan that is on hold points to the store’s page', async () => {
    const { billing } = await openPaywall();
    billing.purchase = async () => ({ outcome: 'notActive' });
    billing.openSubscriptionPage = jest.fn();

    await tap('Abone ol');
    await tap('Aboneliği yönet');

    expect(billing.openSubscriptionPage).toHaveBeenCalled();
  });

  test('is made once for a double tap', async () => {
    const { billing } = await openPaywall();
    holdSheetOpen(billing);
    const button = screen.getByRole('button', { name: 'Abone ol' });

    fireEvent.press(button);
    fireEvent.press(button);
    await settle();

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('is not offered to an account that has meanwhile bought the other plan', async () => {
    const { billing } = await openPaywall();
    await billing.purchase('app.mutabik.pro.monthly');

    await tap('Abone ol');

    expect(screen.getByText(/^Aylık plan/)).toBeOnTheScreen();
  });

  test('gives the retry message after 15 seconds if the store is too slow to open its sheet', async () => {
    const { billing } = await openPaywall();
    billing.switches.slow = true;

    await tap('Abone ol');
    await wait(15_000);

    expect(retryMessage()).toBeOnTheScreen();
  });

  test('gives the retry message if the network fails in the sheet', async () => {
    const { billing } = await openPaywall();
    const pay = holdSheetOpen(billing);
    await tap('Abone ol');

    billing.switches.offline = true;
    await pay();

    expect(retryMessage()).toBeOnTheScreen();
  });

  test('opens no sheet once the Paywall has been closed', async () => {
    const { billing } = await openPaywall();
    const entitlement = await billing.getEntitlement();
    billing.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 5000, entitlement));
    holdSheetOpen(billing);

    await tap('Abone ol');
    await tap('Kapat');
    await wait(5000);

    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('is not cut off while the mediator spends two minutes in the sheet', async () => {
    const { billing } = await openPaywall();
    const pay = holdSheetOpen(billing);
    await tap('Abone ol');

    await wait(120_000);
    expect(retryMessage()).not.toBeOnTheScreen();
    await pay();

    expect(screen.getByText('Mutabık Pro aboneliğiniz etkin.')).toBeOnTheScreen();
  });

  test('does not lock the app, though Android reports the sheet as leaving it', async () => {
    const { app, billing } = await openPaywall();
    const { lifecycle, phoneLock } = app.services;
    await meanwhile(() => changePreferences(app, { appLock: true }));
    jest.spyOn(phoneLock, 'recognisesOwner');
    holdSheetOpen(billing);
    await tap('Abone ol');

    await meanwhile(() => lifecycle.become('background'));
    await meanwhile(() => lifecycle.become('active'));

    expect(phoneLock.recognisesOwner).not.toHaveBeenCalled();
  });
});

describe('a restore', () => {
  const nothingFound = () => screen.queryByText(/^Bu mağaza hesabında etkin abonelik bulunamadı/);

  test('that finds a subscription closes the Paywall', async () => {
    const { billing } = await openPaywall();
    const subscriber = await openMonthlySubscribersApp();
    billing.restore = subscriber.services.billing.restore;

    await tap('Satın alımları geri yükle');

    expect(paywall()).not.toBeOnTheScreen();
  });

  test('that finds nothing says so', async () => {
    await openPaywall();

    await tap('Satın alımları geri yükle');

    expect(nothingFound()).toBeOnTheScreen();
  });

  test('that is left at the store’s sign-in does not claim to have found nothing', async () => {
    const { billing } = await openPaywall();
    billing.restore = async () => null;

    await tap('Satın alımları geri yükle');

    expect(nothingFound()).not.toBeOnTheScreen();
  });

  test('is not begun during a purchase', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'restore');
    holdSheetOpen(billing);
    await tap('Abone ol');

    await tap('Satın alımları geri yükle');

    expect(billing.restore).not.toHaveBeenCalled();
  });
});
