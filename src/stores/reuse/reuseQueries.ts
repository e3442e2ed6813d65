import { useCallback } from 'react';
import { findEarlierPeople, type Earlier } from '../../db/earlierPeople';
import { readLastBureau } from '../../db/lastBureau';
import { parties } from '../../db/parties';
import { representatives } from '../../db/representatives';
import type { Reader } from '../../db/sql';
import { withoutLawyerTitle, type Party, type Representative } from '../../domain/party';
import { NO_TABLES, useLiveQuery } from '../useLiveQuery';

export type { Earlier };

/** A form works without its offers, so one that is loading or has failed is simply not made. */
function useOffer<T>(query: (reader: Reader) => Promise<T>): T | undefined {
  const offer = useLiveQuery(NO_TABLES, query);
  return offer.status === 'ready' ? offer.data : undefined;
}

export function useEarlierParties(typed: string, fileId?: string): Earlier<Party>[] {
  return (
    useOffer(useCallback((reader) => findEarlierPeople(reader, parties, typed, fileId), [typed, fileId])) ??
    []
  );
}

export function useEarlierRepresentatives(typed: string, fileId?: string): Earlier<Representative>[] {
  const name = withoutLawyerTitle(typed);
  return (
    useOffer(
      useCallback((reader) => findEarlierPeople(reader, representatives, name, fileId), [name, fileId]),
    ) ?? []
  );
}

export function useLastBureau(): string {
  return useOffer(readLastBureau) ?? '';
}
