import { useMemo, useState } from 'react';
import { clausesUsing } from '../../../documents/draft/renderDraft';
import { useApp } from '../../../stores/appCore';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { readKeptInput, type KeptInput } from '../../../stores/drafts/keptInput';
import type { Draft } from '../../../stores/drafts/loadDraft';

/** The placeholder that the value sheet asks for. */
export interface Question {
  key: string;
  /** As it stood when the question was put, so that neither autosave nor sync renders an input in use. */
  draft: Draft;
  keptInput?: Partial<KeptInput>;
  /** In a walk through the blanks: those that are behind and ahead of this one. */
  walk?: { passed: string[]; ahead: string[] };
}

export interface FillingActions {
  ask(key: string): Promise<void>;
  /** Asks for the first blank that is not among `passed`. An answer can add blanks, so they are counted each time. */
  walk(passed?: string[]): Promise<void>;
  stop(): void;
}

export function useFilling(actions: DraftActions, revealClause: (id: string) => void) {
  const app = useApp();
  const [question, setQuestion] = useState<Question | null>(null);

  const filling = useMemo((): FillingActions => {
    async function put(key: string, draft: Draft, walk?: Question['walk']) {
      setQuestion({ key, draft, walk, keptInput: await readKeptInput(app, draft.document, key) });
    }

    return {
      ask: async (key) => put(key, await actions.latest()),
      async walk(passed = []) {
        const draft = await actions.latest();
        const [key, ...ahead] = draft.rendered.unfilled
          .map((field) => field.key)
          .filter((blank) => !passed.includes(blank));
        if (!key) return setQuestion(null);

        const [clause] = clausesUsing(key, draft.rendered);
        if (clause) revealClause(clause.id);
        await put(key, draft, { passed, ahead });
      },
      stop: () => setQuestion(null),
    };
  }, [app, actions, revealClause]);

  return { question, filling };
}
