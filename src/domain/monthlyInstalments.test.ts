import fc from 'fast-check';
import { MAX_KURUS, sum } from './money';
import { MAX_INSTALMENTS, monthlyInstalments } from './monthlyInstalments';

const amountsOf = (total, count) =>
  monthlyInstalments(total, count, '2027-01-15').map(({ amount }) => amount);

test('the last instalment takes the odd kuruş', () => {
  expect(amountsOf(100_000_00, 3)).toEqual([33_333_33, 33_333_33, 33_333_34]);
});

test('a plan that starts on a 31st returns to the 31st after a short month', () => {
  expect(monthlyInstalments(400, 4, '2027-01-31').map(({ day }) => day)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('any plan adds up to its total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_KURUS }),
      fc.integer({ min: 1, max: MAX_INSTALMENTS }),
      (total, count) => sum(amountsOf(total, count)) === total,
    ),
    { seed: 1 },
  );
});
