import type { SuggestionMark } from '../domain/suggestions/learnedClause';
import type { Reader } from './sql';
import type { Table } from './table';

export const suggestionMarks: Table<SuggestionMark> = {
  name: 'suggestionMarks',
  indexColumns: ({ wordingKey, kind, markedAt }) => ({ wordingKey, kind, markedAt }),
};

export async function countHidden(reader: Reader): Promise<number> {
  const [hidden] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM suggestionMarks WHERE kind <> 'used'`,
  );
  return hidden?.count ?? 0;
}
