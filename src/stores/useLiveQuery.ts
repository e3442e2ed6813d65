import { useEffect, useState } from 'react';
import { watchTables } from '../db/database';
import type { Reader } from '../db/sql';
import { useApp } from './appCore';

export type Loadable<T> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry(): unknown }
  | { status: 'ready'; data: T };

/** For a query that is read once. */
export const NO_TABLES = [] as const;

/**
 * Reads now, and again after each write to one of `tables`; the last answer stays until the next arrives.
 * Both arguments must keep their identity between renders: a constant, and a `useCallback`.
 */
export function useLiveQuery<T>(
  tables: readonly { name: string }[],
  query: (reader: Reader) => Promise<T>,
): Loadable<T> {
  const { db } = useApp();
  const [result, setResult] = useState<Loadable<T>>({ status: 'loading' });

  useEffect(() => {
    let wanted = true;
    async function read() {
      try {
        const data = await query(db);
        if (wanted) setResult({ status: 'ready', data });
      } catch (error) {
        if (wanted) setResult({ status: 'failed', error, retry: read });
      }
    }
    void read();
    const stopWatching = watchTables(db, tables, read);
    return () => {
      wanted = false;
      stopWatching();
    };
  }, [db, tables, query]);

  return result;
}

/** Ready when both are. Null when the first, the record that a screen is about, no longer exists. */
export function together<A, B>(first: Loadable<A | null>, second: Loadable<B>): Loadable<[A, B] | null> {
  if (first.status !== 'ready') return first;
  if (second.status !== 'ready') return second;
  return { status: 'ready', data: first.data === null ? null : [first.data, second.data] };
}
