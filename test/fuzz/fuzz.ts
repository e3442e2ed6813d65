import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { seededRandom, type Random } from './mutate';

const RUNS = Number(process.env.FUZZ_RUNS ?? 500);

// Both are far above what any input needs. They catch a hang or a blow-up, not a slow machine.
const TIME_CAP_MS = 20_000;
const MEMORY_CAP_MB = 128;

/** Jest's time limit for a test that calls `fuzz`. */
export const FUZZ_TIMEOUT_MS = 120_000 + 50 * RUNS;

/**
 * Feeds one input for each seed to a reader from `readers.ts`, and returns the outcomes that occurred. The reader
 * runs in a worker, which can be capped and stopped. Throws, naming the seed, if it crashes or passes a cap.
 */
export async function fuzz(reader: string, inputFor: (random: Random) => unknown): Promise<Set<string>> {
  const worker = new Worker(require.resolve('./readers'), {
    workerData: reader,
    execArgv: ['--require', 'tsx/cjs'],
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_CAP_MB },
  });
  const outcomes = new Set<string>();
  let seed = 0;

  try {
    await once(worker, 'message');
    for (; seed < RUNS; seed += 1) {
      worker.postMessage(await inputFor(seededRandom(seed)));
      const [outcome] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_CAP_MS) });
      outcomes.add(outcome);
    }
    return outcomes;
  } catch (cause) {
    throw new Error(`The ${reader} reader failed on seed ${seed}`, { cause });
  } finally {
    await worker.terminate();
  }
}
