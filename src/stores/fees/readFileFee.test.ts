import { ended, givenAgreedFile, givenSavedFee } from '../../../test/support/fees';
import { beginDraft } from '../../../test/support/records';
import {
  givenEvictionFile,
  givenFile,
  givenParty,
  givenSession,
  openTestApp,
} from '../../../test/support/testApp';
import { TODAY } from '../../../test/support/testServices';
import { writeValue } from '../../db/draftValues';
import { absenceOf, attendanceOf } from '../../documents/records/meeting';
import { toDate } from '../../domain/day';
import { moneyValue } from '../../domain/value';
import { updateFile } from '../fileActions';
import { removeParty, saveParty } from '../partyActions';
import { readFileFee, readSavedFee } from './readFileFee';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

const caseOf = async (fileId) => (await readFileFee(app.db, fileId, TODAY)).feeCase;
const isOutdated = async (fileId) => (await readSavedFee(app.db, fileId, TODAY)).outdated;
const draftAgreement = (fileId, values) => beginDraft(app, { fileId, docType: 'agreement' }, values);

describe("a file's calculator", () => {
  test.each([
    ['partialAgreement', 'agreement'],
    ['withdrawal', 'noAgreement'],
    ['lackOfAuthority', 'noAgreement'],
  ])('takes an ending by %s as %s, on its day', async (ending, outcome) => {
    const { fileId } = await givenAgreedFile(app, { ending: ended(ending, '2026-12-30') });

    expect(await caseOf(fileId)).toMatchObject({ outcome, endDay: '2026-12-30' });
  });

  test("takes the parties' withholding and capacity", async () => {
    const { fileId } = await givenAgreedFile(app, { type: 'consumer' });

    expect((await caseOf(fileId)).payers).toMatchObject([
      { name: 'Elif Örnek', withholds: false, isConsumer: true },
      { name: 'Deneme A.Ş.', withholds: true, isConsumer: false },
    ]);
  });

  test('leaves out a party who only signs', async () => {
    const { fileId } = await givenAgreedFile(app);
    await givenParty(app, { fileId, role: 'signer', name: 'Şükrü Kefil' });

    expect((await caseOf(fileId)).payers).toHaveLength(2);
  });

  test('knows the consumer whom an invitation letter asked for', async () => {
    const { fileId, elif } = await givenAgreedFile(app);
    await updateFile(app, fileId, { type: 'consumer' });
    await beginDraft(app, { fileId, docType: 'invitationLetter' }, { consumer: elif.id });

    expect((await caseOf(fileId)).payers[0].isConsumer).toBe(true);
  });

  test('charges nothing to a party who stays outside a partial agreement', async () => {
    const { fileId, elif, company } = await givenAgreedFile(app);
    await givenParty(app, { fileId, role: 'respondent', name: 'Alt İşveren' });
    const finalRecord = { fileId, docType: 'finalRecord', outcome: 'partialAgreement' };
    await beginDraft(app, finalRecord, { agreeingParties: [elif.id, company.id] });

    expect((await caseOf(fileId)).payers.map(({ shareBp }) => shareBp)).toEqual([null, null, 0]);
  });

  test("takes the final record's length of the talks over the sessions'", async () => {
    const { fileId } = await givenAgreedFile(app);
    await givenSession(app, { fileId, durationMin: 60 });
    await beginDraft(app, { fileId, docType: 'finalRecord', outcome: 'noAgreement' }, { talksMinutes: 200 });

    expect((await caseOf(fileId)).minutes).toBe(200);
  });

  test('has two unnamed parties while the file has none', async () => {
    const { id } = await givenFile(app);

    expect((await caseOf(id)).payers).toMatchObject([{ partyId: null }, { partyId: null }]);
  });

  test('adds up the sessions up to the end of the mediation', async () => {
    const { fileId } = await givenAgreedFile(app, { ending: ended('noAgreement', '2027-01-05') });
    await givenSession(app, { fileId, day: '2027-01-04', durationMin: 90 });
    await givenSession(app, { fileId, day: '2027-01-05', durationMin: 75 });
    await givenSession(app, { fileId, day: '2027-01-06', durationMin: 60 });

    expect((await caseOf(fileId)).minutes).toBe(165);
  });

  async function givenSessionWithout(presence) {
    const { fileId, elif, company } = await givenAgreedFile(app);
    const attendance = { [elif.id]: attendanceOf(true, []), [company.id]: absenceOf(presence) };
    await givenSession(app, { fileId, durationMin: 180, attendance });
    return fileId;
  }

  test('charges no time for a session to which one side did not come', async () => {
    expect(await caseOf(await givenSessionWithout('absent'))).toMatchObject({
      minutes: 0,
      unreachedCount: 0,
    });
  });

  test('counts the parties who were never reached', async () => {
    expect((await caseOf(await givenSessionWithout('notReached'))).unreachedCount).toBe(1);
  });

  test("asks for an eviction's rent while no draft knows it", async () => {
    const { id } = await givenEvictionFile(app);

    expect(await caseOf(id)).toMatchObject({ eviction: true, evictionYearlyRent: null });
  });
});

describe("from the agreement's draft, it takes", () => {
  test("a year's rent and a year's difference", async () => {
    const { id } = await givenEvictionFile(app, { subTopics: ['eviction', 'rentDetermination'] });
    await draftAgreement(id, { currentRent: 20_000, newRent: 35_000 });

    expect(await caseOf(id)).toMatchObject({
      evictionYearlyRent: 240_000_00,
      yearlyRentDifference: 180_000_00,
    });
  });

  test('the debts, where the file has no sum of its own', async () => {
    const { id } = await givenEvictionFile(app, { subTopics: ['earlySurrender', 'depositReturn'] });
    await draftAgreement(id, { relettingAmount: 60_000, depositRefund: 15_000 });

    expect((await caseOf(id)).agreedAmount).toBe(75_000_00);
  });

  test('no debts, where the file has one', async () => {
    const { id } = await givenEvictionFile(app, { subTopics: ['earlySurrender'], agreedAmount: 45_000_00 });
    await draftAgreement(id, { relettingAmount: 60_000 });

    expect((await caseOf(id)).agreedAmount).toBe(45_000_00);
  });

  test('no sum while one of the debts is blank', async () => {
    const { id } = await givenEvictionFile(app, { subTopics: ['earlySurrender', 'depositReturn'] });
    await draftAgreement(id, { relettingAmount: 60_000 });

    expect((await caseOf(id)).agreedAmount).toBeNull();
  });

  test('both sums of a reinstatement', async () => {
    const { fileId } = await givenAgreedFile(app, { subTopics: ['reinstatement'], agreedAmount: null });
    await draftAgreement(fileId, { idlePeriodPay: 160_000, nonRestartCompensation: 200_000 });

    expect((await caseOf(fileId)).agreedAmount).toBe(360_000_00);
  });

  test('no euros for lira', async () => {
    const { id } = await givenEvictionFile(app);
    const { document } = await draftAgreement(id);
    const rent = moneyValue({ amount: 1_000_00, currency: 'EUR' });
    await app.db.write((transaction) => writeValue(transaction, document, 'currentRent', rent));

    expect((await caseOf(id)).evictionYearlyRent).toBeNull();
  });
});

describe('a saved calculation', () => {
  test("keeps the mediator's own sum over the file's", async () => {
    const { fileId } = await givenAgreedFile(app);

    await givenSavedFee(app, fileId, { agreedAmount: 500_000_00 });

    expect((await caseOf(fileId)).agreedAmount).toBe(500_000_00);
    expect(await isOutdated(fileId)).toBe(false);
  });

  test("keeps its shares when the file's sum changes", async () => {
    const { fileId } = await givenAgreedFile(app);
    await givenSavedFee(app, fileId, {}, [0, 10_000]);

    await updateFile(app, fileId, { agreedAmount: 500_000_00 });

    expect(await caseOf(fileId)).toMatchObject({
      agreedAmount: 500_000_00,
      payers: [{ shareBp: 0 }, { shareBp: 10_000 }],
    });
  });

  test.each([
    [
      'the file ends with no agreement',
      ({ fileId }) => updateFile(app, fileId, { ending: ended('noAgreement') }),
    ],
    ['a party joins', ({ fileId }) => givenParty(app, { fileId, role: 'respondent', name: 'Alt İşveren' })],
    ['a party leaves', ({ elif }) => removeParty(app, elif.id)],
    [
      'a party stops withholding',
      ({ company }) => saveParty(app, { ...company, withholdingAgent: false }, []),
    ],
  ])('is outdated once %s', async (_, change) => {
    const file = await givenAgreedFile(app);
    await givenSavedFee(app, file.fileId);

    await change(file);

    expect(await isOutdated(file.fileId)).toBe(true);
  });

  test("is outdated once a mediation that has not ended runs into the next year's tariff", async () => {
    const { fileId } = await givenAgreedFile(app);
    app.services.clock.set(toDate('2026-12-30'));

    await givenSavedFee(app, fileId);

    expect(await isOutdated(fileId)).toBe(true);
  });

  test('stands through a change that alters no receipt', async () => {
    const { fileId } = await givenAgreedFile(app);
    await givenSavedFee(app, fileId);

    await updateFile(app, fileId, { agreedAmount: 110_000_00, ending: ended('agreement') });

    expect(await isOutdated(fileId)).toBe(false);
  });

  test("follows a correction of a party's name", async () => {
    const { fileId, elif } = await givenAgreedFile(app);
    await givenSavedFee(app, fileId);

    await saveParty(app, { ...elif, name: 'Elif Misal' }, []);

    const { calculation } = await readSavedFee(app.db, fileId, TODAY);
    expect(calculation.feeCase.payers[0].name).toBe('Elif Misal');
  });
});
