import { plusDays, toDate } from '../../domain/day';
import { planNotifications } from './planNotifications';

const ALL_OFF = { deadline: false, dayBefore: false, briefing: false, weekly: false, briefingTime: '08:00' };

const entry = (fileNo, day, time?) => ({ fileId: `id of ${fileNo}`, fileNo, day, time });

function plan({ deadlines = [], sessions = [] }, toggle) {
  return planNotifications(
    { deadlines, sessions },
    { ...ALL_OFF, [toggle]: true },
    toDate('2027-01-07', '10:00'),
  );
}

function briefingsFor(dayCount) {
  const sessions = Array.from({ length: dayCount }, (_, index) =>
    entry('2027/41', plusDays('2027-01-08', index), '14:00'),
  );
  return plan({ sessions }, 'briefing');
}

test('a reminder of one deadline names its file and date, and opens the file', () => {
  expect(plan({ deadlines: [entry('2026/49102', '2027-01-18')] }, 'deadline')).toMatchObject([
    {
      channel: 'deadline',
      title: 'Son gün yaklaşıyor',
      body: '2026/49102 · son gün 18 Ocak Pazartesi',
      target: { screen: 'file', fileId: 'id of 2026/49102' },
    },
  ]);
});

test('a reminder of several deadlines has a line for each date, and opens the agenda at the nearest', () => {
  const deadlines = [
    entry('2027/40', '2027-01-18'),
    entry('2027/312', '2027-01-25'),
    entry('2027/313', '2027-01-25'),
  ];

  expect(plan({ deadlines }, 'deadline')[0]).toMatchObject({
    title: '3 dosyada son gün yaklaşıyor',
    body: '2027/40 · son gün 18 Ocak Pazartesi\n2027/312, 2027/313 · son gün 25 Ocak Pazartesi',
    target: { screen: 'calendar', day: '2027-01-18', view: 'agenda' },
  });
});

test('a briefing lists the times and file numbers, and opens its day', () => {
  const sessions = [entry('2026/49102', '2027-01-12', '10:30'), entry('2027/2', '2027-01-12', '14:00')];

  expect(plan({ sessions }, 'briefing')).toMatchObject([
    {
      channel: 'briefing',
      title: '12 Ocak Salı: 2 oturum',
      body: '10:30 · 2026/49102\n14:00 · 2027/2',
      target: { screen: 'calendar', day: '2027-01-12', view: 'month' },
    },
  ]);
});

test('a weekly summary lists deadlines and then sessions, and opens its week', () => {
  const agenda = {
    sessions: [entry('2027/2', '2027-01-12', '10:30')],
    deadlines: [entry('2026/48213', '2027-01-15')],
  };

  expect(plan(agenda, 'weekly')).toMatchObject([
    {
      channel: 'weekly',
      title: '11 Ocak haftası: 1 son gün, 1 oturum',
      body: '2026/48213 · son gün 15 Ocak Cuma\n2027/2 · 12 Ocak Salı 10:30',
      target: { screen: 'calendar', day: '2027-01-11', view: 'agenda' },
    },
  ]);
});

test('a long list says how many it leaves out', () => {
  const sessions = Array.from({ length: 11 }, (_, index) =>
    entry(`2027/${index + 1}`, '2027-01-12', '10:00'),
  );

  expect(plan({ sessions }, 'briefing')[0].body.split('\n').slice(-2)).toEqual(['10:00 · 2027/8', '+3 daha']);
});

test('a name typed as the file number stays off the lock screen', () => {
  expect(plan({ sessions: [entry('Misal ailesi', '2027-01-12', '10:30')] }, 'briefing')[0].body).toBe(
    '10:30 · Numarasız dosya',
  );
});

test('a plan of exactly 64 is kept whole', () => {
  expect(briefingsFor(64).slice(63)).toMatchObject([{ id: 'briefing-2027-03-12' }]);
});

test('a longer plan keeps the nearest 63, and then asks for the app to be opened', () => {
  expect(briefingsFor(65).slice(62)).toMatchObject([
    { id: 'briefing-2027-03-11' },
    {
      at: toDate('2027-03-11', '08:01').toISOString(),
      title: 'Hatırlatmalar için Mutabık’ı açın',
      body: '11 Mart Perşembe 08:00 sonrasının hatırlatmaları, uygulamayı açtığınızda kurulur.',
    },
  ]);
});
