/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { TIME_ZONES, travelTo } from '../../test/support/timeZones';
import { sessionsOverlap } from './sessionsOverlap';

const day = '2027-01-12';

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each([
    ['13:00', 60, false],
    ['13:00', 61, true],
    ['14:15', 15, true],
    ['13:00', 180, true],
    ['14:59', 60, true],
    ['15:00', 60, false],
  ])('a session at %s of %i minutes overlaps one from 14:00 to 15:00: %s', (time, durationMin, overlaps) => {
    expect(sessionsOverlap({ day, time, durationMin }, { day, time: '14:00', durationMin: 60 })).toBe(
      overlaps,
    );
  });

  test('a session that runs past midnight overlaps one of the next day', () => {
    expect(
      sessionsOverlap(
        { day, time: '23:30', durationMin: 60 },
        { day: '2027-01-13', time: '00:15', durationMin: 30 },
      ),
    ).toBe(true);
  });
});
