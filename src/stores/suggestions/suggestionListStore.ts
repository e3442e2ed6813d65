import { createStore } from 'zustand';
import { watchTables } from '../../db/database';
import {
  listOtherWordings,
  listSuggestionGroups,
  type Suggestion,
  type SuggestionFilter,
  type SuggestionGroup,
} from '../../db/suggestionList';
import { countHidden, suggestionMarks } from '../../db/suggestionMarks';
import { createQueue } from '../../domain/queue';
import type { AppCore } from '../appCore';
import type { Draft } from '../drafts/loadDraft';
import type { Loadable } from '../useLiveQuery';
import { createLearningStore } from './learningStore';

export type { Suggestion, SuggestionGroup };

const PAGE_SIZE = 12;

export interface ListedGroup extends SuggestionGroup {
  /** Its other wordings, while it is open. */
  others?: Suggestion[];
}

interface SuggestionListState {
  search: string;
  groups: Loadable<ListedGroup[]>;
  find(search: string): Promise<void>;
  showMore(): Promise<void>;
  /** Opens or closes a group. */
  toggle(groupId: number): Promise<void>;
  /** Loads the list and keeps it current. Returns the way to stop. */
  follow(): () => void;
}

/** What one opening of the drawer lists. */
export function createSuggestionListStore(app: AppCore, { source, rendered }: Draft) {
  const { db } = app;
  const inTurn = createQueue();
  const openIds = new Set<number>();
  let hiddenCount = 0;
  let reachedEnd = false;

  return createStore<SuggestionListState>((set, get) => {
    const filter = (): SuggestionFilter => ({
      type: source.dossier.file.type,
      search: get().search,
      draftTexts: rendered.clauses.map(({ text }) => text),
    });

    function change(next: (listed: ListedGroup[]) => Promise<SuggestionGroup[]>): Promise<void> {
      return inTurn(async () => {
        const { groups } = get();
        const data = await Promise.all(
          (await next(groups.status === 'ready' ? groups.data : [])).map(asOpened),
        );
        set({ groups: { status: 'ready', data } });
      }).catch((error: unknown) => set({ groups: { status: 'failed', error, retry: reload } }));
    }

    async function asOpened(group: SuggestionGroup): Promise<ListedGroup> {
      return {
        ...group,
        others: openIds.has(group.id) ? await listOtherWordings(db, group, filter()) : undefined,
      };
    }

    async function page(offset: number, limit = PAGE_SIZE): Promise<SuggestionGroup[]> {
      const groups = await listSuggestionGroups(db, filter(), { offset, limit });
      reachedEnd = groups.length < limit;
      return groups;
    }

    const reload = () =>
      change(async (listed) => {
        hiddenCount = await countHidden(db);
        return page(0, Math.max(listed.length, PAGE_SIZE));
      });

    /** Adding a clause marks it too, and must not move the cards under the mediator's finger. */
    async function followMarks() {
      if ((await countHidden(db).catch(() => null)) !== hiddenCount) await reload();
    }

    return {
      search: '',
      groups: { status: 'loading' },
      find(search) {
        set({ search });
        return change(() => page(0));
      },
      async showMore() {
        if (reachedEnd) return;
        await change(async (listed) => {
          // While an archive is being learned, a listed group can slip to the next page.
          const more = (await page(listed.length)).filter(
            ({ id }) => !listed.some((group) => group.id === id),
          );
          reachedEnd ||= more.length === 0;
          return [...listed, ...more];
        });
      },
      toggle(groupId) {
        if (!openIds.delete(groupId)) openIds.add(groupId);
        return change(async (listed) => listed);
      },
      follow() {
        void reload();
        const stops = [
          watchTables(db, [suggestionMarks], followMarks),
          app.store(createLearningStore).subscribe((now, before) => now.status !== before.status && reload()),
        ];
        return () => stops.forEach((stop) => stop());
      },
    };
  });
}
