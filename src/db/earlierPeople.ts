import { distinctPeople } from '../domain/distinctPeople';
import type { Party, Representative } from '../domain/party';
import { compareTr, fold } from '../domain/turkishText';
import type { Reader } from './sql';
import type { Table } from './table';

/** With the number of the file that the details come from. */
export type Earlier<T> = T & { fileNo: string };

const FEWEST_LETTERS = 2;
const MOST_WORDS = 12;
const MOST_NAMES = 5;

const IN_ANOTHER_FILE = `fileId <> ? AND (SELECT status FROM files WHERE id = fileId) <> 'trashed'`;

async function matchingNames(
  reader: Reader,
  table: string,
  typed: string,
  fileId: string,
): Promise<string[]> {
  const words = typed.split(' ').slice(0, MOST_WORDS);
  const rows = await reader.all<{ searchName: string }>(
    `SELECT DISTINCT searchName FROM ${table}
     WHERE ${`instr(' ' || searchName, ?) AND `.repeat(words.length)} ${IN_ANOTHER_FILE}
     ORDER BY searchName LIMIT ?`,
    [...words.map((word) => ` ${word}`), fileId, MOST_NAMES],
  );
  // A name that is typed in full is offered however many others sort before it.
  return [...new Set([typed, ...rows.map(({ searchName }) => searchName)])];
}

/** A bank can be in a thousand files, so only the newest of the entries that say the same is read. */
async function entriesNamed<T>(
  reader: Reader,
  table: string,
  name: string,
  fileId: string,
): Promise<Earlier<T>[]> {
  const rows = await reader.all<{ data: string; fileNo: string }>(
    `SELECT entry.data, files.data ->> 'fileNo' AS fileNo
     FROM (
       SELECT data, fileId, max(updatedAt) AS newest FROM ${table} WHERE searchName = ? AND ${IN_ANOTHER_FILE}
       GROUP BY json_extract(data, '$.idNumber', '$.barNo', '$.phones', '$.email', '$.address')
     ) AS entry JOIN files ON files.id = fileId ORDER BY newest DESC`,
    [name, fileId],
  );
  return rows.map(({ data, fileNo }) => ({ ...(JSON.parse(data) as T), fileNo }));
}

/** The people of other files outside the trash in whose names each typed word begins a word. */
export async function findEarlierPeople<T extends Party | Representative>(
  reader: Reader,
  { name: table }: Table<T>,
  typedName: string,
  fileId = '',
): Promise<Earlier<T>[]> {
  const typed = fold(typedName);
  if (typed.length < FEWEST_LETTERS) return [];

  const people: Earlier<T>[] = [];
  for (const name of await matchingNames(reader, table, typed, fileId))
    people.push(...distinctPeople(await entriesNamed<T>(reader, table, name, fileId)));
  return people.sort((a, b) => compareTr(a.name, b.name));
}
