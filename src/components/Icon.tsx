import Ionicons from '@expo/vector-icons/Ionicons';
import { inkColor, type Ink } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
}

export function Icon({ name, ink = 'text', size = 20 }: IconProps) {
  return <Ionicons name={name} size={size} color={inkColor(useTheme(), ink)} aria-hidden />;
}
