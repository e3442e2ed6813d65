import { screen } from '@testing-library/react-native';
import { fill, launch, pickDay, pickTime, tap } from '../../../test/support/screens';
import { givenFile, openTestApp } from '../../../test/support/testApp';
import { saveProfile } from '../../stores/profile';

async function beginSession() {
  const app = await openTestApp();
  await saveProfile(app, { address: 'Uzlaşı Cad. No: 12' });
  await givenFile(app);
  await launch(app.services);
  await tap('2027/41');
  await tap('Oturum ekle');
}

test('a new session shows on the file’s row in the list', async () => {
  await beginSession();
  await pickDay('Tarih', '2027-01-12');
  await pickTime('Saat', '10:30');
  await tap('Kaydet');
  await tap('Geri');

  expect(screen.getByText('Oturum 12 Ocak Salı 10:30')).toBeOnTheScreen();
});

test('a session starts out at the mediator’s office', async () => {
  await beginSession();

  expect(screen.getByLabelText('Yer veya bağlantı')).toHaveDisplayValue('Uzlaşı Cad. No: 12');
});

test('a teleconference is not held at the office', async () => {
  await beginSession();
  await tap('Telekonferans');

  expect(screen.getByLabelText('Yer veya bağlantı')).toHaveDisplayValue('');
});

test('a length that is no number is refused under its field', async () => {
  await beginSession();
  await fill('Süre', 'bir saat');
  await tap('Kaydet');

  expect(screen.getByText('1 ile 1440 arasında bir tam sayı yazın.')).toBeOnTheScreen();
});
