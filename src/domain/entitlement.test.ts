import { entitledUntil, isHonoured, notEntitled, standingOf } from './entitlement';

const verifiedAt = new Date('2027-01-07T07:00:00Z');
const monthly = entitledUntil(new Date('2027-02-07T07:00:00Z'), 'app.mutabik.pro.monthly', verifiedAt);

test.each([
  ['at its expiry', '2027-02-07T07:00:00.000Z', 'active', true],
  ['a moment after its expiry', '2027-02-07T07:00:00.001Z', 'grace', true],
  ['three days after its expiry', '2027-02-10T07:00:00.000Z', 'grace', true],
  ['a moment past the three days', '2027-02-10T07:00:00.001Z', 'unverified', false],
])('%s, at %s, a cached subscription is %s and honoured: %s', (_when, now, standing, honoured) => {
  expect(standingOf(monthly, new Date(now))).toBe(standing);
  expect(isHonoured(monthly, new Date(now))).toBe(honoured);
});

test('a phone that the store has never answered has no subscription', () => {
  expect(standingOf(null, verifiedAt)).toBe('none');
});

test('a subscription that the store has ended gets no three days', () => {
  const ended = { ...notEntitled(verifiedAt), productId: 'app.mutabik.pro.monthly' };

  expect(standingOf(ended, verifiedAt)).toBe('ended');
  expect(isHonoured(ended, verifiedAt)).toBe(false);
});
