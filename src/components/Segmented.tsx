import { StyleSheet, View } from 'react-native';
import { radii, shadows, space, TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layout } from './layout';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): unknown;
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>) {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: theme.input }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              layout.centred,
              styles.segment,
              chosen && { backgroundColor: theme.card, boxShadow: shadows.card },
            ]}
          >
            <Text variant="label" ink={chosen ? 'brand' : 'secondary'} style={layout.centredText}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, padding: 3 },
  // Equal widths would break a long word in two on a small phone.
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZE, borderRadius: radii.tile, padding: space.xs },
});
