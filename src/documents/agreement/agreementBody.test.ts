import { newDraft, withOwnClause } from '../../../test/support/agreements';
import { paragraphText, plainText } from '../plainText';
import { agreementBody } from './agreementBody';
import { renderAgreement } from './renderAgreement';

const bodyOf = (draft) => agreementBody(renderAgreement(draft));
const headerOf = (draft) => bodyOf(draft).blocks.filter(({ tabStops }) => tabStops);
const headerLines = (draft, label) =>
  headerOf(draft)
    .map(paragraphText)
    .filter((line) => label.test(line));

const eviction = newDraft({ subTopics: ['eviction'] });

test('the title is centred, in capitals', () => {
  expect(bodyOf(eviction).blocks.slice(0, 2)).toMatchObject([
    { align: 'center', runs: [{ text: 'KİRA UYUŞMAZLIĞINDA DAVA ŞARTI', bold: true }] },
    { align: 'center', runs: [{ text: 'ARABULUCULUK ANLAŞMA BELGESİ', bold: true }] },
  ]);
});

test("the header's colons stand at one tab stop", () => {
  expect(new Set(headerOf(eviction).flatMap(({ tabStops }) => tabStops))).toEqual(new Set([150]));
});

test('each date prints under its own label', () => {
  expect(headerLines({ ...eviction, today: '2027-01-09' }, /tarih/)).toEqual([
    'Başvuru tarihi\t: 24.12.2026',
    'Görevlendirme tarihi\t: 28.12.2026',
    'Düzenlendiği tarih\t: 09.01.2027',
  ]);
});

test('an empty field drops its line', () => {
  expect(headerLines(newDraft({ mediationNo: '' }), /dosya no/)).toEqual(['Büro dosya no\t: 2026/49102']);
});

test('a voluntary file has the mediation number alone', () => {
  expect(headerLines(newDraft({ kind: 'voluntary' }), /dosya no|büro/i)).toEqual([
    'Arabuluculuk dosya no\t: 2026/118734',
  ]);
});

test('a side of several is numbered, and its one lawyer described once', () => {
  const parties = [
    ['kemal', 'applicant', 'kiraya veren'],
    ['elif', 'applicant', null],
    ['zeynep', 'respondent', 'kiracı'],
  ];

  expect(headerLines(newDraft({}, {}, parties), /^(Başvurucu|Karşı|Vekili|Baro sicil)/)).toEqual([
    'Başvurucu 1\t: Kemal Misal (kiraya veren)',
    'Vekili\t: Av. Deniz Emsal',
    'Baro sicil no\t: 00001',
    'Başvurucu 2\t: Elif Misal',
    'Vekili\t: Av. Deniz Emsal',
    'Karşı taraf\t: Zeynep Numune (kiracı)',
  ]);
});

test('a clause is justified, after its number and title in bold', () => {
  const first = bodyOf(eviction).blocks.find(({ align }) => align === 'justify');

  expect(first.runs).toEqual([
    { text: '1. Konu. ', bold: true },
    { text: expect.stringMatching(/^Taraflar/) },
  ]);
});

test("the mediator's own clause needs no title", () => {
  expect(plainText(bodyOf(withOwnClause(newDraft({ type: 'other' }), 'Taraflar susar.')))).toContain(
    '\n3. Taraflar susar.\n',
  );
});

test('the body ends with a paragraph', () => {
  expect(bodyOf(eviction).blocks.at(-1).type).toBe('paragraph');
});
