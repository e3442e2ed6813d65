import { readableText } from '../../../dev/samples/readableText';
import { ended, givenAgreedFile, givenSavedFee } from '../../../test/support/fees';
import { beginDraft } from '../../../test/support/records';
import { givenParty, openTestApp } from '../../../test/support/testApp';
import { lineBlocks } from '../../documents/layout/clauseBlocks';
import { updateFile } from '../fileActions';
import { saveProfile } from '../profile';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function givenFileWithFee(file = {}, fee = {}, sharesBp = []) {
  const { fileId } = await givenAgreedFile(app, file);
  await givenSavedFee(app, fileId, fee, sharesBp);
  return fileId;
}

async function clauseOf(fileId, originKey = 'costs.fee', values = {}) {
  const { rendered } = await beginDraft(app, { fileId, docType: 'agreement' }, values);
  const { lines, fields } = rendered.clauses.find((clause) => clause.originKey === originKey);
  return {
    text: readableText({ blocks: lineBlocks(lines) }),
    rows: lines.find(({ type }) => type === 'table')?.rows,
    blanks: fields.filter(({ filled }) => !filled).map(({ key }) => key),
  };
}

describe("the agreement's fee clause", () => {
  test.each([
    ['vatOnTop', 'KDV hariç', '7.200,00 TL', '6.000,00 TL'],
    ['vatOnTopGrossedUp', 'KDV ve stopaj hariç', '7.200,00 TL', '7.500,00 TL'],
    ['vatInside', 'KDV dahil', '6.000,00 TL', '5.000,00 TL'],
    ['vatInsideGrossedUp', 'KDV dahil, stopaj hariç', '6.000,00 TL', '6.000,00 TL'],
  ])('words %s as "%s", with what each party hands over', async (scenario, basis, elifPays, companyPays) => {
    const { text, rows } = await clauseOf(await givenFileWithFee({}, { scenario }));

    expect(text).toContain(`çerçevesinde, ${basis} 12.000,00 TL`);
    expect(rows).toEqual([
      ['Elif Örnek', '6.000,00 TL', elifPays],
      ['Deneme A.Ş.', '6.000,00 TL', companyPays],
    ]);
  });

  test('names only the side that pays', async () => {
    const { rows } = await clauseOf(await givenFileWithFee({}, {}, [0, 10_000]));

    expect(rows).toEqual([['Deneme A.Ş.', '12.000,00 TL', '12.000,00 TL']]);
  });

  test('is not filled by a calculation for no agreement', async () => {
    const { blanks } = await clauseOf(await givenFileWithFee({}, { outcome: 'noAgreement' }));

    expect(blanks).toContain('mediatorFee');
  });

  test('is not filled by a calculation that the file has overtaken', async () => {
    const fileId = await givenFileWithFee();

    await updateFile(app, fileId, { agreedAmount: 500_000_00 });

    expect((await clauseOf(fileId)).blanks).toContain('mediatorFee');
  });

  test("is not filled by a calculation that the agreement's own sums have overtaken", async () => {
    const file = { type: 'rent', subTopics: ['earlySurrender'], agreedAmount: null };
    const fileId = await givenFileWithFee(file, { agreedAmount: 100_000_00 });
    await beginDraft(app, { fileId, docType: 'agreement' });

    const { blanks } = await clauseOf(fileId, 'costs.fee', { relettingAmount: 500_000 });

    expect(blanks).toContain('mediatorFee');
  });

  test('still names the side that pays all once the calculation is outdated', async () => {
    const fileId = await givenFileWithFee({}, {}, [0, 10_000]);

    await updateFile(app, fileId, { agreedAmount: 500_000_00 });

    expect((await clauseOf(fileId)).rows).toEqual([['Deneme A.Ş.', '……………… (Ücret payı)']]);
  });

  test('asks for the shares again under a fee that the mediator wrote in', async () => {
    const { text, blanks } = await clauseOf(await givenFileWithFee(), 'costs.fee', { mediatorFee: 20_000 });

    expect(text).not.toContain('6.000,00');
    expect(blanks).toContain('feeShares');
  });

  test('keeps the shares where the mediator only confirmed the fee', async () => {
    const { blanks } = await clauseOf(await givenFileWithFee(), 'costs.fee', { mediatorFee: 12_000 });

    expect(blanks).not.toContain('feeShares');
  });

  test("sends a public servant's fee to the bureau", async () => {
    await saveProfile(app, { publicServant: true });

    const { text } = await clauseOf(await givenFileWithFee(), 'costs.feeThroughBureau');

    expect(text).toContain('adliye arabuluculuk bürosu veznesine aşağıdaki paylaşıma göre ödenecektir');
  });
});

describe("a consumer's agreement", () => {
  const CONSUMER_FILE = { type: 'consumer', agreedAmount: 500_000_00 };

  test("binds the parties to the seller's share alone", async () => {
    const { text, rows } = await clauseOf(await givenFileWithFee(CONSUMER_FILE));

    expect(text).toContain('KDV hariç 17.500,00 TL');
    expect(rows).toEqual([['Deneme A.Ş.', '17.500,00 TL', '17.500,00 TL']]);
  });

  test('says what the Ministry is asked for', async () => {
    const { text } = await clauseOf(await givenFileWithFee(CONSUMER_FILE), 'costs.consumerShare');

    expect(text).toContain('Bakanlıktan istenecek KDV dahil 3.000,00 TL');
  });

  test('shows what the consumer has taken on', async () => {
    const { rows } = await clauseOf(await givenFileWithFee(CONSUMER_FILE, { consumerPaysRest: true }));

    expect(rows[0]).toEqual(['Elif Örnek', '14.500,00 TL', '17.400,00 TL']);
  });
});

describe('the receipt cover letter', () => {
  const valuesOf = async (fileId) =>
    (await beginDraft(app, { fileId, docType: 'receiptCoverLetter' })).rendered.values;

  async function givenThreePartiesWhoDidNotAgree() {
    const { fileId } = await givenAgreedFile(app, { ending: ended('noAgreement') });
    await givenParty(app, { fileId, role: 'respondent', name: 'Alt İşveren' });
    return fileId;
  }

  test('names no sum while it is not known how many were reached', async () => {
    expect((await valuesOf(await givenThreePartiesWhoDidNotAgree())).ministryFee).toBeUndefined();
  });

  test('follows a saved calculation on how many were reached', async () => {
    const fileId = await givenThreePartiesWhoDidNotAgree();

    await givenSavedFee(app, fileId, { unreachedCount: 1 });

    expect(await valuesOf(fileId)).toMatchObject({
      ministryFee: { amount: 6_000_00 },
      reachedCount: { count: 2 },
    });
  });

  test("does not take a calculation for no agreement as a consumer's share", async () => {
    const fileId = await givenFileWithFee(
      { type: 'consumer', ending: ended('agreement') },
      { outcome: 'noAgreement' },
    );

    expect((await valuesOf(fileId)).ministryFee).toBeUndefined();
  });

  test("does not guess a consumer's share", async () => {
    const { fileId } = await givenAgreedFile(app, { type: 'consumer', ending: ended('agreement') });

    expect((await valuesOf(fileId)).ministryFee).toBeUndefined();
  });
});
