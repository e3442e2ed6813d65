import {
  ANNOTATION_ADVISED,
  ANNOTATION_FOR_DISPUTE,
  ANNOTATION_FOR_LAND,
  CONFLICTING_SUB_TOPICS,
  UNSIGNED_PARTY,
} from '../../content/checks/enforcementTraps';
import { SURETY_FOR_PENALTY, SURETY_FORM, SURETY_SPOUSE } from '../../content/checks/suretyTraps';
import { fallsUnder18B } from '../../content/references';
import { conflictsIn } from '../../content/templates/catalogue';
import { overlap } from '../../domain/overlap';
import { joinWithAnd } from '../../domain/turkishText';
import { partyIdsIn } from '../../domain/value';
import type { RenderedClause } from '../draft/renderDraft';
import type { AgreementReader } from './agreementReader';
import { note, warning, type Finding } from './finding';
import { valuesInClause } from './valuesInClause';

export function checkAnnotation(read: AgreementReader): Finding[] {
  const clause = read.firstClauseOf('annotation');
  switch (read.agreement.enforceability) {
    case 'conveyance':
      return warning(ANNOTATION_FOR_LAND, ANNOTATION_FOR_LAND.applies, clause);
    case 'compulsory':
      return warning(ANNOTATION_FOR_DISPUTE, ANNOTATION_FOR_DISPUTE.applies, clause);
    case 'advised':
      // Outside md. 18/B it is advised only because the mediator's own words speak of land.
      return fallsUnder18B(read.file)
        ? warning(ANNOTATION_ADVISED, ANNOTATION_ADVISED.applies, clause)
        : note(ANNOTATION_FOR_LAND, clause);
    default:
      return [];
  }
}

export function checkSurety(read: AgreementReader): Finding[] {
  const surety = read.clause('security.surety');
  const kind = surety ? 'kefalet' : read.choice('securityKind');
  const clause = surety ?? read.clause('security.undertaking');
  if (!kind || !clause) return note(SURETY_FORM, clause);
  if (kind !== 'kefalet') return [];

  const lacksConsent = (read.choice('suretySpouseConsent') ?? 'yok') === 'yok';
  return [
    ...warning(SURETY_FORM, SURETY_FORM.applies, clause),
    ...(lacksConsent ? warning(SURETY_SPOUSE, SURETY_SPOUSE.noConsent, clause) : []),
    ...(read.money('penaltyAmount')
      ? warning(SURETY_FOR_PENALTY, SURETY_FOR_PENALTY.applies, read.clauseUsing('penaltyAmount'))
      : []),
  ];
}

/** A clause starts from every party of a capacity, so one who stayed away would seem to undertake its duty too. */
export function checkSignatures(read: AgreementReader): Finding[] {
  const { clauses, values, dossier } = read.agreement;
  const unsignedIds = read.partyIds('unsignedParties');
  if (unsignedIds.length === 0) return [];

  const namedIn = (clause: RenderedClause) =>
    valuesInClause(clause, values).flatMap(({ value }) => partyIdsIn(value));
  const clause = clauses.find((candidate) => overlap(namedIn(candidate), unsignedIds));
  if (!clause) return [];

  const namedIds = new Set(clauses.flatMap(namedIn));
  const names = dossier.parties
    .filter(({ id }) => namedIds.has(id) && unsignedIds.includes(id))
    .map(({ name }) => name);
  return warning(UNSIGNED_PARTY, UNSIGNED_PARTY.named(joinWithAnd(names)), clause);
}

export function checkConflicts({ agreement, file }: AgreementReader): Finding[] {
  return conflictsIn(file).flatMap(([first, second]) => {
    const clause = agreement.clauses.find(({ template }) => template?.setKey === second.key);
    return warning(CONFLICTING_SUB_TOPICS, CONFLICTING_SUB_TOPICS.conflict(first.name, second.name), clause);
  });
}
