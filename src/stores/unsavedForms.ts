import { useCallback } from 'react';
import { createStore } from 'zustand';
import { deleteUnsavedForm, readUnsavedForm, writeUnsavedForm, type FormId } from '../db/unsavedForms';
import { useApp, type AppCore } from './appCore';
import { NO_TABLES, useLiveQuery, type Loadable } from './useLiveQuery';

export type { FormId };

/** What a full disk would not take, by form. Closing a form then loses nothing while the app runs. */
function createUnwrittenStore() {
  return createStore<Record<string, object | undefined>>(() => ({}));
}

export async function findUnsavedForm<T>(app: AppCore, formKey: string): Promise<Partial<T>> {
  const written = await readUnsavedForm<T>(app.db, formKey);
  return app.store(createUnwrittenStore).getState()[formKey] ?? written;
}

/** It is read once: from then on the form itself knows best. */
export function useUnsavedForm<T>(formKey: string): Loadable<Partial<T>> {
  const app = useApp();
  const query = useCallback(() => findUnsavedForm<T>(app, formKey), [app, formKey]);
  return useLiveQuery(NO_TABLES, query);
}

export async function keepUnsavedForm(app: AppCore, id: FormId, typed: object): Promise<void> {
  const unwritten = app.store(createUnwrittenStore);
  try {
    await app.db.write((transaction) => writeUnsavedForm(transaction, id, typed));
    unwritten.setState({ [id.formKey]: undefined });
  } catch (error) {
    unwritten.setState({ [id.formKey]: typed });
    throw error;
  }
}

export function forgetUnsavedForm(app: AppCore, formKey: string): Promise<void> {
  app.store(createUnwrittenStore).setState({ [formKey]: undefined });
  return app.db.write((transaction) => deleteUnsavedForm(transaction, formKey));
}
