import { useCallback } from 'react';
import { DOSSIER_TABLES } from '../../db/dossier';
import { FILE_TABLES } from '../../db/fileTables';
import { readVersionBytes } from '../../db/versionParts';
import type { DocumentVersion } from '../../domain/caseDocument';
import type { CaseFile } from '../../domain/caseFile';
import { dayOf, type Day } from '../../domain/day';
import { unpackContentXml } from '../../udf/unpackContentXml';
import { writeContentXml } from '../../udf/writeContentXml';
import { useApp, type AppCore } from '../appCore';
import { loadDraft, renderedFrom, type Draft } from '../drafts/loadDraft';
import { useLiveQuery } from '../useLiveQuery';

type Version = Pick<DocumentVersion, 'id' | 'documentId' | 'source' | 'createdAt'>;

const SOURCE_TABLES = [...DOSSIER_TABLES, ...FILE_TABLES];

function contentOf(draft: Draft, file: CaseFile, today: Day): string {
  const { source, kind } = draft;
  const { rendered } = renderedFrom(draft, { ...source, today, dossier: { ...source.dossier, file } });
  return writeContentXml(kind.body(rendered));
}

/** Whether sharing this version would send a name, a date or a sum that the mediator has corrected since. */
export async function isOutdated(app: AppCore, version: Version): Promise<boolean> {
  const draft = version.source === 'generated' ? await loadDraft(app, version.documentId) : null;
  const file = draft?.source.dossier.file;
  if (!draft || file?.status !== 'active') return false;

  const stored = await unpackContentXml(await readVersionBytes(app.db, version.id));
  const day = dayOf(new Date(version.createdAt));
  // Neither a new day nor the file's ending outdates a document that was written before it.
  const states = file.ending ? [file, { ...file, ending: null }] : [file];
  return states.every((state) => contentOf(draft, state, day) !== stored);
}

/** Finding out renders the whole draft, so a screen that lies under the editor passes `wanted: false`. */
export function useIsOutdated(version: Version, { wanted }: { wanted: boolean }): boolean {
  const { id, documentId, source, createdAt } = version;
  const app = useApp();
  const query = useCallback(
    async () => wanted && isOutdated(app, { id, documentId, source, createdAt }),
    [app, wanted, id, documentId, source, createdAt],
  );
  const outdated = useLiveQuery(SOURCE_TABLES, query);
  return outdated.status === 'ready' && outdated.data;
}
