import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copy(text: string): Promise<unknown>;
}

export const expoClipboard: Clipboard = { copy: (text) => setStringAsync(text) };
