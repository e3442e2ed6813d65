import {
  FAMILY_HOME_LEASE,
  RENT_INCREASE,
  RENT_REDETERMINATION,
  TENANT_ACCELERATION,
  TENANT_PENALTY,
  TENANT_SECURITY,
} from '../../content/checks/rentTraps';
import { plusMonths } from '../../domain/day';
import { ofKind } from '../../domain/value';
import type { AgreementReader } from './agreementReader';
import { checkLimits } from './checkLimits';
import { note, passed, warning, type Finding } from './finding';

const BASIS_POINTS_IN_WHOLE = 10_000;

/** The tenant of a home or a roofed business is protected (TBK 339). Until the kind is chosen, any tenant may be. */
function mayBeProtected(read: AgreementReader): boolean {
  return read.file.type === 'rent' && read.choice('leaseKind') !== 'diğer';
}

const SANCTIONS = [
  { trap: TENANT_ACCELERATION, origin: 'paymentDefault.acceleration', key: 'missedCount' },
  { trap: TENANT_PENALTY, origin: 'paymentDefault.penalty', key: 'penaltyAmount' },
] as const;

export function checkTenantSanctions(read: AgreementReader): Finding[] {
  if (!mayBeProtected(read) || !read.isAlso('debtor', 'tenant')) return [];

  return SANCTIONS.flatMap(({ trap, origin, key }) =>
    read.choice('leaseKind') && read.value(key)
      ? warning(trap, trap.applies, read.clauseUsing(key))
      : note(trap, read.clause(origin)),
  );
}

function judgeMayExceedIndex(read: AgreementReader): boolean {
  if (read.choice('rentGround') === 'uyarlama') return true;
  const leaseStart = read.day('leaseStartDate');
  const newRentStart = read.day('newRentDate');
  if (!leaseStart || !newRentStart) return false;
  return newRentStart >= plusMonths(leaseStart, RENT_REDETERMINATION.afterMonths);
}

export function checkRentIncrease(read: AgreementReader): Finding[] {
  if (!mayBeProtected(read)) return [];

  const clause = read.clause('rentDetermination.newRent');
  const trap = judgeMayExceedIndex(read) ? RENT_REDETERMINATION : RENT_INCREASE;
  const index = ofKind('percent', read.value('cpiAverage'));
  if (!index || !read.choice('leaseKind')) return note(trap, clause);

  return checkLimits({
    trap,
    clause,
    agreed: read.money('newRent'),
    base: read.money('currentRent'),
    limitsOf: (rent) => ({ most: rent + Math.round((rent * index.basisPoints) / BASIS_POINTS_IN_WHOLE) }),
  });
}

export function checkTenantSecurity(read: AgreementReader): Finding[] {
  if (!mayBeProtected(read) || !read.isAlso('securityGiver', 'tenant')) return [];

  const clause = read.clause('security.undertaking');
  if (!read.choice('leaseKind')) return note(TENANT_SECURITY, clause);

  return checkLimits({
    trap: TENANT_SECURITY,
    clause,
    agreed: read.money('securityAmount'),
    base: read.money('newRent') ?? read.money('currentRent'),
    limitsOf: (rent) => ({ most: rent * TENANT_SECURITY.maxMonths }),
  });
}

export function checkFamilyHomeLease(read: AgreementReader): Finding[] {
  const trap = FAMILY_HOME_LEASE;
  const clause = read.firstClauseOf('eviction');
  const leaseKind = read.choice('leaseKind');
  const isFamilyHome = read.choice('isFamilyHome');
  if (!clause || isFamilyHome === 'hayır') return [];
  if (!leaseKind) return note(trap, clause);
  if (leaseKind !== 'konut') return [];

  const consent = read.clauseUsing('tenantSpouse');
  if (consent && read.value('tenantSpouse')) return passed(trap, consent);
  return warning(trap, isFamilyHome ? trap.noConsent : trap.unanswered, consent ?? clause);
}
