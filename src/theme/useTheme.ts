import { createContext, useContext } from 'react';
import { palettes, type Palette } from './palettes';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export function useTheme(): Palette {
  return palettes[useContext(SchemeContext)];
}
