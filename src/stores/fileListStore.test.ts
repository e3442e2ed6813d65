import { givenFile, givenParty, givenSession, openTestApp } from '../../test/support/testApp';
import { archiveFile } from './fileActions';
import { createFileListStore } from './fileListStore';

async function listed(app, filter = {}) {
  const store = app.store(createFileListStore);
  await store.getState().changeFilter(filter);
  return store.getState().list.data;
}

const numbers = ({ rows }) => rows.map(({ file }) => file.fileNo);

async function twoFiles() {
  const app = await openTestApp();
  const file = await givenFile(app, { fileNo: '2027/41', mediationNo: '2027/900' });
  await givenParty(app, { fileId: file.id, role: 'applicant', name: 'ÇAĞLA IŞIK' });
  await givenFile(app, { fileNo: '2027/52', kind: 'voluntary', type: 'labour' });
  return { app, file };
}

test.each(['ışık', 'Işık', 'isik', 'ışık cagla', '2027/41', ' 2027 / 41', '2027-41', '2027/900'])(
  'searching for %j finds the file',
  async (search) => {
    const { app } = await twoFiles();

    expect(numbers(await listed(app, { search }))).toEqual(['2027/41']);
  },
);

test.each(['%', '_', "' OR 1=1 --"])('%j is searched for as text', async (search) => {
  const { app } = await twoFiles();

  expect(numbers(await listed(app, { search }))).toEqual([]);
});

test.each([{ kind: 'voluntary' }, { type: 'labour' }])(
  'the filter %j leaves only its files',
  async (filter) => {
    const { app } = await twoFiles();

    expect(numbers(await listed(app, filter))).toEqual(['2027/52']);
  },
);

test('the counts show in which tab a search has hits', async () => {
  const { app, file } = await twoFiles();
  await archiveFile(app, file);

  expect((await listed(app, { search: 'ışık' })).counts).toEqual({ active: 0, archived: 1, trashed: 0 });
});

test('active files are listed nearest deadline first, and those with none last', async () => {
  const app = await openTestApp();
  await givenFile(app, { fileNo: '2027/1', kind: 'voluntary' });
  await givenFile(app, { fileNo: '2027/2', type: 'commercial' });
  await givenFile(app, { fileNo: '2027/3', assignmentDate: '2026-12-01' });
  await givenFile(app, { fileNo: '2027/4', kind: 'voluntary', manualDeadline: '2027-01-10' });

  expect(numbers(await listed(app))).toEqual(['2027/3', '2027/4', '2027/2', '2027/1']);
});

test('a row shows the first session that has not begun', async () => {
  const { app, file } = await twoFiles();
  await givenSession(app, { fileId: file.id, day: '2027-01-07', time: '09:00' });
  await givenSession(app, { fileId: file.id, day: '2027-01-12', time: '09:30' });
  await givenSession(app, { fileId: file.id, day: '2027-01-20', time: '09:00' });

  expect((await listed(app)).rows[0].nextSession).toEqual({ day: '2027-01-12', time: '09:30' });
});

test('scrolling on reaches every file once', async () => {
  const app = await openTestApp();
  for (let serial = 1; serial <= 70; serial += 1) await givenFile(app, { fileNo: `2027/${serial}` });
  const store = app.store(createFileListStore);

  await listed(app);
  for (let page = 0; page < 3; page += 1) await store.getState().showMore();

  const shown = numbers(store.getState().list.data);
  expect([shown.length, new Set(shown).size]).toEqual([70, 70]);
});
