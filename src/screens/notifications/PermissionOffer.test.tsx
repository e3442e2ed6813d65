import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { fill, launch, meanwhile, relaunch, tap } from '../../../test/support/screens';
import { givenFile } from '../../../test/support/testApp';
import { backupOf } from '../../../test/sync/backups';
import { CODE } from '../../../test/sync/codes';
import { servicesOn, twoPhones } from '../../../test/sync/phones';

const OFFER = 'Süreleri hatırlatalım mı?';
const system = { permission: 'unasked' };

function launchNewPhone(server?) {
  const services = servicesOn(server);
  Object.assign(services.notifications.system, system);
  return launch(services);
}

test('nothing is asked at launch', async () => {
  const { phone } = await launchWithOneFile({ system });

  expect([screen.queryByText(OFFER), phone.system.permission]).toEqual([null, 'unasked']);
});

test('a file with nothing to be reminded of asks nothing', async () => {
  const app = await launchNewPhone();
  await meanwhile(() => givenFile(app, { kind: 'voluntary', fileNo: '2027/2' }));

  await tap('2027/2');

  expect(screen.queryByText(OFFER)).toBeNull();
});

test.each([
  ['a deadline', 'precondition'],
  ['only a session', 'voluntary'],
])('a file with %s says why, before the system asks', async (_what, kind) => {
  const { phone } = await launchWithOneFile({ system, file: { kind } });

  await tap('2027/41');

  expect(screen.getByText(/haber verebilmek için bildirim izni gerekir/)).toBeOnTheScreen();
  expect(phone.system.permission).toBe('unasked');
});

test.each([
  ['sync', /^Şifreli eşitleme/, 'Kurtarma kodum var', 'Bağlan'],
  ['a backup', /^Yedekle ve geri yükle/, /^Yedekten geri yükle/, 'Geri yükle'],
])('a new phone is asked as soon as %s brings a deadline', async (_way, row, begin, confirm) => {
  const { server, first } = await twoPhones();
  const { services } = await launchNewPhone(server);
  services.fileExchange.toPick = await backupOf(first);
  await tap('Ayarlar');
  await tap(row);

  await tap(begin);
  await fill('Kurtarma kodu', CODE);
  await tap(confirm);

  expect(screen.getByText(OFFER)).toBeOnTheScreen();
});

test('the calendar asks too, since a session can be added there', async () => {
  await launchWithOneFile({ system });

  await tap('Takvim');

  expect(screen.getByText(OFFER)).toBeOnTheScreen();
});

test('"Şimdi değil" is remembered after a restart', async () => {
  const { app } = await launchWithOneFile({ system });
  await tap('2027/41');
  await tap('Şimdi değil');

  await relaunch(app);
  await tap('2027/41');

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('after "Şimdi değil" the file still offers to turn reminders on', async () => {
  await launchWithOneFile({ system });
  await tap('2027/41');
  await tap('Şimdi değil');

  await tap('İzin ver');

  expect(screen.getByText('Sıradaki hatırlatma 14 Ocak Perşembe 09:00')).toBeOnTheScreen();
});

test('after a refusal the file says that no reminder will come', async () => {
  await launchWithOneFile({ system: { ...system, answer: 'refused' } });
  await tap('2027/41');

  await tap('İzin ver');

  expect(screen.getByText('Bildirim izni kapalı; hiçbir hatırlatma gelmez.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sistem ayarlarını aç' })).toBeOnTheScreen();
});
