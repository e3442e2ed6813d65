import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createHttpSyncServer } from '../../src/sync/httpSyncServer';

const metroAddress =
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;

/** Metro serves the in-memory stand-in (see `metro.config.js`), unless a real server is named. */
export const devSyncServer = createHttpSyncServer(process.env.EXPO_PUBLIC_SYNC_URL ?? metroAddress);
