import type { RecordType } from '../../../src/content/records/documentSets';
import { addClause } from '../../../src/documents/agreement/addClause';
import { addresseesOf } from '../../../src/documents/records/addressees';
import { absenceOf, type Absence } from '../../../src/documents/records/meeting';
import { offeredRecordClauses, seedRecord } from '../../../src/documents/records/recordClauses';
import { renderRecord, type RenderedRecord } from '../../../src/documents/records/renderRecord';
import type { Outcome } from '../../../src/domain/caseFile';
import type { Day } from '../../../src/domain/day';
import type { Dossier } from '../../../src/domain/dossier';
import type { Session } from '../../../src/domain/session';
import type { Values } from '../../../src/domain/value';
import { expandValues } from '../expandValues';
import { SAMPLE_DAY } from '../sampleDossier';
import type { Shorthand } from '../scenario';

export interface RecordOptions {
  outcome?: Outcome;
  answers?: Record<string, Shorthand>;
  /** Values that have no shorthand. */
  values?: Values;
  known?: Record<string, Shorthand>;
  /** The id of a letter's addressee. */
  to?: string;
  today?: Day;
  withOptionalClauses?: boolean;
}

/** A newly seeded record or letter, with the mediator's answers. */
export function sampleRecord(
  type: RecordType,
  dossier: Dossier,
  options: RecordOptions = {},
): RenderedRecord {
  const { outcome = null, answers = {}, known = {}, today = SAMPLE_DAY } = options;
  const document = { id: type, fileId: dossier.file.id, seededSets: [] };
  const { add: clauses, seededSets } = seedRecord(type, document, []);
  const values = { ...expandValues(answers), ...options.values };
  const addressee = addresseesOf(dossier).find(({ id }) => id === options.to);
  const render = () =>
    renderRecord(
      { dossier, today, clauses, values, known: expandValues(known) },
      { type, outcome, addressee },
    );

  const seeded = { ...document, seededSets };
  const offers = options.withOptionalClauses ? offeredRecordClauses(seeded, render()) : [];
  for (const offer of offers) clauses.push(addClause(offer, seeded, clauses, render().valueOf).row);
  return render();
}

export function withFirstSession(dossier: Dossier, changes: Partial<Session>): Dossier {
  return {
    ...dossier,
    sessions: dossier.sessions.map((session, index) => (index === 0 ? { ...session, ...changes } : session)),
  };
}

/** These parties, by id, did not come to the first session. */
export function withAbsent(dossier: Dossier, absences: Record<string, Absence>): Dossier {
  const attendance = { ...dossier.sessions[0]?.attendance };
  for (const [id, absence] of Object.entries(absences))
    attendance[id] = absenceOf(absence, absence === 'excused' ? 'şehir dışında bulunma' : '');
  return withFirstSession(dossier, { attendance });
}
