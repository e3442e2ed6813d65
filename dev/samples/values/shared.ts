import type { SampleParty, Shorthand } from '../scenario';

export const SURETY_AND_SPOUSE: readonly SampleParty[] = [
  ['orhan', 'signer', 'kefil'],
  ['sevgi', 'signer', 'kefilin eşi'],
];

const SECURITY_ITEMS: Partial<Record<string, Shorthand>> = {
  rehin: [{ description: '2022 model kamyonet', number: '35 ÖRN 035', amount: 250_000 }],
  'teminat mektubu': [
    {
      description: 'Örnek Bankası kesin teminat mektubu',
      number: 'TM-0001',
      dueDate: '2027-06-30',
      amount: 250_000,
    },
  ],
  senet: [{ description: 'Nama yazılı teminat senedi', dueDate: '2027-06-30', amount: 250_000 }],
  nakit: [{ description: 'Nakit teminat', amount: 250_000 }],
};

/** The values of the skeleton and the shared sub-topics, between the debtor and the creditor of any type's sample. */
export function sharedValues(
  debtor: Shorthand,
  creditor: Shorthand,
  { securityKind = 'kefalet', suitOutcome = 'konusuz kalma' }: Partial<Record<string, string>> = {},
): Record<string, Shorthand> {
  return {
    mediatorFee: 12_000,
    feeDueDate: '2027-01-15',
    dueDate: '2027-01-29',
    paidAmount: 5_000,
    paidDate: '2027-01-04',
    interestBasis: 'kanuni faiz',
    agreedAnnualRate: 30,
    missedCount: 2,
    warningDays: 30,
    penaltyAmount: 7_500,
    securityKind,
    securityGiver: securityKind === 'kefalet' ? 'orhan' : debtor,
    securityAmount: 250_000,
    securityDate: '2027-01-22',
    securityItems: SECURITY_ITEMS[securityKind] ?? null,
    securityReturnDays: 15,
    mortgageRank: 1,
    mortgageCostBearer: debtor,
    enforcementFiles: [{ office: 'İzmir 4. İcra Dairesi', fileNumber: '2026/7310' }],
    enforcementOutcome: 'ödemeye kadar bekletme',
    enforcementCloseDate: '2027-06-30',
    enforcementCostBearer: debtor,
    objectionWithdrawalDate: '2027-01-14',
    attachments: [{ asset: '35 ÖRN 035 plakalı araç', liftingDate: '2027-06-30' }],
    suitCourt: 'İzmir 3. Asliye Hukuk Mahkemesi',
    suitDocketNo: '2026/418',
    suitOutcome,
    suitPetitioner: suitOutcome === 'kabul' ? debtor : creditor,
    suitPetitionDate: '2027-06-30',
    suitCostBearer: debtor,
    interimMeasures: '35 ÖRN 035 plakalı araç üzerindeki 12.10.2026 tarihli ihtiyati haciz',
    reservedRights: 'bu belgenin tarihinden sonra doğacak alacaklar',
  };
}
