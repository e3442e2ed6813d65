import fc from 'fast-check';
import { calculated } from '../../../test/support/fees';
import { TARIFFS } from '../../content/tariffs';
import { DISPUTE_TYPES, FILE_KINDS } from '../caseFile';
import { MAX_KURUS, sum } from '../money';
import { calculateFee } from './calculateFee';
import { FEE_OUTCOMES, MAX_MEDIATORS, MAX_MINUTES, TAX_SCENARIOS } from './feeInput';

const anySum = fc.oneof(fc.constant(0), fc.nat(5_000_000_00), fc.integer({ min: 0, max: MAX_KURUS }));

/** 100% cut at random points, with some of the pieces left unstated. */
function anyShares(partyCount) {
  const exactly = (length) => ({ minLength: length, maxLength: length });
  return fc
    .tuple(fc.array(fc.nat(10_000), exactly(partyCount - 1)), fc.subarray([...Array(partyCount).keys()]))
    .map(([cuts, unstated]) => {
      const edges = [0, ...cuts.sort((a, b) => a - b), 10_000];
      return edges.slice(1).map((edge, index) => (unstated.includes(index) ? null : edge - edges[index]));
    });
}

const anyInput = fc.integer({ min: 2, max: 60 }).chain((partyCount) =>
  fc.record({
    date: fc.constantFrom('2026-06-15', '2027-01-07'),
    kind: fc.constantFrom(...FILE_KINDS),
    type: fc.oneof(fc.constant('consumer'), fc.constantFrom(...DISPUTE_TYPES)),
    outcome: fc.constantFrom(...FEE_OUTCOMES),
    agreedAmount: anySum,
    evictionYearlyRent: anySum,
    yearlyRentDifference: anySum,
    minutes: fc.nat(MAX_MINUTES),
    mediators: fc.integer({ min: 1, max: MAX_MEDIATORS }),
    serial: fc.boolean(),
    partyCount: fc.constant(partyCount),
    unreachedCount: fc.nat(partyCount),
    sharesBp: fc.option(anyShares(partyCount)),
    withholdingParties: fc.subarray([...Array(partyCount).keys()]),
    consumerParties: fc.subarray([...Array(partyCount).keys()]),
    consumerPaysRest: fc.boolean(),
    scenario: fc.constantFrom(...TAX_SCENARIOS),
  }),
);

function expectOfAnyFee(check) {
  fc.assert(
    fc.property(anyInput, (input) => {
      const { figures } = calculateFee(input, TARIFFS);
      check(figures, [...figures.parties, ...(figures.ministry ? [figures.ministry] : [])]);
    }),
    { seed: 1, numRuns: 300 },
  );
}

describe('for any shares', () => {
  test('the shares and what is waived add up to the fee', () => {
    expectOfAnyFee(({ fee, waived }, rows) => expect(sum(rows.map(({ share }) => share)) + waived).toBe(fee));
  });

  test('what the rows pay adds up to gross + VAT − withholding, which is the total', () => {
    expectOfAnyFee(({ gross, vat, withholding, total }, rows) => {
      expect(sum(rows.map(({ net }) => net))).toBe(gross + vat - withholding);
      expect(total).toBe(gross + vat - withholding);
    });
  });

  test('every line of every receipt is whole kuruş, and none is negative', () => {
    expectOfAnyFee((_, rows) => {
      expect(
        rows.flatMap(Object.values).filter((amount) => !Number.isSafeInteger(amount) || amount < 0),
      ).toEqual([]);
    });
  });

  test("the mediators' parts add up to what is paid", () => {
    expectOfAnyFee(({ fee, waived, perMediator }) => expect(sum(perMediator)).toBe(fee - waived));
  });
});

const withFields = (fields) => calculateFee({ ...calculated().input, ...fields }, TARIFFS);

test('three parties who divide what a fourth leaves pay exactly the same', () => {
  const { figures } = withFields({ partyCount: 4, sharesBp: [5000, null, null, null] });

  expect(figures.parties.map(({ share }) => share)).toEqual([6_000_00, 2_000_00, 2_000_00, 2_000_00]);
});

test('stated shares of over 100% are refused, though another is left open', () => {
  expect(withFields({ partyCount: 3, sharesBp: [6000, 6000, null] })).toEqual({ error: 'sharesNot100' });
});

test.each([
  { agreedAmount: NaN },
  { agreedAmount: 0.5 },
  { minutes: -1 },
  { mediators: 11 },
  { unreachedCount: 3 },
  { withholdingParties: [2] },
  { date: '2027-02-30' },
])('%p is out of range', (fields) => {
  expect(withFields(fields)).toEqual({ error: 'invalidInput' });
});
