// For test files that begin with `@jest-environment ./test/support/timeZoneEnvironment.js`.

/** Home, a zone west of UTC with summer time, and one whose summer time skips a midnight. */
export const TIME_ZONES = ['Europe/Istanbul', 'America/Los_Angeles', 'America/Havana'];

export function travelTo(zone: string) {
  globalThis.setTimeZone(zone);
}
