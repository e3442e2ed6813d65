import { useCallback } from 'react';
import { documents } from '../../db/documents';
import { documentVersions } from '../../db/documentVersions';
import { DOSSIER_TABLES } from '../../db/dossier';
import type { Reader } from '../../db/sql';
import { documentIdOf } from '../drafts/documentIdOf';
import { readDraft, renderedFrom, type Draft } from '../drafts/loadDraft';
import { useToday } from '../nowStore';
import { useLiveQuery, type Loadable } from '../useLiveQuery';
import { listInvitations, type Invitation } from './invitations';

const LETTER_TABLES = [documents, documentVersions];
const LETTER_SOURCES = [...DOSSIER_TABLES, documentVersions];

export function useInvitations(draft: Draft): Loadable<Invitation[]> {
  const query = useCallback((reader: Reader) => listInvitations(reader, draft), [draft]);
  return useLiveQuery(LETTER_TABLES, query);
}

export function useHasOutdatedLetters(fileId: string): boolean {
  const today = useToday();
  const query = useCallback(
    async (reader: Reader) => {
      const stored = await readDraft(reader, documentIdOf({ fileId, docType: 'invitationLetter' }), today);
      return stored ? listInvitations(reader, renderedFrom(stored, stored.source)) : [];
    },
    [fileId, today],
  );
  const invitations = useLiveQuery(LETTER_SOURCES, query);
  return invitations.status === 'ready' && invitations.data.some(({ outdated }) => outdated);
}
