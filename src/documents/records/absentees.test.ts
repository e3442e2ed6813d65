import { withAbsent } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { printedRecord, withSecondSession } from '../../../test/support/records';

const rent = recordDossier('precondition', 'rent');
const coowners = recordDossier('precondition', 'coownership');

function afterTwoMeetings(dossier, first, second, preconditionGround) {
  const both = withSecondSession(withAbsent(dossier, first), withAbsent(dossier, second));
  return printedRecord('finalRecord', both, { outcome: 'noAgreement', answers: { preconditionGround } });
}

test('a party who was reached only for the second meeting, and stayed away, is named as absent', () => {
  expect(afterTwoMeetings(rent, { zeynep: 'notReached' }, { zeynep: 'absent' }, 'Taraf gelmedi')).toContain(
    '\nZeynep Numune, davet edildiği ilk toplantıya katılmamıştır.',
  );
});

test('a party who was added late is not said to have stayed away before that', () => {
  expect(afterTwoMeetings(coowners, { hasan: 'notInvited' }, {}, 'Görüşme sonuçsuz')).toContain(
    'Karşı taraf Hasan Farazi, bu toplantıya davet edilmemiştir.',
  );
});

test('the excuse of a party who came later is not put before the court', () => {
  const first = { elif: 'excused', hasan: 'absent' };

  expect(afterTwoMeetings(coowners, first, { hasan: 'absent' }, 'Taraf gelmedi')).not.toContain(
    'mahkeme değerlendirir',
  );
});

test('meetings that were held with each side apart count as talks', () => {
  expect(
    afterTwoMeetings(rent, { zeynep: 'notInvited' }, { kemal: 'notInvited' }, 'Görüşme sonuçsuz'),
  ).toContain('Görüşmeler toplam 120 dakika sürmüştür.');
});
