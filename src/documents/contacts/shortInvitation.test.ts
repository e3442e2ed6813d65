import { givenFile, givenParty, givenSession, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';
import { peopleOf } from '../../domain/contacts/peopleOf';
import { saveProfile } from '../../stores/profile';
import { shortInvitation } from './shortInvitation';

const MEETING = { day: '2027-01-12', time: '10:30', place: 'Adliye Cad. No: 7' };

async function invitationTo(name, { file = {}, sessions = [MEETING] } = {}) {
  const app = await openTestApp();
  await saveProfile(app, {
    name: 'Selin Timsal',
    titles: ['Av.'],
    registryNo: '12345',
    phone: '02320000000',
  });
  const { id: fileId } = await givenFile(app, { bureau: 'İzmir', ...file });
  await givenParty(app, { fileId, role: 'applicant', name: 'Kemal Misal' }, [
    { id: 'lawyer', name: 'Deniz Emsal' },
  ]);
  await givenParty(app, { fileId, role: 'respondent', name: 'Zeynep Numune' });
  await givenParty(app, { fileId, role: 'signer', name: 'Şükrü Kefil' });
  for (const session of sessions) await givenSession(app, { fileId, ...session });

  const dossier = await readDossier(app.db, fileId);
  const person = peopleOf(dossier).find((candidate) => candidate.name === name);
  return shortInvitation(dossier, person, app.services.clock.now())?.body;
}

test('it says who invites, to what, when and where, and nothing of the other side', async () => {
  expect(await invitationTo('Zeynep Numune')).toBe(`Sayın Zeynep Numune,
Tarafı olduğunuz uyuşmazlıkta İzmir Arabuluculuk Bürosu tarafından arabulucu olarak görevlendirildim (büro dosya no: 2027/41).
Sizi ilk toplantıya davet ediyorum.
Zaman: 12 Ocak 2027 Salı, saat 10:30
Yer: Adliye Cad. No: 7
Bu iletiyi aldığınızı yanıtlayarak bildirmenizi rica ederim.
Arabulucu Av. Selin Timsal
Sicil no: 12345
02320000000`);
});

test('a lawyer is told for which client', async () => {
  expect(await invitationTo('Av. Deniz Emsal')).toContain('Kemal Misal adına takip ettiğiniz uyuşmazlıkta');
});

test('a voluntary file speaks of no bureau', async () => {
  expect(await invitationTo('Zeynep Numune', { file: { kind: 'voluntary' } })).toContain(
    '\nTarafı olduğunuz uyuşmazlıkta ihtiyari arabuluculuk görevini üstlendim (dosya no: 2027/41).\n',
  );
});

test('a teleconference is named as one', async () => {
  const sessions = [{ ...MEETING, mode: 'remote', place: '' }];

  expect(await invitationTo('Zeynep Numune', { sessions })).toContain('\nYer: Telekonferans yoluyla\n');
});

test('a second meeting is not called the first', async () => {
  const sessions = [{ day: '2027-01-05' }, MEETING];

  expect(await invitationTo('Zeynep Numune', { sessions })).toContain(
    'Sizi toplantıya davet ediyorum.\nZaman: 12 Ocak',
  );
});

test("nobody is invited to this morning's meeting", async () => {
  expect(await invitationTo('Zeynep Numune', { sessions: [{ time: '09:00' }] })).toContain(
    'Toplantının gününü birlikte belirlemek için',
  );
});

test('one who only signs is not invited', async () => {
  expect(await invitationTo('Şükrü Kefil')).toBeUndefined();
});

test('nobody is invited once the mediation has ended', async () => {
  const ending = { outcome: 'noAgreement', day: '2027-01-06' };

  expect(await invitationTo('Zeynep Numune', { file: { ending } })).toBeUndefined();
});
