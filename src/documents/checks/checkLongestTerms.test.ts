import { beside, draftOf, warnings } from '../../../test/support/checkedDrafts';

const employeeRestraint = (restraintEndDate) =>
  draftOf('labour', ['nonCompete'], {
    restraintOutcome: 'daraltıldı',
    employmentEndDate: '2026-11-30',
    restraintEndDate,
  });

const agentRestraint = (agentRestraintEndDate) =>
  draftOf(
    'commercial',
    ['agencyDistribution'],
    { agencyEndDate: '2026-10-31', agentRestraintEndDate },
    { adding: ['agencyDistribution.restraint'] },
  );

const noPartition = (noPartitionUntil) =>
  draftOf(
    'coownership',
    ['useArrangement'],
    { noPartitionUntil },
    { adding: ['useArrangement.noPartition'] },
  );

const homeDelivery = (dwellingDeliveryDate, isPrepaid = 'evet') =>
  draftOf('consumer', ['housingSale'], {
    housingOutcome: 'teslim',
    purchaseDate: '2023-06-15',
    isPrepaid,
    dwellingDeliveryDate,
  });

describe.each([
  ['nonCompete.narrowed', employeeRestraint, '2028-11-30', '2028-12-01', '30.11.2028'],
  ['agencyDistribution.restraint', agentRestraint, '2028-10-31', '2028-11-01', '31.10.2028'],
  ['useArrangement.noPartition', noPartition, '2037-01-07', '2037-01-08', '07.01.2037'],
  ['housingSale.delivery', homeDelivery, '2027-06-15', '2027-06-16', '15.06.2027'],
])('the term in %s', (clause, endingOn, lastDay, dayAfter, printedLastDay) => {
  test('passes on the last day that the statute allows', () => {
    expect(beside(clause, endingOn(lastDay))).toContain('reassurance C28');
  });

  test('warns a day later', () => {
    expect(warnings('C28', endingOn(dayAfter))).toEqual([
      `${clause}: Süre, kanundaki sınırı (${printedLastDay}) aşıyor.`,
    ]);
  });

  test('gets a note until its end is typed', () => {
    expect(beside(clause, endingOn(null))).toContain('note C28');
  });
});

test('a home that was not prepaid may be delivered later', () => {
  expect(warnings('C28', homeDelivery('2030-01-01', 'hayır'))).toEqual([]);
});
