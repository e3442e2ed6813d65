import { pluralCapacity } from './pluralCapacity';

test.each([
  ['kiracı', 'kiracılar'],
  ['kiraya veren', 'kiraya verenler'],
  ['paydaş', 'paydaşlar'],
  ['hamil', 'hamiller'],
  ['kat maliki', 'kat malikleri'],
  ['hak sahibi', 'hak sahipleri'],
])('the plural of %s is %s', (capacity, plural) => {
  expect(pluralCapacity(capacity)).toBe(plural);
});
