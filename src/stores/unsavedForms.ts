import { useCallback } from 'react';
import type { Reader } from '../db/sql';
import { deleteUnsavedForm, readUnsavedForm, writeUnsavedForm, type FormId } from '../db/unsavedForms';
import type { AppCore } from './appCore';
import { useLiveQuery, type Loadable } from './useLiveQuery';

export type { FormId };

/** It is read once: from then on the form itself knows best. */
const NO_TABLES = [] as const;

export function useUnsavedForm<T>(formKey: string): Loadable<Partial<T>> {
  const query = useCallback((reader: Reader) => readUnsavedForm<T>(reader, formKey), [formKey]);
  return useLiveQuery(NO_TABLES, query);
}

export function keepUnsavedForm({ db }: AppCore, id: FormId, typed: object): Promise<void> {
  return db.write((transaction) => writeUnsavedForm(transaction, id, typed));
}

export function forgetUnsavedForm({ db }: AppCore, formKey: string): Promise<void> {
  return db.write((transaction) => deleteUnsavedForm(transaction, formKey));
}
