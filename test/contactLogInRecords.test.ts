import { readDossier } from '../src/db/dossier';
import { absenceOf, attendanceOf } from '../src/documents/records/meeting';
import { saveAttendance } from '../src/stores/records/attendanceActions';
import { givenContact } from './support/contacts';
import { givenCoownersFile, printedRecord, warningsOn } from './support/records';
import { openTestApp } from './support/testApp';

/** The first of two co-owners was reached. */
async function dossierWhereSecond({ result, absence }) {
  const app = await openTestApp();
  const { id, session, partyIds } = await givenCoownersFile(app, 2, '2027/41', { allCame: false });
  await givenContact(app, id, 'Paydaş 1', { result: 'reached' });
  await givenContact(app, id, 'Paydaş 2', { result });
  if (absence)
    await saveAttendance(app, session.id, {
      [partyIds[0]]: attendanceOf(true, []),
      [partyIds[1]]: absenceOf(absence),
    });
  return readDossier(app.db, id);
}

const endedAs = (preconditionGround) => ({ outcome: 'noAgreement', answers: { preconditionGround } });

test('a final record warns before it blames a party whom no attempt reached', async () => {
  const dossier = await dossierWhereSecond({ result: 'undelivered', absence: 'absent' });

  expect(warningsOn('finalRecord', dossier, endedAs('Taraf gelmedi'))).toEqual([
    'İletişim kaydına göre ulaşılamadığı hâlde davete gelmediği yazılıyor: Paydaş 2.',
  ]);
});

test('a final record warns before it calls a reached party unreached', async () => {
  const dossier = await dossierWhereSecond({ result: 'reached', absence: 'notReached' });

  expect(warningsOn('finalRecord', dossier, endedAs('Tarafa ulaşılamadı'))).toEqual([
    'İletişim kaydına göre ulaşıldığı hâlde ulaşılamadığı yazılıyor: Paydaş 2.',
  ]);
});

test('the cover letter counts the reached parties from the log', async () => {
  expect(printedRecord('receiptCoverLetter', await dossierWhereSecond({ result: 'noAnswer' }))).toContain(
    'taraf sayısı 2, kendisine ulaşılan taraf sayısı ise 1',
  );
});
