import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radii, TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress(): unknown;
  /** `onBrand` is for the gradient header. */
  tone?: Tone | 'onBrand';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'neutral', disabled }: IconButtonProps) {
  const theme = useTheme();
  const backgroundColor = tone === 'onBrand' ? theme.onBrandVeil : theme.tones[tone].background;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centred, styles.circle, { backgroundColor }]}
    >
      <Icon name={icon} ink={tone === 'neutral' ? 'text' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radii.pill },
});
