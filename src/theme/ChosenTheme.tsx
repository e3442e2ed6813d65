import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useApp } from '../stores/appCore';
import { usePreferences } from '../stores/preferencesStore';
import { palettes } from './palettes';
import { SchemeContext } from './useTheme';

export function useSystemScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function ChosenTheme({ children }: { children: ReactNode }) {
  const { systemLook } = useApp().services;
  const choice = usePreferences().theme;
  const system = useSystemScheme();
  const scheme = choice === 'system' ? system : choice;
  useEffect(() => systemLook.setScheme(choice), [systemLook, choice]);
  useEffect(() => systemLook.setBackground(palettes[scheme].page), [systemLook, scheme]);
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
