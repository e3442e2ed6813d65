import type { CheckedClause, KeyOfKind } from './checkedKeys';
import type { Trap } from './trap';

export interface LongestTerm extends Trap {
  clause: CheckedClause;
  from: KeyOfKind<'date'>;
  until: KeyOfKind<'date'>;
  months: number;
  /** A question that must be answered with evet for the limit to apply. */
  onlyIf?: 'isPrepaid';
}

export const termTooLong = (lastDay: string) => `Süre, kanundaki sınırı (${lastDay}) aşıyor.`;

export const LONGEST_TERMS: readonly LongestTerm[] = [
  {
    id: 'C28',
    article: 'TBK md. 445',
    clause: 'nonCompete.narrowed',
    from: 'employmentEndDate',
    until: 'restraintEndDate',
    months: 24,
    rule: 'İşçinin rekabet yasağı, özel durum ve koşullar dışında iki yılı aşamaz.',
    passed: 'İki yıllık sınır içinde',
  },
  {
    id: 'C28',
    article: 'TTK md. 123',
    clause: 'agencyDistribution.restraint',
    from: 'agencyEndDate',
    until: 'agentRestraintEndDate',
    months: 24,
    rule: 'Acentenin rekabet yasağı, ilişkinin bitiminden itibaren en çok iki yıl için kararlaştırılabilir.',
    passed: 'İki yıllık sınır içinde',
  },
  {
    id: 'C28',
    article: 'TMK md. 698/2',
    clause: 'useArrangement.noPartition',
    from: 'agreementDate',
    until: 'noPartitionUntil',
    months: 120,
    rule: 'Paylaşmayı isteme hakkı en çok on yıl için sınırlandırılabilir.',
    passed: 'On yıllık sınır içinde',
  },
  {
    id: 'C28',
    article: 'TKHK md. 44',
    clause: 'housingSale.delivery',
    from: 'purchaseDate',
    until: 'dwellingDeliveryDate',
    months: 48,
    onlyIf: 'isPrepaid',
    rule: 'Ön ödemeli konutun teslim süresi, sözleşme tarihinden itibaren kırk sekiz ayı geçemez.',
    passed: 'Kırk sekiz aylık sınır içinde',
  },
];
