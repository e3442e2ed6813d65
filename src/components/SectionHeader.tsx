import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { layout } from './layout';
import { LinkButton, type Action } from './LinkButton';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={[layout.spread, styles.header]}>
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_SIZE, paddingHorizontal: space.xs, marginBottom: -space.sm },
});
