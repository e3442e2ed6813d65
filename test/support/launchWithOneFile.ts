import type { NotificationSystem } from '../../dev/standIns/memoryNotifications';
import type { NewFile } from '../../src/stores/fileActions';
import { launch } from './screens';
import { givenEvictionFile, givenSession, openTestApp } from './testApp';

interface Circumstances {
  file?: Partial<NewFile>;
  system?: Partial<NotificationSystem>;
}

/** Starts the app with rent file 2027/41, due on Thursday 28 January, and its session on the 12th at 14:00. */
export async function launchWithOneFile({ file: fields, system }: Circumstances = {}) {
  const phone = await openTestApp();
  Object.assign(phone.services.notifications.system, system);
  const file = await givenEvictionFile(phone, fields);
  const session = await givenSession(phone, { fileId: file.id, day: '2027-01-12' });
  return { app: await launch(phone.services), phone: phone.services.notifications, file, session };
}
