import type { PhoneLock } from '../../src/services/phoneLock';

interface MemoryPhoneLock extends PhoneLock {
  passcodeIsSet: boolean;
  heldBy: 'owner' | 'stranger';
  timesAsked: number;
  hiddenInTaskSwitcher: boolean;
}

export function createMemoryPhoneLock(): MemoryPhoneLock {
  const lock: MemoryPhoneLock = {
    passcodeIsSet: true,
    heldBy: 'owner',
    timesAsked: 0,
    hiddenInTaskSwitcher: false,
    hasPasscode: async () => lock.passcodeIsSet,
    async recognisesOwner() {
      lock.timesAsked += 1;
      return lock.passcodeIsSet && lock.heldBy === 'owner';
    },
    hideInTaskSwitcher: async (hidden) => void (lock.hiddenInTaskSwitcher = hidden),
  };
  return lock;
}
