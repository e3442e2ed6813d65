import { writeAgreement } from '../../../dev/practice/archivedAgreements';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { TODAY } from '../../../test/support/testServices';
import { draftClauses } from '../../db/draftClauses';
import { writeValue } from '../../db/draftValues';
import { FILE_TABLES } from '../../db/fileTables';
import { rowsOfFile } from '../../db/table';
import { plainText } from '../../documents/plainText';
import { choiceValue, moneyValue, textValue } from '../../domain/value';
import { documentIdOf } from '../drafts/documentIdOf';
import { loadDraft } from '../drafts/loadDraft';
import { createSimilarFile, readFilePattern } from './similarFile';

const FIRST = 'first';
const SECOND = 'second';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

const agreementIdOf = (fileId) => documentIdOf({ fileId, docType: 'agreement' });
const agreementOf = (fileId) => loadDraft(app, agreementIdOf(fileId));
const printed = ({ kind, rendered }) => plainText(kind.body(rendered));
const pattern = () => readFilePattern(app.db, FIRST, TODAY);

async function givenFirstFile({ file = {}, clauses = [], values = {} } = {}) {
  await givenFile(app, { id: FIRST, type: 'labour', subTopics: ['severanceNotice'], ...file });
  await givenParty(
    app,
    {
      fileId: FIRST,
      role: 'applicant',
      capacity: 'işçi',
      name: 'Elif Kurgusal',
      idNumber: '10000000078',
      phones: ['05000000001'],
    },
    [{ id: 'hers', name: 'İlker Misal' }],
  );
  await givenParty(
    app,
    {
      fileId: FIRST,
      role: 'respondent',
      capacity: 'işveren',
      entityType: 'company',
      name: 'Deneme Tekstil A.Ş.',
      idNumber: '1234567890',
      note: 'Elif için 85.000 TL önerdi.',
    },
    [{ id: 'theirs', name: 'Şule Taslak' }],
  );
  await app.db.write(async (transaction) => {
    await writeAgreement(transaction, FIRST, clauses);
    for (const [key, value] of Object.entries(values))
      await writeValue(transaction, { id: agreementIdOf(FIRST), fileId: FIRST }, key, value);
  });
}

/** Returns the new file's agreement. */
async function openSimilar() {
  const { kind, type, subTopics } = await pattern();
  const fields = { id: SECOND, kind, type, subTopics, fileNo: '2027/42', assignmentDate: TODAY };
  await createSimilarFile(app, fields, await pattern());
  return agreementOf(SECOND);
}

async function everythingIn(fileId) {
  return JSON.stringify(await Promise.all(FILE_TABLES.map((table) => rowsOfFile(app.db, table, fileId))));
}

async function changeFirstFilesClause(isWanted, change) {
  const { source, rendered } = await agreementOf(FIRST);
  const { id } = source.clauses.find((row) =>
    isWanted({ isShown: rendered.clauses.some(({ id }) => id === row.id) }),
  );
  await app.db.write((transaction) => change(transaction, id));
}

test("no row of the new file holds the first applicant's details or sums", async () => {
  await givenFirstFile({
    clauses: [
      {
        title: 'Elif Hanım’a ek ödeme',
        text: 'ELİF KURGUSAL’a (10000000078, 0500 000 00 01) 15.02.2027 günü Av. İlker Misal eliyle 85.000 TL ödenir.',
      },
    ],
    values: { totalAmount: moneyValue({ amount: 8_500_000, currency: 'TRY' }) },
  });
  await openSimilar();

  expect(await everythingIn(SECOND)).not.toMatch(
    /Elif|ELİF|kurgusal|Misal|10000000078|0500 ?000|15\.02|85\.000|8500000/i,
  );
});

test('nor does a clause that was edited and then hidden', async () => {
  await givenFirstFile();
  await changeFirstFilesClause(
    ({ isShown }) => !isShown,
    (transaction, id) => transaction.update(draftClauses, id, { text: 'Elif Kurgusal kabul eder.' }),
  );
  await openSimilar();

  expect(await everythingIn(SECOND)).not.toContain('Kurgusal');
});

test("the mediator's own clause speaks of the new applicant and the same respondent", async () => {
  const text = 'Deneme Tekstil A.Ş. (vergi no 1234567890), Elif Kurgusal için referans yazısı verir.';
  await givenFirstFile({ clauses: [{ title: 'Referans', text }] });
  await openSimilar();
  await givenParty(app, { fileId: SECOND, role: 'applicant', capacity: 'işçi', name: 'Hasan Hayali' });

  expect(printed(await agreementOf(SECOND))).toContain(
    'Deneme Tekstil A.Ş. (vergi no 1234567890), Hasan Hayali için referans yazısı verir.',
  );
});

test('the clauses are the same and in the same order, without one that was deleted', async () => {
  const titles = ({ rendered }) => rendered.clauses.map(({ title }) => title);
  await givenFirstFile({ clauses: [{ title: 'Referans', text: 'Referans yazısı verilir.' }] });
  await changeFirstFilesClause(
    ({ isShown }) => isShown,
    (transaction, id) => transaction.remove(draftClauses, id),
  );

  expect(titles(await openSimilar())).toEqual(titles(await agreementOf(FIRST)));
});

test('a term that chooses between clauses is kept, and a fact of the first case is asked again', async () => {
  await givenFirstFile({
    file: { subTopics: ['severanceNotice', 'security'] },
    values: { securityKind: choiceValue('kefalet'), suretySpouseConsent: choiceValue('alındı') },
  });

  expect((await openSimilar()).source.values).toEqual({
    securityKind: { kind: 'choice', option: 'kefalet' },
  });
});

test('terms that were typed freely come along without their sum', async () => {
  await givenFirstFile({
    file: { subTopics: [] },
    values: { agreedTerms: textValue('İşveren yol parası olarak 2.500 TL öder.') },
  });

  expect(printed(await openSimilar())).toContain('İşveren yol parası olarak ……………… (Tutar) öder.');
});

test('claims that fit any applicant are kept', async () => {
  const file = { claims: ['Kıdem tazminatı', 'İhbar tazminatı'] };
  await givenFirstFile({ file });

  expect(await pattern()).toMatchObject(file);
});

test('one claim with a sum leaves out all of them, so that no list is silently short', async () => {
  await givenFirstFile({ file: { claims: ['85.000 TL kıdem tazminatı', 'İhbar tazminatı'] } });

  expect((await pattern()).claims).toBeNull();
});

test('the first file is left as it was', async () => {
  await givenFirstFile({ clauses: [{ title: '', text: 'Elif Kurgusal kabul eder.' }] });
  const before = await everythingIn(FIRST);
  await openSimilar();

  expect(await everythingIn(FIRST)).toBe(before);
});
