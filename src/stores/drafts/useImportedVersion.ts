import { useCallback } from 'react';
import { documentVersions, listVersions } from '../../db/documentVersions';
import type { Reader } from '../../db/sql';
import { useLiveQuery } from '../useLiveQuery';

const TABLES = [documentVersions];

/** The document's current version, if that one was edited outside the app. */
export function useImportedVersion(documentId: string) {
  const query = useCallback((reader: Reader) => listVersions(reader, documentId), [documentId]);
  const versions = useLiveQuery(TABLES, query);
  const current = versions.status === 'ready' ? versions.data[0] : undefined;
  return current?.source === 'imported' ? current : undefined;
}
