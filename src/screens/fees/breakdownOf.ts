import { KIND_NAMES, OUTCOME_NAMES, TYPE_NAMES } from '../../content/names';
import { formatDay } from '../../domain/day';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { kindMatters } from '../../domain/fees/feeCase';
import type { FeeInput } from '../../domain/fees/feeInput';
import type { Receipt } from '../../domain/fees/receipts';
import { formatLira, sum } from '../../domain/money';
import { joinWithAnd } from '../../domain/turkishText';
import { i18n } from '../../i18n';
import { receiptLines, stampDutyLines, totalsLines, type AmountLine } from './amountLines';
import { payerName } from './payerName';
import { citeTariff, stepLine } from './stepLine';

interface BreakdownSection {
  title: string;
  subtitle?: string;
  lines: AmountLine[];
}

/** A calculation in words. The sheet and the shared text are both made from it. */
interface Breakdown {
  summary: string;
  source: string;
  sections: BreakdownSection[];
}

const { t } = i18n;

export const describeShare = ({ share }: Receipt) => t('fees.lines.share', { amount: formatLira(share) });

function feeSections({ steps, figures }: CalculatedCase): BreakdownSection[] {
  const baseTotal = { label: t('fees.breakdown.sum'), amount: figures.base, isTotal: true };
  const feeTotal = { label: t('fees.breakdown.feeTotal'), amount: figures.fee, isTotal: true };
  const mediators = figures.perMediator.map((amount, index) => ({
    label: t('fees.breakdown.mediator', { number: index + 1 }),
    amount,
  }));
  return [
    {
      title: t('fees.breakdown.base'),
      lines: [...steps.base.map(stepLine), ...(steps.base.length > 1 ? [baseTotal] : [])],
    },
    { title: t('fees.breakdown.fee'), lines: [...steps.fee.map(stepLine), feeTotal] },
    { title: t('fees.breakdown.mediators'), lines: mediators.length > 1 ? mediators : [] },
  ];
}

function citeMinistrysDuty({ outcome, type }: FeeInput): string {
  if (outcome === 'agreement') return t('fees.breakdown.consumersShare');
  return t(type === 'labour' ? 'fees.breakdown.ministrysHoursInLabour' : 'fees.breakdown.ministrysHours');
}

function payersSection({ input, figures, tariff }: CalculatedCase): BreakdownSection {
  const lines = [
    { label: t('fees.ministry'), detail: citeMinistrysDuty(input), amount: figures.ministry?.share ?? 0 },
    {
      label: t('fees.breakdown.partiesShare'),
      detail: citeTariff(tariff.articles.equalShares),
      amount: sum(figures.parties.map(({ share }) => share)),
    },
    { label: t('fees.breakdown.waived'), detail: t('fees.breakdown.consumersShare'), amount: figures.waived },
  ];
  return { title: t('fees.breakdown.payers'), lines: lines.filter(({ amount }) => amount > 0) };
}

/** Parties with the same receipt share a section, so that sixty co-owners do not fill sixty. */
function receiptSections({ feeCase, figures, tariff }: CalculatedCase): BreakdownSection[] {
  const groups = new Map<string, { receipt: Receipt; names: string[] }>();
  function add(receipt: Receipt | null, position: number | null) {
    if (!receipt?.share) return;
    const key = JSON.stringify(receipt);
    const group = groups.get(key) ?? { receipt, names: [] };
    group.names.push(payerName(feeCase.payers, position));
    groups.set(key, group);
  }
  add(figures.ministry, null);
  figures.parties.forEach(add);

  return [...groups.values()].map(({ receipt, names }) => ({
    title:
      names.length > 1
        ? t('fees.breakdown.receiptOfEach', { number: names.length })
        : t('fees.breakdown.receiptOf', { name: joinWithAnd(names) }),
    subtitle: names.length > 1 ? `${joinWithAnd(names)}\n${describeShare(receipt)}` : describeShare(receipt),
    lines: receiptLines(receipt, tariff.taxes),
  }));
}

function totalsSection(calculated: CalculatedCase): BreakdownSection {
  const total = { label: t('fees.total'), amount: calculated.figures.total, isTotal: true };
  return {
    title: t('fees.breakdown.totals'),
    subtitle: t(`fees.scenarios.${calculated.input.scenario}`),
    lines: [...totalsLines(calculated), total, ...stampDutyLines(calculated)],
  };
}

export function breakdownOf(calculated: CalculatedCase): Breakdown {
  const { input, tariff } = calculated;
  const sections = [
    ...feeSections(calculated),
    payersSection(calculated),
    ...receiptSections(calculated),
    totalsSection(calculated),
  ];
  const summary = [
    TYPE_NAMES[input.type].full,
    kindMatters(input) && KIND_NAMES[input.kind],
    OUTCOME_NAMES[input.outcome],
    t('fees.breakdown.parties', { number: input.partyCount }),
  ];
  return {
    summary: summary.filter(Boolean).join(' · '),
    source: t('fees.breakdown.source', {
      year: tariff.year,
      gazetteDay: formatDay(tariff.gazette.day),
      gazetteNo: tariff.gazette.number,
      day: formatDay(input.date),
      article: tariff.articles.tariffInForce,
    }),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
