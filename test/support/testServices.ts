import { randomBytes, randomUUID } from 'node:crypto';
import { createElement } from 'react';
import type { AppStateStatus } from 'react-native';
import { createBillingFake } from '../../dev/billing-fake';
import { createMemoryNotifications } from '../../dev/standIns/memoryNotifications';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createScriptedDictation } from '../../dev/standIns/scriptedRecogniser';
import { toDate } from '../../src/domain/day';
import type { Clock } from '../../src/services/clock';
import type { DatePickerProps } from '../../src/services/datePicker';
import type { Services } from '../../src/services/services';
import { createDirectServer } from '../sync-server/directServer';
import { createMemoryContactApps } from './memoryContactApps';
import { createMemoryFileExchange } from './memoryFileExchange';
import { createMemoryPhoneLock } from './memoryPhoneLock';
import { createMemoryPrinter } from './memoryPrinter';
import { createMemoryTextSharing } from './memoryTextSharing';
import { openNodeSqlite } from './nodeSqlite';

/** Every test begins on Thursday 7 January 2027 at 10:00, on a clock that stands still until it is moved. */
export const TODAY = '2027-01-07';

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone. Its database and storage outlive a launch of the app. */
export function createTestServices(sqlite = openNodeSqlite()) {
  const clock = createMovableClock(() => toDate(TODAY, '10:00').getTime());
  const services = {
    openSqlite: async () => sqlite,
    billing: createSubscribedBilling(clock),
    clipboard: createMemoryClipboard(),
    clock,
    contactApps: createMemoryContactApps(),
    datePicker: { presentation: 'dialog', View: TestDatePicker },
    dictation: createScriptedDictation(),
    fileExchange: createMemoryFileExchange(),
    haptics: { pickUp() {}, success() {}, error() {} },
    lifecycle: createTestLifecycle(),
    notifications: createMemoryNotifications(clock),
    phoneLock: createMemoryPhoneLock(),
    printer: createMemoryPrinter(),
    random: {
      uuid: (): string => randomUUID(),
      bytes: (count: number) => new Uint8Array(randomBytes(count)),
    },
    secrets: createMemoryStorage(),
    storage: createMemoryStorage(),
    syncServer: createDirectServer(),
    systemLook: { setScheme() {}, setBackground() {} },
    textSharing: createMemoryTextSharing(),
  } satisfies Services;
  return { ...services, sqlite };
}

function createSubscribedBilling(clock: Clock) {
  const billing = createBillingFake(clock, createMemoryStorage());
  void billing.sellOutsideTheApp('yearly');
  return billing;
}

function TestDatePicker(props: DatePickerProps) {
  return createElement('DatePicker', { ...props, testID: 'datePicker' });
}

function createTestLifecycle() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  return {
    become: (state: AppStateStatus) => listeners.forEach((listener) => listener(state)),
    onChange(listener: (state: AppStateStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
}

function createMemoryClipboard() {
  const clipboard = {
    text: '',
    copy: async (text: string) => void (clipboard.text = text),
    paste: async (): Promise<string> => clipboard.text,
  };
  return clipboard;
}
