import type { OutgoingFile, PickedFile } from '../services/fileExchange';
import type { AppCore } from './appCore';
import { withoutLocking } from './lock/lockStore';

export function shareFile(app: AppCore, file: OutgoingFile): Promise<void> {
  return withoutLocking(app, () => app.services.fileExchange.share(file));
}

/** Null if the mediator backs out. */
export function pickFile(app: AppCore): Promise<PickedFile | null> {
  return withoutLocking(app, () => app.services.fileExchange.pick());
}
