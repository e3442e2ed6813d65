import { soughtInVain } from './reach';

const PARTY = { id: 'zeynep', name: 'Zeynep Numune' };

function isUnreached(results, attendance = {}) {
  const contacts = results.map((result) => ({ person: PARTY, result }));
  return (
    soughtInVain({ parties: [PARTY], representatives: [], sessions: [{ attendance }], contacts }).length > 0
  );
}

test('a party whom every attempt missed is not reached', () => {
  expect(isUnreached(['noAnswer', 'undelivered', 'wrongDetails'])).toBe(true);
});

test('a later failure does not undo having reached a party', () => {
  expect(isUnreached(['reached', 'noAnswer'])).toBe(false);
});

test('an attempt with no result says nothing', () => {
  expect(isUnreached([null])).toBe(false);
});

test('a party who came to a meeting was reached, whatever the log says', () => {
  expect(isUnreached(['noAnswer'], { zeynep: { presence: 'inPerson' } })).toBe(false);
});
