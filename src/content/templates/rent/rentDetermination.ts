import type { SubTopic } from '../template';
import { lease } from './lease';

export const rentDetermination: SubTopic = {
  key: 'rentDetermination',
  name: 'Kira bedelinin tespiti ve uyarlanması',
  shortName: 'Kira tespiti',
  base: lease,
  claims: ['kira bedelinin belirlenmesi'],
  articles: 'TBK 138, 343, 344, 345',
  conflicts: ['earlySurrender'],
  placeholders: {
    newRent: { kind: 'money', label: 'Yeni aylık kira' },
    rentDifference: { kind: 'money', label: 'Geçmiş ayların kira farkı' },
    newRentDate: { kind: 'date', label: 'Yeni kiranın başlangıç tarihi' },
    nextIncreaseDate: { kind: 'date', label: 'Sonraki kira artışının tarihi' },
    rentGround: {
      kind: 'choice',
      label: 'Yeni kiranın dayanağı',
      options: ['yıllık artış', 'beş yıl sonrası tespit', 'uyarlama'],
    },
    rentBasis: { kind: 'choice', label: 'Kira net mi, brüt mü?', options: ['net', 'brüt'] },
    cpiAverage: {
      kind: 'percent',
      label: 'TÜFE on iki aylık ortalama değişimi',
      hint: 'TÜİK’in yeni kira döneminden önceki ay için açıkladığı oran. Belgeye yazılmaz.',
    },
    rentSteps: {
      kind: 'items',
      label: 'Kademeli kira bedelleri',
      columns: [
        { key: 'firstDay', label: 'Dönem başı', kind: 'date' },
        { key: 'lastDay', label: 'Dönem sonu', kind: 'date' },
        { key: 'monthlyAmount', label: 'Aylık kira bedeli', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'newRent',
      title: 'Yeni kira bedeli',
      text:
        'Taraflar, kiralananın {{newRentDate}} tarihinden başlayarak uygulanacak aylık kira bedelini ' +
        '{{rentGround}} yoluyla {{newRent}} olarak belirlemiştir.',
      asks: ['cpiAverage'],
    },
    {
      key: 'withholding',
      title: 'Kira bedelinde vergi kesintisi',
      text:
        'Yeni kira bedeli, vergi kesintisi (stopaj) yönünden {{rentBasis}} tutardır. Kanunen yapılması ' +
        'gereken kesinti {{tenant|kiracı|kiracılar}} tarafından beyan edilip vergi dairesine ödenir ve ' +
        'yalnız brüt olarak kararlaştırılan bedelden düşülebilir.',
      when: [{ key: 'leaseKind', is: ['çatılı işyeri', 'diğer'] }],
      note: 'Kira stopaja değil KDV’ye tabiyse bu maddede bedele KDV’nin dahil olup olmadığını yazın.',
    },
    {
      key: 'monthlyPayment',
      title: 'Yeni kira bedelinin ödenmesi',
      text:
        '{{tenant.titled}}, kira ilişkisi sürdükçe, yeni bedelin uygulandığı ve vadesi bu belgenin tarihinden ' +
        'sonra gelen her ay için {{newRent}} tutarındaki kirayı {{landlord.dative}}, o ayın en geç {{rentDay}}. ' +
        'günü {{rentIban}} hesabına ödemeyi kabul ve taahhüt eder.',
      subject: 'monthlyRent',
      note:
        'Bu maddeyi silmeyin: bedelin yalnızca belirlenmesi bir tespittir, icraya konulan ise ödeme ' +
        'taahhüdüdür.',
    },
    {
      key: 'nextIncrease',
      title: 'Sonraki kira artışı',
      text:
        'Yeni kira bedeline {{nextIncreaseDate}} tarihinden önce yıllık artış uygulanmaz. Kira ilişkisi sürdükçe ' +
        'bedel, bu tarihte ve izleyen her kira yılının başında, 6098 sayılı Türk Borçlar Kanunu’nun 344. ' +
        'maddesindeki ölçüye göre, bir önceki kira yılında tüketici fiyat endeksindeki on iki aylık ortalamalara ' +
        'göre değişim oranında artırılır.',
    },
    {
      key: 'pastDifference',
      title: 'Geçmiş ayların kira farkı',
      text:
        '{{rentDeterminationPayer.titled}}, {{newRentDate}} tarihinden bu belgenin tarihine kadar vadesi gelmiş ' +
        'aylar için eski ve yeni kira bedeli arasındaki fark olarak {{rentDeterminationTotal}} tutarını ' +
        '{{rentDeterminationPayee.dative}} {{rentDeterminationTerms}} ödemeyi kabul ve taahhüt eder.',
      optional: true,
      pay: { debt: 'kira farkı', amounts: ['rentDifference'], payer: 'tenant', payee: 'landlord' },
    },
    {
      key: 'steps',
      title: 'Kademeli kira bedeli',
      text:
        'Aşağıdaki dönemlerde yeni kira bedeli yerine o dönemin karşısında yazılı aylık bedel uygulanır; ' +
        'bu bedellere ayrıca artış yapılmaz:\n' +
        '{{rentSteps}}\n' +
        '{{tenant.titled}}, bu bedelleri aylık ödemeler için bu belgede gösterilen günde, aynı hesaba ' +
        'ödemeyi kabul ve taahhüt eder.',
      optional: true,
      note:
        'Konut ve çatılı işyeri kiralarında, sonraki kira yıllarına sarkan kademeler de TBK 344’teki artış ' +
        'sınırına tabidir.',
    },
    {
      key: 'otherTerms',
      title: 'Kira sözleşmesinin diğer hükümleri',
      text:
        'Bedelin yeniden belirlenmesi yeni bir kira sözleşmesi kurmaz. Sözleşmenin başlangıç tarihi ve bu ' +
        'belgeyle değiştirilmeyen hükümleri, kira ilişkisi sona erinceye kadar aynen geçerlidir.',
      note:
        'Konut ve çatılı işyeri kiralarında, bedelin belirlenmesi dışında kiracı aleyhine değişiklik ' +
        'yapılamaz (TBK 343).',
    },
  ],
};
