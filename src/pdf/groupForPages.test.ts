import fc from 'fast-check';
import { plainText } from '../documents/plainText';
import { groupForPages } from './groupForPages';

const CLOSING = 'Bu belge okunup taraflarca uygun görüldükten sonra aşağıda imzalanmıştır.';

const line = (text, look = {}) => ({ type: 'paragraph', runs: text ? [{ text, ...look }] : [] });
const table = (bordered, ...rows) => ({
  type: 'table',
  bordered,
  columnWidths: [1],
  rows: rows.map((blocks) => [{ blocks }]),
});
const signatureRow = (name) => [table(false, [line(name), line(), line(), line()]), line()];
const linesOf = (blocks) => plainText({ blocks }).split('\n').filter(Boolean);
const groups = (...blocks) => groupForPages(blocks).map(linesOf);

test('the signatures are kept with the last sentence above them', () => {
  expect(
    groups(line('Başlık'), line(CLOSING), line('İMZALAR'), ...signatureRow('A'), ...signatureRow('B')),
  ).toEqual([['Başlık'], [CLOSING, 'İMZALAR', 'A', 'B']]);
});

test('signatures typed as plain lines are kept with the last sentence too', () => {
  expect(groups(line('Başlık'), line(CLOSING), line(), line('A\tB'))).toEqual([
    ['Başlık'],
    [CLOSING, 'A\tB'],
  ]);
});

test('enclosures under the signature do not hide it', () => {
  expect(groups(line(CLOSING), ...signatureRow('A'), line('Ek: tutanak'))[0]).toEqual([CLOSING, 'A']);
});

test('signatures that outgrow a page go on under the title and the file number', () => {
  const opening = [{ ...line('ANLAŞMA BELGESİ'), align: 'center' }, line('Büro dosya no\t: 2027/41')];
  expect(groups(...opening, line(CLOSING), ...[...'ABCDEFGHIJ'].flatMap(signatureRow)).slice(2)).toEqual([
    [CLOSING, ...'ABCDE'],
    [],
    ['ANLAŞMA BELGESİ', 'Büro dosya no: 2027/41', 'Önceki sayfadaki imzaların devamıdır.', ...'FGHIJ'],
  ]);
});

test("a table's headings are kept with its first row", () => {
  const instalments = table(true, [line('Vade', { bold: true })], [line('Ocak')], [line('Şubat')]);
  expect(groups(instalments, line(CLOSING))).toEqual([['Vade', 'Ocak'], ['Şubat'], [CLOSING]]);
});

test('empty lines at the end are left out', () => {
  expect(groupForPages([line(CLOSING), line(), line(' ')])).toEqual([[line(CLOSING)]]);
});

test('every line of any document is printed once, in order', () => {
  const block = fc.constantFrom(
    () => line(),
    () => ({ type: 'pageBreak' }),
    (mark) => line(mark, { bold: true }),
    (mark) => line(mark + CLOSING),
    (mark) => table(true, [line(`${mark}a`)], [line(`${mark}b`)]),
    (mark) => table(false, [line(mark), ...Array(20).fill(line())]),
  );
  fc.assert(
    fc.property(fc.array(block, { size: 'medium' }), (makers) => {
      const blocks = makers.map((make, index) => make(`#${index}`));
      const printed = groups(...blocks).flat();
      expect(printed.filter((text) => text.startsWith('#'))).toEqual(linesOf(blocks));
    }),
    { seed: 1 },
  );
});
