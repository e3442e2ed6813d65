import {
  ANNOTATION_ADVISED,
  ANNOTATION_FOR_DISPUTE,
  ANNOTATION_FOR_LAND,
  CONFLICTING_SUB_TOPICS,
  EARLY_WAIVER,
} from '../../content/checks/enforcementTraps';
import { SURETY_FOR_PENALTY, SURETY_FORM, SURETY_SPOUSE } from '../../content/checks/suretyTraps';
import { fallsUnder18B } from '../../content/references';
import { conflictsIn } from '../../content/templates/catalogue';
import { formatDay } from '../../domain/day';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, type Finding } from './finding';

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

export function checkSuitWaiver(read: AgreementReader): Finding[] {
  const clause = read.clause('pendingSuit.waiver');
  const petitionDay = read.day('suitPetitionDate');
  const dueDays = read.agreement.debts.map(({ dueDay }) => dueDay);
  const lastDueDay = dueDays
    .filter((day) => day !== null)
    .sort()
    .at(-1);
  if (!clause || !petitionDay || !lastDueDay) return note(EARLY_WAIVER, clause);

  if (petitionDay < lastDueDay)
    return warning(EARLY_WAIVER, EARLY_WAIVER.beforePayment(formatDay(lastDueDay)), clause);
  return dueDays.includes(null) ? note(EARLY_WAIVER, clause) : passed(EARLY_WAIVER, clause);
}

export function checkConflicts({ agreement, file }: AgreementReader): Finding[] {
  return conflictsIn(file).flatMap(([first, second]) => {
    const clause = agreement.clauses.find(({ template }) => template?.setKey === second.key);
    return warning(CONFLICTING_SUB_TOPICS, CONFLICTING_SUB_TOPICS.conflict(first.name, second.name), clause);
  });
}
