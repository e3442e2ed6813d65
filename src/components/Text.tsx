import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, type Ink } from '../theme/palettes';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const MAX_TEXT_SCALE = 2;
/** For headers and buttons, which do not scroll away: grown in full, they would leave the content no room. */
export const MAX_BAR_TEXT_SCALE = 1.3;

type Variant = keyof typeof typography;

/** Type that is large already grows less, as the system's own does, so that its words still fit a line. */
const LARGE_TYPE_SCALES: Partial<Record<Variant, number>> = { figure: 1.3, display: 1.3, title: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: Variant;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...rest }: TextProps) {
  const color = inkColor(useTheme(), ink);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_TYPE_SCALES[variant] ?? MAX_TEXT_SCALE}
      style={[typography[variant], { color }, style]}
      {...rest}
    />
  );
}
