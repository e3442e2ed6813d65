/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import { TIME_ZONES, travelTo } from '../../test/support/timeZones';
import { daysBetween, mondayOf, plusDays } from './day';
import { monthOf } from './month';

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('January 2027 begins on a Friday', () => {
    expect(monthOf('2027-01-07').weeks[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  test('February of a leap year ends on the 29th', () => {
    expect(monthOf('2028-02-01')).toMatchObject({
      name: 'Şubat 2028',
      first: '2028-02-01',
      last: '2028-02-29',
    });
  });

  test.each([
    ['2027-02-10', 4],
    ['2027-03-10', 5],
    ['2027-05-10', 6],
  ])('the month of %s takes %i rows', (day, rows) => {
    expect(monthOf(day).weeks).toHaveLength(rows);
  });

  test('any day stands in its month under its own weekday', () => {
    fc.assert(
      fc.property(fc.nat(3650), (offset) => {
        const day = plusDays('2027-01-01', offset);
        expect(monthOf(day).weeks.flat().indexOf(day) % 7).toBe(daysBetween(mondayOf(day), day));
      }),
      { seed: 4 },
    );
  });
});
