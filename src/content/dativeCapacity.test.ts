import { dativeCapacity } from './dativeCapacity';

test.each([
  ['kiraya veren', 'kiraya verene', 'kiraya verenlere'],
  ['kiracı', 'kiracıya', 'kiracılara'],
  ['acente', 'acenteye', 'acentelere'],
  ['komşu malik', 'komşu malike', 'komşu maliklere'],
  ['kat maliki', 'kat malikine', 'kat maliklerine'],
  ['hak sahibi', 'hak sahibine', 'hak sahiplerine'],
  ['nafaka alacaklısı', 'nafaka alacaklısına', 'nafaka alacaklılarına'],
  ['nafaka yükümlüsü', 'nafaka yükümlüsüne', 'nafaka yükümlülerine'],
  ['devreden ortak', 'devreden ortağa', 'devreden ortaklara'],
  ['ergin çocuk', 'ergin çocuğa', 'ergin çocuklara'],
  ['altsoy', 'altsoya', 'altsoya'],
])('%s takes the dative as %s and %s', (capacity, one, several) => {
  expect([dativeCapacity(capacity, false), dativeCapacity(capacity, true)]).toEqual([one, several]);
});
