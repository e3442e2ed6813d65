import type { CaseFile, DisputeType } from '../domain/caseFile';
import type { PartyRole, RepresentativeKind } from '../domain/party';
import { lowerTr } from '../domain/turkishText';
import { KIND_NAMES } from './names';
import { chosenSubTopics } from './templates/catalogue';

/** What a representative is to a party, as it follows the party's role: `Başvurucu vekili`. */
export const REPRESENTATIVE_RELATIONS: Record<RepresentativeKind, string> = {
  lawyer: 'vekili',
  legalRepresentative: 'kanuni temsilcisi',
  companyOfficer: 'şirket yetkilisi',
  authorisedEmployee: 'yetkili çalışanı',
  commissionMember: 'komisyon üyesi',
};

export const ROLE_PLURALS: Record<PartyRole, string> = {
  applicant: 'Başvurucular',
  respondent: 'Karşı taraflar',
  signer: 'İmzayla katılanlar',
};

const DISPUTE_NAMES: Record<DisputeType, string> = {
  rent: 'Kira uyuşmazlığı',
  labour: 'İşçi–işveren uyuşmazlığı',
  commercial: 'Ticari uyuşmazlık',
  consumer: 'Tüketici uyuşmazlığı',
  coownership: 'Ortaklığın giderilmesi uyuşmazlığı',
  family: 'Aile hukuku uyuşmazlığı',
  agricultural: 'Tarımsal uyuşmazlık',
  other: 'Özel hukuk uyuşmazlığı',
};

/** The rent type also holds disputes with no lease in them. */
const NAMES_WITHOUT_A_LEASE = [
  { name: 'Kat mülkiyeti uyuşmazlığı', subTopics: ['condoDues', 'condoCommonAreas', 'condoDamage'] },
  { name: 'Komşu hakkı uyuşmazlığı', subTopics: ['neighbourNuisance', 'boundaryPassage'] },
];

/** What a document calls the dispute: `Kira uyuşmazlığı`. */
export function disputeName(matter: Pick<CaseFile, 'type' | 'subTopics'>): string {
  const [first] = chosenSubTopics(matter);
  const special = NAMES_WITHOUT_A_LEASE.find(({ subTopics }) => subTopics.some((key) => key === first?.key));
  return special?.name ?? DISPUTE_NAMES[matter.type];
}

/** The first line of a title, which goes on with "arabuluculuk": `Kira uyuşmazlığında dava şartı`. */
export function titleOpening(file: Pick<CaseFile, 'kind' | 'type' | 'subTopics'>): string {
  const dispute = disputeName(file);
  return `${dispute}${dispute.endsWith('k') ? 'ta' : 'nda'} ${lowerTr(KIND_NAMES[file.kind])}`;
}
