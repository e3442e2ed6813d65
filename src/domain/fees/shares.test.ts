import { formatEqualShare } from './shares';

test.each([
  [[null, null], '%50'],
  [[null, null, null], '1/3'],
  [[6250, null], '%37,5'],
  [[5000, null, null, null], '1/6'],
  [[10_000, null], '%0'],
  [[7000, 7000, null], '%0'],
])('among %j, an unstated share reads %s', (shares, text) => {
  expect(formatEqualShare(shares)).toBe(text);
});
