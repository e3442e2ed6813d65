import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { expoPhoneLock } from './phoneLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: {} }));

test.each([
  ['no lock', 0, false],
  ['only a passcode', 1, true],
  ['a face or a fingerprint', 3, true],
])('a phone with %s, which is level %i, has a passcode: %s', async (_lock, level, hasPasscode) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await expoPhoneLock.hasPasscode()).toBe(hasPasscode);
});

test('a prompt that was cancelled recognises nobody', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await expoPhoneLock.recognisesOwner({})).toBe(false);
});

test('iOS blurs the app fully in the task switcher', async () => {
  Platform.OS = 'ios';

  await expoPhoneLock.hideInTaskSwitcher(true);

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('Android, which has no blur, marks the window secure', async () => {
  Platform.OS = 'android';

  await expoPhoneLock.hideInTaskSwitcher(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalled();
});
