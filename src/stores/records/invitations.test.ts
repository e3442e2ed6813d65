import { openUdf } from '../../../test/support/openUdf';
import { beginDraft, givenCoownersFile } from '../../../test/support/records';
import { givenSession, openTestApp } from '../../../test/support/testApp';
import { listDocuments } from '../../db/documents';
import { readVersionBytes } from '../../db/versionParts';
import { addresseesOf } from '../../documents/records/addressees';
import { absenceOf } from '../../documents/records/meeting';
import { saveParty } from '../partyActions';
import { saveAttendance } from './attendanceActions';
import { generateInvitations, listInvitations } from './invitations';

async function fileToInvite(partyCount = 3) {
  const app = await openTestApp();
  const file = await givenCoownersFile(app, partyCount, '2027/41', { allCame: false });
  await givenSession(app, { ...file.session, day: '2027-01-14' });
  const load = () => beginDraft(app, { fileId: file.id, docType: 'invitationLetter' });

  async function generate(onProgress = () => {}) {
    const draft = await load();
    await generateInvitations(app, draft, addresseesOf(draft.source.dossier), onProgress);
  }
  const list = async () => listInvitations(app.db, await load());
  const outdated = async () => (await list()).map((invitation) => invitation.outdated);
  return { app, file, generate, list, outdated };
}

test('the last of sixty-one parties gets a letter of its own, which names all sixty respondents', async () => {
  const { app, generate, list } = await fileToInvite(61);
  await generate();

  const letter = await openUdf(await readVersionBytes(app.db, (await list())[60].version.id));

  expect(letter).toMatch(
    /\nSayın Paydaş 61\n.*\nKarşı taraflar\t: Paydaş 2, Paydaş 3, .*, Paydaş 60 ve Paydaş 61\n/s,
  );
});

test('progress is told letter by letter', async () => {
  const { generate } = await fileToInvite();
  const progress = [];

  await generate((written) => progress.push(written));

  expect(progress).toEqual([1, 2, 3]);
});

test('a failure half way leaves no letter', async () => {
  const { generate, list } = await fileToInvite();

  await expect(
    generate((written) => {
      if (written === 2) throw new Error('disk is full');
    }),
  ).rejects.toThrow('disk is full');

  expect((await list()).map(({ version }) => version)).toEqual([null, null, null]);
});

test('the letters are still current the next day', async () => {
  const { app, generate, outdated } = await fileToInvite();
  await generate();

  app.services.clock.advanceDays(1);

  expect(await outdated()).toEqual([false, false, false]);
});

test('moving the meeting outdates every letter', async () => {
  const { app, file, generate, outdated } = await fileToInvite();
  await generate();

  await givenSession(app, { ...file.session, day: '2027-01-15' });

  expect(await outdated()).toEqual([true, true, true]);
});

describe('after the first meeting', () => {
  async function invitedAndMet() {
    const invited = await fileToInvite(2);
    const { app, file, generate } = invited;
    await generate();
    await saveAttendance(app, file.session.id, { [file.partyIds[1]]: absenceOf('notReached') });
    return { ...invited, second: await givenSession(app, { fileId: file.id, day: '2027-01-18' }) };
  }

  test('a second meeting does not outdate the letters to the first', async () => {
    const { outdated } = await invitedAndMet();

    expect(await outdated()).toEqual([false, false]);
  });

  test('moving the second meeting outdates the letters to it', async () => {
    const { app, second, generate, outdated } = await invitedAndMet();
    await generate();

    await givenSession(app, { ...second, day: '2027-01-15' });

    expect(await outdated()).toEqual([true, true]);
  });
});

test("a new address outdates that party's letter alone", async () => {
  const { app, file, generate, outdated } = await fileToInvite();
  await generate();

  await saveParty(
    app,
    { id: file.partyIds[1], fileId: file.id, role: 'respondent', name: 'Paydaş 2', address: 'Urla' },
    [],
  );

  expect(await outdated()).toEqual([false, true, false]);
});

test("a corrected name reaches the letter's own name", async () => {
  const { app, file, generate } = await fileToInvite(2);
  await generate();
  await saveParty(app, { id: file.partyIds[1], fileId: file.id, role: 'respondent', name: 'Işıl Örnek' }, []);

  await generate();

  const names = (await listDocuments(app.db, file.id)).flatMap(({ addressee }) => addressee?.name ?? []);
  expect(names.sort()).toEqual(['Işıl Örnek', 'Paydaş 1']);
});
