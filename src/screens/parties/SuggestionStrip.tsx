import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tellingDetails } from '../../domain/distinctPeople';
import { titledName, type Party, type Representative } from '../../domain/party';
import type { Earlier } from '../../stores/reuse/reuseQueries';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Narrow enough for the next one to show at the edge of a small phone. */
const WIDEST_SUGGESTION = 260;

interface SuggestionStripProps<T> {
  people: T[];
  onPick(person: T): unknown;
}

export function SuggestionStrip<T extends Earlier<Party | Representative>>({
  people,
  onPick,
}: SuggestionStripProps<T>) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.brand.background;
  if (people.length === 0) return null;

  return (
    <ScrollView
      horizontal
      aria-label={t('parties.earlier.title')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.suggestions}
    >
      {people.map((person) => (
        <Touchable
          key={person.id}
          onPress={() => onPick(person)}
          style={[layout.row, styles.suggestion, { backgroundColor }]}
        >
          <Icon name="time-outline" ink="brand" size={18} />
          <View style={layout.shrink}>
            <Text variant="label" ink="brand" numberOfLines={2}>
              {'kind' in person ? titledName(person) : person.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {[person.fileNo, ...tellingDetails(person).slice(0, 1)].join(' · ')}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  suggestions: { gap: space.sm, paddingHorizontal: space.lg },
  suggestion: {
    maxWidth: WIDEST_SUGGESTION,
    borderRadius: radii.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
