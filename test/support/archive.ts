import { writeAgreement } from '../../dev/practice/archivedAgreements';
import { listOtherWordings, listSuggestionGroups } from '../../src/db/suggestionList';
import type { CaseFile, DisputeType } from '../../src/domain/caseFile';
import type { AppCore } from '../../src/stores/appCore';
import { archiveFile, type NewFile } from '../../src/stores/fileActions';
import { catchUpOnArchive } from '../../src/stores/suggestions/learningStore';
import { givenEvictionFile } from './testApp';

/** An eviction file whose agreement has these clauses of the mediator's own. */
export async function givenAgreement(app: AppCore, texts: readonly string[], fields: Partial<NewFile> = {}) {
  const file = await givenEvictionFile(app, { fileNo: app.services.random.uuid(), ...fields });
  const clauses = texts.map((text) => ({ title: '', text }));
  await app.db.write((transaction) => writeAgreement(transaction, file.id, clauses));
  return file;
}

export async function givenArchived(
  app: AppCore,
  texts: readonly string[],
  fields?: Partial<NewFile>,
): Promise<CaseFile> {
  const file = await givenAgreement(app, texts, fields);
  await archiveFile(app, file);
  return file;
}

/** The drawer's groups in order, once the app has caught up with its archive. */
export async function suggestedGroups(app: AppCore, search = '', type: DisputeType = 'rent') {
  await catchUpOnArchive(app);
  const filter = { type, search, draftTexts: [] };
  const groups = await listSuggestionGroups(app.db, filter, { offset: 0, limit: 1000 });
  return Promise.all(
    groups.map(async (group) => ({
      fileCount: group.fileCount,
      wordings: [group.lead, ...(await listOtherWordings(app.db, group, filter))],
    })),
  );
}
