import { Platform } from 'react-native';
import { expoClipboard } from '../src/services/clipboard';
import { linkedContactApps } from '../src/services/contactApps';
import { systemDatePicker } from '../src/services/datePicker';
import { expoFileExchange } from '../src/services/fileExchange';
import { expoHaptics } from '../src/services/haptics';
import { appLifecycle } from '../src/services/lifecycle';
import { createExpoNotifications } from '../src/services/notifications';
import { expoPhoneLock } from '../src/services/phoneLock';
import { expoPrinter } from '../src/services/printer';
import { expoRandom } from '../src/services/random';
import { expoSecrets } from '../src/services/secrets';
import type { Services } from '../src/services/services';
import { openExpoSqlite } from '../src/services/sqlite';
import { asyncStorage } from '../src/services/storage';
import { expoSystemLook } from '../src/services/systemLook';
import { systemTextSharing } from '../src/services/textSharing';
import { createBillingFake } from './billing-fake';
import { browserContactApps } from './standIns/browserContactApps';
import { browserDatePicker } from './standIns/browserDatePicker';
import { browserFileExchange } from './standIns/browserFileExchange';
import { browserPhoneLock } from './standIns/browserPhoneLock';
import { browserPrinter } from './standIns/browserPrinter';
import { browserTextSharing } from './standIns/browserTextSharing';
import { devDictation } from './standIns/devDictation';
import { devSyncServer } from './standIns/devSyncServer';
import { createMemoryNotifications } from './standIns/memoryNotifications';
import { createMovableClock } from './standIns/movableClock';
import { openBrowserSqlite } from './standIns/openBrowserSqlite';

const inBrowser = Platform.OS === 'web';
const clock = createMovableClock(Date.now);

export const notificationStandIn = inBrowser ? createMemoryNotifications(clock) : null;

/** The phone's own services, with a stand-in wherever Expo Go or a browser lacks one. */
export const devServices = {
  openSqlite: inBrowser ? openBrowserSqlite : openExpoSqlite,
  billing: createBillingFake(clock, asyncStorage),
  clipboard: expoClipboard,
  clock,
  contactApps: inBrowser ? browserContactApps : linkedContactApps,
  datePicker: inBrowser ? browserDatePicker : systemDatePicker,
  dictation: devDictation,
  fileExchange: inBrowser ? browserFileExchange : expoFileExchange,
  haptics: expoHaptics,
  lifecycle: appLifecycle,
  notifications: notificationStandIn ?? createExpoNotifications(asyncStorage, clock),
  phoneLock: inBrowser ? browserPhoneLock : expoPhoneLock,
  printer: inBrowser ? browserPrinter : expoPrinter,
  random: expoRandom,
  secrets: inBrowser ? asyncStorage : expoSecrets,
  storage: asyncStorage,
  syncServer: devSyncServer,
  systemLook: inBrowser ? { ...expoSystemLook, setScheme() {} } : expoSystemLook,
  textSharing: inBrowser ? browserTextSharing : systemTextSharing,
} satisfies Services;
