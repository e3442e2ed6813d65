import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../components/form/ChipsField';
import { optionsOf } from '../../components/options';
import { mayConcernLease } from '../../domain/fees/feeCase';
import type { FeeForm } from './useFeeForm';

const SUBJECTS = ['eviction', 'rentDetermination', 'nonMonetary'] as const;

/** What an agreement is about besides a sum. "Not about money" is offered until it has one. */
export function SubjectChips({ form: { typed, shown, edit } }: { form: FeeForm }) {
  const { t } = useTranslation();
  const hasSum =
    shown.evictionYearlyRent ||
    shown.yearlyRentDifference ||
    (shown.agreedAmount && /[1-9]/.test(typed.agreedAmount));
  const offered = SUBJECTS.filter((subject) =>
    subject === 'nonMonetary' ? !hasSum : mayConcernLease(typed.type),
  );
  if (offered.length === 0) return null;

  const chosen = {
    eviction: shown.evictionYearlyRent,
    rentDetermination: shown.yearlyRentDifference,
    nonMonetary: typed.nonMonetary,
  };
  return (
    <ChipsField
      role="checkbox"
      labelHidden
      label={t('fees.fields.subject')}
      options={optionsOf(offered, (subject) => t(`fees.fields.${subject}`))}
      isChosen={(subject) => chosen[subject]}
      onPress={(subject) => edit({ ...chosen, nonMonetary: false, [subject]: !chosen[subject] })}
    />
  );
}
