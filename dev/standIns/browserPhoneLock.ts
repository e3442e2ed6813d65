import type { PhoneLock } from '../../src/services/phoneLock';

/** A browser has no face or passcode to ask for, so "OK" in its own dialog counts as the owner. */
export const browserPhoneLock: PhoneLock = {
  hasPasscode: async () => true,
  recognisesOwner: async ({ promptMessage }) => window.confirm(promptMessage),
  async hideInTaskSwitcher() {},
};
