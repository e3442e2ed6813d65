import { placeholderOf, type BundledClause } from '../../content/templates/catalogue';
import type { LearnedClause } from '../../domain/suggestions/learnedClause';
import { fold } from '../../domain/turkishText';
import { renderAgreement } from '../agreement/renderAgreement';
import type { DraftSource } from '../draft/renderDraft';
import type { SeededDocument } from '../draft/reseed';
import type { ShownClause } from '../draft/shownClauses';
import { knownDetails } from './knownDetails';
import { knownSearch } from './knownSearches';
import { scrubClause } from './scrubClause';
import { withFreeTerms } from './withFreeTerms';

/** Such as the enforceability clause: the app picks it by the file's facts, so in another file it may be false. */
export function isPickedByApp(template: BundledClause | undefined): boolean {
  return template?.when?.some(({ key }) => placeholderOf(key).computed) ?? false;
}

function isUntouchedSeed({ template, text }: ShownClause, { seededSets }: SeededDocument): boolean {
  if (!template || template.optional || !seededSets.includes(template.setKey)) return false;
  return text === template.text || fold(text) === fold(template.text);
}

/** What an agreement teaches: the clauses in it that the mediator wrote, reworded or chose. */
export function learnClauses(document: SeededDocument, source: DraftSource): LearnedClause[] {
  const agreement = renderAgreement(source);
  const known = knownDetails(agreement, source.values).map(knownSearch);
  return agreement.clauses
    .map((clause) => ({ ...clause, text: withFreeTerms(clause.text, source.values) }))
    .filter((clause) => !isUntouchedSeed(clause, document) && !isPickedByApp(clause.template))
    .map((clause) => scrubClause(clause, known));
}
