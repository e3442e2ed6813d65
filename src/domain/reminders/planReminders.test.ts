/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { TIME_ZONES, travelTo } from '../../../test/support/timeZones';
import { dayOf, timeOf, toDate } from '../day';
import { planReminders } from './planReminders';

const ALL_OFF = { deadline: false, dayBefore: false, briefing: false, weekly: false, briefingTime: '08:00' };

const on = (day, fileNo = '2027/41') => ({ day, fileNo });

function plan({ deadlines = [], sessions = [] }, choices, now = toDate('2027-01-07', '10:00')) {
  return planReminders({ deadlines, sessions }, { ...ALL_OFF, ...choices }, now);
}

const moments = (reminders) => reminders.map(({ at }) => `${dayOf(at)} ${timeOf(at)}`);

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('a deadline is recalled at 09:00, fourteen and seven days before', () => {
    expect(moments(plan({ deadlines: [on('2027-01-28')] }, { deadline: true }))).toEqual([
      '2027-01-14 09:00',
      '2027-01-21 09:00',
    ]);
  });

  test('the day before a deadline has a toggle of its own', () => {
    expect(moments(plan({ deadlines: [on('2027-01-28')] }, { dayBefore: true }))).toEqual([
      '2027-01-27 09:00',
    ]);
  });

  test('reminders stay at 09:00 on both sides of the start of summer time', () => {
    expect(moments(plan({ deadlines: [on('2027-03-21')] }, { deadline: true }))).toEqual([
      '2027-03-07 09:00',
      '2027-03-14 09:00',
    ]);
  });

  test('reminders stay at 09:00 on both sides of the end of summer time', () => {
    expect(moments(plan({ deadlines: [on('2027-11-14')] }, { deadline: true }))).toEqual([
      '2027-10-31 09:00',
      '2027-11-07 09:00',
    ]);
  });

  test.each([
    ['08:59', ['2027-01-07 09:00', '2027-01-14 09:00']],
    ['09:00', ['2027-01-14 09:00']],
  ])('at %s on the day of a reminder, only what is still to come is planned', (time, expected) => {
    expect(
      moments(plan({ deadlines: [on('2027-01-21')] }, { deadline: true }, toDate('2027-01-07', time))),
    ).toEqual(expected);
  });

  test('deadlines that fall due on one morning share a reminder, the nearest named first', () => {
    const deadlines = [on('2027-01-28', '2027/3'), on('2027-01-21', '2027/2'), on('2027-01-15', '2027/1')];

    const shared = plan({ deadlines }, { deadline: true, dayBefore: true }).filter(
      ({ day }) => day === '2027-01-14',
    );

    expect(shared).toMatchObject([
      { deadlines: [{ fileNo: '2027/1' }, { fileNo: '2027/2' }, { fileNo: '2027/3' }] },
    ]);
  });

  test('each day with sessions has one briefing, at the chosen time', () => {
    const sessions = [on('2027-01-12'), on('2027-01-12'), on('2027-01-14')];

    expect(moments(plan({ sessions }, { briefing: true, briefingTime: '07:15' }))).toEqual([
      '2027-01-12 07:15',
      '2027-01-14 07:15',
    ]);
  });

  test('a day with only a deadline has no briefing', () => {
    expect(plan({ deadlines: [on('2027-01-28')] }, { briefing: true })).toEqual([]);
  });

  test('a briefing at midnight stays on its day when summer time begins', () => {
    const [briefing] = plan({ sessions: [on('2027-03-14')] }, { briefing: true, briefingTime: '00:00' });

    expect(dayOf(briefing.at)).toBe('2027-03-14');
  });

  test('a weekly summary comes at 08:30 on each Monday whose week holds something', () => {
    const agenda = { sessions: [on('2027-01-12')], deadlines: [on('2027-01-28')] };

    expect(moments(plan(agenda, { weekly: true }))).toEqual(['2027-01-11 08:30', '2027-01-25 08:30']);
  });

  test('a week runs from Monday to Sunday, across the new year too', () => {
    const sessions = [on('2027-12-27'), on('2028-01-02'), on('2028-01-03')];

    expect(plan({ sessions }, { weekly: true })).toMatchObject([
      { day: '2027-12-27', sessions: [{ day: '2027-12-27' }, { day: '2028-01-02' }] },
      { day: '2028-01-03', sessions: [{ day: '2028-01-03' }] },
    ]);
  });

  test('reminders of different kinds are in time order', () => {
    const agenda = { sessions: [on('2027-01-11')], deadlines: [on('2027-01-12')] };

    const reminders = plan(agenda, { dayBefore: true, briefing: true, weekly: true, briefingTime: '08:45' });

    expect(reminders.map(({ kind }) => kind)).toEqual(['weekly', 'briefing', 'deadline']);
  });
});

test.each([
  ['Europe/Istanbul', ['2027-03-07T06:00:00.000Z', '2027-03-14T06:00:00.000Z']],
  ['America/Los_Angeles', ['2027-03-07T17:00:00.000Z', '2027-03-14T16:00:00.000Z']],
])('09:00 is that of the phone’s clock in %s', (zone, instants) => {
  travelTo(zone);

  expect(
    plan({ deadlines: [on('2027-03-21')] }, { deadline: true }).map(({ at }) => at.toISOString()),
  ).toEqual(instants);
});
