import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { SchemeContext } from '../theme/useTheme';

/** Screens under the top one stay mounted, so only the focused one may colour the status bar. */
export function ScreenStatusBar({ onGradient = false }: { onGradient?: boolean }) {
  const dark = useContext(SchemeContext) === 'dark';
  return useIsFocused() ? <StatusBar style={onGradient || dark ? 'light' : 'dark'} /> : null;
}
