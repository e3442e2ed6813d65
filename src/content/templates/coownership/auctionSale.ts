import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';

export const auctionSale: SubTopic = {
  key: 'auctionSale',
  name: 'Açık artırmayla satış',
  base: commonProperty,
  claims: ['ortaklığın açık artırmayla satış yoluyla giderilmesi'],
  articles: 'TMK 699, 700; İİK 114',
  conflicts: ['partitionInKind', 'shareBuyout', 'privateSale', 'condoConversion', 'useArrangement'],
  placeholders: {
    auctionScope: {
      kind: 'choice',
      label: 'Artırmaya kimler katılabilir?',
      options: ['herkese açık', 'paydaşlar arasında'],
      initial: 'herkese açık',
    },
    auctionApplicant: { kind: 'party', label: 'Artırmayı isteyecek malik' },
    auctionRequestDate: { kind: 'date', label: 'Artırmanın istenebileceği ilk gün' },
  },
  clauses: [
    {
      key: 'auction',
      title: 'Ortaklığın açık artırmayla giderilmesi',
      text:
        'Malikler, ortak {{commonParcels|taşınmaz|taşınmazlar}} üzerindeki ortaklığın, ' +
        '{{commonParcels|taşınmazın bir bütün olarak|her taşınmazın ayrı ayrı}} açık artırmayla satılması ' +
        've bedelinin bölüşülmesi yoluyla giderilmesini oybirliğiyle kabul eder. Kıymet takdiri, ilan ve ' +
        'artırma, 2004 sayılı İcra ve İflas Kanunu’nun paraya çevirmeye ilişkin hükümlerine göre yapılır.',
      asks: ['auctionScope'],
      note:
        'Satış memurluğunun, mahkeme kararı olmadan yalnız şerhli anlaşma belgesiyle satış yapıp ' +
        'yapmayacağı kesin değildir; imzadan önce ilgili memurluğa sorun.',
    },
    {
      key: 'publicBidding',
      title: 'Herkese açık artırma',
      text:
        'Artırma herkese açık olarak yapılır; malikler de artırmaya katılabilir. Kanunun ilk artırma için ' +
        'mirasçılara tanıdığı haklar saklıdır.',
      when: [{ key: 'auctionScope', is: ['herkese açık'] }],
      note:
        '31.07.2026’dan beri, bütün maliklerin miras yoluyla edindiği ve yalnız mirasçılara ait taşınmazın ' +
        'satışına karar verilirse ilk artırma mirasçılar arasında yapılır (İİK 114). Bu kuralın anlaşmayla ' +
        'satışa uygulanıp uygulanmayacağı kesin değildir.',
    },
    {
      key: 'biddingAmongOwners',
      title: 'Malikler arasında artırma',
      text:
        'Artırma yalnız malikler arasında yapılır; üçüncü kişiler teklif veremez. Maliklerin tamamı buna, ' +
        '4721 sayılı Türk Medeni Kanunu’nun 699. maddesi uyarınca açıkça rıza gösterir.',
      when: [{ key: 'auctionScope', is: ['paydaşlar arasında'] }],
    },
    {
      key: 'request',
      title: 'Satış talebi ve gider avansı',
      text:
        '{{auctionApplicant.titled}}, {{auctionRequestDate}} tarihinden itibaren, diğer maliklerin ayrıca ' +
        'onayı aranmaksızın, icra edilebilirlik şerhini taşıyan bu belgeyle satışı istemeye yetkilidir ve ' +
        'satış giderlerini avans olarak yatırmayı kabul eder. Aynı tarihten itibaren diğer maliklerden her ' +
        'biri de avansı yatırarak satışı isteyebilir.',
    },
    {
      key: 'proceeds',
      title: 'İhale bedelinin dağıtılması',
      text:
        'İhale bedelinden öncelikle satış giderleri ile bedelden ödenmesi gereken harç ve vergiler ' +
        'karşılanır; gider avansı, yatıran malike geri verilir. Kalan net bedel maliklere aşağıdaki ' +
        'paylarla dağıtılır:\n' +
        '{{proceedsShares}}',
      note: 'Bir pay üzerindeki intifa hakkı, TMK 700’deki koşullarla o paya düşen bedel üzerinde devam eder.',
    },
  ],
};
