import { AGENDA_TABLES } from '../../db/agenda';
import { watchTables } from '../../db/database';
import type { AppCore } from '../appCore';
import { createNowStore } from '../nowStore';
import { createPreferencesStore } from '../preferencesStore';
import { createScheduleStore, refreshSchedule } from './scheduleStore';

/** Keeps the phone's schedule true for as long as the app runs. Returns the way to stop. */
export function followReminders(app: AppCore): () => void {
  const refresh = () => void refreshSchedule(app);

  /** One that has gone off leaves the list, and makes room for one that did not fit. */
  function refreshOnceOneIsDue({ now }: { now: Date }) {
    const [nearest] = app.store(createScheduleStore).getState().pending;
    if (nearest && new Date(nearest.at) <= now) refresh();
  }

  refresh();
  const stops = [
    watchTables(app.db, AGENDA_TABLES, refresh),
    app.store(createPreferencesStore).subscribe(refresh),
    app.store(createNowStore).subscribe(refreshOnceOneIsDue),
    app.services.lifecycle.onChange((state) => state === 'active' && refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
