import type { FileRow } from './row';
import type { Value } from './value';

/** One clause of a draft. Each is its own row, so that edits to different clauses on two phones both survive. */
export interface DraftClause extends FileRow {
  documentId: string;
  /** A moved clause takes a fraction between its neighbours, so that no other row changes. */
  position: number;
  title: string;
  /** Keeps its `{{placeholders}}`; the notation is described on `ClauseTemplate`. */
  text: string;
  /** The bundled clause that it came from, such as `eviction.vacate`; null for the mediator's own. */
  originKey: string | null;
  /** The mediator added it against its template's conditions, so it shows whatever they say. */
  pinned: boolean;
}

/** One value of a draft, shared by all its clauses. */
export interface DraftValue extends FileRow {
  documentId: string;
  key: string;
  value: Value;
}
