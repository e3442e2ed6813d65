import type { DisputeType } from '../domain/caseFile';
import { areSimilar, groupsOf, SIMILAR_FROM } from '../domain/suggestions/similarWordings';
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

const CHUNK_LENGTH = 5;

/** The chunk that starts at each letter. Its place is in half letters from the middle, so an edit moves it by one. */
function chunksOf(letters: string): [chunk: string, place: number][] {
  return [...letters].map((_, at) => [letters.slice(at, at + CHUNK_LENGTH), 2 * at - letters.length]);
}

/** Only chunks that do not overlap are stored, so an edit spoils one at most. */
function storeChunks(transaction: Transaction, id: number, { type, letters }: NewWording): Promise<void> {
  const chunks = chunksOf(letters).filter((_, at) => at % CHUNK_LENGTH === 0);
  return transaction.run(
    'INSERT INTO wordingChunks SELECT ?, value ->> 0, value ->> 1, ?, ? FROM json_each(?)',
    [type, id, letters.length, JSON.stringify(chunks)],
  );
}

/** For each chunk that these letters have about where a wording of a like length has it, that wording's id. */
async function sharedChunks(reader: Reader, { type, letters }: NewWording): Promise<number[]> {
  const [shortest, longest] = [letters.length * SIMILAR_FROM, letters.length / SIMILAR_FROM];
  const mostEdits = Math.ceil(longest * (1 - SIMILAR_FROM));
  const [found] = await reader.all<{ ids: string }>(
    `SELECT json_group_array(wordingId) AS ids FROM json_each(?) CROSS JOIN wordingChunks AS stored
     WHERE stored.type = ? AND chunk = value ->> 0 AND place BETWEEN (value ->> 1) - ? AND (value ->> 1) + ?
       AND letterCount BETWEEN ? AND ?`,
    [JSON.stringify(chunksOf(letters)), type, mostEdits, mostEdits, Math.floor(shortest), Math.ceil(longest)],
  );
  return JSON.parse(found?.ids ?? '[]') as number[];
}

/** The few older wordings worth comparing: those whose shared chunks make up a third of this one. */
async function candidatesFor(reader: Reader, newId: number, wording: NewWording): Promise<StoredWording[]> {
  const enough = Math.ceil(wording.letters.length / CHUNK_LENGTH / 3);
  // Counted here, since `GROUP BY` would sort the thousands of rows that a common phrase brings.
  const counts = new Uint32Array(newId);
  const ids: number[] = [];
  for (const id of await sharedChunks(reader, wording)) {
    const count = (counts[id] ?? 0) + 1;
    counts[id] = count;
    if (count === enough) ids.push(id);
  }
  return reader.all(
    'SELECT id, groupId, letters FROM wordings WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Stores a wording, and makes one group of all that are similar to it. Returns its id. */
export async function addWording(transaction: Transaction, wording: NewWording): Promise<number> {
  const [{ id }] = (await transaction.all(
    'INSERT INTO wordings (wordingKey, type, letters) VALUES (?, ?, ?) RETURNING id',
    [wording.wordingKey, wording.type, wording.letters],
  )) as [{ id: number }];

  const groupIds = [id];
  for (const { groupId, letters } of await candidatesFor(transaction, id, wording)) {
    if (!groupIds.includes(groupId) && areSimilar(letters, wording.letters)) groupIds.push(groupId);
  }
  await transaction.run(
    'UPDATE wordings SET groupId = ? WHERE id = ? OR groupId IN (SELECT value FROM json_each(?))',
    [Math.min(...groupIds), id, JSON.stringify(groupIds)],
  );
  await dropCounts(transaction, groupIds);
  await storeChunks(transaction, id, wording);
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
