import AsyncStorage from '@react-native-async-storage/async-storage';

/** What belongs to one phone and is never synced. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export const asyncStorage: Storage = AsyncStorage;
