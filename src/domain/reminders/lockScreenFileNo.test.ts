import fc from 'fast-check';
import { lockScreenFileNo } from './lockScreenFileNo';

test.each([
  ['2027/41', '2027/41'],
  ['2027/41 Kemal Misal tahliye 50.000 TL', '2027/41'],
  ['Misal-2027/41', '2027/41'],
  ['İzmir 3. Büro 2027/41', '2027/41'],
  ['İHT 27-5', '27-5'],
  ['Misal ailesi', null],
])('of "%s" the lock screen gets %s', (fileNo, shown) => {
  expect(lockScreenFileNo(fileNo)).toBe(shown);
});

test('no letter of any file number reaches the lock screen', () => {
  fc.assert(
    fc.property(fc.string(), (fileNo) => !/\p{L}/u.test(lockScreenFileNo(fileNo) ?? '')),
    { seed: 4 },
  );
});
