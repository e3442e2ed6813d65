import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

/** A title over its caption, taking what room its row has left. */
export function RowWords({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={layout.fill}>
      <Text variant="rowTitle">{title}</Text>
      {subtitle ? (
        <Text variant="caption" ink="secondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
