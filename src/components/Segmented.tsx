import { StyleSheet, View } from 'react-native';
import { radii, shadows, space, TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layout } from './layout';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface SegmentedProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): unknown;
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>) {
  const theme = useTheme();
  const cramped = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, cramped && styles.wrapping, { backgroundColor: theme.input }]}
    >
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
              // A single word that gave way would break in two.
              option.label.includes(' ') && layout.shrink,
              chosen && { backgroundColor: theme.chosenSegment, boxShadow: shadows.card },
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
  wrapping: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, minHeight: TOUCH_SIZE, borderRadius: radii.tile, padding: space.xs },
});
