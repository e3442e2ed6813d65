import { tabColumnWidths } from './tabColumnWidths';

test('a stop that leaves room keeps its place', () => {
  expect(tabColumnWidths([0, 72], 235)).toEqual([72, 163]);
});

test('a stop far to the right moves left, so that the value keeps the larger part', () => {
  expect(tabColumnWidths([0, 220], 235)).toEqual([100, 135]);
});
