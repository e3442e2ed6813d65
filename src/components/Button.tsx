import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { inkColor, type Ink, type Palette } from '../theme/palettes';
import { radii, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { MAX_BAR_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

type Variant = 'primary' | 'tinted' | 'danger' | 'accent';

interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function looks(theme: Palette): Record<Variant, { backgroundColor: string; ink: Ink }> {
  return {
    primary: { backgroundColor: theme.brandFill, ink: 'onBrand' },
    tinted: { backgroundColor: theme.tones.brand.background, ink: 'brand' },
    danger: { backgroundColor: theme.tones.red.background, ink: 'red' },
    accent: { backgroundColor: theme.accent, ink: 'onAccent' },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { backgroundColor, ink } = looks(theme)[variant];
  const cramped = useIsCramped();
  const ornament = (name?: IconName) => name && !cramped && <Icon name={name} ink={ink} />;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[layout.row, styles.button, cramped && styles.tight, { backgroundColor }, style]}
    >
      {(busy) => (
        <>
          {busy ? <ActivityIndicator color={inkColor(theme, ink)} /> : ornament(icon)}
          <Text
            variant="strong"
            ink={ink}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={[layout.shrink, layout.centredText]}
          >
            {label}
          </Text>
          {ornament(trailingIcon)}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radii.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tight: { paddingHorizontal: space.md },
});
