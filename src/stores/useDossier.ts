import { useCallback } from 'react';
import { DOSSIER_TABLES, readDossier } from '../db/dossier';
import type { Reader } from '../db/sql';
import type { Dossier } from '../domain/dossier';
import { useLiveQuery, type Loadable } from './useLiveQuery';

/** Null once the file has been purged. */
export function useDossier(fileId: string): Loadable<Dossier | null> {
  const query = useCallback((reader: Reader) => readDossier(reader, fileId), [fileId]);
  return useLiveQuery(DOSSIER_TABLES, query);
}
