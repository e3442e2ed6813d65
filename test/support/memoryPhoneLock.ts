import type { PhoneLock } from '../../src/services/phoneLock';

interface MemoryPhoneLock extends PhoneLock {
  passcodeIsSet: boolean;
  heldBy: 'owner' | 'stranger';
  hiddenInTaskSwitcher: boolean;
}

export function createMemoryPhoneLock(): MemoryPhoneLock {
  const lock: MemoryPhoneLock = {
    passcodeIsSet: true,
    heldBy: 'owner',
    hiddenInTaskSwitcher: false,
    hasPasscode: async () => lock.passcodeIsSet,
    recognisesOwner: async () => lock.passcodeIsSet && lock.heldBy === 'owner',
    hideInTaskSwitcher: async (hidden) => void (lock.hiddenInTaskSwitcher = hidden),
  };
  return lock;
}
