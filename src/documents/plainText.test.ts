import { plainText } from './plainText';

const line = (...texts) => ({ type: 'paragraph', runs: texts.map((text) => ({ text })) });

test('each paragraph is a line of its runs', () => {
  expect(plainText({ blocks: [line('Dosya No', '\t: 2027/41'), line(), line('Son')] })).toBe(
    'Dosya No\t: 2027/41\n\nSon',
  );
});

test('a table is read cell by cell, row by row', () => {
  const rows = [[{ blocks: [line('a'), line('b')] }, { blocks: [line('c')] }], [{ blocks: [line('d')] }]];
  expect(plainText({ blocks: [{ type: 'table', bordered: true, columnWidths: [1, 1], rows }] })).toBe(
    'a\nb\nc\nd',
  );
});

test('the header comes first and the footer last', () => {
  expect(plainText({ blocks: [line('gövde')], footer: [line('alt')], header: [line('üst')] })).toBe(
    'üst\ngövde\nalt',
  );
});
