import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import { chooseOutcome, finishDraft, openPicker } from '../../../test/support/recordSteps';
import { select, tap } from '../../../test/support/screens';
import { updateFile } from '../../stores/fileActions';

const voluntary = { arrange: (app, { id }) => updateFile(app, id, { kind: 'voluntary' }) };
const row = (name) => screen.getByRole('button', { name });
const titles = () =>
  screen
    .getAllByText(/(Tutanağı|Tutanak|Mektubu|ve Bilgilendirme|Belgesi|Yazısı)$/)
    .map(({ props }) => props.children);

async function endWithAgreement() {
  const { app } = await openPicker();
  await chooseOutcome('Anlaşma');
  await finishDraft(app);
  return app;
}

test('a precondition file lists its set in working order', async () => {
  await openPicker();

  expect(titles()).toEqual([
    'Davet Mektubu',
    'İlk Oturum ve Bilgilendirme',
    'Son Tutanak',
    'Anlaşma Belgesi',
    'Makbuz Üst Yazısı',
  ]);
});

test('a voluntary file lists its own', async () => {
  await openPicker(voluntary);

  expect(titles()).toEqual([
    'Arabulucu Belirleme Tutanağı',
    'Bilgilendirme Tutanağı',
    'Son Tutanak',
    'Anlaşma Belgesi',
  ]);
});

test('a voluntary file cannot end for lack of authority', async () => {
  await openPicker(voluntary);
  await tap(/^Son Tutanak/);
  await tap('Sonuç');

  const outcomes = screen.UNSAFE_getByType(Picker).props.children.map(({ props }) => props.label);
  expect(outcomes).toEqual(['Anlaşma', 'Kısmi anlaşma', 'Anlaşamama', 'Vazgeçme']);
});

test('no outcome is presumed', async () => {
  await openPicker();
  await tap(/^Son Tutanak/);
  await tap('Devam');

  expect(screen.getByText('Sonucu seçin.')).toBeOnTheScreen();
});

test('a generated record is marked done, and what follows it next', async () => {
  await endWithAgreement();

  expect(row(/^Son Tutanak/)).toHaveTextContent(/Hazır/);
  expect(row(/^Anlaşma Belgesi/)).toHaveTextContent(/Sırada/);
});

test('a generated record opens its preview', async () => {
  await endWithAgreement();
  await tap(/^Son Tutanak/);

  expect(await screen.findByText('SON TUTANAK (ANLAŞMA)')).toBeOnTheScreen();
});

test('a final record can be replaced by one with another outcome', async () => {
  const app = await endWithAgreement();
  await tap(/sonucunu değiştir/);
  await select('Sonuç', 'Anlaşamama');
  await tap('Devam');
  await tap('Görüşme sonuçsuz');
  await tap('Devam');

  expect(await finishDraft(app)).not.toContain('ANLAŞMAYA VARMIŞ');
  expect(row(/^Son Tutanak/)).toHaveTextContent(/Anlaşamama/);
});
