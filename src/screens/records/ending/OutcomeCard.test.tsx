import { screen } from '@testing-library/react-native';
import {
  chooseOutcome,
  finishDraft,
  openCoownersFile,
  openPicker,
} from '../../../../test/support/recordSteps';
import { pickDay, tap } from '../../../../test/support/screens';
import { files } from '../../../db/files';
import { findRow } from '../../../db/table';
import { updateFile } from '../../../stores/fileActions';

async function openEndedFile(outcome = 'noAgreement', day = '2027-01-05') {
  const ending = { outcome, day, recordDay: day, sentToMinistry: false };
  const { app, file } = await openCoownersFile({
    arrange: (phone, { id }) => updateFile(phone, id, { ending }),
  });
  return () => findRow(app.db, files, file.id);
}

async function askToTrash() {
  await tap('Dosya işlemleri');
  await tap('Çöp kutusuna taşı');
}

test('after its final record, a file shows its outcome and no days left', async () => {
  const { app } = await openPicker();
  await chooseOutcome('Anlaşma');
  await finishDraft(app);
  await tap('Geri');

  expect(screen.getByText('Sona erdi: 07.01.2027')).toBeOnTheScreen();
  expect(screen.queryByText(/gün kaldı/)).toBeNull();
});

test('a file is not shown as ended for lack of authority before a court has ruled', async () => {
  await openEndedFile('lackOfAuthority');

  expect(screen.getByText('Yetki itirazı')).toBeOnTheScreen();
});

test('a record of 29 January is due at the Ministry on 28 February', async () => {
  await openEndedFile('agreement', '2027-01-29');

  expect(screen.getByText('Son gün 28.02.2027')).toBeOnTheScreen();
});

test('a record that is overdue at the Ministry says so', async () => {
  await openEndedFile('agreement', '2026-12-01');

  expect(screen.getByText('Son gün geçti: 01.01.2027')).toBeOnTheScreen();
});

test('the "sent" tick is saved', async () => {
  const stored = await openEndedFile();
  await tap(/Bakanlığa gönderildi/);

  expect((await stored()).ending.sentToMinistry).toBe(true);
});

test('an ended file is archived in one tap', async () => {
  const stored = await openEndedFile();
  await tap('Dosyayı arşivle');

  expect((await stored()).status).toBe('archived');
});

test('a rejected objection reopens the file with a deadline from its new assignment', async () => {
  await openEndedFile('lackOfAuthority');
  await tap('Yeniden aç');
  await pickDay('Yeni görevlendirme tarihi', '2027-01-06');
  await tap('Yeni süreyle aç');

  expect(screen.getByText('27 Ocak Çarşamba')).toBeOnTheScreen();
});

test('deleting an ended file first says how long the law asks to keep it', async () => {
  await openEndedFile();
  await askToTrash();

  expect(await screen.findByText(/beş yıl.*05\.01\.2032 tarihine kadar/)).toBeOnTheScreen();
});

test.each([
  ['Silmek yerine arşivle', 'archived'],
  ['Yine de çöp kutusuna taşı', 'trashed'],
])('"%s" then leaves it %s', async (choice, status) => {
  const stored = await openEndedFile();
  await askToTrash();
  await tap(choice);

  expect((await stored()).status).toBe(status);
});

test('the list of files calls an objection one until a court has ruled on it', async () => {
  await openEndedFile('lackOfAuthority');
  await tap('Geri');

  expect(screen.getByText('Yetki itirazı')).toBeOnTheScreen();
});
