import { clausesOf, type BundledClause } from '../../content/templates/catalogue';
import { overlap } from '../../domain/overlap';
import { optionIn, partyIdsIn } from '../../domain/value';
import type { SeededDocument } from '../draft/reseed';
import { isSaid, unmetConditions } from '../draft/shownClauses';
import type { Agreement } from './renderAgreement';

function debtorIs(partyKey: string, { valueOf }: Agreement): boolean {
  return overlap(partyIdsIn(valueOf('debtor')), partyIdsIn(valueOf(partyKey)));
}

/** No acceleration or penalty binds the tenant of a home or a roofed business (TBK 346). */
function protectedTenantOwes(agreement: Agreement): boolean {
  const isOtherLease = optionIn(agreement.valueOf('leaseKind')) === 'diğer';
  return agreement.dossier.file.type === 'rent' && !isOtherLease && debtorIs('tenant', agreement);
}

const hasOneDebtor = ({ valueOf }: Agreement) => partyIdsIn(valueOf('debtor')).length < 2;

/** When an optional clause would be void or pointless. The clause library still has it. */
const WITHHELD: Partial<Record<string, (agreement: Agreement) => boolean>> = {
  'totalDebt.jointLiability': hasOneDebtor,
  'totalDebt.severalLiability': hasOneDebtor,
  'paymentDefault.acceleration': (agreement) =>
    protectedTenantOwes(agreement) || !agreement.dossier.file.subTopics.includes('instalments'),
  // A penalty on the employee alone is void (TBK 420/1).
  'paymentDefault.penalty': (agreement) => protectedTenantOwes(agreement) || debtorIs('employee', agreement),
  'extraTerms.jointDebtors': ({ debts }) =>
    !debts.some(({ payment, covered, payerIds }) => payment && !covered && payerIds.length > 1),
  // The convention covers commercial disputes only.
  'extraTerms.international': ({ dossier }) => dossier.file.type !== 'commercial',
};

/** The optional clauses that fit the agreement as it stands and are not in it yet. */
export function offeredClauses({ seededSets }: SeededDocument, agreement: Agreement): BundledClause[] {
  const { clauses, valueOf } = agreement;
  const isRuledOut = (clause: BundledClause) =>
    WITHHELD[clause.originKey]?.(agreement) ||
    unmetConditions(clause, valueOf).some(({ key }) => valueOf(key));

  return seededSets
    .flatMap(clausesOf)
    .filter((clause) => clause.optional && !isSaid(clause, clauses) && !isRuledOut(clause));
}
