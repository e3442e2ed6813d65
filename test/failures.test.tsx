import { screen } from '@testing-library/react-native';
import { files } from '../src/db/files';
import { selectRows } from '../src/db/table';
import { openNodeSqlite } from './support/nodeSqlite';
import { launch, tap, typeInto } from './support/screens';
import { givenFile, openTestApp } from './support/testApp';
import { createTestServices } from './support/testServices';

const LONG_SUBJECT = 'Uzun bir konu. '.repeat(1000).trim();

async function phoneWithAFile() {
  const app = await openTestApp();
  await givenFile(app, { subject: 'Tahliye' });
  return app;
}

async function saveOnAFullDisk() {
  const app = await phoneWithAFile();
  await launch(app.services);
  await tap('2027/41');
  await tap('Dosyayı düzenle');
  await app.services.sqlite.exec('PRAGMA max_page_count = 1');
  await typeInto('Uyuşmazlık konusu', LONG_SUBJECT);
  await tap('Kaydet');
  return app;
}

test('a save on a full disk says so and leaves the file as it was', async () => {
  const app = await saveOnAFullDisk();

  expect(screen.getByText(/^Telefonda yer kalmadığı için kaydedilemedi/)).toBeOnTheScreen();
  expect(await selectRows(app.db, files, '')).toMatchObject([{ subject: 'Tahliye' }]);
});

test('what was typed on a full disk can be saved once there is room', async () => {
  const app = await saveOnAFullDisk();
  await app.services.sqlite.exec('PRAGMA max_page_count = 100000');
  await tap('Kaydet');

  expect(await selectRows(app.db, files, '')).toMatchObject([{ subject: LONG_SUBJECT }]);
});

test('a write that is cut off in the middle changes nothing', async () => {
  const app = await phoneWithAFile();
  const [file] = await selectRows(app.db, files, '');

  const write = app.db.write(async (transaction) => {
    await transaction.update(files, file.id, { subject: 'Yarım' });
    throw new Error('cut off');
  });

  await expect(write).rejects.toThrow('cut off');
  expect(await selectRows(app.db, files, '')).toEqual([file]);
});

test('a database that a newer release wrote is left alone, with a request to update', async () => {
  const { services } = await phoneWithAFile();
  await services.sqlite.exec('PRAGMA user_version = 999');
  const before = services.sqlite.native.serialize();
  await launch(services);

  expect(screen.getByText(/Uygulamayı güncelleyin/)).toBeOnTheScreen();
  expect(services.sqlite.native.serialize().equals(before)).toBe(true);
});

test('a database that will not open is not shown as an empty one', async () => {
  await launch(createTestServices(openNodeSqlite(Buffer.alloc(8192, 'not a database'))));

  expect(screen.getByText('Dosyalarınız açılamadı')).toBeOnTheScreen();
});

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await phoneWithAFile();
  await services.sqlite.exec(`UPDATE files SET data = json_remove(data, '$.claims')`);
  await launch(services);
  await tap('2027/41');
  await tap('Geri dön');

  expect(screen.getByRole('heading', { name: 'Dosyalar' })).toBeOnTheScreen();
});
