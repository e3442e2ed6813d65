import { createStore } from 'zustand';
import { useAppStore, type AppCore } from '../appCore';
import { createPreferencesStore } from '../preferencesStore';

export interface Absence {
  since: Date;
  /** The app itself sent the mediator away, to the share sheet or the like. */
  onErrand: boolean;
}

interface LockState {
  locked: boolean;
  /** Null while the app is in front, or its lock is off. */
  absence: Absence | null;
  runningErrands: { since: Date }[];
}

export function isLockOn(app: AppCore): boolean {
  return app.store(createPreferencesStore).getState().preferences.appLock;
}

export function createLockStore(app: AppCore) {
  return createStore<LockState>(() => ({ locked: isLockOn(app), absence: null, runningErrands: [] }));
}

/** True from the moment that the app is left, so that the first frame on return shows nothing. */
export function useIsCovered(): boolean {
  return useAppStore(createLockStore, ({ locked, absence }) => locked || absence !== null);
}

/** For work that opens a sheet, picker or prompt of the phone's own, which Android reports as leaving the app. */
export async function withoutLocking<T>(app: AppCore, errand: () => Promise<T>): Promise<T> {
  const { setState } = app.store(createLockStore);
  const running = { since: app.services.clock.now() };
  setState(({ runningErrands }) => ({ runningErrands: [...runningErrands, running] }));
  try {
    return await errand();
  } finally {
    setState(({ runningErrands }) => ({
      runningErrands: runningErrands.filter((other) => other !== running),
    }));
  }
}
