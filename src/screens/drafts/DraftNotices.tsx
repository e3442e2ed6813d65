import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import type { ShownDraft } from '../../stores/drafts/shownDraft';
import { shownFields } from '../../stores/drafts/shownFields';
import { space } from '../../theme/tokens';
import { FieldChips } from './FieldChips';
import type { FillingActions } from './values/useFilling';

interface DraftNoticesProps {
  draft: ShownDraft;
  filling: FillingActions;
}

/** Stays over the list, so that the next blank is one tap away from any clause. */
export function BlanksBar({ draft, filling }: DraftNoticesProps) {
  const { t } = useTranslation();
  const count = draft.rendered.unfilled.length;
  if (count === 0) return null;
  return (
    <View style={styles.bar}>
      <Notice
        icon="create"
        text={t('drafts.unfilledCount', { count })}
        action={{ label: t('drafts.fillInOrder'), onPress: filling.walk }}
      />
    </View>
  );
}

/** What belongs to no clause: warnings about the whole draft, and the choices that hidden clauses wait for. */
export function DraftNotices({ draft, filling }: DraftNoticesProps) {
  const { t } = useTranslation();
  const { clauses, fields, unfilled } = draft.rendered;
  const inClauses = new Set(clauses.flatMap((clause) => clause.fields.map(({ key }) => key)));
  return (
    <View style={[styles.notices, unfilled.length === 0 && styles.topmost]}>
      {unfilled.length === 0 && <Notice tone="green" icon="checkmark-circle" text={t('drafts.allFilled')} />}
      {draft.findings
        .filter(({ id, clauseId }) => id === 'conflict' || clauseId === null)
        .map(({ message }, index) => (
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
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  topmost: { paddingTop: space.md },
});
