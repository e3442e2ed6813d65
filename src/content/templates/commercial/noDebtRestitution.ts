import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

// The parties are never called alacaklı and borçlu here, which would contradict what they agree.
export const noDebtRestitution: SubTopic = {
  key: 'noDebtRestitution',
  name: 'Menfi tespit ve istirdat',
  base: commercialBase,
  claims: ['borçlu olunmadığının tespiti'],
  articles: 'İİK 72; TBK 77, 103',
  conflicts: ['invoiceAccount', 'chequeNote', 'commercialLoan'],
  placeholders: {
    allegedCreditor: {
      kind: 'party',
      label: 'Alacağı ileri süren',
      capacities: ['alacaklı', 'hamil', 'kredi veren'],
    },
    allegedDebtor: {
      kind: 'party',
      label: 'Borçlu gösterilen',
      capacities: ['borçlu', 'keşideci', 'ciranta', 'avalist', 'kredi alan'],
    },
    allegedDebt: {
      kind: 'text',
      label: 'İleri sürülen alacak',
      hint: 'Dayandığı fatura, senet veya sözleşmeyi tarihi, numarası ve tutarıyla yazın.',
    },
    notOwedAmount: { kind: 'money', label: 'Borçlu olunmayan tutar' },
    restitutionAmount: { kind: 'money', label: 'Geri ödenecek tahsilat' },
    returnedPapers: {
      kind: 'items',
      label: 'Geri verilecek borç belgeleri',
      columns: [
        { key: 'paper', label: 'Belge', kind: 'text' },
        { key: 'date', label: 'Son gün', kind: 'date' },
      ],
    },
  },
  clauses: [
    {
      key: 'noDebt',
      title: 'Borcun bulunmadığı',
      text:
        '{{allegedCreditor}} tarafından ileri sürülen alacak şudur: {{allegedDebt}}. Taraflar, borçlu gösterilen ' +
        '{{allegedDebtor}} yönünden bu alacağın {{notOwedAmount}} tutarındaki kısmının mevcut olmadığını ' +
        'birlikte tespit ve kabul eder.',
    },
    {
      key: 'noClaim',
      title: 'Talep ve devir yasağı',
      text:
        'Alacağı ileri süren {{allegedCreditor}}, borçlu olunmadığı tespit edilen tutarı ve ona bağlı faiz ' +
        've giderleri borçlu {{allegedDebtor|gösterilenden|gösterilenlerden}} istememeyi, bunlar için ' +
        '{{allegedDebtor|ona|onlara}} karşı dava açmamayı, icra takibi yapmamayı ve bunları başkasına ' +
        'devretmemeyi kabul ve taahhüt eder.',
      note:
        'Alacak için başlatılmış bir takip varsa dosyanın kapatılması ve hacizlerin kaldırılması için ' +
        '“İcra takibi” alt konusunu da seçin.',
    },
    {
      key: 'restitution',
      title: 'Tahsil edilen paranın geri ödenmesi',
      optional: true,
      text:
        'Tahsilatı yapan {{noDebtRestitutionPayer}}, borç bulunmadığı hâlde tahsil edilen paranın iadesi olarak ' +
        '{{restitutionAmount}} tutarını, borçlu {{noDebtRestitutionPayee|gösterilene|gösterilenlere}} ' +
        '({{noDebtRestitutionPayee}}) {{noDebtRestitutionTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'istirdat alacağı',
        amounts: ['restitutionAmount'],
        payer: 'allegedCreditor',
        payee: 'allegedDebtor',
      },
    },
    {
      key: 'papers',
      title: 'Borç belgelerinin geri verilmesi',
      optional: true,
      text:
        'Alacağı ileri süren {{allegedCreditor}}, aşağıdaki ' +
        '{{returnedPapers|belgenin aslını|belgelerin asıllarını}} tabloda yazılı son güne kadar, bu belgede ' +
        'yazılı kendi {{allegedCreditor|adresinde|adreslerinde}}, borçlu ' +
        '{{allegedDebtor|gösterilene|gösterilenlere}} ({{allegedDebtor}}) tutanakla geri vermeyi kabul ve ' +
        'taahhüt eder:\n{{returnedPapers}}',
      note:
        'Borcun bir kısmı sürüyorsa senedi geri verdirmeyin, borçlu olunmayan tutarı üzerine işletin; geri ' +
        'verilen senetteki borç sona ermiş sayılır (TBK 103, 104).',
    },
  ],
};
