import { StyleSheet, View } from 'react-native';
import type { Ink, Palette } from '../theme/palettes';
import { radii, space, TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { MAX_BAR_TEXT_SCALE, MAX_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Read aloud in place of the label, where each row of a list has the same chip. */
  spokenLabel?: string;
  selected: boolean;
  onPress(): unknown;
  /** A `tab` stands on the gradient header. */
  role?: 'checkbox' | 'radio' | 'tab';
}

function look(theme: Palette, onGradient: boolean, selected: boolean): { backgroundColor: string; ink: Ink } {
  if (onGradient) {
    return selected
      ? { backgroundColor: theme.onBrand, ink: 'onWhite' }
      : { backgroundColor: theme.onBrandVeil, ink: 'onBrand' };
  }
  return selected
    ? { backgroundColor: theme.brandFill, ink: 'onBrand' }
    : { backgroundColor: theme.input, ink: 'secondary' };
}

export function Chip({ label, spokenLabel = label, selected, onPress, role = 'checkbox' }: ChipProps) {
  const isTab = role === 'tab';
  const { backgroundColor, ink } = look(useTheme(), isTab, selected);
  const state = isTab ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable role={role} aria-label={spokenLabel} {...state} onPress={onPress} style={styles.target}>
      <View style={[layout.row, styles.chip, { backgroundColor }]}>
        {selected && !isTab && <Icon name="checkmark" ink={ink} size={14} />}
        <Text
          variant="label"
          ink={ink}
          maxFontSizeMultiplier={isTab ? MAX_BAR_TEXT_SCALE : MAX_TEXT_SCALE}
          style={layout.shrink}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
