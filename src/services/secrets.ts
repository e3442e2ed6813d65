import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Storage } from './storage';

/** The iOS keychain, or values encrypted by Android's keystore. */
export const expoSecrets: Storage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
};
