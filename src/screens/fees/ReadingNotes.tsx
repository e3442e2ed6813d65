import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Reading } from '../../domain/fees/readings';
import { space } from '../../theme/tokens';

export function ReadingNotes({ readings }: { readings: readonly Reading[] }) {
  const { t } = useTranslation();
  if (readings.length === 0) return null;
  return (
    <View style={styles.notes}>
      <Text variant="label" role="heading">
        {t('fees.readings.title')}
      </Text>
      {readings.map((reading) => (
        <Text key={reading} variant="caption" ink="secondary">
          {t(`fees.readings.${reading}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, padding: space.xs },
});
