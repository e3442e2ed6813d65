import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand';
import { dayOf, type Day } from '../domain/day';
import { useAppStore, type AppCore } from './appCore';

export function createNowStore({ services }: AppCore) {
  return createStore(() => ({ now: services.clock.now() }));
}

/** Keeps "days left" true in an app that stays open past midnight, or sleeps for a week. */
export function followClock(app: AppCore): () => void {
  const tick = () => app.store(createNowStore).setState({ now: app.services.clock.now() });
  const timer = setInterval(tick, millisecondsInMinute);
  const stopListening = app.services.lifecycle.onChange(tick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

export function useNow(): Date {
  return useAppStore(createNowStore, ({ now }) => now);
}

export function useToday(): Day {
  return useAppStore(createNowStore, ({ now }) => dayOf(now));
}
