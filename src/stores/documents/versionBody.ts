import { createStore } from 'zustand';
import { readVersionBytes } from '../../db/versionParts';
import type { DocumentBody } from '../../documents/documentBody';
import { readUdf } from '../../udf/readUdf';
import type { AppCore } from '../appCore';

/** An import, its preview and its PDF follow one another. A version never changes, so they share one reading. */
const createLastReadStore = () => createStore<{ versionId?: string; body?: DocumentBody }>(() => ({}));

export function keepVersionBody(app: AppCore, versionId: string, body: DocumentBody): void {
  app.store(createLastReadStore).setState({ versionId, body });
}

export async function readVersionBody(app: AppCore, versionId: string): Promise<DocumentBody> {
  const last = app.store(createLastReadStore).getState();
  if (last.body && last.versionId === versionId) return last.body;

  const body = await readUdf(await readVersionBytes(app.db, versionId));
  keepVersionBody(app, versionId, body);
  return body;
}
