import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { ShownField } from '../../stores/drafts/shownFields';
import { TOUCH_SIZE } from '../../theme/tokens';

interface FieldChipsProps {
  fields: readonly ShownField[];
  onPress(key: string): unknown;
}

/** Placeholders that stand in no sentence. */
export function FieldChips({ fields, onPress }: FieldChipsProps) {
  const { t } = useTranslation();
  if (fields.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {fields.map(({ key, label, filled, optional, summary }) => {
        const answered = t(label.endsWith('?') ? 'drafts.clause.answer' : 'drafts.clause.value', {
          label,
          text: summary,
        });
        return (
          <Touchable
            key={key}
            aria-label={filled ? answered : t('drafts.clause.blank', { label })}
            onPress={() => onPress(key)}
            style={styles.target}
          >
            {filled ? (
              <Pill tone="brand" label={answered} />
            ) : (
              <Pill tone={optional ? 'neutral' : 'amber'} icon={optional ? 'add' : 'create'} label={label} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
