import { withAbsent, withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { sampleRepresentative } from '../../../dev/samples/sampleDossier';
import { printedRecord, signedBy } from '../../../test/support/records';
import { absenceOf, attendanceOf } from './meeting';

const rent = recordDossier('precondition', 'rent');
const signing = (methods) => ({ values: { signing: { kind: 'signing', methods } } });

test('only those who took part sign', () => {
  expect(signedBy('firstSessionRecord', withAbsent(rent, { zeynep: 'absent' }))).toEqual([
    'Kemal Misal',
    'Av. Deniz Emsal',
    'Av. Selin Timsal',
  ]);
});

test('the record says why an absent party has not signed', () => {
  expect(printedRecord('firstSessionRecord', withAbsent(rent, { zeynep: 'absent' }))).toContain(
    'Zeynep Numune hazır bulunmadığından ve temsil edilmediğinden tutanakta imzası yoktur.',
  );
});

test('the reason is asked for when someone who took part does not sign', () => {
  expect(printedRecord('firstSessionRecord', rent, signing({ zeynep: 'none' }))).toContain(
    'Tutanak, Zeynep Numune tarafından veya adına imzalanmamıştır. Sebebi: ……………… (İmzanın eksik olma sebebi).',
  );
});

test('the mediator alone signs a record that is drawn up away from any meeting', () => {
  const options = {
    outcome: 'noAgreement',
    today: '2027-01-18',
    answers: { preconditionGround: 'Süre doldu' },
  };

  expect(signedBy('finalRecord', rent, options)).toEqual(['Av. Selin Timsal']);
});

test('both ways of signing are named where both are used', () => {
  expect(printedRecord('firstSessionRecord', rent, signing({ 'Deniz Emsal': 'electronic' }))).toContain(
    'ıslak imzayla veya güvenli elektronik imzayla imzalanmıştır',
  );
});

describe('a lawyer of two respondents', () => {
  const lawyer = sampleRepresentative({ name: 'Şule Taslak', partyIds: ['elif', 'hasan'] });
  const throughHer = attendanceOf(false, [lawyer.id]);
  const meeting = (hasan) =>
    withFirstSession(
      { ...recordDossier('precondition', 'coownership'), representatives: [lawyer] },
      { attendance: { kemal: attendanceOf(true, []), elif: throughHer, hasan } },
    );

  test('signs once', () => {
    expect(signedBy('firstSessionRecord', meeting(throughHer))).toEqual([
      'Kemal Misal',
      'Av. Şule Taslak',
      'Av. Selin Timsal',
    ]);
  });

  test('does not sign for the one whom she did not come for', () => {
    expect(printedRecord('firstSessionRecord', meeting(absenceOf('absent')))).toContain(
      'Karşı taraf vekili / Av. Şule Taslak / Elif Misal adına',
    );
  });
});
