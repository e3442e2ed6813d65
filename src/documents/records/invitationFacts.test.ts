import { withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { sampleParty, sampleRepresentative } from '../../../dev/samples/sampleDossier';
import { printedRecord, withSecondSession } from '../../../test/support/records';
import { addresseesOf } from './addressees';

const rent = recordDossier('precondition', 'rent');
const consumer = recordDossier('precondition', 'consumer');

const letter = (dossier, to) => printedRecord('invitationLetter', dossier, { to });
const addressees = (dossier) => addresseesOf(dossier).map(({ name }) => name);

test('each party is invited, also one with a lawyer, and a lawyer of two parties once', () => {
  const representatives = [sampleRepresentative({ name: 'Şule Taslak', partyIds: ['elif', 'hasan'] })];

  expect(addressees({ ...recordDossier('precondition', 'coownership'), representatives })).toEqual([
    'Kemal Misal',
    'Elif Misal',
    'Av. Şule Taslak',
    'Hasan Farazi',
  ]);
});

test("neither a company's officer nor a surety gets a letter", () => {
  const labour = recordDossier('precondition', 'labour');
  const parties = [...labour.parties, sampleParty(['orhan', 'signer', 'kefil'], 3)];

  expect(addressees({ ...labour, parties })).toEqual([
    'Hasan Farazi',
    'Av. Deniz Emsal',
    'Örnek Sanayi ve Ticaret A.Ş.',
  ]);
});

test("the applicant's letter does not speak of the applicant as a third person", () => {
  expect(letter(rent, 'kemal')).not.toContain('Kemal Misal tarafından');
});

test("the respondent's letter says who applied, where and when", () => {
  expect(letter(rent, 'zeynep')).toContain(
    'Kemal Misal tarafından İzmir Arabuluculuk Bürosu nezdinde 24.12.2026 tarihinde yapılan',
  );
});

test.each(['İzmir', 'İzmir Arabuluculuk Bürosu', 'İzmir Adliyesi arabuluculuk bürosu'])(
  'a bureau typed as "%s" is named once',
  (bureau) => {
    expect(letter(recordDossier('precondition', 'rent', { bureau }), 'kemal')).toContain(
      'için İzmir Arabuluculuk Bürosu nezdinde',
    );
  },
);

test("a letter holds neither the other side's address nor its identity number", () => {
  expect(letter(rent, 'zeynep')).not.toMatch(/Defne Sok|11111111110/);
});

test('a consumer is told of the exemption, and not threatened with the sanction', () => {
  expect(letter(consumer, 'zeynep').match(/yarısından|tüketici aleyhine uygulanmaz/g)).toEqual([
    'tüketici aleyhine uygulanmaz',
  ]);
});

test("nor is the consumer's lawyer", () => {
  expect(letter(consumer, 'Deniz Emsal')).not.toContain('yarısından');
});

test('the business in a consumer file is told of the sanction', () => {
  expect(letter(consumer, 'taslak')).toContain('yargılama giderlerinin yarısından sorumlu tutulur');
});

test.each([
  ['labour', [], '3 hafta içinde sonuçlandırır; bu süreyi zorunlu hâllerde en fazla 1 hafta'],
  ['commercial', [], '6 hafta içinde sonuçlandırır; bu süreyi zorunlu hâllerde en fazla 2 hafta'],
  [
    'agricultural',
    ['producePayment'],
    '2 hafta içinde sonuçlandırır; bu süreyi zorunlu hâllerde en fazla 1 hafta',
  ],
  [
    'agricultural',
    ['farmLease'],
    '3 hafta içinde sonuçlandırır; bu süreyi zorunlu hâllerde en fazla 1 hafta',
  ],
])('the letter of a %s file about %j gives its own period', (type, subTopics, period) => {
  expect(letter(recordDossier('precondition', type, { subTopics }), 'ornek')).toContain(period);
});

test('a meeting with no place leaves a dotted blank for it', () => {
  expect(letter(withFirstSession(rent, { place: '' }), 'kemal')).toContain(
    '……………… (Toplantı yeri) adresinde',
  );
});

test('the shared draft shows the opening for each kind of addressee', () => {
  expect(letter(rent).match(/yaptığınız|gösterildiğiniz|Müvekkiliniz/g)).toEqual([
    'yaptığınız',
    'gösterildiğiniz',
    'Müvekkiliniz',
  ]);
});

test('a name that looks like notation prints as typed', () => {
  const parties = rent.parties.map((party) => ({ ...party, name: '{{recordDate}} [[A]] <b>' }));

  expect(letter({ ...rent, parties }, 'zeynep')).toContain('{{recordDate}} [[A]] <b> tarafından');
});

test("once today's meeting has been held, a letter invites to the next", () => {
  const dossier = withSecondSession(rent, withFirstSession(rent, { attendance: {} }));

  expect(letter(dossier, 'zeynep')).toContain('12 Ocak 2027 Salı günü');
});
