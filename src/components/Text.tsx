import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, type Ink } from '../theme/palettes';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const MAX_TEXT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...rest }: TextProps) {
  const color = inkColor(useTheme(), ink);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[typography[variant], { color }, style]}
      {...rest}
    />
  );
}
