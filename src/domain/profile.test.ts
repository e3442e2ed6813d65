import { mediatorName, withTitlesApart } from './profile';

test.each([
  [['Av.'], 'Av. Selin Timsal', 'Av. Selin Timsal'],
  [[], 'ARB. AV.Selin Timsal', 'Av. Selin Timsal'],
  [['Dr.', 'Av.'], 'Prof. Dr. Selin Timsal', 'Av. Prof. Dr. Selin Timsal'],
  [[], 'Avni Doçent', 'Avni Doçent'],
])('titles %j and the name %j print as %j', (titles, name, printed) => {
  expect(mediatorName(withTitlesApart({ titles, name }))).toBe(printed);
});
