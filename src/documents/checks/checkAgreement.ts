import type { Agreement } from '../agreement/renderAgreement';
import { agreementReader } from './agreementReader';
import { checkLongestTerms } from './checkLongestTerms';
import { checkConsumerAcceleration, checkConsumerSecurity } from './consumerChecks';
import {
  checkDaysOfTheMonth,
  checkDeadlines,
  checkInstalmentDates,
  checkOrderOfDays,
  checkStepsAfterPayment,
} from './dateChecks';
import { checkDebts, checkEviction, checkIbans, checkParcels } from './dutyChecks';
import { checkAnnotation, checkConflicts, checkSignatures, checkSurety } from './enforcementChecks';
import { checkDivorceTerms, checkDomesticViolence, checkLiquidation } from './familyChecks';
import type { Finding } from './finding';
import {
  checkEmployeePenalty,
  checkEmployeeRelease,
  checkReinstatementCompensation,
  checkReinstatementTerms,
} from './labourChecks';
import { checkFarmingPenalty, checkFarmland, checkOwners } from './landChecks';
import { notesBeside } from './notesBeside';
import {
  checkFamilyHomeLease,
  checkRentIncrease,
  checkTenantSanctions,
  checkTenantSecurity,
} from './rentChecks';
import { checkInterimRent, checkSetOffs, checkShares, checkSums, checkTotalOfDebts } from './sumChecks';

const CHECKS = [
  // What can undo the whole agreement.
  checkDomesticViolence,
  checkReinstatementTerms,
  checkOwners,
  checkSignatures,
  checkDivorceTerms,
  checkLiquidation,
  checkConflicts,
  // What leaves a duty too uncertain to execute.
  checkDebts,
  checkIbans,
  checkParcels,
  checkEviction,
  checkTotalOfDebts,
  checkSums,
  checkSetOffs,
  checkInterimRent,
  checkShares,
  checkInstalmentDates,
  checkDeadlines,
  checkOrderOfDays,
  checkDaysOfTheMonth,
  // What can undo one clause.
  checkFamilyHomeLease,
  checkRentIncrease,
  checkTenantSanctions,
  checkTenantSecurity,
  checkReinstatementCompensation,
  checkEmployeeRelease,
  checkEmployeePenalty,
  checkConsumerAcceleration,
  checkConsumerSecurity,
  checkFarmland,
  checkFarmingPenalty,
  checkLongestTerms,
  checkStepsAfterPayment,
  // What remains to be done at and after signing.
  checkSurety,
  checkAnnotation,
];

const LEVEL_ORDER: readonly Finding['level'][] = ['warning', 'reassurance', 'note'];

/** Rows of one table often share a fault. */
function withoutRepeats(findings: readonly Finding[]): Finding[] {
  return [
    ...new Map(findings.map((finding) => [`${finding.clauseId} ${finding.message}`, finding])).values(),
  ];
}

/** The warnings, the gravest first, then the reassurances, then the notes. */
export function checkAgreement(agreement: Agreement): Finding[] {
  const read = agreementReader(agreement);
  const findings = withoutRepeats([
    ...CHECKS.flatMap((check) => check(read)),
    ...agreement.clauses.flatMap((clause) => notesBeside(clause, agreement)),
  ]);
  return LEVEL_ORDER.flatMap((level) => findings.filter((finding) => finding.level === level));
}
