import { fireEvent, screen } from '@testing-library/react-native';
import { launch, meanwhile, relaunch, settle, tap, wait } from '../../../test/support/screens';
import { givenFile, givenParty, givenSession, openTestApp } from '../../../test/support/testApp';
import { changePreferences } from '../../stores/preferencesStore';

async function openSheet({ appLock = false } = {}) {
  const phone = await openTestApp();
  await changePreferences(phone, { appLock });
  const { id: fileId } = await givenFile(phone);
  await givenParty(phone, { fileId, role: 'applicant', name: 'Kemal Misal' });
  await givenParty(
    phone,
    {
      fileId,
      role: 'respondent',
      name: 'Zeynep Numune',
      phones: ['05000000002', '02320000000 dahili 12'],
      email: 'zeynep@example.com',
    },
    [{ id: 'lawyer', name: 'Deniz Emsal', phones: ['05000000003'] }],
  );
  await givenSession(phone, { fileId, day: '2027-01-12' });
  const app = await launch(phone.services);
  await tap('2027/41');
  await tap('İletişim: Zeynep Numune');
  return app;
}

const INVITATION = expect.stringMatching(/^Sayın Zeynep Numune,.*12 Ocak 2027 Salı, saat 14:00/s);

test('a number is dialled without its extension', async () => {
  const { services } = await openSheet();
  await tap('Ara: 02320000000 dahili 12');

  expect(services.contactApps.opened).toEqual([{ call: '02320000000' }]);
});

test('a landline is offered no text message', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: /^SMS gönder: 0232/ })).toBeNull();
});

test('a text message opens with the invitation written', async () => {
  const { services } = await openSheet();
  await tap('SMS gönder: 05000000002');

  expect(services.contactApps.opened).toEqual([{ text: '05000000002', body: INVITATION }]);
});

test('an e-mail opens with its subject and the invitation written', async () => {
  const { services } = await openSheet();
  await tap('E-posta gönder: zeynep@example.com');

  expect(services.contactApps.opened).toEqual([
    { mail: 'zeynep@example.com', subject: 'Arabuluculuk daveti (2027/41)', body: INVITATION },
  ]);
});

test('the invitation can go through any other app', async () => {
  const { services } = await openSheet();
  fireEvent.press(screen.getAllByRole('button', { name: 'Daveti paylaş' })[0]);
  await settle();

  expect(services.textSharing.shared).toMatchObject([{ text: INVITATION }]);
});

test('one tap after a call logs the party as reached', async () => {
  await openSheet();
  await tap('Ara: 05000000002');
  await tap('Ulaşıldı');

  expect(screen.getByText('Ulaşılan taraf: 1 / 2')).toBeOnTheScreen();
});

test('a message that was only sent has reached nobody', async () => {
  await openSheet();
  await tap('SMS gönder: 05000000002');
  await tap('Gönderildi, yanıt yok');

  expect(screen.getByText('Ulaşılan taraf: 0 / 2')).toBeOnTheScreen();
});

test('reaching the lawyer is told apart from reaching the party', async () => {
  await openSheet();
  await tap('Ara: 05000000003');
  await tap('Ulaşıldı');

  expect(screen.getByText(/Vekiline ulaşıldı$/)).toBeOnTheScreen();
});

test('a call during which the app was closed waits for its result', async () => {
  const app = await openSheet();
  await tap('Ara: 05000000002');
  await relaunch(app);
  await tap('2027/41');

  expect(screen.getByText('1 kaydın sonucu girilmedi')).toBeOnTheScreen();
});

test('a call that was never placed leaves no entry', async () => {
  await openSheet();
  await tap('Ara: 05000000002');
  await tap('Aramadım');
  await tap('İletişim kaydı');

  expect(screen.getByText('Henüz kayıt yok')).toBeOnTheScreen();
});

test('a phone with no mail app says so and logs nothing', async () => {
  const { services } = await openSheet();
  services.contactApps.mail = () => Promise.reject(new Error('Unable to open URL'));
  await tap('E-posta gönder: zeynep@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/^E-posta uygulaması açılamadı/);
  expect(screen.queryByText('Önceki girişimler')).toBeNull();
});

test('the app lock lets the mediator back from a short call', async () => {
  const { services } = await openSheet({ appLock: true });
  services.phoneLock.recognisesOwner = async () => false;
  await tap('Ara: 05000000002');
  await wait(500);
  await meanwhile(() => services.lifecycle.become('background'));
  await meanwhile(() => services.lifecycle.become('active'));

  expect(screen.getByText('Sonuç ne oldu?')).toBeOnTheScreen();
});
