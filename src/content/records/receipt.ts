import type { ClauseSet } from '../templates/template';
import { chosen } from './conditions';

/** The bureau sends the list of fees on to the prosecutor's office (Yön. 26/5). Some courthouses want it direct. */
export const TO_THE_BUREAU = 'Arabuluculuk Bürosuna';

export const ENCLOSURES = ['Son tutanak', 'Serbest meslek makbuzu'];
export const PUBLIC_SERVANTS_ENCLOSURES = ['Son tutanak', 'Kamu görevlisi olduğumu gösteren belge'];

const REQUEST =
  'KDV dahil {{ministryFee}} tutarın, {{recordReferences}} uyarınca Adalet Bakanlığı bütçesinden karşılanarak ' +
  '{{mediatorIban}} hesabıma ödenmesini arz ederim.';

export const receipt: ClauseSet = {
  key: 'receipt',
  placeholders: {
    receiptOffice: {
      kind: 'text',
      label: 'Üst yazının muhatabı',
      hint: 'Büronun bulunduğu yerin adı başa kendiliğinden yazılır.',
      options: [TO_THE_BUREAU, 'Cumhuriyet Başsavcılığına'],
    },
    receiptDate: { kind: 'date', label: 'Makbuz tarihi' },
    receiptNo: { kind: 'text', label: 'Makbuz numarası' },
    ministryFee: { kind: 'money', label: 'Bakanlıktan istenen tutar (KDV dahil)' },
    reachedCount: { kind: 'count', label: 'Ulaşılan taraf sayısı' },
    finalRecordDate: { kind: 'date', label: 'Son tutanağın tarihi' },
    finalResult: { kind: 'text', label: 'Son tutanaktaki sonuç' },
    partyCount: { kind: 'count', label: 'Taraf sayısı', computed: true },
    mediatorStatus: {
      kind: 'choice',
      label: 'Arabulucunun çalışma biçimi',
      options: ['selfEmployed', 'publicServant'],
      computed: true,
    },
    ministryShare: {
      kind: 'choice',
      label: 'Bakanlığın ödediği pay',
      options: ['twoHours', 'consumersShare'],
      computed: true,
    },
  },
  clauses: [
    {
      key: 'result',
      title: 'Sürecin sonucu',
      asks: ['receiptOffice', 'recordDate'],
      text:
        'Yukarıda bilgileri yazılı dosyada {{preconditionBasis}} uyarınca dava şartı olarak yürüttüğüm ' +
        'arabuluculuk faaliyeti, {{finalRecordDate}} tarihli son tutanakla “{{finalResult}}” olarak ' +
        'sonuçlanmıştır. Dosyadaki taraf sayısı {{partyCount}}, kendisine ulaşılan taraf sayısı ise ' +
        '{{reachedCount}} olarak tespit edilmiştir.',
    },
    {
      key: 'receipt',
      title: 'Makbuz',
      when: [chosen('mediatorStatus', 'selfEmployed')],
      text:
        'Bu faaliyet için düzenlediğim {{receiptDate}} tarihli ve {{receiptNo}} numaralı serbest meslek makbuzu ' +
        'ile son tutanak ektedir.',
    },
    {
      key: 'publicServant',
      title: 'Kamu görevlisi arabulucu',
      when: [chosen('mediatorStatus', 'publicServant')],
      text:
        'Kamu görevlisi olduğumdan ödemenin, Hukuk Uyuşmazlıklarında Arabuluculuk Kanunu Yönetmeliği’nin 26/6. ' +
        'maddesindeki usulle yapılması gerekmektedir. Bu durumu gösteren belge ile son tutanak ektedir.[[ ' +
        'Ücret için {{receiptDate}} tarihli ve {{receiptNo}} numaralı makbuz düzenlenmiştir.]]',
    },
    {
      key: 'request',
      title: 'Talep',
      when: [chosen('ministryShare', 'twoHours')],
      text: `Arabuluculuk ücreti olan ${REQUEST}`,
    },
    {
      key: 'consumersShare',
      title: 'Talep',
      when: [chosen('ministryShare', 'consumersShare')],
      text: `Arabuluculuk ücretinden tüketicinin payına düşen ${REQUEST}`,
    },
  ],
};
