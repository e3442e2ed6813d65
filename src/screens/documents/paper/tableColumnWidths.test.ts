import { paragraph } from '../../../documents/layout/paragraphs';
import { tableColumnWidths } from './tableColumnWidths';

function widthsOf(texts, columnWidths) {
  const row = texts.map((text) => ({ blocks: [paragraph('left', { text })] }));
  return tableColumnWidths({ columnWidths, rows: [row] }, 240, 1).map(Math.round);
}

test('columns keep the document’s proportions while their words fit', () => {
  expect(widthsOf(['1', 'Kira'], [1, 3])).toEqual([60, 180]);
});

test('a column widens rather than break a sum', () => {
  expect(widthsOf(['1.250.000,00 TL', 'Kira'], [1, 9])).toEqual([72, 168]);
});

test('a table whose sums cannot all fit gets its printed width', () => {
  expect(widthsOf(Array(4).fill('1.250.000,00 TL'), [1, 1, 1, 1])).toEqual([113, 113, 113, 113]);
});
