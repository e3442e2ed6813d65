import type { SubTopic } from '../template';

export const farmLease: SubTopic = {
  key: 'farmLease',
  name: 'Tarım arazisi kirası ve ortakçılık',
  shortName: 'Arazi kirası, ortakçılık',
  claims: ['tarım arazisinde kira veya ortakçılık ilişkisinin düzenlenmesi'],
  articles: 'TBK 357, 362, 363, 367, 372, 373, 374, 375; İİK 26',
  conflicts: [],
  placeholders: {
    leasedLand: { kind: 'parcel', label: 'Kiralanan tarım arazisi' },
    farmRentTerms: {
      kind: 'text',
      label: 'Arazinin kirası veya ürün payı',
      hint: 'Yıllık tutarı ya da ürün payını ve ödeme zamanını yazın. Örnek: her hasatta ürünün üçte biri',
    },
    standingCropTerms: {
      kind: 'text',
      label: 'Tarladaki ürün ve yetiştirme giderleri',
      hint: 'Ürünü kimin, hangi güne kadar kaldıracağını ve giderler için kime ne verileceğini yazın.',
    },
    farmArrears: {
      kind: 'items',
      label: 'Ödenmemiş arazi kiraları',
      hint: 'Ürün payının para karşılığını, varsa afet indiriminden sonraki tutarla yazın.',
      columns: [
        { key: 'year', label: 'Kira veya ürün yılı', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    landReturnDate: { kind: 'date', label: 'Arazinin geri verileceği tarih' },
    farmEquipment: {
      kind: 'items',
      label: 'Araziyle geri verilecek demirbaşlar',
      columns: [
        { key: 'asset', label: 'Demirbaş', kind: 'text' },
        { key: 'value', label: 'Değeri', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'lease',
      title: 'Tarım arazisinin kirası',
      text:
        '{{landlord|Kiraya veren|Kiraya verenler}} {{landlord}}, {{leasedLand}} tarım arazisini, işletilmek ve ' +
        'ürünleri devşirilmek üzere {{leaseStartDate}} tarihinden başlayarak {{tenant.dative}} bırakmıştır. Para ' +
        'veya ürün payı olarak kararlaştırılan kira şudur: {{farmRentTerms}}.\n{{tenant.titled}}, kira ilişkisi ' +
        'sürdükçe bu kirayı zamanında ödemeyi ve araziyi ürün vermeye elverişli durumda tutmayı kabul ve taahhüt ' +
        'eder. Bu belgede düzenlenmeyen geçmiş dönem alacakları ve sözleşmeyi sona erdirme hakları saklıdır.',
      note:
        'Ortakçılık, kiranın ürünün belli bir oranı olduğu ürün kirasıdır (TBK 357). Birikmiş kira ' +
        'ödenecekse veya arazi geri verilecekse ilgili maddeyi ayrıca ekleyin.',
    },
    {
      key: 'arrears',
      title: 'Birikmiş arazi kirasının ödenmesi',
      text:
        'Ödenmemiş kira, olağanüstü felaket veya doğal olaylar sebebiyle istenebilecek indirim de gözetilerek, ' +
        'para olarak şöyle belirlenmiştir:\n{{farmArrears}}\n{{farmLeasePayer.titled}}, bu borcun karşılığı olan ' +
        '{{farmLeaseTotal}} tutarını {{farmLeasePayee.dative}} {{farmLeaseTerms}} ödemeyi kabul ve taahhüt eder. ' +
        'Tablodaki {{farmArrears|yıl|yıllar}} için ayrıca ürün payı veya indirim istenemez.',
      optional: true,
      pay: { debt: 'birikmiş arazi kirası', amounts: ['farmArrears'], payer: 'tenant', payee: 'landlord' },
    },
    {
      key: 'vacate',
      title: 'Arazinin tahliyesi ve geri verilmesi',
      text:
        'Arazi üzerindeki kira ilişkisi {{landReturnDate}} tarihinde sona erer. {{tenant.titled}}, ' +
        '{{leasedLand}} araziyi hiçbir koşula bağlı olmaksızın en geç bu tarihte tahliye ederek ' +
        '{{landlord.dative}} teslim etmeyi ve hasadı bu tarihten sonraya kalacak yeni ekim yapmamayı kabul ve ' +
        'taahhüt eder.[[\nAşağıdaki {{farmEquipment|demirbaş|demirbaşlar}} da aynı gün arazide teslim edilir; ' +
        'bulunamayan demirbaşın tablodaki değeri tahsil edilir:\n{{farmEquipment}}]]',
      optional: true,
      note:
        '“Hasattan sonra” demeyin, bir takvim günü yazın. Kiracı, son yılın saman ve gübresini düzenli bir ' +
        'işletmenin gerektirdiği oranda arazide bırakır (TBK 375).',
    },
    {
      key: 'standingCrop',
      title: 'Devşirilmemiş ürün ve yetiştirme giderleri',
      text:
        'Arazideki henüz devşirilmemiş ürün ve bu ürünün yetişmesi için yapılan tarım giderleri hakkında ' +
        'şu kararlaştırılmıştır: {{standingCropTerms}}. Bu ürün ve giderler için başka bir talepte ' +
        'bulunulamaz.',
      optional: true,
      note:
        'Anlaşma yoksa kiracı, kira bittiğinde devşirilmemiş ürün üzerinde hak ileri süremez; yalnız tarım ' +
        'giderlerini isteyebilir (TBK 374).',
    },
  ],
};
