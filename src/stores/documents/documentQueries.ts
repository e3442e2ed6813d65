import { useCallback } from 'react';
import { documents, listDocuments, type ListedDocument } from '../../db/documents';
import { documentVersions, listVersions } from '../../db/documentVersions';
import { DOSSIER_TABLES } from '../../db/dossier';
import { files } from '../../db/files';
import { FILE_TABLES } from '../../db/fileTables';
import type { Reader } from '../../db/sql';
import { findRow } from '../../db/table';
import { versionParts } from '../../db/versionParts';
import type { DocumentBody } from '../../documents/documentBody';
import type { CaseDocument } from '../../domain/caseDocument';
import type { LabelledVersion } from '../../domain/labelVersions';
import { useApp } from '../appCore';
import { loadDraft } from '../drafts/loadDraft';
import { NO_TABLES, useLiveQuery, type Loadable } from '../useLiveQuery';
import { readVersionBody } from './versionBody';

export type { ListedDocument };

export interface VersionedDocument {
  document: CaseDocument;
  fileNo: string;
  /** The current one first. */
  versions: LabelledVersion[];
}

const LIST_TABLES = [documents, documentVersions];
const PREVIEW_TABLES = [files, ...LIST_TABLES];
const BODY_TABLES = [versionParts];
const DRAFT_TABLES = [...DOSSIER_TABLES, ...FILE_TABLES];

export function useFileDocuments(fileId: string): Loadable<ListedDocument[]> {
  const query = useCallback((reader: Reader) => listDocuments(reader, fileId), [fileId]);
  return useLiveQuery(LIST_TABLES, query);
}

async function readVersionedDocument(reader: Reader, documentId: string): Promise<VersionedDocument | null> {
  const document = await findRow(reader, documents, documentId);
  const file = document && (await findRow(reader, files, document.fileId));
  return file && { document, fileNo: file.fileNo, versions: await listVersions(reader, documentId) };
}

/** Null once its file has been purged. */
export function useVersionedDocument(documentId: string): Loadable<VersionedDocument | null> {
  const query = useCallback((reader: Reader) => readVersionedDocument(reader, documentId), [documentId]);
  return useLiveQuery(PREVIEW_TABLES, query);
}

/** A version never changes, so it is read again only while sync is still bringing its parts. */
export function useVersionBody(versionId: string): Loadable<DocumentBody> {
  const app = useApp();
  const query = useCallback(() => readVersionBody(app, versionId), [app, versionId]);
  return useLiveQuery(BODY_TABLES, query);
}

/** Counting renders the whole draft, so a screen that lies under the editor must not follow each edit. */
export function useUnfilledCount(documentId: string, { live }: { live: boolean }): number {
  const app = useApp();
  const query = useCallback(
    async () => (await loadDraft(app, documentId))?.rendered.unfilled.length ?? 0,
    [app, documentId],
  );
  const count = useLiveQuery(live ? DRAFT_TABLES : NO_TABLES, query);
  return count.status === 'ready' ? count.data : 0;
}
