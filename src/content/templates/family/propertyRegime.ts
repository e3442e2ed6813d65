import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';

const PAID_IN_KIND_NOTE = 'Alacağın tamamı mal verilerek ödeniyorsa “Katılma alacağı” maddesini silin.';

export const propertyRegime: SubTopic = {
  key: 'propertyRegime',
  name: 'Mal rejiminin tasfiyesi ve katılma alacağı',
  shortName: 'Mal rejiminin tasfiyesi',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['mal rejiminin tasfiyesi', 'katılma alacağı'],
  articles: 'TMK 179, 202, 225, 231, 235, 236, 239; 6325 md. 17/B',
  conflicts: ['brokenEngagement'],
  placeholders: {
    regimeName: {
      kind: 'text',
      label: 'Mal rejimi',
      options: ['edinilmiş mallara katılma', 'mal ayrılığı', 'paylaşmalı mal ayrılığı', 'mal ortaklığı'],
    },
    regimeEndGround: {
      kind: 'choice',
      label: 'Mal rejiminin sona erme nedeni',
      options: ['boşanma', 'iptal', 'ölüm', 'başka rejime geçiş'],
    },
    regimeEndDate: {
      kind: 'date',
      label: 'Mal rejiminin sona erme tarihi',
      hint: 'Boşanma ve iptalde kesinleşme tarihi değil, dava tarihidir (TMK 225).',
    },
    maritalAssets: {
      kind: 'items',
      label: 'Tasfiyeye giren mallar ve borçlar',
      columns: [
        { key: 'asset', label: 'Mal veya borç', kind: 'text' },
        { key: 'value', label: 'Değer', kind: 'money' },
        { key: 'party', label: 'Kimde kalacağı', kind: 'party' },
      ],
    },
    participationAmount: { kind: 'money', label: 'Katılma alacağı' },
    parcelInLieu: { kind: 'parcel', label: 'Para yerine verilen taşınmaz' },
    assetInLieu: {
      kind: 'text',
      label: 'Para yerine verilen araç',
      hint: 'Plakayı, markayı, model yılını, şasi numarasını ve aracın değerini yazın.',
    },
    inLieuDate: { kind: 'date', label: 'Para yerine verilen malın devir tarihi' },
    unlistedAssets: {
      kind: 'choice',
      label: 'Tasfiyede listelenmeyen mallar',
      hint: 'Dahil: bunlar için de talepte bulunulamaz. Saklı: ayrıca tasfiye istenebilir.',
      options: ['dahil', 'saklı'],
      initial: 'saklı',
    },
  },
  clauses: [
    {
      key: 'regime',
      title: 'Mal rejiminin sona ermesi',
      text:
        'Evlilikte geçerli olan {{regimeName}} rejimi, {{regimeEndGround}} nedeniyle {{regimeEndDate}} ' +
        'tarihinden geçerli olmak üzere sona ermiştir.',
    },
    {
      key: 'assets',
      title: 'Tasfiyeye giren mallar ve borçlar',
      asks: ['unlistedAssets'],
      text:
        'Tasfiyede aşağıdaki değerler esas alınmıştır. Her mal, bu belgede devri ayrıca ' +
        'kararlaştırılmadıkça, karşısında adı yazılı tarafta kalır; her borcu, taraflar arasındaki ' +
        'ilişkide, karşısında adı yazılı taraf üstlenir.\n' +
        '{{maritalAssets}}',
      note:
        'Bu tablo mülkiyeti geçirmez. Bir taşınmaz veya araç el değiştirecekse devir maddesini de ekleyin. ' +
        'Borcun üstlenilmesi, kabul etmedikçe alacaklıyı bağlamaz (TBK 196).',
    },
    {
      key: 'payment',
      title: 'Katılma alacağı',
      pay: { debt: 'katılma alacağı', amounts: ['participationAmount'] },
      text:
        'Karşılıklı alacaklar takas edildikten sonra {{propertyRegimePayee.titled}} lehine para olarak ' +
        'ödenecek katılma alacağı {{participationAmount}} tutarındadır. {{propertyRegimePayer.titled}}, bu ' +
        'tutarı {{propertyRegimePayee|alacaklıya|alacaklılara}} {{propertyRegimeTerms}} ödemeyi kabul ve ' +
        'taahhüt eder.',
    },
    {
      key: 'landInLieu',
      title: 'Katılma alacağına karşılık taşınmaz devri',
      optional: true,
      conveysLand: true,
      text:
        '{{propertyRegimePayer.titled}}, katılma alacağının ayni ödemesi olarak, {{parcelInLieu}} taşınmazın ' +
        'mülkiyetini en geç {{inLieuDate}} tarihine kadar {{propertyRegimePayee.dative}} ' +
        '{{propertyRegimePayee|devretmeyi|eşit paylarla devretmeyi}} kabul ve taahhüt eder; taşınmazın ' +
        '{{propertyRegimePayee}} adına tesciline rıza gösterir. Bu devir, para olarak ödeneceği yazılı tutarları ' +
        'azaltmaz.',
      note: PAID_IN_KIND_NOTE,
    },
    {
      key: 'vehicleInLieu',
      title: 'Katılma alacağına karşılık araç devri',
      optional: true,
      text:
        '{{propertyRegimePayer.titled}}, katılma alacağına karşılık şu aracı en geç {{inLieuDate}} tarihine ' +
        'kadar {{propertyRegimePayee.dative}} noterde devretmeyi ve aynı gün orada anahtarlarıyla teslim etmeyi ' +
        'kabul ve taahhüt eder: {{assetInLieu}}. Aracın devri, para olarak ödeneceği yazılı tutarları azaltmaz.',
      note: PAID_IN_KIND_NOTE,
    },
    {
      key: 'unlistedSettled',
      title: 'Tasfiyenin bütün malları kapsaması',
      when: [{ key: 'unlistedAssets', is: ['dahil'] }],
      text:
        'Tasfiye, bu belgede sayılmayan malları da kapsar. Taraflar, bu belgede yazılı olanlar dışında ' +
        'birbirinden katılma alacağı, değer artış payı veya katkı alacağı istememeyi kabul eder.',
    },
    {
      key: 'unlistedReserved',
      title: 'Tasfiye dışında kalan mallar',
      when: [{ key: 'unlistedAssets', is: ['saklı'] }],
      text:
        'Tasfiye, yalnız bu belgede sayılan mal ve borçları kapsar. Tarafların diğer mallara ilişkin, mal ' +
        'rejiminden doğan hakları saklıdır.',
    },
  ],
};
