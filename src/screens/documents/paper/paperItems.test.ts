import { EMPTY_LINE, paragraph } from '../../../documents/layout/paragraphs';
import { paragraphText } from '../../../documents/plainText';
import { paperItems } from './paperItems';

const line = (text) => paragraph('left', { text });
const table = (rows) => ({ type: 'table', bordered: true, columnWidths: [1], rows });

test('the header and the footer stand apart from the body', () => {
  const items = paperItems({ header: [line('Üst')], blocks: [line('Gövde')], footer: [line('Alt')] });

  expect(items).toEqual([line('Üst'), { type: 'rule' }, line('Gövde'), { type: 'rule' }, line('Alt')]);
});

test('an empty header draws no line', () => {
  expect(paperItems({ header: [EMPTY_LINE], blocks: [line('Gövde')] })).toEqual([line('Gövde')]);
});

test('a long table is drawn a few rows at a time', () => {
  const items = paperItems({ blocks: [table(Array(60).fill([{ blocks: [line('Taksit')] }]))] });

  expect(items.map(({ rows }) => rows.length)).toEqual([25, 25, 10]);
});

test('a document that is framed in one cell is drawn a paragraph at a time', () => {
  const blocks = Array(500).fill(line('Madde'));

  expect(paperItems({ blocks: [table([[{ blocks }]])] })).toEqual(blocks);
});

test('an endless paragraph is cut between words, and loses none', () => {
  const text = 'Taraflar anlaşmıştır. '.repeat(1000);

  const parts = paperItems({ blocks: [line(text)] }).map(paragraphText);

  expect(parts).toEqual(Array(5).fill(expect.stringMatching(/ $/)));
  expect(parts.join('')).toBe(text);
});
