import { createStore } from 'zustand';
import { watchTables } from '../../db/database';
import { documents } from '../../db/documents';
import { DOSSIER_TABLES } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { draftValues } from '../../db/draftValues';
import { RowGoneError } from '../../db/transaction';
import type { ClauseRow } from '../../documents/draft/shownClauses';
import { createQueue } from '../../domain/queue';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { showToast } from '../toastStore';
import type { Loadable } from '../useLiveQuery';
import { applySteps, type Step } from './applySteps';
import { DRAFT_KINDS } from './draftKinds';
import { clauseEdit, movedRows, removalEdit, type Edit } from './edits';
import { loadDraft, renderedFrom, type Draft } from './loadDraft';
import { shownDraft, type ShownDraft } from './shownDraft';

/** Each ends once the draft shows what it did. */
export interface DraftActions {
  /** `plan` gets the draft as every earlier edit has left it. Edits of one `visit` to a sheet are undone together. */
  edit(plan: (draft: Draft) => Edit, visit?: string): Promise<void>;
  removeClause(clause: ClauseRow): Promise<void>;
  /** Counts the clauses that are shown, from 0. */
  moveClause(from: number, to: number): Promise<void>;
  undo(): Promise<void>;
  /** The draft as every edit so far has left it. */
  latest(): Promise<ShownDraft>;
  /** Reads everything again, today's date included. */
  refresh(): Promise<ShownDraft>;
}

export interface DraftState {
  draft: Loadable<ShownDraft | null>;
  /** The edits that take back what was done, latest last. */
  history: (Edit & { visit?: string })[];
  lastSaveFailed: boolean;
  /** The clause that the last edit or undo put in the draft, if it did. */
  addedClauseId: string | undefined;
  actions: DraftActions;
  /** Loads the draft and keeps it current. Returns the way to stop. */
  follow(): () => void;
}

const DRAFT_TABLES = [
  documents,
  draftClauses,
  draftValues,
  ...DOSSIER_TABLES,
  ...Object.values(DRAFT_KINDS).flatMap(({ known }) => known.flatMap(({ tables }) => tables)),
];

/** One open draft. Unlike the app's other stores, it lives only as long as its screen. */
export function createDraftStore(app: AppCore, documentId: string) {
  const { db } = app;
  const editInTurn = createQueue();
  let latestRead = Promise.resolve();
  let readIsWaiting = false;

  return createStore<DraftState>((set, get) => {
    function shown(): ShownDraft | null {
      const { draft } = get();
      return draft.status === 'ready' ? draft.data : null;
    }

    function current(): ShownDraft {
      const draft = shown();
      if (!draft) throw new RowGoneError(`No draft ${documentId}`);
      return draft;
    }

    function show(draft: Draft | null) {
      set({ draft: { status: 'ready', data: draft && shownDraft(draft, shown()) } });
    }

    async function read() {
      readIsWaiting = false;
      try {
        show(await loadDraft(app, documentId));
      } catch (error) {
        set({ draft: { status: 'failed', error, retry: reload } });
      }
    }

    /** A read that has not begun yet serves every change until it does, so a burst of sync costs one. */
    function reload(): Promise<void> {
      if (!readIsWaiting) latestRead = latestRead.then(read);
      readIsWaiting = true;
      return latestRead;
    }

    async function write(steps: readonly Step[]): Promise<Step[]> {
      const { document } = current();
      try {
        const stepsBack = await db.write((transaction) => applySteps(transaction, document, steps));
        await latestRead;
        set({
          lastSaveFailed: false,
          addedClauseId: stepsBack.find((step) => step.type === 'removeClause')?.id,
        });
        return stepsBack;
      } catch (error) {
        set({ lastSaveFailed: true });
        await reload();
        throw error;
      }
    }

    const edit: DraftActions['edit'] = (plan, visit) =>
      editInTurn(async () => {
        const { subject, steps } = plan(current());
        const stepsBack = await write(steps);
        const history = [...get().history];
        const earlierInVisit = visit && history.at(-1)?.visit === visit ? history.pop() : undefined;
        set({
          history: [...history, { subject, visit, steps: [...stepsBack, ...(earlierInVisit?.steps ?? [])] }],
        });
      });

    const takeBack = (entry: Edit | undefined) =>
      editInTurn(async () => {
        if (!entry || !get().history.includes(entry)) return;
        await write(entry.steps);
        set({ history: get().history.filter((other) => other !== entry) });
        showToast(app, { message: i18n.t('drafts.undone', { subject: entry.subject }) });
      });

    return {
      draft: { status: 'loading' },
      history: [],
      lastSaveFailed: false,
      addedClauseId: undefined,
      actions: {
        edit,
        async removeClause(clause) {
          await edit(() => removalEdit(clause));
          const entry = get().history.at(-1);
          showToast(app, { message: i18n.t('drafts.clause.removed'), undo: () => takeBack(entry) });
        },
        moveClause(from, to) {
          const draft = current();
          const moved = movedRows(draft, from, to);
          // Shown before it is saved, or a dropped card would jump back for a moment.
          const clauses = draft.source.clauses.map((row) => moved.find(({ id }) => id === row.id) ?? row);
          show(renderedFrom(draft, { ...draft.source, clauses }));

          const steps = moved.flatMap((row) => clauseEdit(row, { position: row.position }).steps);
          return edit(() => ({ subject: i18n.t('drafts.clause.order'), steps }));
        },
        undo: () => takeBack(get().history.at(-1)),
        latest: () => editInTurn(async () => current()),
        refresh: () => editInTurn(reload).then(current),
      },
      follow() {
        void reload();
        return watchTables(db, DRAFT_TABLES, reload);
      },
    };
  });
}
