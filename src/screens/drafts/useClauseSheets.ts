import { useMemo, useState } from 'react';
import type { ClauseRow } from '../../documents/draft/shownClauses';
import { useApp } from '../../stores/appCore';
import type { DraftActions } from '../../stores/drafts/draftStore';
import { ownClause } from '../../stores/drafts/edits';
import type { Draft } from '../../stores/drafts/loadDraft';

type OpenSheet =
  | { type: 'menu'; clauseId: string }
  | { type: 'writing'; draft: Draft; clause: ClauseRow }
  | { type: 'adding' };

/** Which of the sheets about clauses is open. The ways to open them keep their identity. */
export function useClauseSheets(actions: DraftActions) {
  const { random } = useApp().services;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const sheets = useMemo(
    () => ({
      openMenu: (clauseId: string) => setSheet({ type: 'menu', clauseId }),
      openAdding: () => setSheet({ type: 'adding' }),
      async rewrite(clauseId: string) {
        const draft = await actions.latest();
        const clause = draft.source.clauses.find(({ id }) => id === clauseId);
        if (clause) setSheet({ type: 'writing', draft, clause });
      },
      async writeOwn() {
        const draft = await actions.latest();
        setSheet({ type: 'writing', draft, clause: ownClause(draft, random.uuid()) });
      },
      close: () => setSheet(null),
    }),
    [actions, random],
  );

  return { sheet, sheets };
}
