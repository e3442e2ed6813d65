import { sampleDossier } from '../../../../dev/samples/sampleDossier';
import { seededDraft, withOptionalClauses } from '../../../../dev/samples/sampleDraft';
import { newDraft, shownIn } from '../../../../test/support/agreements';
import { agreementBody } from '../../../documents/agreement/agreementBody';
import { renderAgreement } from '../../../documents/agreement/renderAgreement';
import { plainText } from '../../../documents/plainText';

const LEASE_PARTIES = [
  ['kemal', 'applicant', 'kiraya veren'],
  ['zeynep', 'respondent', 'kiracı'],
];
const NEIGHBOURS = [
  ['elif', 'applicant', 'komşu malik'],
  ['hasan', 'respondent', 'komşu malik'],
];
const ELIF_CLAIMS = { affectedParty: 'elif', responsibleParty: 'hasan' };

function textOf(subTopics, parties, values = {}) {
  const dossier = sampleDossier({ kind: 'precondition', type: 'rent', subTopics }, parties);
  return plainText(agreementBody(renderAgreement(seededDraft(dossier, values))));
}

test('each of two tenants is bound to vacate', () => {
  const text = textOf(['eviction'], [...LEASE_PARTIES, ['murat', 'respondent', 'kiracı']]);

  expect(text).toContain('kiracıların her biri için kesin bir tahliye ve teslim borcu');
});

test('an eviction with a new rent holds one undertaking to pay monthly', () => {
  const text = textOf(['eviction', 'rentDetermination'], LEASE_PARTIES, { rentDay: 5 });

  expect(text.match(/en geç 5\. günü/g)).toHaveLength(1);
});

test('a new rent that starts before the eviction is owed from its own first day', () => {
  const values = { interimRent: 28_000, newRent: 34_500, newRentDate: '2027-03-01' };

  const text = textOf(['eviction', 'rentDetermination'], LEASE_PARTIES, values);

  expect(text).toContain('Aylık tutar, 01.03.2027 tarihinden başlayarak 34.500,00');
});

test('the neighbour who gains an easement pays for it', () => {
  const text = textOf(['boundaryPassage'], NEIGHBOURS, { ...ELIF_CLAIMS, boundaryRemedy: 'irtifak' });

  expect(text).toContain('Komşu malik Elif Misal, irtifak bedeli olarak');
});

test('the neighbour who removes an encroachment pays the compensation', () => {
  const text = textOf(['boundaryPassage'], NEIGHBOURS, { ...ELIF_CLAIMS, boundaryRemedy: 'kaldırma' });

  expect(text).toContain('Komşu malik Hasan Farazi, krokide gösterilen alana bu belgenin tarihine kadar');
});

test('a release of unpaid rent names its month, so that it reaches no other', () => {
  const arrearsItems = [{ period: 'Ekim 2026', item: 'kira bedeli', amount: 28_000 }];

  const text = textOf(['rentArrears', 'release'], LEASE_PARTIES, { arrearsItems });

  expect(text).toMatch(/kira bedeli \(Ekim 2026\)/i);
});

test('a tenant’s outlay that is refunded is not also offered as a set-off against rent', () => {
  const draft = withOptionalClauses(newDraft({ subTopics: ['premisesRepairs'] }));

  expect(shownIn(draft).filter((key) => key.includes('.outlay'))).toEqual(['premisesRepairs.outlayRefund']);
});
