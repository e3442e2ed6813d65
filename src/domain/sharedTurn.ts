import { createQueue } from './queue';

/** For work that only needs to run once more: a call made while another is waiting for its turn shares that turn. */
export function createSharedTurn(inTurn = createQueue()): (work: () => Promise<void>) => Promise<void> {
  let waiting: Promise<void> | null = null;
  return (work) => {
    waiting ??= inTurn(() => {
      waiting = null;
      return work();
    });
    return waiting;
  };
}
