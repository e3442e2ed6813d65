import { openDatabase } from '../db/database';
import type { Services } from '../services/services';
import { createAppCore, type AppCore } from './appCore';
import { purgeOldTrash } from './fileActions';
import { followLock } from './lock/followLock';
import { followClock } from './nowStore';
import { createPreferencesStore } from './preferencesStore';
import { followReminders } from './reminders/followReminders';
import { createEntitlementStore, followEntitlement } from './subscription/entitlementStore';
import { followArchive } from './suggestions/learningStore';
import { keepInSync } from './sync/syncRuns';
import { createSyncStore, loadSyncStatus } from './sync/syncStore';
import { reportFailure } from './toastStore';

/** Everything that must be ready before the first screen. */
export async function openApp(services: Services): Promise<AppCore> {
  const db = await openDatabase(await services.openSqlite(), services.clock);
  const app = createAppCore(db, services);
  await app.store(createPreferencesStore).getState().load();
  await app.store(createEntitlementStore).getState().load();
  await loadSyncStatus(app);
  // With sync on, the purge follows the first run, which may show that another phone has restored a file.
  if (!app.store(createSyncStore).getState().enabled) {
    // On a full disk the mediator must still be able to read their files.
    await purgeOldTrash(app).catch((error: unknown) => reportFailure(app, error));
  }
  return app;
}

/** Starts what runs for as long as the app does. Returns the way to stop it. */
export function startBackgroundWork(app: AppCore): () => void {
  app.services.fileExchange.discardCopies().catch((error: unknown) => reportFailure(app, error));
  const stops = [
    followClock(app),
    followLock(app),
    followEntitlement(app),
    followReminders(app),
    followArchive(app),
    keepInSync(app),
  ];
  return () => stops.forEach((stop) => stop());
}
