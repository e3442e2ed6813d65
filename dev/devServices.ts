import { Platform } from 'react-native';
import { systemDatePicker } from '../src/services/datePicker';
import { expoHaptics } from '../src/services/haptics';
import { appLifecycle } from '../src/services/lifecycle';
import { expoRandom } from '../src/services/random';
import type { Services } from '../src/services/services';
import { openExpoSqlite } from '../src/services/sqlite';
import { asyncStorage } from '../src/services/storage';
import { browserDatePicker } from './standIns/browserDatePicker';
import { createMovableClock } from './standIns/movableClock';

const inBrowser = Platform.OS === 'web';

/** The phone's own services, with a stand-in wherever Expo Go or a browser lacks one. */
export const devServices = {
  openSqlite: openExpoSqlite,
  clock: createMovableClock(Date.now),
  datePicker: inBrowser ? browserDatePicker : systemDatePicker,
  haptics: expoHaptics,
  lifecycle: appLifecycle,
  random: expoRandom,
  storage: asyncStorage,
} satisfies Services;
