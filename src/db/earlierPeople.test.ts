import { givenFile, givenParty, openTestApp } from '../../test/support/testApp';
import { trashFile } from '../stores/fileActions';
import { findEarlierPeople } from './earlierPeople';
import { parties } from './parties';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

/** Each in a file of its own, a day after the one before. Returns the last file. */
async function givenEarlier(...people) {
  let file;
  for (const fields of people) {
    app.services.clock.advanceDays(1);
    file = await givenFile(app, { fileNo: app.services.random.uuid() });
    await givenParty(app, { fileId: file.id, role: 'respondent', name: 'Işık Örnek', ...fields });
  }
  return file;
}

const offered = (typed, fileId?) => findEarlierPeople(app.db, parties, typed, fileId);
const offeredNames = async (typed) => (await offered(typed)).map(({ name }) => name);
const named = (...names) => names.map((name) => ({ name }));

test.each(['ış', 'ISIK', 'örn', ' ornek  isi'])('"%s" finds Işık Örnek', async (typed) => {
  await givenEarlier({});

  expect(await offeredNames(typed)).toEqual(['Işık Örnek']);
});

test.each(['ı', 'şık', '%%', "' OR 1 --"])('"%s" finds nobody', async (typed) => {
  await givenEarlier({});

  expect(await offered(typed)).toEqual([]);
});

test('names come in Turkish order', async () => {
  await givenEarlier(...named('Çağla Örnek', 'İlker Örnek', 'Cem Örnek', 'Işık Örnek'));

  expect(await offeredNames('örnek')).toEqual(['Cem Örnek', 'Çağla Örnek', 'Işık Örnek', 'İlker Örnek']);
});

test('a name typed in full is offered however many others sort before it', async () => {
  await givenEarlier(...named(...[...'ABCDEF'].map((initial) => `${initial}. Işık Örnek`), 'Işık Örnek'));

  expect(await offeredNames('Işık Örnek')).toContain('Işık Örnek');
});

test('one who has moved is offered once, at the new address', async () => {
  const idNumber = '10000000078';
  await givenEarlier(
    { idNumber, address: 'Eski Sok.' },
    { name: 'IŞIK ÖRNEK', idNumber, address: 'Yeni Sok.' },
  );

  expect(await offered('ışık')).toMatchObject([{ address: 'Yeni Sok.' }]);
});

test('namesakes at one address are two people where their numbers differ', async () => {
  const address = 'Defne Sok.';
  await givenEarlier({ address, idNumber: '10000000078' }, { address, idNumber: '10000000146' });

  expect(await offered('ışık')).toMatchObject([{ idNumber: '10000000146' }, { idNumber: '10000000078' }]);
});

test('namesakes with no number are one person only where they share a detail', async () => {
  await givenEarlier(
    { phones: ['05000000001'] },
    { phones: ['05000000002'] },
    { phones: ['05000000001'], address: 'Defne Sok.' },
  );

  expect(await offered('ışık')).toMatchObject([{ address: 'Defne Sok.' }, { phones: ['05000000002'] }]);
});

test('a newer entry with only the name does not hide the details', async () => {
  await givenEarlier({ address: 'Defne Sok.' }, {});

  expect(await offered('ışık')).toMatchObject([{ address: 'Defne Sok.' }]);
});

test('nobody is offered from the trash', async () => {
  await trashFile(app, await givenEarlier({}));

  expect(await offered('ışık örnek')).toEqual([]);
});

test('a file is not offered its own parties', async () => {
  const file = await givenEarlier({});

  expect(await offered('ışık', file.id)).toEqual([]);
});
