/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { givenFile, givenSession, openTestApp } from '../../../test/support/testApp';
import { TODAY } from '../../../test/support/testServices';
import { TIME_ZONES, travelTo } from '../../../test/support/timeZones';
import { readDossier } from '../../db/dossier';
import { DISPUTE_TYPES, FILE_STATUSES } from '../../domain/caseFile';
import { plusDays } from '../../domain/day';
import { runningDeadlineOf } from '../../domain/deadline';
import { REMINDER_TOGGLES } from '../../domain/reminders/reminder';
import { updateFile } from '../fileActions';
import { chooseReminders, reminderChoices } from '../preferencesStore';
import { removeSession } from '../sessionActions';
import { followReminders } from './followReminders';
import { planNotifications } from './planNotifications';

const FILE_IDS = ['1', '2', '3'];

const anyFile = fc.constantFrom(...FILE_IDS);
const anySession = fc.constantFrom('a', 'b', 'c', 'd');
const anyDay = fc.integer({ min: -20, max: 80 }).map((days) => plusDays(TODAY, days));
const anyTime = fc.constantFrom('00:00', '07:30', '09:00', '14:00', '23:59');

const fileEdit = fc.record(
  {
    assignmentDate: anyDay,
    type: fc.constantFrom(...DISPUTE_TYPES),
    extended: fc.boolean(),
    status: fc.constantFrom(...FILE_STATUSES),
  },
  { requiredKeys: [] },
);

function whileAway({ services }, change) {
  services.lifecycle.become('background');
  change(services);
  services.lifecycle.become('active');
}

/** Each change with the values that it may take. */
const CHANGES = {
  editFile: [fc.tuple(anyFile, fileEdit), (app, [fileId, fields]) => updateFile(app, fileId, fields)],
  saveSession: [fc.record({ id: anySession, fileId: anyFile, day: anyDay, time: anyTime }), givenSession],
  removeSession: [anySession, removeSession],
  bookSeventyDays: [
    anyFile,
    async (app, fileId) => {
      for (let days = 0; days < 70; days += 1)
        await givenSession(app, { id: `day ${days}`, fileId, day: plusDays(TODAY, days) });
    },
  ],
  toggle: [
    fc.tuple(fc.constantFrom(...REMINDER_TOGGLES), fc.boolean()),
    (app, [toggle, on]) => chooseReminders(app, { [toggle]: on }),
  ],
  briefingTime: [anyTime, (app, briefingTime) => chooseReminders(app, { briefingTime })],
  travel: [fc.constantFrom(...TIME_ZONES), (app, zone) => whileAway(app, () => travelTo(zone))],
  sleepHours: [
    fc.nat(240),
    (app, hours) => whileAway(app, ({ clock }) => clock.set(addHours(clock.now(), hours))),
  ],
  forgetSchedule: [
    fc.constant(null),
    (app) => whileAway(app, ({ notifications }) => notifications.forgetSchedule()),
  ],
  permission: [
    fc.constantFrom('granted', 'granted', 'refused'),
    (app, permission) =>
      whileAway(app, ({ notifications }) => (notifications.system.permission = permission)),
  ],
};

const anyChange = fc.oneof(
  ...Object.entries(CHANGES).map(([name, [value]]) => fc.tuple(fc.constant(name), value)),
);

/** Made from each file's own rows, not through the query that the reconciler uses. */
async function expectedPlan(app) {
  if (app.services.notifications.system.permission !== 'granted') return [];
  const agenda = { deadlines: [], sessions: [] };
  for (const fileId of FILE_IDS) {
    const { file, sessions } = await readDossier(app.db, fileId);
    const { fileNo } = file;
    if (runningDeadlineOf(file)) agenda.deadlines.push({ fileId, fileNo, day: runningDeadlineOf(file) });
    if (file.status !== 'trashed')
      agenda.sessions.push(...sessions.map((session) => ({ ...session, fileNo })));
  }
  agenda.sessions.sort((a, b) => a.time.localeCompare(b.time));
  return planNotifications(agenda, reminderChoices(app), app.services.clock.now());
}

const byId = (notifications) =>
  Object.fromEntries(notifications.map((notification) => [notification.id, notification]));

test('after any series of changes, on a phone that answers in any order, the pending list equals the plan', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyChange, { maxLength: 20, size: 'max' }),
      fc.scheduler(),
      async (changes, answers) => {
        travelTo('Europe/Istanbul');
        const app = await openTestApp();
        const phone = app.services.notifications;
        for (const name of ['schedule', 'cancel']) {
          const call = phone[name];
          phone[name] = (argument) => answers.schedule(Promise.resolve()).then(() => call(argument));
        }
        for (const id of FILE_IDS) await givenFile(app, { id, fileNo: `2027/${id}` });
        followReminders(app);

        for (const [name, value] of changes) {
          await CHANGES[name][1](app, value);
          await answers.waitNext(Math.min(answers.count(), 3));
          await nextTurn();
        }
        do {
          await answers.waitIdle();
          await nextTurn();
        } while (answers.count() > 0);

        expect(byId(await phone.pending())).toEqual(byId(await expectedPlan(app)));
      },
    ),
    { seed: 20270107, numRuns: 60 },
  );
});
