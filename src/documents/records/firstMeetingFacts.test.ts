import { withAbsent } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { printedRecord, withSecondSession } from '../../../test/support/records';

const voluntary = recordDossier('voluntary', 'rent');

test.each([
  ['rent', 'şerhi alınması zorunludur'],
  ['coownership', 'şerhi alınması zorunludur'],
  ['commercial', 'tarafların avukatları ile arabulucunun birlikte imzaladığı'],
  ['labour', 'Taraflar ve avukatları ile arabulucunun birlikte imzaladığı'],
])('the parties of a %s file are told: %s', (type, advice) => {
  expect(printedRecord('firstSessionRecord', recordDossier('precondition', type))).toContain(advice);
});

test('the parties of a voluntary rent file are never told that no annotation is needed', () => {
  expect(printedRecord('informationRecord', voluntary)).not.toContain('aranmaksızın');
});

test('the information record starts a voluntary process on its own date', () => {
  expect(printedRecord('informationRecord', voluntary)).toContain(
    'tutanakla belgelendiği 07.01.2027 tarihinde başlamıştır',
  );
});

test('during a suit, the start is asked for', () => {
  const duringSuit = recordDossier('voluntary', 'rent', { suitCourt: 'İzmir 3. Sulh Hukuk Mahkemesi' });

  expect(printedRecord('informationRecord', duringSuit)).toContain(
    '……………… (Sürecin başladığı tarih) tarihinde başlamıştır',
  );
});

test('one side alone does not start the process', () => {
  expect(printedRecord('informationRecord', withAbsent(voluntary, { zeynep: 'absent' }))).not.toMatch(
    /başlamıştır|başladığı tarih/,
  );
});

test('nobody is said to have been informed at a meeting that nobody came to', () => {
  const emptyRoom = withAbsent(voluntary, { kemal: 'absent', zeynep: 'absent' });

  expect(printedRecord('informationRecord', emptyRoom)).not.toContain('açıklama');
});

test('a process that one side kept from starting starts at the next meeting', () => {
  const dossier = withSecondSession(withAbsent(voluntary, { zeynep: 'excused' }), voluntary);

  expect(printedRecord('informationRecord', dossier)).toContain('12.01.2027 tarihinde başlamıştır');
});

test('a party who came alone is spoken of in the singular', () => {
  expect(printedRecord('informationRecord', withAbsent(voluntary, { kemal: 'absent' }))).toContain(
    'Toplantıya katılan taraf, yapılan açıklamaları anladığını beyan etmiştir.',
  );
});
