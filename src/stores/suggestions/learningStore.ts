import { createStore } from 'zustand';
import { nextFileToLearn } from '../../db/filesToLearn';
import { createQueue } from '../../domain/queue';
import type { AppCore } from '../appCore';
import { learnFile } from './learnFile';

interface LearningState {
  /** `failed` means that a file could not be learned. It waits, and is tried again. */
  status: 'upToDate' | 'learning' | 'failed';
  /** Ends once every waiting file has been tried. Never rejects. */
  catchUp(): Promise<void>;
}

export function createLearningStore(app: AppCore) {
  const inTurn = createQueue();

  return createStore<LearningState>((set) => {
    /** One transaction a file, so that a restored archive does not keep the screens from the database. */
    async function learnWaitingFiles() {
      const failedIds: string[] = [];
      const next = () => nextFileToLearn(app.db, failedIds);
      for (let fileId = await next(); fileId; fileId = await next()) {
        set({ status: 'learning' });
        try {
          await learnFile(app, fileId);
        } catch {
          failedIds.push(fileId);
        }
      }
      set({ status: failedIds.length > 0 ? 'failed' : 'upToDate' });
    }

    return {
      status: 'upToDate',
      catchUp: () => inTurn(learnWaitingFiles).catch(() => set({ status: 'failed' })),
    };
  });
}

export function catchUpOnArchive(app: AppCore): Promise<void> {
  return app.store(createLearningStore).getState().catchUp();
}

/** Keeps the suggestions in step with the archive for as long as the app runs. Returns the way to stop. */
export function followArchive(app: AppCore): () => void {
  void catchUpOnArchive(app);
  return app.db.onChange(() => void catchUpOnArchive(app));
}
