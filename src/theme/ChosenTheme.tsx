import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppStore } from '../stores/appCore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { SchemeContext } from './useTheme';

export function useSystemScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function ChosenTheme({ children }: { children: ReactNode }) {
  const choice = useAppStore(createPreferencesStore, ({ preferences }) => preferences.theme);
  const system = useSystemScheme();
  return <SchemeContext value={choice === 'system' ? system : choice}>{children}</SchemeContext>;
}
