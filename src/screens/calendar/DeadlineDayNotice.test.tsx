import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { pickDay, tap } from '../../../test/support/screens';

const WEEKEND = 'Son gün hafta sonuna denk geliyor. Tarih kaydırılmadı.';

test.each([
  ['2027-01-09', '30 Ocak Cumartesi', WEEKEND],
  ['2027-04-24', '15 Mayıs Cumartesi', WEEKEND],
  ['2027-02-16', '9 Mart Salı', 'Son gün resmî tatile denk geliyor: Ramazan Bayramı. Tarih kaydırılmadı.'],
  [
    '2027-02-15',
    '8 Mart Pazartesi',
    'Son gün yarım güne denk geliyor: Ramazan Bayramı arefesi. Tarih kaydırılmadı.',
  ],
  [
    '2028-02-04',
    '25 Şubat 2028 Cuma',
    'Son gün resmî tatile denk gelebilir: Ramazan Bayramı. Tarih kaydırılmadı.',
  ],
])(
  'a file assigned on %s stays due on %s, and says what day that is',
  async (assignmentDate, deadline, notice) => {
    await launchWithOneFile({ file: { assignmentDate } });

    await tap('2027/41');

    expect(screen.getByText(deadline)).toBeOnTheScreen();
    expect(screen.getByText(notice)).toBeOnTheScreen();
  },
);

test('the notice goes once an extension leads to a working day', async () => {
  await launchWithOneFile({ file: { assignmentDate: '2027-02-16' } });
  await tap('2027/41');

  await tap('1 hafta uzat');

  expect(screen.queryByText(/Tarih kaydırılmadı/)).toBeNull();
});

test('the file editor says so as the date is picked', async () => {
  await launchWithOneFile();
  await tap('2027/41');
  await tap('Dosyayı düzenle');

  await pickDay('Görevlendirme', '2027-01-03');

  expect(screen.getByText(WEEKEND)).toBeOnTheScreen();
});

test('the calendar says so under the deadline', async () => {
  await launchWithOneFile({ file: { assignmentDate: '2027-01-03' } });

  await tap('Takvim');

  expect(screen.getByText(WEEKEND)).toBeOnTheScreen();
});
