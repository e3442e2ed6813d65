import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../src/services/clock';

export interface MovableClock extends Clock {
  set(moment: Date): void;
  advanceDays(days: number): void;
}

export function createMovableClock(realTime: () => number): MovableClock {
  let offset = 0;
  const now = () => new Date(realTime() + offset);
  const set = (moment: Date) => {
    offset = moment.getTime() - realTime();
  };
  return { now, set, advanceDays: (days) => set(addDays(now(), days)) };
}
