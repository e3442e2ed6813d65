import { Platform } from 'react-native';

const ANDROID_OPENING_MS = 2000;

/** Android answers before its dialog is up, and the app lock would take that dialog for leaving the app. */
export async function untilDialogIsUp(): Promise<void> {
  if (Platform.OS === 'android') await new Promise((done) => setTimeout(done, ANDROID_OPENING_MS));
}
