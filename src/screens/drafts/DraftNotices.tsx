import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import type { ShownDraft } from '../../stores/drafts/shownDraft';
import { shownFields } from '../../stores/drafts/shownFields';
import { space } from '../../theme/tokens';
import { AnswersRow } from '../records/AnswersRow';
import { FieldChips } from './FieldChips';
import type { FillingActions } from './values/useFilling';

interface DraftNoticesProps {
  draft: ShownDraft;
  filling: FillingActions;
}

/** What belongs to no clause: warnings about the whole draft, and the choices that hidden clauses wait for. */
export function DraftNotices({ draft, filling }: DraftNoticesProps) {
  const { t } = useTranslation();
  const { clauses, fields, unfilled } = draft.rendered;
  const inClauses = new Set(clauses.flatMap((clause) => clause.fields.map(({ key }) => key)));
  const warnings = draft.findings.filter(({ id, clauseId }) => id === 'conflict' || clauseId === null);
  return (
    <View style={[styles.notices, unfilled.length === 0 && styles.topmost]}>
      <AnswersRow document={draft.document} />
      {unfilled.length === 0 && warnings.length === 0 && (
        <Notice tone="green" icon="checkmark-circle" text={t('drafts.allFilled')} />
      )}
      {warnings.map(({ message }, index) => (
        <Notice key={index} tone="red" icon="warning" text={message} />
      ))}
      <FieldChips
        fields={shownFields(
          draft,
          fields.filter(({ key }) => !inClauses.has(key)),
        )}
        onPress={filling.ask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  topmost: { paddingTop: space.md },
});
