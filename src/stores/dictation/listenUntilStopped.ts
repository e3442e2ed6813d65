import {
  afterPause,
  afterRestart,
  afterResult,
  NOTHING_HEARD,
  phrasesOf,
  type Phrases,
  type Recognition,
  type Transcript,
} from '../../domain/dictation/transcript';
import type { DictationProblem, Listening } from '../../services/dictation';
import type { AppCore } from '../appCore';

/** Some recognisers report no pause, so this long without a new word ends a phrase. */
const PAUSE_MS = 1000;

/** A recogniser that keeps ending at once, with nothing heard, is broken, and would be restarted for ever. */
const SHORTEST_RUN_MS = 300;
const MOST_FALSE_STARTS = 5;

/** Starts the recogniser again each time that it ends by itself. Gives the problem that cut it short, if one did. */
export async function listenUntilStopped(
  { services: { dictation, clock } }: AppCore,
  { place, signal }: Omit<Listening, 'onResult'>,
  onHeard: (phrases: Phrases) => void,
): Promise<DictationProblem | null> {
  let transcript = NOTHING_HEARD;
  let latestText = '';
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let falseStarts = 0;

  function update(next: Transcript) {
    transcript = next;
    if (next.words.length > 0) onHeard(phrasesOf(next));
  }

  function onResult(result: Recognition) {
    update(afterResult(transcript, result));
    if (result.text === latestText) return;
    latestText = result.text;
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => update(afterPause(transcript)), PAUSE_MS);
  }

  while (!signal.aborted) {
    const startedAt = clock.now().getTime();
    const problem = await dictation.listen({ place, signal, onResult });
    clearTimeout(pauseTimer);
    if (problem) return problem;

    const endedAtOnce = clock.now().getTime() - startedAt < SHORTEST_RUN_MS;
    falseStarts = endedAtOnce && transcript.words.length === 0 ? falseStarts + 1 : 0;
    if (falseStarts === MOST_FALSE_STARTS) return 'failed';
    transcript = afterRestart(transcript);
  }
  return null;
}
