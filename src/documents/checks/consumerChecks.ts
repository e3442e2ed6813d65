import { CONSUMER_ACCELERATION, CONSUMER_NOTES, CONSUMER_SURETY } from '../../content/checks/consumerTraps';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, warningsOr, type Finding } from './finding';

const consumerPays = (read: AgreementReader) => read.isAlso('debtor', 'consumer');

export function checkConsumerAcceleration(read: AgreementReader): Finding[] {
  if (!consumerPays(read)) return [];

  const trap = CONSUMER_ACCELERATION;
  const clause = read.clause('paymentDefault.acceleration');
  const missed = read.count('missedCount');
  const days = read.count('warningDays');
  const faults = [
    missed !== undefined && missed < trap.minMissedInstalments && trap.tooFewMissed,
    days !== undefined && days < trap.minWarningDays && trap.warningTooShort,
  ];
  const bothGiven = missed !== undefined && days !== undefined;
  return warningsOr(trap, faults, clause, bothGiven ? passed(trap, clause) : note(trap, clause));
}

export function checkConsumerSecurity(read: AgreementReader): Finding[] {
  const clause = read.clauseUsing('securityKind');
  if (!clause || !consumerPays(read)) return [];

  switch (read.choice('securityKind')) {
    case 'senet':
      return warning(CONSUMER_NOTES, CONSUMER_NOTES.applies, clause);
    case 'kefalet':
      return warning(CONSUMER_SURETY, CONSUMER_SURETY.applies, read.clause('security.surety') ?? clause);
    default:
      return [];
  }
}
