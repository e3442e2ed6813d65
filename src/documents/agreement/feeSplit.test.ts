import { feeSplit } from './feeSplit';

const partiesWith = (shares) =>
  shares.map((shareBp, index) => ({ name: 'ABC'[index], role: 'applicant', shareBp }));

test.each([
  [[null, null], 'uyuşmazlığın taraflarınca eşit olarak'],
  [[5000, 5000], 'uyuşmazlığın taraflarınca eşit olarak'],
  [[null, 10_000], '%100 oranında B tarafından'],
  [[0, null], 'B tarafından'],
  [[7000, 3000], '%70 oranında A, %30 oranında B tarafından'],
  [[5000, null, null], '%50 oranında A, kalan kısmı eşit olarak B ve C tarafından'],
])('shares of %j are paid "%s"', (shares, phrase) => {
  expect(feeSplit(partiesWith(shares), false)).toBe(phrase);
});

test('a surety has no share', () => {
  const surety = { name: 'Kefil', role: 'signer', shareBp: null };

  expect(feeSplit([...partiesWith([7000, null]), surety], false)).toBe(
    '%70 oranında A, kalan kısmı B tarafından',
  );
});

test('a table of shares comes before the percentages', () => {
  expect(feeSplit(partiesWith([7000, 3000]), true)).toBe('aşağıdaki paylaşıma göre');
});
