/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import { TIME_ZONES, travelTo } from '../../test/support/timeZones';
import { BLANK_FILE } from './blankRows';
import { DISPUTE_TYPES } from './caseFile';
import { plusDays, toDate } from './day';
import { deadlineOf, runningDeadlineOf, urgencyOf } from './deadline';

const file = (facts) => ({
  ...BLANK_FILE,
  kind: 'precondition',
  type: 'rent',
  assignmentDate: '2027-01-07',
  ...facts,
});

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each([
    ['labour', '2027-01-28', '2027-02-04'],
    ['consumer', '2027-01-28', '2027-02-04'],
    ['rent', '2027-01-28', '2027-02-04'],
    ['coownership', '2027-01-28', '2027-02-04'],
    ['family', '2027-01-28', '2027-02-04'],
    ['other', '2027-01-28', '2027-02-04'],
    ['commercial', '2027-02-18', '2027-03-04'],
    ['agricultural', '2027-01-21', '2027-01-28'],
  ])('a %s file assigned on 7 January ends on %s, or %s when extended', (type, deadline, extended) => {
    expect(deadlineOf(file({ type }))).toBe(deadline);
    expect(deadlineOf(file({ type, extended: true }))).toBe(extended);
  });

  test('a farm lease takes three weeks, also beside a shared sub-topic', () => {
    expect(deadlineOf(file({ type: 'agricultural', subTopics: ['farmLease', 'instalments'] }))).toBe(
      '2027-01-28',
    );
  });

  test('a farm lease mixed with contract farming takes the shorter period', () => {
    expect(deadlineOf(file({ type: 'agricultural', subTopics: ['farmLease', 'cropLoss'] }))).toBe(
      '2027-01-21',
    );
  });

  test('a voluntary file has no statutory deadline', () => {
    expect(deadlineOf(file({ kind: 'voluntary' }))).toBeNull();
  });

  test('a voluntary file has the deadline that the mediator set', () => {
    expect(deadlineOf(file({ kind: 'voluntary', manualDeadline: '2027-03-01' }))).toBe('2027-03-01');
  });

  test.each([{ status: 'archived' }, { status: 'trashed' }, { ending: { outcome: 'agreement' } }])(
    'no deadline runs in a file with %j',
    (facts) => {
      expect(runningDeadlineOf(file(facts))).toBeNull();
    },
  );

  test.each([
    [-1, 'red'],
    [7, 'red'],
    [8, 'amber'],
    [14, 'amber'],
    [15, null],
  ])('%d days left is %s', (days, urgency) => {
    expect(urgencyOf(days)).toBe(urgency);
  });

  test('a period ends on the weekday on which it began', () => {
    fc.assert(
      fc.property(fc.nat(3650), fc.constantFrom(...DISPUTE_TYPES), fc.boolean(), (offset, type, extended) => {
        const assignmentDate = plusDays('2024-01-01', offset);
        expect(toDate(deadlineOf(file({ assignmentDate, type, extended }))).getDay()).toBe(
          toDate(assignmentDate).getDay(),
        );
      }),
      { seed: 2 },
    );
  });
});
