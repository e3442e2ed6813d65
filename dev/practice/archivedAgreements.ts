import { documents } from '../../src/db/documents';
import { draftClauses } from '../../src/db/draftClauses';
import { readDossier } from '../../src/db/dossier';
import { RowGoneError, type Transaction } from '../../src/db/transaction';
import { positionForNewClause } from '../../src/documents/agreement/addClause';
import { seedAgreement } from '../../src/documents/agreement/seedAgreement';
import type { DraftClause } from '../../src/domain/draft';
import { findOrCreateDocument } from '../../src/stores/drafts/findOrCreateDocument';

type OwnClause = Pick<DraftClause, 'title' | 'text'>;

const METERS = {
  title: 'Sayaçlar',
  text: 'Teslim günü sayaç değerleri birlikte okunacak ve iki tarafın imzaladığı bir tutanağa yazılacaktır.',
};

/** What the mediator wrote in the practice's archived agreements, by each file's serial number. */
export const OWN_CLAUSES: Partial<Record<number, OwnClause[]>> = {
  41870: [
    METERS,
    {
      title: 'Aidat',
      text: 'Kiracı, 31.01.2027 gününe kadar işleyen aidatı yönetime ödeyip makbuzunu kiraya verene verecektir.',
    },
    {
      title: 'Kiralananın gösterilmesi',
      text: 'Kiralanan, haftada bir gün, en az 24 saat önceden haber verilerek yeni kiracı adaylarına gösterilebilecektir.',
    },
    {
      title: 'Tebligat adresi',
      text: 'TOLGA DENEME’ye yapılacak bildirimler, tahliyeden sonra, teslim tutanağına yazdıracağı adrese gönderilir.',
    },
  ],
  39511: [
    METERS,
    {
      title: 'Aidat',
      text: 'Kiracı, 15 Aralık 2026 gününe kadar işleyen aidatı site yönetimine ödeyip makbuzunu kiraya verene verecektir.',
    },
    {
      title: 'Tabela ve boya',
      text: 'Sevgi Temsili, tabelayı teslimden önce söktürecek ve boya gideri olarak Taslak Gayrimenkul A.Ş.’ye 12.500 TL ödeyecektir.',
    },
  ],
};

/** Gives a file an agreement: the clauses that it is seeded with, and these. */
export async function writeAgreement(
  transaction: Transaction,
  fileId: string,
  ownClauses: readonly OwnClause[],
): Promise<void> {
  const dossier = await readDossier(transaction, fileId);
  if (!dossier) throw new RowGoneError(`No file ${fileId}`);
  const openedAt = new Date(dossier.file.createdAt);
  const document = await findOrCreateDocument(transaction, { fileId, docType: 'agreement' }, openedAt);

  const { add: rows, seededSets } = seedAgreement(document, { dossier, clauses: [], values: {} });
  for (const clause of ownClauses) {
    rows.push({
      ...clause,
      id: `${document.id}-${rows.length}`,
      fileId,
      documentId: document.id,
      position: positionForNewClause(rows),
      originKey: null,
      pinned: false,
    });
  }
  await transaction.seed(draftClauses, rows);
  await transaction.update(documents, document.id, { seededSets });
}
