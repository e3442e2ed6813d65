import { millisecondsInMinute } from 'date-fns/constants';
import type { AppCore } from '../appCore';
import { reportFailure } from '../toastStore';
import { unlock } from './lockActions';
import { createLockStore, isLockOn, type Absence } from './lockStore';

const LONGEST_ERRAND_MS = 5 * millisecondsInMinute;

function isRecent(since: Date, now: Date): boolean {
  // A clock that was set back must not make a long absence look short.
  return Math.abs(now.getTime() - since.getTime()) <= LONGEST_ERRAND_MS;
}

function isExcused({ since, onErrand }: Absence, now: Date): boolean {
  return onErrand && isRecent(since, now);
}

/** Asks for the owner at the start, and on each return to the app. Returns the way to stop. */
export function followLock(app: AppCore): () => void {
  const { clock, lifecycle, phoneLock } = app.services;
  const { getState, setState } = app.store(createLockStore);
  const report = (error: unknown) => reportFailure(app, error);

  function leave() {
    const { absence, runningErrands } = getState();
    // iOS never answers some cancelled shares, and such an errand would excuse every later absence.
    const onErrand = runningErrands.some(({ since }) => isRecent(since, clock.now()));
    if (isLockOn(app) && !absence) setState({ absence: { since: clock.now(), onErrand } });
  }

  function comeBack() {
    const { absence } = getState();
    if (absence && isLockOn(app) && !isExcused(absence, clock.now())) {
      setState({ locked: true });
      unlock(app).catch(report);
    }
    setState({ absence: null });
  }

  if (isLockOn(app)) {
    phoneLock.hideInTaskSwitcher(true).catch(report);
    unlock(app).catch(report);
  }
  // iOS is merely "inactive" under its own prompts and its notification centre, which is not leaving the app.
  return lifecycle.onChange((state) => {
    if (state === 'background') leave();
    if (state === 'active') comeBack();
  });
}
