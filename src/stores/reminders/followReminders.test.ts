/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { setImmediate as settled } from 'node:timers/promises';
import { pendingMoments } from '../../../test/support/notifications';
import { givenEvictionFile, givenFile, givenSession, openTestApp } from '../../../test/support/testApp';
import { TIME_ZONES, travelTo } from '../../../test/support/timeZones';
import { plusDays, toDate } from '../../domain/day';
import { archiveFile, restoreFile, setExtended, trashFile, updateFile } from '../fileActions';
import { createNowStore } from '../nowStore';
import { chooseReminders } from '../preferencesStore';
import { removeSession, saveSession } from '../sessionActions';
import { createToastStore } from '../toastStore';
import { followReminders } from './followReminders';

let app, phone, file, session, stop;

/** Rent file 2027/41, due on 28 January, with a session on the 12th. */
async function startWithOneFile() {
  app = await openTestApp();
  phone = app.services.notifications;
  file = await givenEvictionFile(app, { subject: 'Kiralananın tahliyesi', agreedAmount: 98_765_00 });
  session = await givenSession(app, {
    fileId: file.id,
    day: '2027-01-12',
    place: 'Misal Hukuk',
    note: 'Gizli teklif',
  });
  await after(() => (stop = followReminders(app)));
}

async function after(change) {
  await change();
  await settled();
}

const returnToApp = () => after(() => app.services.lifecycle.become('active'));

async function relaunch() {
  stop();
  app = await openTestApp(app.services);
  await after(() => (stop = followReminders(app)));
}

const failureShown = () => app.store(createToastStore).getState().toast?.message;

afterEach(() => stop());

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  beforeEach(startWithOneFile);

  test('a launch schedules every kind', async () => {
    expect(await pendingMoments(app)).toEqual([
      '2027-01-11 08:30',
      '2027-01-12 08:00',
      '2027-01-14 09:00',
      '2027-01-21 09:00',
      '2027-01-25 08:30',
    ]);
  });

  test('a corrected assignment date moves the reminders', async () => {
    await after(() => updateFile(app, file.id, { assignmentDate: '2027-01-05' }));

    expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-12 09:00', '2027-01-19 09:00']);
  });

  test('an extension moves the reminders', async () => {
    await after(() => setExtended(app, file.id, true));

    expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-21 09:00', '2027-01-28 09:00']);
  });

  test('a moved session takes its briefing along', async () => {
    await after(() => saveSession(app, { ...session, day: '2027-01-19' }));

    expect(await pendingMoments(app, 'briefing')).toEqual(['2027-01-19 08:00']);
  });

  test('a session later today gets no briefing in the past', async () => {
    await after(() => saveSession(app, { ...session, day: '2027-01-07' }));

    expect([await pendingMoments(app, 'briefing'), failureShown()]).toEqual([[], undefined]);
  });

  test('a new briefing time moves the briefing', async () => {
    await after(() => chooseReminders(app, { briefingTime: '07:30' }));

    expect(await pendingMoments(app, 'briefing')).toEqual(['2027-01-12 07:30']);
  });

  test('after a journey, reminders come at 09:00 of the new zone', async () => {
    travelTo('Europe/Berlin');
    await returnToApp();

    expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-14 09:00', '2027-01-21 09:00']);
  });
});

describe('at home', () => {
  beforeEach(() => travelTo('Europe/Istanbul'));
  beforeEach(startWithOneFile);

  test('no name, subject, sum, place or note is handed to the phone', async () => {
    expect(JSON.stringify(await phone.pending())).not.toMatch(/Misal|Numune|tahliye|98\.?765|Gizli/);
  });

  test('a new file number reaches the text of each notification', async () => {
    await after(() => updateFile(app, file.id, { fileNo: '2027/99' }));

    expect((await phone.pending()).map(({ body }) => body)).toEqual(
      Array(5).fill(expect.stringContaining('2027/99')),
    );
  });

  test('an archived file has no deadline reminder', async () => {
    await after(() => archiveFile(app, file));

    expect(await pendingMoments(app, 'deadline')).toEqual([]);
  });

  test('a file that has ended has no deadline reminder', async () => {
    await after(() =>
      updateFile(app, file.id, {
        ending: { outcome: 'agreement', day: '2027-01-07', sentToMinistry: false },
      }),
    );

    expect(await pendingMoments(app, 'deadline')).toEqual([]);
  });

  test('a trashed file leaves nothing pending', async () => {
    await after(() => trashFile(app, file));

    expect(await pendingMoments(app)).toEqual([]);
  });

  test('a restored file has its reminders again', async () => {
    await after(() => trashFile(app, file));
    await after(() => restoreFile(app, file));

    expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-14 09:00', '2027-01-21 09:00']);
  });

  test('a deleted session loses its briefing', async () => {
    await after(() => removeSession(app, session.id));

    expect(await pendingMoments(app, 'briefing')).toEqual([]);
  });

  test('a change made while the phone is still busy with the last one leaves nothing stale', async () => {
    const { schedule } = phone;
    let finish;
    jest
      .spyOn(phone, 'schedule')
      .mockImplementationOnce(
        (notification) => new Promise((resolve) => (finish = () => resolve(schedule(notification)))),
      );

    await after(() => chooseReminders(app, { dayBefore: true }));
    await after(() => chooseReminders(app, { dayBefore: false }));
    await after(finish);

    expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-14 09:00', '2027-01-21 09:00']);
  });

  test('an unchanged plan schedules and cancels nothing', async () => {
    const [schedule, cancel] = [jest.spyOn(phone, 'schedule'), jest.spyOn(phone, 'cancel')];

    await after(() => updateFile(app, file.id, { subject: 'Kira bedeli' }));
    await returnToApp();
    await relaunch();

    expect([schedule.mock.calls, cancel.mock.calls]).toEqual([[], []]);
  });

  test('a phone that has forgotten its schedule gets it back at the next launch', async () => {
    phone.forgetSchedule();
    await relaunch();

    expect(await pendingMoments(app)).toHaveLength(5);
  });

  test('a reminder that did not fit is scheduled once another has gone off', async () => {
    await chooseReminders(app, { deadline: false, weekly: false });
    for (let index = 1; index <= 64; index += 1)
      await givenSession(app, { fileId: file.id, day: plusDays(session.day, index) });
    await settled();

    app.services.clock.set(toDate('2027-01-12', '08:01'));
    await after(() => app.store(createNowStore).setState({ now: app.services.clock.now() }));

    expect((await pendingMoments(app)).at(-1)).toBe('2027-03-17 08:00');
  });

  describe('the reminder of 14 January', () => {
    const timesShown = () => phone.delivered().filter(({ id }) => id === 'deadline-2027-01-14').length;

    function missItUntil(day, time) {
      phone.system.minutesLate = 30 * 24 * 60;
      app.services.clock.set(toDate(day, time));
    }

    test.each([
      ['2027-01-14', '09:10', 1],
      ['2027-01-18', '15:00', 1],
      ['2027-01-29', '15:00', 0],
    ])('that Android has not set off by %s %s is shown %i times on return', async (day, time, times) => {
      missItUntil(day, time);

      await returnToApp();
      await returnToApp();

      expect(timesShown()).toBe(times);
    });

    test('is not shown late for a file that has been archived', async () => {
      missItUntil('2027-01-14', '09:10');

      await after(() => archiveFile(app, file));

      expect(timesShown()).toBe(0);
    });

    test('is not shown again if it came on time', async () => {
      app.services.clock.set(toDate('2027-01-14', '09:10'));

      await returnToApp();

      expect(timesShown()).toBe(1);
    });

    test('is shown on landing in a zone where 09:00 has passed', async () => {
      travelTo('Asia/Baku');
      app.services.clock.set(toDate('2027-01-14', '09:30'));

      await returnToApp();

      expect(timesShown()).toBe(1);
    });
  });

  test.each(['unasked', 'refused'])('with permission %s, nothing is pending', async (permission) => {
    phone.system.permission = permission;
    await returnToApp();

    expect(await pendingMoments(app)).toEqual([]);
  });

  test('one notification that cannot be scheduled holds up no other', async () => {
    jest.spyOn(phone, 'schedule').mockRejectedValueOnce(new Error('No room'));
    phone.forgetSchedule();
    await returnToApp();

    expect(await pendingMoments(app)).toHaveLength(4);
  });

  test.each(['prepare', 'permission', 'pending', 'schedule', 'cancel'])(
    'a failure of the phone’s %s is shown',
    async (call) => {
      stop();
      await trashFile(app, file);
      await givenFile(app, { fileNo: '2027/42' });
      jest.spyOn(phone, call).mockRejectedValue(new Error('Native failure'));

      await relaunch();

      expect(failureShown()).toBe('Bazı hatırlatmalar telefona kurulamadı.');
    },
  );
});
