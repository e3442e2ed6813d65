import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Finding } from '../../documents/checks/finding';

const LOOKS = {
  warning: { icon: 'warning', iconInk: 'red', ink: 'text' },
  reassurance: { icon: 'shield-checkmark', iconInk: 'green', ink: 'secondary' },
  note: { icon: 'information-circle', iconInk: 'blue', ink: 'secondary' },
} as const;

export function FindingLine({
  finding: { level, message, article },
  numberOfLines,
}: {
  finding: Finding;
  numberOfLines?: number;
}) {
  const { icon, iconInk, ink } = LOOKS[level];
  return (
    <View style={[layout.row, styles.line]}>
      <Icon name={icon} ink={iconInk} size={16} />
      <Text variant="caption" ink={ink} numberOfLines={numberOfLines} style={layout.fill}>
        {message}
        {article !== '' && (
          <Text variant="caption" ink="secondary">
            {message.endsWith('.') ? `\n${article}` : ` · ${article}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
