import { bureauKey, normaliseFileNo, searchWords } from './fileNumber';

test.each(['2027/41', ' 2027 / 41', '2027-41', '2027–41', '2027.41', '2027 41', '2027/041'])(
  '%j is file 2027/41',
  (typed) => {
    expect(normaliseFileNo(typed)).toBe('2027/41');
  },
);

test('a number of another shape is kept as typed', () => {
  expect(normaliseFileNo(' İHT-12  B ')).toBe('İHT-12 B');
});

test.each(['İZMİR', 'izmir', 'İzmir Arabuluculuk Bürosu', 'İZMİR ADLİYESİ ARABULUCULUK BÜROSU'])(
  '%j is the İzmir bureau',
  (bureau) => {
    expect(bureauKey(bureau)).toBe('izmir');
  },
);

test('a search keeps a file number as one word', () => {
  expect(searchWords('IŞIK 2027 - 4')).toEqual(['isik', '2027/4']);
});
