import { screen } from '@testing-library/react-native';
import { answerFor, chooseOutcome, finishDraft, openPicker } from '../../../../test/support/recordSteps';
import { fill, pickDay, tap, typeInto } from '../../../../test/support/screens';
import { readDossier } from '../../../db/dossier';
import { updateFile } from '../../../stores/fileActions';

const lacking = (fields) => ({ arrange: (app, { id }) => updateFile(app, id, fields) });

async function openFirstSession(circumstances) {
  const { app, file } = await openPicker({ allCame: false, ...circumstances });
  await tap(/^İlk Oturum/);
  const stored = () => readDossier(app.db, file.id);
  const presences = async () => {
    const [{ attendance }] = (await stored()).sessions;
    return file.partyIds.map((id) => attendance[id]?.presence);
  };
  return { stored, presences };
}

test('a record that the file can fill asks nothing', async () => {
  await openPicker();
  await chooseOutcome('Anlaşma');

  expect(await screen.findByRole('button', { name: 'Oluştur' })).toBeOnTheScreen();
});

test('a draft that is opened from File detail asks its open questions', async () => {
  await openFirstSession();
  await tap('Geri');
  await tap('Geri');
  await tap(/^İlk Oturum/);

  expect(await screen.findByText('Kim katıldı?')).toBeOnTheScreen();
});

test('only the missing details of the file are asked for', async () => {
  await openFirstSession(lacking({ bureau: '' }));

  expect(screen.getByLabelText('Arabuluculuk bürosu')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Arabuluculuk dosya no')).toBeNull();
});

test('a detail that is typed is saved to the file, even on going back', async () => {
  const { stored } = await openFirstSession(lacking({ bureau: '' }));
  await typeInto('Arabuluculuk bürosu', 'Karşıyaka');
  await tap('Geri');

  expect((await stored()).file.bureau).toBe('Karşıyaka');
});

test('an application date after the assignment is refused under its field', async () => {
  await openFirstSession(lacking({ applicationDate: null }));
  await pickDay('Başvuru tarihi', '2027-01-05');
  await tap('Devam');

  expect(screen.getByText('Başvuru tarihi, görevlendirmeden sonra olamaz.')).toBeOnTheScreen();
});

test('going on marks nobody present', async () => {
  const { presences } = await openFirstSession();
  await tap('Devam');

  expect(await presences()).toEqual([undefined, undefined]);
});

test('twenty-five parties, one of them not reached, take three taps', async () => {
  const { presences } = await openFirstSession({ partyCount: 25 });
  await answerFor('Paydaş 2: katılım', 'Gelmedi');
  await answerFor('Paydaş 2: katılım', 'Ulaşılamadı');
  await tap('Herkes katıldı');

  expect(await presences()).toEqual(['inPerson', 'notReached', ...Array(23).fill('inPerson')]);
});

test('a half-typed excuse does not undo the answer that follows it', async () => {
  const { presences } = await openFirstSession();
  await answerFor('Paydaş 2: katılım', 'Gelmedi');
  await answerFor('Paydaş 2: katılım', 'Mazeretli');
  await typeInto('Bildirilen mazeret', 'hasta');
  await answerFor('Paydaş 2: katılım', 'Kendisi');

  expect(await presences()).toEqual([undefined, 'inPerson']);
});

test('attendance can be corrected from the draft', async () => {
  await openPicker();
  await chooseOutcome('Anlaşma');
  await tap(/^Katılım ve diğer/);
  await tap('2 taraf, 2 katılan · Değiştir');
  await answerFor('Paydaş 2: katılım', 'Gelmedi');
  await answerFor('Paydaş 2: katılım', 'Mazeretsiz');
  await tap('Devam');

  expect(await screen.findByText(/^Paydaş 2 hiçbir toplantıya katılmadığı/)).toBeOnTheScreen();
});

test('how one unreached party was tried can be copied to the others', async () => {
  const { app } = await openPicker({ partyCount: 3, allCame: false });
  await chooseOutcome('Anlaşamama');
  await tap('Tarafa ulaşılamadı');
  await answerFor('Paydaş 1: katılım', 'Kendisi');
  await tap('Hiçbirine ulaşılamadı');
  await fill('Paydaş 2', 'Mektup iade edildi.');
  await tap('Boş olanlara da aynısını yaz');
  await tap('Devam');

  expect(await finishDraft(app)).toContain('Paydaş 2\nMektup iade edildi.\nPaydaş 3\nMektup iade edildi.');
});

test('a party who is marked absent stops showing as one of those who agreed', async () => {
  await openPicker({ partyCount: 3, allCame: false });
  await chooseOutcome('Kısmi anlaşma');
  await answerFor('Paydaş 3: katılım', 'Gelmedi');
  await answerFor('Paydaş 3: katılım', 'Mazeretsiz');

  expect(screen.getByRole('checkbox', { name: 'Paydaş 3' })).not.toBeChecked();
});

test("only respondents are offered as having contested the bureau's authority", async () => {
  await openPicker({ partyCount: 3 });
  await chooseOutcome('Yetkisizlik');

  expect(await screen.findByRole('checkbox', { name: 'Paydaş 2' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Paydaş 1' })).toBeNull();
});

test('a final record cannot be generated without a respondent', async () => {
  await openPicker({ partyCount: 1 });
  await chooseOutcome('Vazgeçme');
  await tap('Devam');
  await tap('Oluştur');

  expect(screen.getByText('Taraflar eksik')).toBeOnTheScreen();
});
