import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { storeBilling } from './modules/store-billing';
import { createBillingAdapter } from './src/services/billingAdapter';
import { expoClipboard } from './src/services/clipboard';
import { systemClock } from './src/services/clock';
import { linkedContactApps } from './src/services/contactApps';
import { systemDatePicker } from './src/services/datePicker';
import { expoDictation } from './src/services/expoDictation';
import { expoFileExchange } from './src/services/fileExchange';
import { expoHaptics } from './src/services/haptics';
import { appLifecycle } from './src/services/lifecycle';
import { createExpoNotifications } from './src/services/notifications';
import { expoPhoneLock } from './src/services/phoneLock';
import { expoPrinter } from './src/services/printer';
import { expoRandom } from './src/services/random';
import { reloadOnNewTimeZone } from './src/services/reloadOnNewTimeZone';
import { expoSecrets } from './src/services/secrets';
import type { Services } from './src/services/services';
import { openExpoSqlite } from './src/services/sqlite';
import { asyncStorage } from './src/services/storage';
import { releaseSyncServer } from './src/services/syncServer';
import { expoSystemLook } from './src/services/systemLook';
import { systemTextSharing } from './src/services/textSharing';

const services: Services = {
  openSqlite: openExpoSqlite,
  billing: createBillingAdapter(storeBilling, systemClock),
  clipboard: expoClipboard,
  clock: systemClock,
  contactApps: linkedContactApps,
  datePicker: systemDatePicker,
  dictation: expoDictation,
  fileExchange: expoFileExchange,
  haptics: expoHaptics,
  lifecycle: appLifecycle,
  notifications: createExpoNotifications(asyncStorage, systemClock),
  phoneLock: expoPhoneLock,
  printer: expoPrinter,
  random: expoRandom,
  secrets: expoSecrets,
  storage: asyncStorage,
  syncServer: releaseSyncServer(process.env.EXPO_PUBLIC_SYNC_URL),
  systemLook: expoSystemLook,
  textSharing: systemTextSharing,
};

reloadOnNewTimeZone(appLifecycle);
registerRootComponent(() => createElement(App, { services }));
