import { findClause } from '../../content/templates/catalogue';
import type { LearnedClause } from '../../domain/suggestions/learnedClause';
import { ofKind, type Value, type Values } from '../../domain/value';
import { renderAgreement } from '../agreement/renderAgreement';
import type { DraftSource } from '../draft/renderDraft';
import type { ClauseRow } from '../draft/shownClauses';
import { knownDetails } from '../suggestions/knownDetails';
import { knownSearch, type KnownSearch } from '../suggestions/knownSearches';
import { isPickedByApp } from '../suggestions/learnClauses';
import { hasDetails, scrubClause } from '../suggestions/scrubClause';
import { withFreeTerms } from '../suggestions/withFreeTerms';

type ReusableClause = LearnedClause & Pick<ClauseRow, 'position' | 'pinned'>;

/** What of a file's wording can serve another applicant. The subject cannot, since it tells the first one's story. */
export interface ReusableParts {
  /** All of them or null, since a final record covers only the claims that it names. */
  claims: string[] | null;
  clauses: ReusableClause[];
  /** The terms that decide which of the clauses show. */
  choices: Record<string, Value>;
}

/** These decide between clauses too, but they state a fact of one case, which must be asked again. */
const FACTS_OF_ONE_CASE = [
  'agreementExtent',
  'companyForm',
  'damagesStatus',
  'depositHolder',
  'leaseKind',
  'relationship',
  'suretySpouseConsent',
];

function choicesBetween(rows: readonly ClauseRow[], values: Values): Record<string, Value> {
  const conditions = rows.flatMap(({ originKey }) => findClause(originKey)?.when ?? []);
  return Object.fromEntries(
    conditions.flatMap(({ key }) => {
      const choice = ofKind('choice', values[key]);
      return choice && !FACTS_OF_ONE_CASE.includes(key) ? [[key, choice]] : [];
    }),
  );
}

function reusableClause(row: ClauseRow, values: Values, known: readonly KnownSearch[]): ReusableClause {
  const { title, originKey, position } = row;
  const template = findClause(originKey);
  const text = withFreeTerms(row.text, values);
  const copy = {
    title,
    text,
    originKey,
    position,
    pinned: row.pinned && !isPickedByApp(template),
    fills: {},
  };
  if (title === template?.title && text === template.text) return copy;

  const scrubbed = scrubClause({ title, text, template }, known);
  return text === template?.text ? { ...copy, title: scrubbed.title } : { ...copy, ...scrubbed };
}

/** `source` is the file's agreement, with no clauses if it was never begun. */
export function reusableParts(source: DraftSource): ReusableParts {
  const { dossier, clauses, values } = source;
  const { claims } = dossier.file;
  const known = knownDetails(renderAgreement(source), values).map(knownSearch);

  return {
    claims: claims.some((claim) => hasDetails(claim, known)) ? null : claims,
    clauses: clauses.map((row) => reusableClause(row, values, known)),
    choices: choicesBetween(clauses, values),
  };
}
