import { withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { printedRecord } from '../../../test/support/records';

const metOn20th = (file = {}) =>
  withFirstSession(recordDossier('precondition', 'rent', { assignmentDate: '2027-01-07', ...file }), {
    day: '2027-01-20',
  });

const ending = { outcome: 'noAgreement', day: '2027-01-20', recordDay: '2027-01-22', sentToMinistry: false };

const talksFailed = (dossier, today) =>
  printedRecord('finalRecord', dossier, {
    outcome: 'noAgreement',
    today,
    answers: { preconditionGround: 'Görüşme sonuçsuz' },
  });

test('the assignment, the end and the drawing up each have their own date', () => {
  expect(talksFailed(metOn20th(), '2027-01-22')).toContain(
    'Görevlendirme tarihi\t: 07.01.2027\nSürecin bittiği tarih\t: 20.01.2027\nDüzenlendiği tarih\t: 22.01.2027',
  );
});

test('a meeting keeps its own date in a record that is drawn up later', () => {
  expect(talksFailed(metOn20th(), '2027-01-22')).toContain('İlk toplantı: 20.01.2027, saat 10:00');
});

test("the first session's record is dated on its session", () => {
  expect(printedRecord('firstSessionRecord', metOn20th(), { today: '2027-01-22' })).toContain(
    'Düzenlendiği tarih\t: 20.01.2027',
  );
});

test('a final record that is generated again keeps its date', () => {
  expect(talksFailed(metOn20th({ ending }), '2027-01-27')).toContain('Düzenlendiği tarih\t: 22.01.2027');
});

test('a final record with another outcome is dated afresh', () => {
  const record = talksFailed(metOn20th({ ending: { ...ending, outcome: 'agreement' } }), '2027-01-27');

  expect(record).toContain('Düzenlendiği tarih\t: 27.01.2027');
});

test('a record that is prepared before its meeting is dated on the meeting', () => {
  expect(talksFailed(metOn20th(), '2027-01-19')).toContain('Düzenlendiği tarih\t: 20.01.2027');
});

test("the record of a court's ruling is not dated on the earlier record of the objection", () => {
  const record = printedRecord(
    'finalRecord',
    metOn20th({ ending: { ...ending, outcome: 'lackOfAuthority' } }),
    {
      outcome: 'lackOfAuthority',
      today: '2027-02-03',
      answers: { venueStage: 'Mahkeme itirazı kabul etti', rulingDate: '2027-01-29' },
    },
  );

  expect(record).toContain('Düzenlendiği tarih\t: 03.02.2027');
});

test('a withdrawal ends the process on the day of its notice', () => {
  const options = { outcome: 'withdrawal', today: '2027-01-25', answers: { withdrawalDate: '2027-01-21' } };

  expect(printedRecord('finalRecord', metOn20th(), options)).toContain('Sürecin bittiği tarih\t: 21.01.2027');
});

describe('with a second session on the 26th', () => {
  const withSecond = (changes) => {
    const dossier = metOn20th();
    const [first] = dossier.sessions;
    return {
      ...dossier,
      sessions: [first, { ...first, id: 'second', day: '2027-01-26', durationMin: 90, ...changes }],
    };
  };

  test('it is left out while it is only planned', () => {
    expect(talksFailed(withSecond({ attendance: {} }), '2027-01-22')).not.toContain('26.01.2027');
  });

  test('the lengths of both are added up once it is held', () => {
    expect(talksFailed(withSecond({}), '2027-01-26')).toContain('Görüşmeler toplam 150 dakika sürmüştür.');
  });
});
