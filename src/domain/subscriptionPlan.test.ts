import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';
import { toDate } from './day';
import { nextRenewal } from './subscriptionPlan';

test.each([
  ['monthly', '2027-01-07', '2027-01-07', '2027-02-07'],
  ['monthly', '2027-01-07', '2027-02-07', '2027-03-07'],
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['monthly', '2027-01-07', '2026-12-01', '2027-02-07'],
  ['yearly', '2027-01-07', '2029-06-01', '2030-01-07'],
  ['yearly', '2028-02-29', '2028-03-01', '2029-02-28'],
])('a %s plan begun on %s is, on %s, next due on %s', (period, start, today, due) => {
  expect(nextRenewal(toDate(start), period, toDate(today))).toEqual(toDate(due));
});

test('a monthly renewal is always ahead, by a month at most', () => {
  const moment = fc.date({ min: toDate('2027-01-01'), max: toDate('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(moment, moment, (one, other) => {
      const [start, now] = one < other ? [one, other] : [other, one];
      const renewal = nextRenewal(start, 'monthly', now);
      return renewal > now && differenceInCalendarDays(renewal, now) <= 31;
    }),
    { seed: 8 },
  );
});
