import { fireEvent, screen } from '@testing-library/react-native';
import {
  fill,
  launch,
  meanwhile,
  pickDay,
  relaunch,
  select,
  settle,
  tap,
  typeInto,
  wait,
} from '../../../test/support/screens';
import { givenFile, openTestApp } from '../../../test/support/testApp';
import { files } from '../../db/files';
import { selectRows } from '../../db/table';
import { readUnsavedForm } from '../../db/unsavedForms';

const storedFiles = (app) => selectRows(app.db, files, '');

async function openNewFile() {
  const app = await launch();
  await tap('Dosya oluştur');
  return app;
}

async function editExistingFile(fields) {
  const app = await openTestApp();
  await givenFile(app, fields);
  await launch(app.services);
  await tap('2027/41');
  await tap('Dosyayı düzenle');
  return app;
}

test('what is missing is said under its field', async () => {
  await openNewFile();
  await tap('Kaydet');

  expect(screen.getByText('Uyuşmazlık türünü seçin.')).toBeOnTheScreen();
  expect(screen.getByText('Dosya numarasını yazın.')).toBeOnTheScreen();
});

test('a number in use, however it is spelt, is refused under its field', async () => {
  const app = await openNewFile();
  await meanwhile(() => givenFile(app));
  await select('Uyuşmazlık türü', 'Ticari');
  await fill('Büro dosya no', ' 2027 - 41');
  await tap('Kaydet');

  expect(screen.getByText(/^2027\/41 numaralı bir dosyanız zaten var/)).toBeOnTheScreen();
});

test('the deadline is shown as the date is picked', async () => {
  await openNewFile();
  await select('Uyuşmazlık türü', 'Ticari');
  await pickDay('Görevlendirme', '2027-01-05');

  expect(screen.getByText('Son gün 16 Şubat 2027 Salı · 6 hafta')).toBeOnTheScreen();
});

test('a voluntary file takes the deadline that the mediator picks', async () => {
  await openNewFile();
  await tap('İhtiyari');
  await select('Uyuşmazlık türü', 'Aile');
  await fill('Dosya no', '2027/2');
  await pickDay('Son gün', '2027-01-12');
  await tap('Kaydet');

  expect(screen.getByText('5 gün kaldı')).toBeOnTheScreen();
});

test('a type that is no precondition warns when it is marked as one', async () => {
  await openNewFile();
  await select('Uyuşmazlık türü', 'Aile');

  expect(screen.getByText(/^Bu türde arabuluculuk dava şartı değildir/)).toBeOnTheScreen();
});

test('a sub-topic that is no precondition warns when it is marked as one', async () => {
  await openNewFile();
  await select('Uyuşmazlık türü', 'İşçi–işveren');
  await tap('Tümü');
  await tap(/^İkale/);

  expect(screen.getByText(/^Dava şartı kapsamında olmayan konu: İkale/)).toBeOnTheScreen();
});

test('two sub-topics that contradict each other say so', async () => {
  await editExistingFile();
  await tap('Tümü');
  await tap('Tahliye');
  await tap(/^Erken tahliye/);

  expect(screen.getByText(/birbiriyle çelişir/)).toBeOnTheScreen();
});

test('an ambiguous sum is refused with its cause', async () => {
  await editExistingFile();
  await tap('Diğer bilgiler');
  await fill('Anlaşılan tutar', '1,250');
  await tap('Kaydet');

  expect(screen.getByText(/^Binlik ve kuruş ayrımı belirsiz/)).toBeOnTheScreen();
});

test('a double tap on Kaydet opens one file', async () => {
  const app = await openNewFile();
  await select('Uyuşmazlık türü', 'Ticari');
  await fill('Büro dosya no', '2027/7');
  const save = screen.getByRole('button', { name: 'Kaydet' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();

  expect(await storedFiles(app)).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('what was typed in a new file is there after going back and relaunching', async () => {
  const app = await openNewFile();
  await typeInto('Uyuşmazlık konusu', 'Kira bedelinin tespiti');
  await tap('Geri');
  await relaunch(app);
  await tap('Dosya oluştur');

  expect(screen.getByLabelText('Uyuşmazlık konusu')).toHaveDisplayValue('Kira bedelinin tespiti');
});

test('"Baştan başla" empties a resumed form', async () => {
  await openNewFile();
  await fill('Büro dosya no', '2027/7');
  await tap('Geri');
  await tap('Dosya oluştur');
  await tap('Baştan başla');

  expect(screen.getByLabelText('Büro dosya no')).toHaveDisplayValue('');
});

test('what was typed is stored as soon as the app goes to the background', async () => {
  const app = await openNewFile();
  await typeInto('Uyuşmazlık konusu', 'Yarım kalan cümle');
  await meanwhile(() => app.services.lifecycle.become('background'));

  expect(await readUnsavedForm(app.db, 'file/new')).toEqual({ subject: 'Yarım kalan cümle' });
});

test('an edit is saved three seconds after the last keystroke, and not before', async () => {
  const app = await editExistingFile();
  await typeInto('Uyuşmazlık konusu', 'Tahliye');

  await wait(2900);
  expect(await storedFiles(app)).toMatchObject([{ subject: '' }]);
  await wait(200);
  expect(await storedFiles(app)).toMatchObject([{ subject: 'Tahliye' }]);
});

test('the bureau last used is one tap away', async () => {
  const app = await openNewFile();
  await meanwhile(() => givenFile(app, { bureau: 'Ankara' }));
  app.services.clock.advanceDays(1);
  await meanwhile(() => givenFile(app, { bureau: 'İzmir' }));
  await tap('Diğer bilgiler');
  await tap('Son kullanılan: İzmir');

  expect(screen.getByLabelText('Arabuluculuk bürosu')).toHaveDisplayValue('İzmir');
});

test('a file that turns voluntary goes by its mediation number, not the bureau’s', async () => {
  const app = await editExistingFile({ mediationNo: '2027/900' });
  await tap('İhtiyari');
  await tap('Kaydet');

  expect(await storedFiles(app)).toMatchObject([{ kind: 'voluntary', fileNo: '2027/900' }]);
});

test('turning it back restores both numbers, even after an autosave', async () => {
  const app = await editExistingFile({ mediationNo: '2027/900' });
  await tap('İhtiyari');
  await wait(3000);
  await tap('Dava şartı');
  await tap('Kaydet');

  expect(await storedFiles(app)).toMatchObject([{ fileNo: '2027/41', mediationNo: '2027/900' }]);
});
