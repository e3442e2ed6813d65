import { StyleSheet } from 'react-native';
import type { Ink } from '../theme/palettes';
import { fonts, space, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
}

export function LinkButton({ label, onPress, icon, ink = 'brand' }: Action & { ink?: Ink }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.row, styles.link]}>
      {icon && <Icon name={icon} ink={ink} size={16} />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, gap: space.xs },
  label: { fontFamily: fonts.bold, flexShrink: 1 },
});
