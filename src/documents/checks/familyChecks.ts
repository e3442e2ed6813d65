import {
  DIVORCE_TERMS,
  DOMESTIC_VIOLENCE,
  EARLY_LIQUIDATION,
  VIOLENCE_BETWEEN_RELATIVES,
} from '../../content/checks/familyTraps';
import { hasBothSides } from '../../domain/party';
import type { ShownClause } from '../draft/shownClauses';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, type Finding } from './finding';

export function checkDomesticViolence(read: AgreementReader): Finding[] {
  if (read.file.type !== 'family') {
    // The rule holds between relatives in any dispute, and the file does not say who is related.
    const people = read.agreement.dossier.parties.filter(({ entityType }) => entityType === 'person');
    return hasBothSides(people) ? note(VIOLENCE_BETWEEN_RELATIVES, read.firstClauseOf('opening')) : [];
  }

  const answer = read.choice('violenceAlleged');
  if (answer === 'hayır') return [];
  const fault = answer ? DOMESTIC_VIOLENCE.alleged : DOMESTIC_VIOLENCE.unanswered;
  return warning(DOMESTIC_VIOLENCE, fault, read.clauseUsing('violenceAlleged'));
}

function needsFinalDivorce(
  read: AgreementReader,
  trap: typeof DIVORCE_TERMS,
  clause?: ShownClause,
): Finding[] {
  if (!clause) return [];
  const finalDay = read.day('divorceFinalDate');
  const agreementDay = read.day('agreementDate');
  const whereAsked = read.clauseUsing('divorceFinalDate') ?? clause;

  if (!finalDay) return warning(trap, trap.noDate, whereAsked);
  if (!agreementDay) return note(trap, clause);
  return finalDay > agreementDay ? warning(trap, trap.finalLater, whereAsked) : passed(trap, whereAsked);
}

export function checkDivorceTerms(read: AgreementReader): Finding[] {
  const clause = read.firstClauseOf('spousalMaintenance') ?? read.firstClauseOf('divorceDamages');
  return needsFinalDivorce(read, DIVORCE_TERMS, clause);
}

export function checkLiquidation(read: AgreementReader): Finding[] {
  const clause = read.firstClauseOf('propertyRegime');
  const ground = read.choice('regimeEndGround');
  if (!ground) return note(EARLY_LIQUIDATION, clause);
  return ground === 'boşanma' ? needsFinalDivorce(read, EARLY_LIQUIDATION, clause) : [];
}
