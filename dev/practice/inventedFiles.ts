import type { Capacity } from '../../src/domain/capacity';
import type { CaseFile, Outcome } from '../../src/domain/caseFile';
import type { ClockTime } from '../../src/domain/day';

interface InventedParty {
  name: string;
  capacity: Capacity;
  lawyer?: string;
}

/** Days count from today, so that the practice is always in mid-work. */
export interface InventedFile extends Pick<CaseFile, 'kind' | 'type' | 'subTopics' | 'subject'> {
  serial: number;
  assignedDaysAgo: number;
  applicants: InventedParty[];
  respondents: InventedParty[];
  sessions: { inDays: number; time: ClockTime; remote?: true }[];
  closed?: { outcome: Outcome; daysAgo: number };
  trashedDaysAgo?: number;
}

export const INVENTED_FILES: InventedFile[] = [
  {
    serial: 48213,
    kind: 'precondition',
    type: 'labour',
    subTopics: ['severanceNotice', 'overtimeHolidays'],
    assignedDaysAgo: 17,
    subject: 'İş sözleşmesinin feshinden doğan kıdem ve ihbar tazminatı ile fazla çalışma ücreti',
    applicants: [{ name: 'Elif Örnek', capacity: 'işçi', lawyer: 'İlker Misal' }],
    respondents: [{ name: 'Deneme Tekstil A.Ş.', capacity: 'işveren', lawyer: 'Şule Taslak' }],
    sessions: [
      { inDays: -7, time: '11:00' },
      { inDays: 0, time: '14:00', remote: true },
    ],
  },
  {
    serial: 49102,
    kind: 'precondition',
    type: 'rent',
    subTopics: ['eviction', 'depositReturn'],
    assignedDaysAgo: 10,
    subject: 'Kiralananın ihtiyaç nedeniyle tahliyesi ile depozitonun kiracıya iadesi',
    applicants: [{ name: 'Kemal Misal', capacity: 'kiraya veren', lawyer: 'Deniz Emsal' }],
    respondents: [{ name: 'Zeynep Numune', capacity: 'kiracı' }],
    sessions: [{ inDays: 5, time: '10:30' }],
  },
  {
    serial: 312,
    kind: 'precondition',
    type: 'commercial',
    subTopics: ['invoiceAccount', 'instalments'],
    assignedDaysAgo: 3,
    subject: 'Taşıma hizmeti faturalarından doğan cari hesap alacağı',
    applicants: [{ name: 'Örnek Lojistik Ltd. Şti.', capacity: 'alacaklı', lawyer: 'Deniz Emsal' }],
    respondents: [{ name: 'Misal Gıda Sanayi ve Ticaret A.Ş.', capacity: 'borçlu', lawyer: 'Çağla Temsili' }],
    sessions: [],
  },
  {
    serial: 40,
    kind: 'precondition',
    type: 'coownership',
    subTopics: ['shareBuyout'],
    assignedDaysAgo: 2,
    subject: 'Miras kalan konut üzerindeki ortaklığın giderilmesi',
    applicants: [{ name: 'Işık Farazi', capacity: 'paydaş', lawyer: 'İlker Misal' }],
    respondents: [
      { name: 'Ömer Farazi', capacity: 'paydaş', lawyer: 'Şule Taslak' },
      { name: 'Gülşen Farazi', capacity: 'paydaş', lawyer: 'Şule Taslak' },
      { name: 'İpek Hayali', capacity: 'paydaş' },
    ],
    sessions: [{ inDays: 13, time: '15:00' }],
  },
  {
    serial: 2,
    kind: 'voluntary',
    type: 'family',
    subTopics: ['jewellery', 'householdGoods'],
    assignedDaysAgo: 4,
    subject: 'Boşanmadan sonra ziynet ve ev eşyasının iadesi',
    applicants: [{ name: 'Derya Kurgu', capacity: 'eski eş' }],
    respondents: [{ name: 'Can Varsayım', capacity: 'eski eş' }],
    sessions: [
      { inDays: 0, time: '16:30' },
      { inDays: 7, time: '11:00' },
    ],
  },
  {
    serial: 49377,
    kind: 'precondition',
    type: 'consumer',
    subTopics: ['defectiveVehicle'],
    assignedDaysAgo: 8,
    subject: 'Sıfır kilometre aracın yinelenen şanzıman arızası',
    applicants: [{ name: 'Burak Sanal', capacity: 'tüketici' }],
    respondents: [{ name: 'Numune Otomotiv A.Ş.', capacity: 'satıcı', lawyer: 'Çağla Temsili' }],
    sessions: [{ inDays: 4, time: '13:30', remote: true }],
  },
  {
    serial: 41870,
    kind: 'precondition',
    type: 'rent',
    subTopics: ['eviction'],
    assignedDaysAgo: 70,
    subject: 'Kiralanan konutun tahliyesi',
    applicants: [{ name: 'Nuran Emsal', capacity: 'kiraya veren' }],
    respondents: [{ name: 'Tolga Deneme', capacity: 'kiracı' }],
    sessions: [{ inDays: -58, time: '10:00' }],
    closed: { outcome: 'agreement', daysAgo: 58 },
  },
  {
    serial: 39511,
    kind: 'voluntary',
    type: 'rent',
    subTopics: ['eviction', 'rentArrears'],
    assignedDaysAgo: 95,
    subject: 'İşyerinin tahliyesi ve birikmiş kiralar',
    applicants: [{ name: 'Taslak Gayrimenkul A.Ş.', capacity: 'kiraya veren' }],
    respondents: [{ name: 'Sevgi Temsili', capacity: 'kiracı' }],
    sessions: [{ inDays: -88, time: '14:00' }],
    closed: { outcome: 'agreement', daysAgo: 88 },
  },
  {
    serial: 44025,
    kind: 'precondition',
    type: 'agricultural',
    subTopics: ['producePayment'],
    assignedDaysAgo: 52,
    subject: 'Teslim edilen domatesin bedeli',
    applicants: [{ name: 'Hasan Mevhum', capacity: 'üretici' }],
    respondents: [{ name: 'Farazi Konserve A.Ş.', capacity: 'alıcı' }],
    sessions: [{ inDays: -42, time: '11:00' }],
    closed: { outcome: 'noAgreement', daysAgo: 42 },
  },
  {
    serial: 47001,
    kind: 'precondition',
    type: 'labour',
    subTopics: ['unpaidWages'],
    assignedDaysAgo: 25,
    subject: 'Ücret alacağı (mükerrer kayıt)',
    applicants: [{ name: 'Mert Hayali', capacity: 'işçi' }],
    respondents: [],
    sessions: [],
    trashedDaysAgo: 6,
  },
];
