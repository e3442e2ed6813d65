import type { SqlConnection } from '../db/sql';
import type { SyncServer } from '../sync/protocol';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { ContactApps } from './contactApps';
import type { DatePicker } from './datePicker';
import type { Dictation } from './dictation';
import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifications';
import type { PhoneLock } from './phoneLock';
import type { Printer } from './printer';
import type { Random } from './random';
import type { Storage } from './storage';
import type { SystemLook } from './systemLook';
import type { TextSharing } from './textSharing';

/** Everything that the app takes from the phone. An entry point builds these and hands them to `<App>`. */
export interface Services {
  openSqlite(): Promise<SqlConnection>;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  contactApps: ContactApps;
  datePicker: DatePicker;
  dictation: Dictation;
  fileExchange: FileExchange;
  haptics: Haptics;
  lifecycle: Lifecycle;
  notifications: Notifications;
  phoneLock: PhoneLock;
  printer: Printer;
  random: Random;
  secrets: Storage;
  storage: Storage;
  /** Null in a release that was built with no server. */
  syncServer: SyncServer | null;
  systemLook: SystemLook;
  textSharing: TextSharing;
}
