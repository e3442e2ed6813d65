import { screen } from '@testing-library/react-native';
import { launch, tap } from '../../../test/support/screens';
import { openMonthlySubscribersApp, openUnsubscribedApp } from '../../../test/support/subscription';
import { toDate } from '../../domain/day';

async function openSettings({ services }) {
  await launch(services);
  await tap('Ayarlar');
  return services.billing;
}

test('a newcomer is told that they have no subscription', async () => {
  await openSettings(await openUnsubscribedApp());

  expect(screen.getByText(/^Aboneliğiniz yok/)).toBeOnTheScreen();
});

test.each([
  ['2027-01-20', {}, 'Aylık plan Dönem sonu 07.02.2027'],
  ['2027-02-08', {}, 'Aylık plan Dönem sonu 07.03.2027'],
  ['2027-02-08', { offline: true }, 'Yenileme doğrulanamadı. Ek sürenin sonu: 10.02.2027 10:00'],
  ['2027-02-11', { offline: true }, '07.02.2027 tarihli yenileme doğrulanamadı. İnternete bağlanın.'],
  ['2027-01-20', { expired: true }, 'Aboneliğiniz sona erdi. Oluşturduğunuz belgeler sizde kalır.'],
])('on %s, with the store’s switches at %j, a subscriber reads “%s”', async (day, switches, status) => {
  const phone = await openMonthlySubscribersApp();
  phone.services.clock.set(toDate(day));
  Object.assign(phone.services.billing.switches, switches);

  await openSettings(phone);

  expect(screen.getByText(status)).toBeOnTheScreen();
});

test('on Google Play the date is called an estimate', async () => {
  const phone = await openMonthlySubscribersApp();
  phone.services.billing.store = 'googlePlay';

  await openSettings(phone);

  expect(screen.getByText('Aylık plan Tahminî dönem sonu 07.02.2027')).toBeOnTheScreen();
});

test('restoring finds a plan that was bought on another phone', async () => {
  const billing = await openSettings(await openUnsubscribedApp());
  await billing.purchase('app.mutabik.pro.yearly');

  await tap('Satın alımları geri yükle');

  expect(screen.getByText('Yıllık plan Dönem sonu 07.01.2028')).toBeOnTheScreen();
});

test.each([
  ['finds nothing', false, /^Bu mağaza hesabında etkin abonelik bulunamadı/],
  ['cannot reach the store', true, /^Mağazaya ulaşılamadı/],
])('a restore that %s says so', async (_case, offline, message) => {
  const billing = await openSettings(await openUnsubscribedApp());
  billing.switches.offline = offline;

  await tap('Satın alımları geri yükle');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the store’s own subscription page is one tap away', async () => {
  const billing = await openSettings(await openMonthlySubscribersApp());
  billing.openSubscriptionPage = jest.fn();

  await tap(/^Aboneliği yönet/);

  expect(billing.openSubscriptionPage).toHaveBeenCalled();
});
