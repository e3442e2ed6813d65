import fc from 'fast-check';
import { formatAmount } from '../../../domain/money';
import { planFormat, shortfallOf, withDifferenceSpread, withTerms } from './planFormat';

function planOf(total, count) {
  const empty = planFormat({ amount: total, currency: 'TRY' }).typedFrom(undefined);
  return withTerms(empty, { count: String(count), firstDay: '2027-01-31' });
}

function withFirstAmount(plan, amount) {
  const [first, ...others] = plan.rows;
  return { ...plan, rows: [{ ...first, amount, fixed: true }, ...others] };
}

test('another spelling of the same total leaves edited rows alone', () => {
  const edited = withFirstAmount(planOf(900_00, 3), '500');

  expect(withTerms(edited, { total: '900' }).rows[0].amount).toBe('500');
});

test('a plan with one unreadable amount is no plan, since it would not add up', () => {
  const plan = withFirstAmount(planOf(900_00, 3), '1,250');

  expect(planFormat(undefined).read(plan)).toEqual({ value: null, valid: false });
});

test('nothing is spread when a typed amount takes the whole total', () => {
  expect(withDifferenceSpread(withFirstAmount(planOf(900_00, 3), '900'))).toBeNull();
});

test('after spreading, the rows add up to the kuruş', () => {
  const totals = fc.integer({ min: 2_000_00, max: 9_000_000_00 });
  fc.assert(
    fc.property(
      totals,
      fc.integer({ min: 2, max: 60 }),
      fc.integer({ min: 1, max: 1_000_00 }),
      (total, count, first) => {
        const plan = withFirstAmount(planOf(total, count), formatAmount(first));
        expect(shortfallOf(withDifferenceSpread(plan))).toBe(0);
      },
    ),
    { seed: 1 },
  );
});
