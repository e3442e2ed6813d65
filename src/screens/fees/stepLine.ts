import type { FeeStep } from '../../domain/fees/feeStep';
import { formatLira } from '../../domain/money';
import { formatPercent } from '../../domain/quantity';
import { i18n } from '../../i18n';
import type { AmountLine } from './amountLines';

export const citeTariff = (article: string) => i18n.t('fees.breakdown.article', { article });

function wordStep(step: FeeStep): [label: string, arithmetic?: string] {
  const { t } = i18n;
  switch (step.step) {
    case 'eviction':
      return [t('fees.steps.eviction'), `${formatLira(step.yearlyRent)} ÷ 2`];
    case 'furtherTime':
    case 'hourlyTime':
      return [
        t(`fees.steps.${step.step}`),
        t('fees.steps.time', { minutes: step.minutes, hourly: formatLira(step.hourly) }),
      ];
    case 'extraParties':
    case 'furtherMediators':
      return [t(`fees.steps.${step.step}`), `${step.count} × ${formatLira(step.each)}`];
    case 'bracket':
      return [
        t('fees.steps.bracket', { position: step.position }),
        `${formatLira(step.slice)} × ${formatPercent(step.rateBp)}`,
      ];
    case 'mediatorsRaise':
      return [t('fees.steps.mediatorsRaise', { rate: formatPercent(step.rateBp) })];
    case 'smallAmount':
      return [t('fees.steps.smallAmount', { below: formatLira(step.below) })];
    case 'raiseToFloor':
      return [t('fees.steps.raiseToFloor'), t('fees.steps.floorIs', { floor: formatLira(step.floor) })];
    default:
      return [t(`fees.steps.${step.step}`)];
  }
}

export function stepLine(step: FeeStep): AmountLine {
  const [label, arithmetic] = wordStep(step);
  return {
    label,
    detail: [arithmetic, citeTariff(step.article)].filter(Boolean).join(' · '),
    amount: step.amount,
  };
}
