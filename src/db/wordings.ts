import type { DisputeType } from '../domain/caseFile';
import { areSimilar, groupsOf, syllablePairsOf } from '../domain/suggestions/similarWordings';
import type { Reader } from './sql';
import type { Transaction } from './transaction';

// A group has the id of its oldest wording.

interface NewWording {
  wordingKey: string;
  type: DisputeType;
  letters: string;
}

interface StoredWording {
  id: number;
  groupId: number;
  letters: string;
}

/**
 * Files a wording under the rarer half of its syllable pairs, and returns the wordings that may be similar to it.
 * Similar wordings have 60% of their pairs in common, so at least 10% lie in both rarer halves, and none is missed.
 * A pair that was first seen late counts as rare, since that order never changes.
 */
async function fileUnderRarePairs(
  transaction: Transaction,
  id: number,
  { type, letters }: NewWording,
): Promise<StoredWording[]> {
  const pairs = syllablePairsOf(letters);
  const count = pairs.length;
  await transaction.run('INSERT OR IGNORE INTO syllablePairs (pair) SELECT value FROM json_each(?)', [
    JSON.stringify(pairs),
  ]);
  await transaction.run(
    `INSERT INTO rarePairs SELECT ?, id, ?, ? FROM syllablePairs
     WHERE pair IN (SELECT value FROM json_each(?)) ORDER BY id DESC LIMIT ?`,
    [type, count, id, JSON.stringify(pairs), Math.ceil(count / 2)],
  );
  return transaction.all<StoredWording>(
    `SELECT id, groupId, letters FROM wordings WHERE id IN (
       SELECT other.wordingId FROM rarePairs AS own CROSS JOIN rarePairs AS other USING (type, pairId)
       WHERE own.wordingId = ? AND other.wordingId <> own.wordingId
         AND other.syllableCount BETWEEN own.syllableCount * 4 / 5 AND own.syllableCount * 5 / 4
       GROUP BY other.wordingId HAVING count(*) * 10 >= max(own.syllableCount, other.syllableCount))`,
    [id],
  );
}

/** Stores a wording, and makes one group of all that are similar to it. Returns its id. */
export async function addWording(transaction: Transaction, wording: NewWording): Promise<number> {
  const [{ id }] = (await transaction.all(
    'INSERT INTO wordings (wordingKey, type, letters) VALUES (?, ?, ?) RETURNING id',
    [wording.wordingKey, wording.type, wording.letters],
  )) as [{ id: number }];

  const groupIds = [id];
  for (const { groupId, letters } of await fileUnderRarePairs(transaction, id, wording)) {
    if (!groupIds.includes(groupId) && areSimilar(letters, wording.letters)) groupIds.push(groupId);
  }
  await transaction.run(
    'UPDATE wordings SET groupId = ? WHERE id = ? OR groupId IN (SELECT value FROM json_each(?))',
    [Math.min(...groupIds), id, JSON.stringify(groupIds)],
  );
  await dropCounts(transaction, groupIds);
  return id;
}

/**
 * Removes those of these wordings that no file uses any more, and parts the groups that they held together.
 * Returns the wordings that are left of those groups.
 */
export async function removeUnusedWordings(transaction: Transaction, ids: number[]): Promise<number[]> {
  const removed = await transaction.all<{ groupId: number }>(
    `DELETE FROM wordings WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM learnedClauses WHERE wordingId = wordings.id) RETURNING groupId`,
    [JSON.stringify(ids)],
  );
  const groupIds = [...new Set(removed.map(({ groupId }) => groupId))];
  await dropCounts(transaction, groupIds);

  const leftIds: number[] = [];
  for (const groupId of groupIds) {
    const left = await transaction.all<StoredWording>('SELECT * FROM wordings WHERE groupId = ?', [groupId]);
    for (const group of groupsOf(left)) {
      const memberIds = group.map(({ id }) => id);
      await transaction.run('UPDATE wordings SET groupId = ? WHERE id IN (SELECT value FROM json_each(?))', [
        Math.min(...memberIds),
        JSON.stringify(memberIds),
      ]);
      leftIds.push(...memberIds);
    }
  }
  return leftIds;
}

function dropCounts(transaction: Transaction, groupIds: number[]): Promise<void> {
  return transaction.run('DELETE FROM wordingGroups WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(groupIds),
  ]);
}

/** Counts the files of these wordings' groups afresh. A file with two wordings of one group counts once. */
export function countGroupsOf(transaction: Transaction, wordingIds: number[]): Promise<void> {
  return transaction.run(
    `INSERT OR REPLACE INTO wordingGroups
     SELECT groupId, type, count(DISTINCT fileId), max(archivedAt)
     FROM wordings JOIN learnedClauses ON wordingId = wordings.id
     WHERE groupId IN (SELECT groupId FROM wordings WHERE id IN (SELECT value FROM json_each(?)))
     GROUP BY groupId`,
    [JSON.stringify(wordingIds)],
  );
}

export async function wordingKeysOfGroup(reader: Reader, memberKey: string): Promise<string[]> {
  const members = await reader.all<{ wordingKey: string }>(
    'SELECT wordingKey FROM wordings WHERE groupId = (SELECT groupId FROM wordings WHERE wordingKey = ?)',
    [memberKey],
  );
  return members.map(({ wordingKey }) => wordingKey);
}
