import type { DisputeType } from '../domain/caseFile';
import { lettersOf } from '../domain/similarity';
import type { LearnedClause } from '../domain/suggestions/learnedClause';
import type { Reader, SqlValue } from './sql';

export interface SuggestionFilter {
  type: DisputeType;
  search: string;
  /** A wording that the draft already has leads its group, so that the group shows as added. */
  draftTexts: readonly string[];
}

/** A wording, as the latest file that used it spelt it. */
export interface Suggestion extends LearnedClause {
  wordingKey: string;
  fileCount: number;
}

export interface SuggestionGroup {
  id: number;
  fileCount: number;
  wordingCount: number;
  /** Its most used wording among those that match the search. */
  lead: Suggestion;
}

interface RankedWording {
  groupId: number;
  wordingCount: number;
  suggestion: Suggestion;
}

/** A pasted page would make a longer condition than SQLite takes. */
const MOST_SEARCH_WORDS = 50;

const NOT_HIDDEN = `wordingKey NOT IN (SELECT wordingKey FROM suggestionMarks WHERE kind = 'hiddenWording')`;

/** A condition on `wordings`: each word of the search is in the text or in a title. */
function matching(search: string): { sql: string; params: SqlValue[] } {
  const words = search.split(' ').map(lettersOf).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  return {
    sql: `(TRUE${' AND (letters GLOB ? OR wordings.titleLetters GLOB ?)'.repeat(words.length)})`,
    params: words.flatMap((word) => [`*${word}*`, `*${word}*`]),
  };
}

async function rankedWordings(
  reader: Reader,
  groupIds: number[],
  { search, draftTexts }: SuggestionFilter,
  limitEach: number,
): Promise<RankedWording[]> {
  const { sql, params } = matching(search);
  const rows = await reader.all<Omit<RankedWording, 'suggestion'> & Suggestion & { clause: string }>(
    `WITH used AS (SELECT wordingKey, markedAt FROM suggestionMarks WHERE kind = 'used'),
     shown AS (
       SELECT groupId, wordingKey, ${sql} AS matches,
         (SELECT count(*) FROM learnedClauses WHERE wordingId = id) AS fileCount,
         (SELECT rowid FROM learnedClauses WHERE wordingId = id ORDER BY archivedAt DESC) AS latestId
       FROM wordings WHERE groupId IN (SELECT value FROM json_each(?)) AND ${NOT_HIDDEN}),
     ranked AS (
       SELECT shown.*, row_number() OVER (
         PARTITION BY groupId ORDER BY matches DESC, clause ->> 'text' IN (SELECT value FROM json_each(?)) DESC,
           fileCount DESC, max(archivedAt, coalesce(markedAt, '')) DESC, wordingKey) AS place
       FROM shown JOIN learnedClauses ON learnedClauses.rowid = latestId LEFT JOIN used USING (wordingKey))
     SELECT groupId, wordingKey, fileCount, clause,
       (SELECT count(*) FROM shown WHERE shown.groupId = ranked.groupId) AS wordingCount
     FROM ranked JOIN learnedClauses ON learnedClauses.rowid = latestId WHERE place <= ? ORDER BY place`,
    [...params, JSON.stringify(groupIds), JSON.stringify(draftTexts), limitEach],
  );
  return rows.map(({ groupId, wordingCount, wordingKey, fileCount, clause }) => ({
    groupId,
    wordingCount,
    suggestion: { ...(JSON.parse(clause) as LearnedClause), wordingKey, fileCount },
  }));
}

/** The groups that are not hidden: those in the most files first, and then the last archived or added. */
export async function listSuggestionGroups(
  reader: Reader,
  filter: SuggestionFilter,
  page: { offset: number; limit: number },
): Promise<SuggestionGroup[]> {
  const { sql, params } = matching(filter.search);
  const groups = await reader.all<{ id: number; fileCount: number }>(
    `WITH marked AS (
       SELECT groupId, max(markedAt) FILTER (WHERE kind = 'used') AS usedAt,
         max(kind = 'hiddenGroup') AS hidden
       FROM suggestionMarks CROSS JOIN wordings USING (wordingKey) GROUP BY groupId)
     SELECT id, fileCount FROM wordingGroups LEFT JOIN marked ON groupId = id
     WHERE type = ? AND hidden IS NOT TRUE
       AND EXISTS (SELECT 1 FROM wordings WHERE wordings.groupId = wordingGroups.id AND ${sql} AND ${NOT_HIDDEN})
     ORDER BY fileCount DESC, max(archivedAt, coalesce(usedAt, '')) DESC, id LIMIT ? OFFSET ?`,
    [filter.type, ...params, page.limit, page.offset],
  );

  const groupIds = groups.map(({ id }) => id);
  const leads = await rankedWordings(reader, groupIds, filter, 1);
  return groups.flatMap((group) => {
    const lead = leads.find(({ groupId }) => groupId === group.id);
    return lead ? { ...group, wordingCount: lead.wordingCount, lead: lead.suggestion } : [];
  });
}

/** A group's wordings other than its lead, the most used first. */
export async function listOtherWordings(
  reader: Reader,
  { id, lead, wordingCount }: SuggestionGroup,
  filter: SuggestionFilter,
): Promise<Suggestion[]> {
  const wordings = await rankedWordings(reader, [id], filter, wordingCount);
  return wordings
    .map(({ suggestion }) => suggestion)
    .filter(({ wordingKey }) => wordingKey !== lead.wordingKey);
}
