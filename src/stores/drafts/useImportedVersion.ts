import { useCallback } from 'react';
import { documentVersions } from '../../db/documentVersions';
import { rowsOfDocument } from '../../db/rowsOfDocument';
import type { Reader } from '../../db/sql';
import type { DocumentVersion } from '../../domain/caseDocument';
import { useLiveQuery } from '../useLiveQuery';

const TABLES = [documentVersions];

/** The document's current version, if that one was edited outside the app. */
export function useImportedVersion(documentId: string): DocumentVersion | undefined {
  const query = useCallback(
    (reader: Reader) => rowsOfDocument(reader, documentVersions, documentId),
    [documentId],
  );
  const loaded = useLiveQuery(TABLES, query);
  const versions = loaded.status === 'ready' ? loaded.data : [];
  const latest = Math.max(...versions.map(({ number }) => number));
  return versions.find(({ number, source }) => number === latest && source === 'imported');
}
