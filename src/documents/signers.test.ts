import { sampleDossier, sampleRepresentative, sampleSession } from '../../dev/samples/sampleDossier';
import { signersOf } from './signers';

const PARTIES = [
  ['kemal', 'applicant', null],
  ['ornek', 'respondent', null],
];

// Kemal's lawyer is Deniz Emsal, and the company's officer Burak Temsil.
const dossierWith = (sessions, parties = PARTIES) => ({
  ...sampleDossier({ kind: 'voluntary', type: 'other' }, parties),
  sessions,
});
const kemalWas = (presence, ...representativeIds) =>
  sampleSession({ kemal: { presence, representativeIds } });
const signing = (methods) => ({ signing: { kind: 'signing', methods } });

const whoSigns = (dossier, values = {}) =>
  signersOf(dossier, values)
    .filter(({ method }) => method !== 'none')
    .map(({ name }) => name);

test('with no attendance recorded, a person signs, a company signs by its officer, and no lawyer is presumed', () => {
  expect(whoSigns(dossierWith([]))).toEqual(['Kemal Misal', 'Burak Temsil', 'Av. Selin Timsal']);
});

test('those who last came for a party sign for it', () => {
  const sessions = [kemalWas('inPerson'), kemalWas('represented', 'Deniz Emsal'), sampleSession({})];

  expect(whoSigns(dossierWith(sessions))).toEqual(['Av. Deniz Emsal', 'Burak Temsil', 'Av. Selin Timsal']);
});

test('a party whose representative has since left the file signs itself', () => {
  expect(whoSigns(dossierWith([kemalWas('represented', 'former lawyer')]))).toContain('Kemal Misal');
});

test('what the mediator confirmed comes before attendance', () => {
  const confirmed = signing({ kemal: 'none', 'Deniz Emsal': 'hand' });

  expect(whoSigns(dossierWith([kemalWas('inPerson')]), confirmed)).toEqual([
    'Av. Deniz Emsal',
    'Burak Temsil',
    'Av. Selin Timsal',
  ]);
});

test('the mediator always signs', () => {
  const dossier = dossierWith([]);

  expect(whoSigns(dossier, signing({ [dossier.profile.id]: 'none' }))).toContain('Av. Selin Timsal');
});

test('one lawyer for three parties signs once', () => {
  const three = ['kemal', 'elif', 'hasan'];
  const dossier = {
    ...dossierWith(
      [],
      three.map((id) => [id, 'respondent', null]),
    ),
    representatives: [sampleRepresentative({ name: 'AV. Ece Emsal', partyIds: three })],
  };

  expect(signersOf(dossier, {}).filter(({ kind }) => kind === 'lawyer')).toMatchObject([
    {
      role: 'Karşı taraflar vekili',
      name: 'Av. Ece Emsal',
      detail: 'Kemal Misal, Elif Misal ve Hasan Farazi adına',
    },
  ]);
});
