import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** What the system draws around the app's own views. */
export interface SystemLook {
  /** Native pickers, the keyboard and share sheets follow this. */
  setScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Seen behind the screens during a transition, and under the keyboard. */
  setBackground(color: string): void;
}

export const expoSystemLook: SystemLook = {
  setScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  setBackground: (color) => void setBackgroundColorAsync(color),
};
