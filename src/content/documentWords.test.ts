import { titleOpening } from './documentWords';

test.each([
  ['precondition', 'rent', ['eviction', 'condoDues'], 'Kira uyuşmazlığında dava şartı'],
  ['precondition', 'rent', ['lumpSum', 'condoDues'], 'Kat mülkiyeti uyuşmazlığında dava şartı'],
  ['voluntary', 'rent', ['boundaryPassage'], 'Komşu hakkı uyuşmazlığında ihtiyari'],
  ['voluntary', 'commercial', [], 'Ticari uyuşmazlıkta ihtiyari'],
])('a %s %s file on %j is headed "%s"', (kind, type, subTopics, name) => {
  expect(titleOpening({ kind, type, subTopics })).toBe(name);
});
