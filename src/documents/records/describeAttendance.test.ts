import fc from 'fast-check';
import { withAbsent, withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { PRESENCES } from '../../domain/session';
import { describeAttendance, describeMeetings } from './describeAttendance';
import { attendanceOf, meetingAt } from './meeting';

const rent = recordDossier('precondition', 'rent');
const labour = recordDossier('precondition', 'labour');
const coowners = recordDossier('precondition', 'coownership');

const meetingOf = (dossier) => meetingAt(dossier.sessions[0], dossier);
const described = (dossier, session = {}) =>
  describeAttendance(meetingOf(withFirstSession(dossier, session)));

test('a party who came with a lawyer and one who came alone are told apart', () => {
  expect(described(rent)).toBe(
    'Başvurucu Kemal Misal, toplantıya vekili Av. Deniz Emsal ile birlikte bizzat katılmıştır. ' +
      'Karşı taraf Zeynep Numune, toplantıya bizzat katılmıştır.',
  );
});

test('those of a side who took part in the same way share a sentence in the plural', () => {
  expect(described(coowners)).toContain(
    'Karşı taraflar Elif Misal ve Hasan Farazi, toplantıya bizzat katılmıştır.',
  );
});

test('the lawyer of two parties is theirs, in the plural', () => {
  const representatives = [{ ...coowners.representatives[0], id: 'lawyer', partyIds: ['elif', 'hasan'] }];
  const attendance = { elif: attendanceOf(false, ['lawyer']), hasan: attendanceOf(false, ['lawyer']) };

  expect(described({ ...coowners, representatives }, { attendance })).toContain(
    'Hasan Farazi, toplantıya vekilleri Av. Deniz Emsal aracılığıyla',
  );
});

test('attendance that nobody entered is a dotted blank', () => {
  expect(described(rent, { attendance: {} })).toBe(
    'Başvurucu Kemal Misal, ……………… (Katılım durumu). Karşı taraf Zeynep Numune, ……………… (Katılım durumu).',
  );
});

test('a party whose only attendee has left the file is a dotted blank again', () => {
  expect(described({ ...labour, representatives: [] })).toContain('A.Ş., ……………… (Katılım durumu).');
});

test('a company never attends in person', () => {
  expect(described(labour, { attendance: { ornek: attendanceOf(true, []) } })).toContain(
    'A.Ş., toplantıya yetkilisi ……………… (Adı soyadı) aracılığıyla katılmıştır.',
  );
});

test('an excuse is recorded as it was given', () => {
  expect(described(withAbsent(rent, { zeynep: 'excused' }))).toContain(
    'Zeynep Numune, mazeret bildirerek toplantıya katılmamıştır (mazeret: şehir dışında bulunma).',
  );
});

test('in a mixed meeting only those marked so joined by teleconference', () => {
  const attendance = { kemal: attendanceOf(true, []), zeynep: attendanceOf(true, [], true) };

  expect(described(rent, { mode: 'mixed', attendance })).toBe(
    'Başvurucu Kemal Misal, toplantıya bizzat katılmıştır. ' +
      'Karşı taraf Zeynep Numune, toplantıya bizzat, telekonferansla katılmıştır.',
  );
});

test.each(['Deniz Emsal', 'Av. Deniz Emsal', 'AV. Deniz Emsal'])(
  'a lawyer typed as "%s" has one title',
  (name) => {
    const representatives = rent.representatives.map((lawyer) => ({ ...lawyer, name }));

    expect(described({ ...rent, representatives })).toContain('vekili Av. Deniz Emsal ile');
  },
);

test("a teleconference's link stays out of the record", () => {
  const remote = withFirstSession(rent, { mode: 'remote', place: 'https://example.com/oturum?parola=1' });

  expect(describeMeetings([meetingOf(remote)])).toContain(
    '07.01.2027, saat 10:00, telekonferans yoluyla. Başvurucu',
  );
});

test('whoever came, every party is named exactly once', () => {
  const answer = fc.record({
    presence: fc.constantFrom(...PRESENCES),
    representativeIds: fc.subarray(['Deniz Emsal', 'gone']),
    remote: fc.boolean(),
    excuse: fc.constantFrom('', 'hastalık'),
  });
  const anyAttendance = fc.dictionary(fc.constantFrom('kemal', 'elif', 'hasan', 'gone'), answer);

  fc.assert(
    fc.property(anyAttendance, (attendance) => {
      const names = described(coowners, { attendance }).match(/Kemal Misal|Elif Misal|Hasan Farazi/g);
      expect(names.sort()).toEqual(['Elif Misal', 'Hasan Farazi', 'Kemal Misal']);
    }),
    { seed: 5 },
  );
});
