import { useCallback } from 'react';
import { AGENDA_TABLES, listDeadlines, readAgenda } from '../db/agenda';
import { listFiles, type ListedFile } from '../db/fileList';
import type { Reader } from '../db/sql';
import { agendaByDay, type Agenda, type FileDay } from '../domain/agenda';
import type { Day } from '../domain/day';
import { useApp } from './appCore';
import { useLiveQuery, type Loadable } from './useLiveQuery';

/** The days that hold anything, from `from` to `to`, or without end. */
export function useAgenda(from: Day, to?: Day): Loadable<Map<Day, Agenda>> {
  const query = useCallback(
    async (reader: Reader) => agendaByDay(await readAgenda(reader, from, to)),
    [from, to],
  );
  return useLiveQuery(AGENDA_TABLES, query);
}

export function useNearestDeadlines(from: Day, limit: number): Loadable<FileDay[]> {
  const query = useCallback((reader: Reader) => listDeadlines(reader, { from, limit }), [from, limit]);
  return useLiveQuery(AGENDA_TABLES, query);
}

export function useActiveFiles(search: string, limit: number): Loadable<ListedFile[]> {
  const { clock } = useApp().services;
  const query = useCallback(
    (reader: Reader) =>
      listFiles(reader, { status: 'active', search, kind: null, type: null }, clock.now(), {
        offset: 0,
        limit,
      }),
    [clock, search, limit],
  );
  return useLiveQuery(AGENDA_TABLES, query);
}
