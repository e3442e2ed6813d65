import { wordingLetters } from '../documents/suggestions/wordingLetters';
import type { DisputeType } from '../domain/caseFile';
import type { Instant } from '../domain/row';
import { lettersOf } from '../domain/similarity';
import { wordingKeyOf, type LearnedClause } from '../domain/suggestions/learnedClause';
import type { Transaction } from './transaction';
import { upsert } from './upsert';
import { addWording, countGroupsOf, removeUnusedWordings } from './wordings';

/** One clause, as one archived file teaches it. */
export interface Lesson {
  type: DisputeType;
  archivedAt: Instant;
  clause: LearnedClause;
}

async function wordingIdOf(transaction: Transaction, { type, clause: { text } }: Lesson): Promise<number> {
  const wordingKey = wordingKeyOf(type, text);
  const [known] = await transaction.all<{ id: number }>('SELECT id FROM wordings WHERE wordingKey = ?', [
    wordingKey,
  ]);
  return known?.id ?? addWording(transaction, { wordingKey, type, letters: wordingLetters(text) });
}

/** A search finds a wording by any title that an archived file gives it. */
function gatherTitles(transaction: Transaction, wordingIds: number[]): Promise<void> {
  return transaction.run(
    `UPDATE wordings SET titleLetters =
       (SELECT group_concat(DISTINCT titleLetters) FROM learnedClauses WHERE wordingId = wordings.id)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(wordingIds)],
  );
}

/** Replaces all that a file has taught, so it counts once however often it is learned. */
export async function replaceLessons(
  transaction: Transaction,
  fileId: string,
  lessons: readonly Lesson[],
): Promise<void> {
  const forgotten = await transaction.all<{ wordingId: number }>(
    'DELETE FROM learnedClauses WHERE fileId = ? RETURNING wordingId',
    [fileId],
  );

  const rows = [];
  for (const lesson of lessons) {
    const { archivedAt, clause } = lesson;
    const wordingId = await wordingIdOf(transaction, lesson);
    rows.push({
      fileId,
      wordingId,
      archivedAt,
      titleLetters: lettersOf(clause.title),
      clause: JSON.stringify(clause),
    });
  }
  await upsert(transaction, 'learnedClauses', rows);

  const forgottenIds = forgotten.map(({ wordingId }) => wordingId);
  const regroupedIds = await removeUnusedWordings(transaction, forgottenIds);
  const changedIds = [...forgottenIds, ...rows.map(({ wordingId }) => wordingId)];
  await gatherTitles(transaction, changedIds);
  await countGroupsOf(transaction, [...changedIds, ...regroupedIds]);
}
