import { beginDraft, givenCoownersFile } from '../../../test/support/records';
import { givenFile, openTestApp } from '../../../test/support/testApp';
import { plainText } from '../../documents/plainText';
import { updateFile } from '../fileActions';
import { beginDocument } from './beginDocument';

const printed = ({ kind, rendered }) => plainText(kind.body(rendered));
const PARTITION_AGREED = {
  settledClaims: [{ claim: 'ortaklığın giderilmesi' }],
  openMatters: [{ claim: 'ecrimisil' }],
};

async function coownersFile(partyCount = 2) {
  const app = await openTestApp();
  const { id: fileId, partyIds } = await givenCoownersFile(app, partyCount);
  const begin = (docType, outcome, answers) => beginDraft(app, { fileId, docType, outcome }, answers);
  return { app, fileId, partyIds, begin };
}

test("a partial final record's claims become the agreement's scope", async () => {
  const { begin } = await coownersFile();
  await begin('finalRecord', 'partialAgreement', PARTITION_AGREED);

  expect(printed(await begin('agreement'))).toMatch(
    /anlaşmıştır:\na\) ortaklığın giderilmesi\n6325.*saklıdır:\na\) ecrimisil\n\n/s,
  );
});

test('they leave it again when the outcome becomes a full agreement', async () => {
  const { begin } = await coownersFile();
  await begin('finalRecord', 'partialAgreement', PARTITION_AGREED);
  await begin('finalRecord', 'agreement');

  expect(printed(await begin('agreement'))).toContain(
    'anlaşmıştır:\na) ortaklığın giderilmesi\nb) ecrimisil',
  );
});

test('a partial agreement that was drafted first leaves its final record nothing to ask', async () => {
  const { app, fileId, begin } = await coownersFile();
  await begin('agreement', null, { agreementExtent: 'kısmi anlaşma', openMatters: [{ claim: 'ecrimisil' }] });

  const { hasQuestions } = await beginDocument(app, {
    fileId,
    docType: 'finalRecord',
    outcome: 'partialAgreement',
  });

  expect(hasQuestions).toBe(false);
});

test("an agreement that follows the final record's scope brings no warning", async () => {
  const { begin } = await coownersFile();
  await begin('agreement', null, { mediatorFee: 9000 });

  const { kind, rendered } = await begin('finalRecord', 'partialAgreement', PARTITION_AGREED);

  expect(kind.findings(rendered)).toEqual([]);
});

test("a final record bars no claim that the employee's agreement leaves out", async () => {
  const app = await openTestApp();
  const { id: fileId } = await givenFile(app, { type: 'labour', subTopics: ['severanceNotice'] });
  await beginDraft(
    app,
    { fileId, docType: 'agreement' },
    { severanceItems: [{ item: 'kıdem tazminatı', amount: 1000 }] },
  );

  const record = await beginDraft(app, { fileId, docType: 'finalRecord', outcome: 'agreement' });

  expect(printed(record)).not.toContain('ihbar');
});

test('an objection that the first session recorded is not asked for again', async () => {
  const { begin, partyIds } = await coownersFile();
  await begin('firstSessionRecord', null, {
    venueObjector: partyIds[1],
    venueObjectionDate: '2027-01-07',
    venueDocuments: 'tapu kaydı',
    venueAnswer: 'beyanda bulunmamıştır',
  });

  const { rendered } = await begin('finalRecord', 'lackOfAuthority');

  expect(rendered.unfilled.map(({ key }) => key)).toEqual(['venueStage']);
});

test("a voluntary process starts on the information record's date in the final record too", async () => {
  const { app, fileId, begin } = await coownersFile();
  await updateFile(app, fileId, { kind: 'voluntary' });
  await begin('informationRecord', null, { recordDate: '2027-01-05' });

  expect(printed(await begin('finalRecord', 'agreement'))).toContain('Sürecin başladığı tarih\t: 05.01.2027');
});

describe('where two of three parties agree on every claim, their agreement', () => {
  async function agreementOfTwo() {
    const { begin, partyIds } = await coownersFile(3);
    await begin('finalRecord', 'partialAgreement', {
      agreeingParties: partyIds.slice(0, 2),
      settledClaims: [{ claim: 'ortaklığın giderilmesi' }, { claim: 'ecrimisil' }],
    });
    return printed(await begin('agreement'));
  }

  test('does not bind the third', async () => {
    expect(await agreementOfTwo()).toContain('imzalamayan Paydaş 3 anlaşmanın tarafı değildir');
  });

  test('asks for no open claims', async () => {
    expect(await agreementOfTwo()).not.toContain('Üzerinde anlaşılamayan talepler');
  });
});
