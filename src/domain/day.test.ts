/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { TIME_ZONES, travelTo } from '../../test/support/timeZones';
import { dayOf, daysBetween, formatDay, formatDayInFull, mondayOf, plusMonths, toDate } from './day';

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each(['00:30', '23:59'])('a day does not slip at %s', (time) => {
    expect(dayOf(toDate('2027-01-07', time))).toBe('2027-01-07');
  });

  test('a month from 29 January ends on the last day of February', () => {
    expect(plusMonths('2027-01-29', 1)).toBe('2027-02-28');
  });

  test('days are counted whole across the start of summer time', () => {
    expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
  });

  test('a Sunday belongs to the week that began six days before', () => {
    expect(mondayOf('2027-01-10')).toBe('2027-01-04');
  });

  test('days print in Turkish', () => {
    expect([formatDay('2027-01-07'), formatDayInFull('2027-01-07')]).toEqual([
      '07.01.2027',
      '7 Ocak 2027 Perşembe',
    ]);
  });
});
