import type { FileRow } from '../domain/row';
import { contacts } from './contacts';
import { documents } from './documents';
import { documentVersions } from './documentVersions';
import { draftClauses } from './draftClauses';
import { draftValues } from './draftValues';
import { feeCalculations } from './feeCalculations';
import { feePayments } from './feePayments';
import { parties } from './parties';
import { representatives } from './representatives';
import { sessions } from './sessions';
import type { Table } from './table';
import { versionParts } from './versionParts';

/** Every table whose rows belong to a file. Being listed here gets a table purged, synced and backed up. */
export const FILE_TABLES: Table<FileRow>[] = [
  parties,
  representatives,
  sessions,
  contacts,
  documents,
  draftClauses,
  draftValues,
  versionParts,
  documentVersions,
  feeCalculations,
  feePayments,
];
