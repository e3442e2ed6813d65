import { reloadAppAsync } from 'expo';
import type { Lifecycle } from './lifecycle';

const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Hermes reads the time zone once for `Date`, so after a journey "today" and each 09:00 would stay those of the
 * old zone; `Intl` does ask the system. This can go once React Native calls Hermes's `resetTimezoneCache`.
 */
export function reloadOnNewTimeZone(lifecycle: Lifecycle): void {
  const zoneAtLaunch = phoneZone();
  lifecycle.onChange((state) => {
    if (state === 'active' && phoneZone() !== zoneAtLaunch) void reloadAppAsync('The time zone changed');
  });
}
