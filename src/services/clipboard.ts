import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copy(text: string): Promise<unknown>;
  /** Empty also where the mediator tells iOS not to allow it. */
  paste(): Promise<string>;
}

export const expoClipboard: Clipboard = {
  copy: (text) => setStringAsync(text),
  paste: () => getStringAsync(),
};
