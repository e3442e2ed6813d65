import { createStore } from 'zustand';
import { watchTables } from '../db/database';
import { countFiles, listFiles, type FileFilter, type ListedFile } from '../db/fileList';
import { files } from '../db/files';
import { parties } from '../db/parties';
import { countSessionsOn, sessions } from '../db/sessions';
import type { FileStatus } from '../domain/caseFile';
import { dayOf } from '../domain/day';
import type { AppCore } from './appCore';
import { createNowStore } from './nowStore';
import type { Loadable } from './useLiveQuery';

export type { FileFilter, ListedFile };

const PAGE_SIZE = 30;

export interface FileList {
  rows: ListedFile[];
  counts: Record<FileStatus, number>;
  sessionsToday: number;
}

interface FileListState {
  filter: FileFilter;
  list: Loadable<FileList>;
  changeFilter(fields: Partial<FileFilter>): Promise<void>;
  showMore(): Promise<void>;
  /** Loads the list and keeps it current. Returns the way to stop. */
  follow(): () => void;
}

export function createFileListStore(app: AppCore) {
  const { db, services } = app;
  let latestRequest = 0;

  return createStore<FileListState>((set, get) => {
    let wantedRows = PAGE_SIZE;
    let loading = false;

    /** Reads the rows that are wanted beyond those `kept`. */
    async function load(kept: ListedFile[]) {
      latestRequest += 1;
      const request = latestRequest;
      const { filter } = get();
      const now = services.clock.now();
      let list: Loadable<FileList>;
      loading = true;
      try {
        const rows = await listFiles(db, filter, now, {
          offset: kept.length,
          limit: wantedRows - kept.length,
        });
        const counts = await countFiles(db, filter);
        const sessionsToday = await countSessionsOn(db, dayOf(now));
        list = { status: 'ready', data: { rows: [...kept, ...rows], counts, sessionsToday } };
      } catch (error) {
        list = { status: 'failed', error, retry: reload };
      }
      if (request !== latestRequest) return;
      loading = false;
      set({ list });
    }
    const reload = () => load([]);

    return {
      filter: { status: 'active', search: '', kind: null, type: null },
      list: { status: 'loading' },
      changeFilter(fields) {
        wantedRows = PAGE_SIZE;
        set({ filter: { ...get().filter, ...fields } });
        return reload();
      },
      async showMore() {
        const { list, filter } = get();
        if (loading || list.status !== 'ready' || list.data.rows.length >= list.data.counts[filter.status])
          return;
        wantedRows += PAGE_SIZE;
        await load(list.data.rows);
      },
      follow() {
        void reload();
        const stops = [
          watchTables(db, [files, parties, sessions], reload),
          app.store(createNowStore).subscribe(reload),
        ];
        return () => stops.forEach((stop) => stop());
      },
    };
  });
}
