import { useCallback } from 'react';
import { documents } from '../../db/documents';
import { DOSSIER_TABLES, readDossier } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { writeValue } from '../../db/draftValues';
import type { Reader } from '../../db/sql';
import { RowGoneError, type Transaction } from '../../db/transaction';
import { reusableParts, type ReusableParts } from '../../documents/reuse/reusableParts';
import { filledValues } from '../../documents/suggestions/filledValues';
import { valueLookup } from '../../documents/values/valueLookup';
import type { CaseFile } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import { representativesOf, type Party, type Representative } from '../../domain/party';
import { derivedId } from '../../domain/row';
import type { AppCore } from '../appCore';
import { documentIdOf } from '../drafts/documentIdOf';
import { findOrCreateDocument } from '../drafts/findOrCreateDocument';
import { readDraft } from '../drafts/loadDraft';
import { insertFile, type NewFile } from '../fileActions';
import { useToday } from '../nowStore';
import { insertParties } from '../partyActions';
import { useLiveQuery, type Loadable } from '../useLiveQuery';

/** All that a similar file takes from the first of its series. */
export interface FilePattern extends ReusableParts, Pick<CaseFile, 'kind' | 'type' | 'subTopics' | 'bureau'> {
  firstFileNo: string;
  respondents: (Party & { representatives: Representative[] })[];
  seededSets: string[];
}

/** Null once the file has been purged. */
export async function readFilePattern(
  reader: Reader,
  fileId: string,
  today: Day,
): Promise<FilePattern | null> {
  const dossier = await readDossier(reader, fileId);
  if (!dossier) return null;

  const { kind, type, subTopics, bureau, fileNo } = dossier.file;
  const draft = await readDraft(reader, documentIdOf({ fileId, docType: 'agreement' }), today);
  const respondents = dossier.parties.filter(({ role }) => role === 'respondent');
  return {
    kind,
    type,
    subTopics,
    bureau,
    firstFileNo: fileNo,
    // A note can tell of the talks with the first applicant.
    respondents: respondents.map((party) => ({
      ...party,
      note: '',
      representatives: representativesOf(party.id, dossier.representatives),
    })),
    seededSets: draft?.document.seededSets ?? [],
    ...reusableParts(draft?.source ?? { dossier, today, clauses: [], values: {} }),
  };
}

export function useFilePattern(fileId: string): Loadable<FilePattern | null> {
  const today = useToday();
  const query = useCallback((reader: Reader) => readFilePattern(reader, fileId, today), [fileId, today]);
  return useLiveQuery(DOSSIER_TABLES, query);
}

async function insertAgreement(
  transaction: Transaction,
  { services }: AppCore,
  fileId: string,
  { clauses, choices, seededSets }: FilePattern,
): Promise<void> {
  const dossier = await readDossier(transaction, fileId);
  if (!dossier) throw new RowGoneError(`No file ${fileId}`);
  const document = await findOrCreateDocument(
    transaction,
    { fileId, docType: 'agreement' },
    services.clock.now(),
  );
  await transaction.update(documents, document.id, { seededSets });

  const values = { ...choices };
  const valueOf = valueLookup(dossier.parties, []);
  for (const clause of clauses) {
    const { position, title, text, originKey, pinned } = clause;
    const id = originKey ? derivedId(document.id, originKey) : services.random.uuid();
    await transaction.save(draftClauses, {
      id,
      fileId,
      documentId: document.id,
      position,
      title,
      text,
      originKey,
      pinned,
    });
    Object.assign(values, filledValues(clause, id, dossier, valueOf));
  }
  for (const [key, value] of Object.entries(values)) await writeValue(transaction, document, key, value);
}

export function createSimilarFile(app: AppCore, fields: NewFile, pattern: FilePattern): Promise<CaseFile> {
  const { clock, random } = app.services;
  return app.db.write(async (transaction) => {
    const file = await insertFile(transaction, fields, clock.now());
    await insertParties(transaction, file, pattern.respondents, random);
    if (pattern.clauses.length > 0) await insertAgreement(transaction, app, file.id, pattern);
    return file;
  });
}
