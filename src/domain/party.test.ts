import { hasBothSides, titledName } from './party';

test.each(['Deniz Emsal', 'Av. Deniz Emsal', 'AV.Deniz Emsal', 'av  Deniz Emsal', 'Avukat Av. Deniz Emsal'])(
  'a lawyer typed as %j has one title',
  (name) => {
    expect(titledName({ kind: 'lawyer', name })).toBe('Av. Deniz Emsal');
  },
);

test('a name that begins with "Av" keeps its letters', () => {
  expect(titledName({ kind: 'lawyer', name: 'Avni Örnek' })).toBe('Av. Avni Örnek');
});

test('a company officer has no title', () => {
  expect(titledName({ kind: 'companyOfficer', name: 'Av. Deniz Emsal' })).toBe('Deniz Emsal');
});

test('a party who only signs is not a side', () => {
  expect(hasBothSides([{ role: 'applicant' }, { role: 'signer' }])).toBe(false);
});
