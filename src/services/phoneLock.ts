import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface PhoneLock {
  /** A face or a fingerprint cannot be set up without one. */
  hasPasscode(): Promise<boolean>;
  /** Asks for the phone's own face, fingerprint or passcode. False if that fails or the mediator backs out. */
  recognisesOwner(prompt: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
  hideInTaskSwitcher(hidden: boolean): Promise<void>;
}

const FULL_BLUR = 1;

export const expoPhoneLock: PhoneLock = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  recognisesOwner: async (prompt) =>
    (await authenticateAsync({ ...prompt, requireConfirmation: false })).success,

  async hideInTaskSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    }
    // The library ignores a second request, though Android may have given the app a new window since the first.
    await allowScreenCaptureAsync();
    if (hidden) await preventScreenCaptureAsync();
  },
};
