import { files } from '../../db/files';
import { findRow } from '../../db/table';
import { REMINDER_KINDS } from '../../domain/reminders/reminder';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { withoutLocking } from '../lock/lockStore';
import { showToast } from '../toastStore';
import { createScheduleStore, refreshSchedule } from './scheduleStore';

export async function askForPermission(app: AppCore): Promise<void> {
  await withoutLocking(app, () => app.services.notifications.askPermission());
  await refreshSchedule(app);
}

export async function sendTestNotification(app: AppCore): Promise<void> {
  const { permission, mutedChannels } = app.store(createScheduleStore).getState();
  const channel = REMINDER_KINDS.find((kind) => !mutedChannels.includes(kind));
  if (permission !== 'granted' || !channel) throw new Refusal(i18n.t('notifications.trouble.refused'));

  await app.services.notifications.showNow({
    id: 'test',
    channel,
    at: app.services.clock.now().toISOString(),
    title: i18n.t('notifications.texts.testTitle'),
    body: i18n.t('notifications.texts.testBody'),
    target: { screen: 'schedule' },
  });
  showToast(app, { message: i18n.t('notifications.scheduled.testSent') });
}

/** A notification stays on the lock screen after its file has been trashed or purged. */
export async function isFileGone({ db }: AppCore, fileId: string): Promise<boolean> {
  const file = await findRow(db, files, fileId);
  return file === null || file.status === 'trashed';
}
