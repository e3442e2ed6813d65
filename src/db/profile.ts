import { BLANK_PROFILE } from '../domain/blankRows';
import type { Profile } from '../domain/profile';
import type { Reader } from './sql';
import { findRow, type Table } from './table';

export const profile: Table<Profile> = { name: 'profile', indexColumns: () => ({}) };

export async function readProfile(reader: Reader): Promise<Profile> {
  return (await findRow(reader, profile, BLANK_PROFILE.id)) ?? BLANK_PROFILE;
}
