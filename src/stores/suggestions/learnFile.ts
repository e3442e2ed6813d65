import { files } from '../../db/files';
import { markLearned } from '../../db/filesToLearn';
import { replaceLessons, type Lesson } from '../../db/learnedClauses';
import type { Reader } from '../../db/sql';
import { findRow } from '../../db/table';
import { learnClauses } from '../../documents/suggestions/learnClauses';
import { dayOf, type Day } from '../../domain/day';
import type { AppCore } from '../appCore';
import { documentIdOf } from '../drafts/documentIdOf';
import { readDraft } from '../drafts/loadDraft';

export async function lessonsOf(reader: Reader, fileId: string, today: Day): Promise<Lesson[]> {
  const file = await findRow(reader, files, fileId);
  if (file?.status !== 'archived') return [];
  const draft = await readDraft(reader, documentIdOf({ fileId, docType: 'agreement' }), today);
  if (!draft) return [];

  const clauses = learnClauses(draft.document, draft.source);
  return clauses.map((clause) => ({
    clause,
    type: file.type,
    archivedAt: file.archivedAt ?? file.updatedAt,
  }));
}

/** Brings the suggestions in step with one file, whatever has become of it. */
export function learnFile({ db, services }: AppCore, fileId: string): Promise<void> {
  return db.write(async (transaction) => {
    await replaceLessons(
      transaction,
      fileId,
      await lessonsOf(transaction, fileId, dayOf(services.clock.now())),
    );
    await markLearned(transaction, fileId);
  });
}
