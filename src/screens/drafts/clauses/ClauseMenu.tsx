import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { titleOf } from '../../../stores/drafts/edits';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { ValueRows } from '../ValueRows';
import type { CardActions } from './ClauseCard';

interface ClauseMenuProps {
  draft: Draft;
  clauseId: string;
  actions: DraftActions;
  cardActions: CardActions;
  onClose(): void;
}

/** It lists the clause's placeholders too, since a word in a sentence is a small thing to tap. */
export function ClauseMenu({ draft, clauseId, actions, cardActions, onClose }: ClauseMenuProps) {
  const { t } = useTranslation();
  const { clauses } = draft.rendered;
  const index = clauses.findIndex(({ id }) => id === clauseId);
  const clause = clauses[index];
  if (!clause) return null;

  function closeAnd(act: () => unknown) {
    onClose();
    return act();
  }
  const item = (row: ListRowProps, act: () => unknown) => (
    <ListRow {...row} trailing={null} onPress={() => closeAnd(act)} />
  );

  return (
    <Sheet title={titleOf(clause)} onClose={onClose}>
      <RowGroup>
        {item({ icon: 'create', title: t('drafts.clause.edit') }, () => cardActions.rewrite(clauseId))}
        {index > 0 &&
          item({ icon: 'arrow-up', title: t('drafts.clause.moveUp') }, () =>
            actions.moveClause(index, index - 1),
          )}
        {index < clauses.length - 1 &&
          item({ icon: 'arrow-down', title: t('drafts.clause.moveDown') }, () =>
            actions.moveClause(index, index + 1),
          )}
        {item({ icon: 'trash', tone: 'red', title: t('drafts.clause.remove') }, () =>
          actions.removeClause(clause),
        )}
      </RowGroup>
      {clause.fields.length > 0 && <SectionHeader title={t('drafts.clause.fields')} />}
      <ValueRows
        draft={draft}
        keys={clause.fields.map(({ key }) => key)}
        onPress={(key) => closeAnd(() => cardActions.fill(key))}
      />
    </Sheet>
  );
}
