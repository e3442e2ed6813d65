import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { systemClock } from './src/services/clock';
import { systemDatePicker } from './src/services/datePicker';
import { expoHaptics } from './src/services/haptics';
import { appLifecycle } from './src/services/lifecycle';
import { expoRandom } from './src/services/random';
import type { Services } from './src/services/services';
import { openExpoSqlite } from './src/services/sqlite';
import { asyncStorage } from './src/services/storage';

const services: Services = {
  openSqlite: openExpoSqlite,
  clock: systemClock,
  datePicker: systemDatePicker,
  haptics: expoHaptics,
  lifecycle: appLifecycle,
  random: expoRandom,
  storage: asyncStorage,
};

registerRootComponent(() => createElement(App, { services }));
