import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radii, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { LinkButton, type Action } from './LinkButton';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ text, tone = 'amber', icon = 'alert-circle', action }: NoticeProps) {
  return (
    <View style={[layout.spread, styles.notice, { backgroundColor: useTheme().tones[tone].background }]}>
      <View style={[layout.row, styles.message]}>
        <Icon name={icon} ink={tone} size={18} />
        <Text variant="label" ink={tone} aria-live="polite" style={layout.shrink}>
          {text}
        </Text>
      </View>
      {action && <LinkButton {...action} ink={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', borderRadius: radii.control, paddingHorizontal: space.md },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: space.md },
});
