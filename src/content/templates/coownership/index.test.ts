import { sampleDossier } from '../../../../dev/samples/sampleDossier';
import { seededDraft } from '../../../../dev/samples/sampleDraft';
import { renderAgreement } from '../../../documents/agreement/renderAgreement';

const OWNERS = [
  ['kemal', 'applicant', 'mirasçı'],
  ['elif', 'respondent', 'mirasçı'],
];

function agreementOn(subTopics, values = {}) {
  const dossier = sampleDossier({ kind: 'precondition', type: 'coownership', subTopics }, OWNERS);
  return renderAgreement(seededDraft(dossier, values));
}

const titlesOf = ({ clauses }) => clauses.map(({ title }) => title);
const blanksOf = ({ unfilled }) => unfilled.map(({ key }) => key);

test.each([
  'partitionInKind',
  'shareBuyout',
  'privateSale',
  'auctionSale',
  'condoConversion',
  'conversionToShares',
])('%s is not complete until the land is identified', (subTopic) => {
  expect(blanksOf(agreementOn([subTopic]))).toContain('commonParcels');
});

test('movables are shared with no land identified', () => {
  expect(blanksOf(agreementOn(['movablesPartition']))).not.toContain('commonParcels');
});

test('a conversion and a buyout share one application to the land registry', () => {
  const titles = titlesOf(agreementOn(['shareBuyout', 'conversionToShares']));

  expect(titles.filter((title) => title === 'Tescil başvurusu')).toHaveLength(1);
});

test('heirs who divide land consent to its registration', () => {
  const agreement = agreementOn(['estatePartition'], { commonParcels: { parcel: '4' } });

  expect(titlesOf(agreement)).toContain('Tereke taşınmazlarının tesciline rıza');
});

test('heirs who divide no land give no consent to registration', () => {
  expect(titlesOf(agreementOn(['estatePartition']))).not.toContain('Tereke taşınmazlarının tesciline rıza');
});
