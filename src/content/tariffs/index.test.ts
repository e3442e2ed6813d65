import { TARIFFS } from '.';

test('the tariffs are listed oldest first', () => {
  const days = TARIFFS.map(({ effectiveFrom }) => effectiveFrom);

  expect(days).toEqual([...days].sort());
});

describe.each(TARIFFS)('the $year tariff', ({ brackets, severalMediatorsRaiseBp }) => {
  test('has one open bracket, its last', () => {
    expect(brackets.filter(({ width }) => width === null)).toEqual([brackets.at(-1)]);
  });

  test('pays several mediators either by a raise or by rates of their own', () => {
    const withOwnRates = brackets.filter(({ severalMediatorsRateBp }) => severalMediatorsRateBp);

    expect(withOwnRates).toEqual(severalMediatorsRaiseBp ? [] : brackets);
  });
});
