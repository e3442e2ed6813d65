import { FILES } from './001-files';
import { DOCUMENTS } from './002-documents';
import { SYNC } from './003-sync';
import { FEES } from './004-fees';
import { SUGGESTIONS } from './005-suggestions';
import { CONTACTS } from './006-contacts';

/** Only ever added to: a database's version is how many of these it has run. */
export const MIGRATIONS = [FILES, DOCUMENTS, SYNC, FEES, SUGGESTIONS, CONTACTS];
