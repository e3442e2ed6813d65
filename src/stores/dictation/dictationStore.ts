import { createStore } from 'zustand';
import type { Phrases } from '../../domain/dictation/transcript';
import type { DictationProblem, RecognitionPlace, TurkishOnDevice } from '../../services/dictation';
import type { AppCore } from '../appCore';
import { withoutLocking } from '../lock/lockStore';
import { createPreferencesStore } from '../preferencesStore';
import { listenUntilStopped } from './listenUntilStopped';

type StopReason = 'stopped' | 'leftScreen' | 'leftApp';

/** The phone cannot do Turkish on the device, and the mediator has not agreed to its online recogniser. */
export type MissingTurkish = Exclude<TurkishOnDevice, 'installed'>;

export type DictationEnding = StopReason | DictationProblem | MissingTurkish;

interface DictationListener {
  onListening(place: RecognitionPlace): void;
  /** Gets all that has been heard so far. */
  onHeard(phrases: Phrases): void;
}

export interface RunningDictation {
  stop(reason: StopReason): void;
  /** Settles after the last words have been handed over. Never rejects. */
  ended: Promise<DictationEnding>;
}

/** The phone has one microphone, so there is one dictation at a time. */
function createDictationStore() {
  return createStore<{ latest: RunningDictation | null }>(() => ({ latest: null }));
}

async function dictate(
  app: AppCore,
  signal: AbortSignal,
  { onListening, onHeard }: DictationListener,
): Promise<DictationEnding> {
  const { dictation } = app.services;
  const turkish = await dictation.turkishOnDevice();
  const { onlineDictation } = app.store(createPreferencesStore).getState().preferences;
  if (turkish !== 'installed' && !onlineDictation) return turkish;

  const place = turkish === 'installed' ? 'device' : 'online';
  if (!(await withoutLocking(app, () => dictation.requestPermission(place)))) return 'refused';

  onListening(place);
  return (await listenUntilStopped(app, { place, signal }, onHeard)) ?? 'stopped';
}

/** Ends the dictation that is running, if any, once its last words are in their field. */
export async function finishDictation(app: AppCore): Promise<void> {
  const { latest } = app.store(createDictationStore).getState();
  latest?.stop('stopped');
  await latest?.ended;
}

export function startDictation(app: AppCore, listener: DictationListener): RunningDictation {
  const microphone = new AbortController();
  let stopReason: StopReason | undefined;
  let stopWatchingApp: (() => void) | undefined;

  function stop(reason: StopReason) {
    stopReason ??= reason;
    microphone.abort();
  }

  function onListening(place: RecognitionPlace) {
    // Not sooner, since Android reports its own permission prompt as leaving the app.
    stopWatchingApp = app.services.lifecycle.onChange((state) => state === 'background' && stop('leftApp'));
    listener.onListening(place);
  }

  async function run(): Promise<DictationEnding> {
    await finishDictation(app);
    const ending = await dictate(app, microphone.signal, { ...listener, onListening }).catch(
      () => 'failed' as const,
    );
    stopWatchingApp?.();
    return stopReason ?? ending;
  }

  const running = { stop, ended: run() };
  app.store(createDictationStore).setState({ latest: running });
  return running;
}
