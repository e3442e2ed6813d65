import type { BundledClause } from '../../content/templates/catalogue';
import type { Reader } from '../../db/sql';
import type { Transaction } from '../../db/transaction';
import type { LibraryEntry } from '../../documents/agreement/searchLibrary';
import type { Finding } from '../../documents/checks/finding';
import type { DocumentBody } from '../../documents/documentBody';
import type { DraftSource, RenderedDraft } from '../../documents/draft/renderDraft';
import type { Reseeding } from '../../documents/draft/reseed';
import type { ClauseRow } from '../../documents/draft/shownClauses';
import type { Signer } from '../../documents/signers';
import type { CaseDocument } from '../../domain/caseDocument';
import type { Day } from '../../domain/day';
import type { Value, Values } from '../../domain/value';

/** Values that a draft takes from tables beyond the dossier. */
export interface KnownValues {
  tables: readonly { name: string }[];
  read(reader: Reader, fileId: string, today: Day): Promise<Values>;
}

/** What differs between the types of document that the draft editor writes. */
export interface DraftKind<Rendered extends RenderedDraft = RenderedDraft> {
  numbered: boolean;
  needsBothSides: boolean;
  /** The placeholders that the mediator confirms before generating, such as date and place. */
  confirmedKeys: readonly string[];
  known: readonly KnownValues[];

  seed(document: CaseDocument, source: DraftSource): Reseeding;
  render(source: DraftSource, document: CaseDocument): Rendered;
  body(rendered: Rendered): DocumentBody;
  positionForNewClause(rows: readonly ClauseRow[]): number;

  /** One that belongs to no clause stands above them all. */
  findings?(rendered: Rendered): Finding[];
  /** Left out where only the mediator signs. */
  signers?(rendered: Rendered): Signer[];
  /** What follows in law from who signs, as a sentence. */
  signingEffect?(rendered: Rendered): string;
  offeredClauses?(document: CaseDocument, rendered: Rendered): BundledClause[];
  searchLibrary?(query: string, rendered: Rendered): LibraryEntry[];
  /** What to store for a value that settles others with it. */
  valuesToStore?(rendered: Rendered, key: string, value: Value): Record<string, Value>;
  /** Runs in the transaction that adds the generated version. */
  onGenerated?(transaction: Transaction, rendered: Rendered, document: CaseDocument): Promise<unknown>;
}
