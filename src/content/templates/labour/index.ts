import type { SubTopic } from '../template';
import { annualLeave } from './annualLeave';
import { bonusBenefits } from './bonusBenefits';
import { employerClaims } from './employerClaims';
import { mutualTermination } from './mutualTermination';
import { nonCompete } from './nonCompete';
import { noReinstatement } from './noReinstatement';
import { overtimeHolidays } from './overtimeHolidays';
import { reinstatement } from './reinstatement';
import { severanceNotice } from './severanceNotice';
import { specialCompensation } from './specialCompensation';
import { unpaidWages } from './unpaidWages';
import { workAccident } from './workAccident';

export const labourSubTopics: readonly SubTopic[] = [
  severanceNotice,
  reinstatement,
  noReinstatement,
  unpaidWages,
  overtimeHolidays,
  annualLeave,
  bonusBenefits,
  specialCompensation,
  mutualTermination,
  workAccident,
  employerClaims,
  nonCompete,
];
