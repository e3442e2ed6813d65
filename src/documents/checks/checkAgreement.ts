import type { Agreement } from '../agreement/renderAgreement';
import { computedFindings } from './computedFindings';
import type { Finding } from './finding';

/** The warnings to list before Generate, the gravest first. */
export function checkAgreement(agreement: Agreement): Finding[] {
  return computedFindings(agreement).filter(({ level }) => level === 'warning');
}
