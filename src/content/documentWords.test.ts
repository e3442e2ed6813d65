import { mediationName } from './documentWords';

test.each([
  ['precondition', 'rent', ['eviction', 'condoDues'], 'Kira uyuşmazlığında dava şartı arabuluculuk'],
  ['precondition', 'rent', ['lumpSum', 'condoDues'], 'Kat mülkiyeti uyuşmazlığında dava şartı arabuluculuk'],
  ['voluntary', 'rent', ['boundaryPassage'], 'Komşu hakkı uyuşmazlığında ihtiyari arabuluculuk'],
  ['voluntary', 'commercial', [], 'Ticari uyuşmazlıkta ihtiyari arabuluculuk'],
])('a %s %s file on %j is headed "%s"', (kind, type, subTopics, name) => {
  expect(mediationName({ kind, type, subTopics })).toBe(name);
});
