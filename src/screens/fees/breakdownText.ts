import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { i18n } from '../../i18n';
import { signedAmount, type AmountLine } from './amountLines';
import { breakdownOf } from './breakdownOf';

function lineText(line: AmountLine): string {
  return `${line.label}: ${signedAmount(line)} TL${line.detail ? ` (${line.detail})` : ''}`;
}

/** For a message or an e-mail, where columns would not line up. */
export function breakdownText(calculated: CalculatedCase, fileNo?: string): string {
  const { summary, source, sections } = breakdownOf(calculated);
  const paragraphs = [
    [i18n.t('fees.breakdown.sharedTitle'), fileNo && i18n.t('fees.breakdown.file', { fileNo }), summary],
    ...sections.map(({ title, subtitle, lines }) => [
      title,
      subtitle,
      ...lines.map((line) => `• ${lineText(line)}`),
    ]),
    [source, ...calculated.readings.map((reading) => i18n.t(`fees.readings.${reading}`))],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
