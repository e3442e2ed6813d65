// All that the checks may name in the templates. A check that read a renamed key would fall silent, so the
// compiler holds the checks to these lists and a test holds the lists to the catalogue.

export const CHECKED_VALUES = {
  date: [
    'agreementDate',
    'agencyEndDate',
    'agentRestraintEndDate',
    'divorceFinalDate',
    'dwellingDeliveryDate',
    'employmentEndDate',
    'evictionDate',
    'leaseStartDate',
    'newRentDate',
    'noPartitionUntil',
    'purchaseDate',
    'restartDate',
    'restraintEndDate',
    'suitPetitionDate',
  ],
  money: [
    'currentRent',
    'depositRefund',
    'depositValue',
    'employerBalance',
    'grossWage',
    'idlePeriodPay',
    'newRent',
    'nonRestartCompensation',
    'paidAmount',
    'penaltyAmount',
    'refusalPenaltyAmount',
    'refusedValue',
    'securityAmount',
    'totalAmount',
    'wageSetOff',
  ],
  party: [
    'consumer',
    'debtor',
    'employee',
    'employer',
    'releasor',
    'securityGiver',
    'tenant',
    'tenantSpouse',
  ],
  count: ['missedCount', 'warningDays'],
  percent: ['cpiAverage'],
  text: ['premisesAddress'],
  plan: ['plan'],
} as const;

export const CHECKED_CHOICES = {
  amountBasis: ['net', 'brüt'],
  isFamilyHome: ['evet', 'hayır'],
  isPrepaid: ['evet', 'hayır'],
  landClass: ['tarım dışı', 'mutlak', 'marjinal', 'özel ürün', 'dikili', 'örtü altı'],
  leaseKind: ['konut', 'çatılı işyeri', 'diğer'],
  regimeEndGround: ['boşanma', 'iptal', 'ölüm', 'başka rejime geçiş'],
  rentGround: ['yıllık artış', 'beş yıl sonrası tespit', 'uyarlama'],
  securityKind: ['kefalet', 'ipotek', 'rehin', 'teminat mektubu', 'senet', 'nakit'],
  suretySpouseConsent: ['alındı', 'gerekmiyor', 'yok'],
  violenceAlleged: ['evet', 'hayır'],
} as const;

/** Each item list with the columns that are read. */
export const CHECKED_LISTS = {
  debtorParts: ['amount'],
  depositDeductions: ['amount'],
  employerItems: ['amount'],
  lots: ['origin', 'area'],
  owners: ['asset', 'party', 'share'],
  releasedClaims: ['amount'],
} as const;

/** The `origin` of a row of `lots` that a subdivision forms. */
export const NEW_PARCEL = 'yeni parsel';

export const CHECKED_CLAUSES = [
  'agencyDistribution.restraint',
  'commonProperty.owners',
  'depositReturn.refund',
  'employerClaims.payment',
  'eviction.vacate',
  'farmlandSuccession.heirs',
  'housingSale.delivery',
  'instalments.plan',
  'nonCompete.narrowed',
  'paymentDefault.acceleration',
  'paymentDefault.penalty',
  'pendingSuit.waiver',
  'refusalPenalty.penalty',
  'reinstatement.compensation',
  'reinstatement.idlePay',
  'reinstatement.restart',
  'release.release',
  'rentDetermination.newRent',
  'security.surety',
  'security.undertaking',
  'totalDebt.severalLiability',
  'totalDebt.total',
  'useArrangement.noPartition',
] as const;

export const CHECKED_SETS = [
  'annotation',
  'divorceDamages',
  'eviction',
  'opening',
  'propertyRegime',
  'reinstatement',
  'spousalMaintenance',
] as const;

export type KeyOfKind<Kind extends keyof typeof CHECKED_VALUES> = (typeof CHECKED_VALUES)[Kind][number];
export type ChoiceKey = keyof typeof CHECKED_CHOICES;
export type OptionOf<Key extends ChoiceKey> = (typeof CHECKED_CHOICES)[Key][number];
export type ListKey = keyof typeof CHECKED_LISTS;
export type CheckedKey = KeyOfKind<keyof typeof CHECKED_VALUES> | ChoiceKey | ListKey;
export type CheckedClause = (typeof CHECKED_CLAUSES)[number];
export type CheckedSet = (typeof CHECKED_SETS)[number];
