import { profile, readProfile } from '../db/profile';
import type { Profile } from '../domain/profile';
import type { AppCore } from './appCore';
import { useLiveQuery, type Loadable } from './useLiveQuery';

const TABLES = [profile];

export function useProfile(): Loadable<Profile> {
  return useLiveQuery(TABLES, readProfile);
}

export function saveProfile({ db }: AppCore, fields: Partial<Profile>): Promise<Profile> {
  return db.write(async (transaction) =>
    transaction.save(profile, { ...(await readProfile(transaction)), ...fields }),
  );
}
