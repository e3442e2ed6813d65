import type { Reader } from './sql';
import type { Transaction } from './transaction';

/** The latest first, so that what the mediator has just done does not wait for a restored archive. */
export async function nextFileToLearn(reader: Reader, skippedIds: string[]): Promise<string | undefined> {
  const [next] = await reader.all<{ fileId: string }>(
    `SELECT fileId FROM filesToLearn WHERE fileId NOT IN (SELECT value FROM json_each(?))
     ORDER BY turn DESC LIMIT 1`,
    [JSON.stringify(skippedIds)],
  );
  return next?.fileId;
}

export function markLearned(transaction: Transaction, fileId: string): Promise<void> {
  return transaction.run('DELETE FROM filesToLearn WHERE fileId = ?', [fileId]);
}
