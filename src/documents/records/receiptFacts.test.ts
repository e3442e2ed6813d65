import { withAbsent, withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { printedRecord } from '../../../test/support/records';

const ended = (type, outcome, ground) =>
  recordDossier('precondition', type, {
    ending: { outcome, ground, day: '2027-01-05', recordDay: '2027-01-06', sentToMinistry: false },
  });
const coowners = ended('coownership', 'noAgreement');
const letter = (dossier, answers = {}) => printedRecord('receiptCoverLetter', dossier, { answers });

test("it gives the final record's own date and result", () => {
  expect(letter(coowners)).toContain('06.01.2027 tarihli son tutanakla “anlaşamama” olarak sonuçlanmıştır');
});

test('a party who was not reached is not counted as reached', () => {
  expect(letter(withAbsent(coowners, { elif: 'absent', hasan: 'notReached' }))).toContain(
    'taraf sayısı 3, kendisine ulaşılan taraf sayısı ise 2',
  );
});

test('nobody is counted as reached while attendance is unknown', () => {
  expect(letter(withFirstSession(coowners, { attendance: {} }))).toContain('……………… (Ulaşılan taraf sayısı)');
});

test("it can be addressed to the prosecutor's office", () => {
  expect(letter(coowners, { receiptOffice: 'Cumhuriyet Başsavcılığına' })).toMatch(
    /^İZMİR CUMHURİYET BAŞSAVCILIĞINA\n/,
  );
});

test("after a consumer agreement it asks for the consumer's share alone", () => {
  expect(letter(ended('consumer', 'agreement'), { ministryFee: 3000 })).toContain(
    'tüketicinin payına düşen KDV dahil 3.000,00 TL',
  );
});

test('a public servant encloses proof of that', () => {
  const profile = { ...coowners.profile, publicServant: true };

  expect(letter({ ...coowners, profile })).toContain('Ek 2\t: Kamu görevlisi olduğumu gösteren belge');
});

test.each([
  [3, '6.300,00 TL'],
  [2, '6.000,00 TL'],
])('with %i of three parties reached, it asks for %s', (reachedCount, fee) => {
  expect(letter(coowners, { reachedCount })).toContain(`KDV dahil ${fee}`);
});

test('it names no sum for a duplicate entry', () => {
  expect(letter(ended('rent', 'noAgreement', 'duplicateEntry'))).not.toContain('TL');
});

test("a consumer's share is not asked for under the article on no agreement", () => {
  expect(letter(ended('consumer', 'agreement'))).toContain(
    '18/A-12. maddesi ile 6502 sayılı Kanun’un 73/A-3.',
  );
});
