import { createStore } from 'zustand';
import { watchTables } from '../../db/database';
import { files } from '../../db/files';
import { listTwinFiles, type TwinFile } from '../../db/twinFiles';
import { useAppStore, type AppCore } from '../appCore';
import { reportFailure } from '../toastStore';

/** One list for the whole app, so that no row of the files list has to ask the database. */
function createTwinFilesStore(app: AppCore) {
  const store = createStore<{ twins: TwinFile[] }>(() => ({ twins: [] }));
  function load() {
    listTwinFiles(app.db).then(
      (twins) => store.setState({ twins }),
      (error: unknown) => reportFailure(app, error),
    );
  }
  load();
  watchTables(app.db, [files], load);
  return store;
}

export function useTwinFiles(): TwinFile[] {
  return useAppStore(createTwinFilesStore, ({ twins }) => twins);
}

export function useTwinId(fileId: string): string | undefined {
  return useAppStore(
    createTwinFilesStore,
    ({ twins }) => twins.find(({ file }) => file.id === fileId)?.twinId,
  );
}
