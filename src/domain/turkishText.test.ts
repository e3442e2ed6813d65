import { capitalise, compareTr, fold, joinWithAnd, lowerTr, upperTr } from './turkishText';

test.each(['IŞIK', 'ışık', 'Işık', 'isik', ' İŞİK ', 'İŞİK'.normalize('NFD')])('%j folds to isik', (text) => {
  expect(fold(text)).toBe('isik');
});

test('dotted and dotless i stay apart in both cases', () => {
  expect([upperTr('ılık iş'), lowerTr('ILIK İŞ'), capitalise('işçi')]).toEqual([
    'ILIK İŞ',
    'ılık iş',
    'İşçi',
  ]);
});

test('names sort in Turkish order', () => {
  expect(['Zeki', 'İpek', 'Çınar', 'Işık', 'Ömer', 'Cem', 'Oya'].sort(compareTr)).toEqual([
    'Cem',
    'Çınar',
    'Işık',
    'İpek',
    'Oya',
    'Ömer',
    'Zeki',
  ]);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a ve b'],
  [['a', 'b', 'c'], 'a, b ve c'],
])('%j is listed as %j', (items, text) => {
  expect(joinWithAnd(items)).toBe(text);
});
