import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { ShownField } from '../../stores/drafts/shownFields';
import { space, TOUCH_SIZE } from '../../theme/tokens';

const LONGEST_SUMMARY = 40;

interface FieldChipsProps {
  fields: readonly ShownField[];
  onPress(key: string): unknown;
}

/** Placeholders that stand in no sentence. */
export function FieldChips({ fields, onPress }: FieldChipsProps) {
  if (fields.length === 0) return null;
  return (
    <View style={[layout.wrap, styles.chips]}>
      {fields.map((field) => (
        <FieldChip key={field.key} field={field} onPress={() => onPress(field.key)} />
      ))}
    </View>
  );
}

function FieldChip({
  field: { label, filled, optional, summary },
  onPress,
}: {
  field: ShownField;
  onPress(): unknown;
}) {
  const { t } = useTranslation();
  const text = summary.length > LONGEST_SUMMARY ? `${summary.slice(0, LONGEST_SUMMARY)}…` : summary;
  const answered = t(label.endsWith('?') ? 'drafts.clause.answer' : 'drafts.clause.value', { label, text });
  return (
    <Touchable
      aria-label={filled ? answered : t('drafts.clause.blank', { label })}
      onPress={onPress}
      style={styles.target}
    >
      {filled ? (
        <Pill tone="brand" label={answered} />
      ) : (
        <Pill tone={optional ? 'neutral' : 'amber'} icon={optional ? 'add' : 'create'} label={label} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -space.sm },
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
