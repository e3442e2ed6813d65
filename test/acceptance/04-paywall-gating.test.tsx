import { screen } from '@testing-library/react-native';
import { shownTotal } from '../support/feeScreens';
import { fill, tap } from '../support/screens';
import { openUnsubscribedApp } from '../support/subscription';
import { launchAtDraft, paywall } from '../support/subscriptionScreens';

async function tapGenerateWithNoSubscription() {
  await launchAtDraft(await openUnsubscribedApp());
  await tap('Oluştur');
}

async function declineAndReturnToTheTabs() {
  await tapGenerateWithNoSubscription();
  await tap('Kapat');
  await tap('Geri');
  await tap('Geri');
}

test('with no subscription, Generate leads to the Paywall', async () => {
  await tapGenerateWithNoSubscription();

  expect(paywall()).toBeOnTheScreen();
});

test('the calendar still opens freely', async () => {
  await declineAndReturnToTheTabs();

  await tap('Takvim');

  expect(screen.getByText('Ocak 2027')).toBeOnTheScreen();
});

test('the fee calculator still opens freely, and calculates', async () => {
  await declineAndReturnToTheTabs();

  await tap('Ücret');
  await fill('Anlaşılan tutar', '100.000');

  expect(shownTotal()).toBe('14.400,00 TL');
});
