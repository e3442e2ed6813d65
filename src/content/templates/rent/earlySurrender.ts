import type { SubTopic } from '../template';
import { lease } from './lease';

export const earlySurrender: SubTopic = {
  key: 'earlySurrender',
  name: 'Erken tahliye ve makul süre kirası',
  shortName: 'Erken tahliye',
  base: lease,
  claims: ['erken tahliye sebebiyle makul süre kirası'],
  articles: 'TBK 325, 334, 335, 341',
  conflicts: ['eviction', 'rentDetermination'],
  placeholders: {
    surrenderDate: { kind: 'date', label: 'Kiralananın geri verildiği tarih' },
    utilitiesCloseDate: { kind: 'date', label: 'Abonelikleri kapatmanın son günü' },
    relettingAmount: { kind: 'money', label: 'Makul süre kirası' },
    utilitiesParty: { kind: 'party', label: 'Abonelikleri kapatacak taraf', defaultFrom: 'tenant' },
  },
  clauses: [
    {
      key: 'surrender',
      title: 'Kiralananın süresinden önce geri verilmesi',
      text:
        '{{tenant.titled}}, kiralananı sözleşme süresi dolmadan boşaltmış; {{landlord.titled}}, kiralananı ' +
        'anahtarlarıyla birlikte {{surrenderDate}} tarihinde teslim almıştır.',
      note:
        'Bu madde gerçekleşmiş bir teslimi saptar. Kiralanan henüz boşaltılmadıysa “Tahliye” alt konusunu ' +
        'kullanın.',
    },
    {
      key: 'leaseEnd',
      title: 'Sözleşmenin ve kira ödeme borcunun sona ermesi',
      text:
        'Taraflar, kira sözleşmesini {{leaseEndDate}} tarihi itibarıyla sona erdirmiştir. Bu tarihten ' +
        'sonrası için kira bedeli ve yan gider işlemez.',
      subject: 'leaseEnd',
    },
    {
      key: 'relettingPayment',
      title: 'Makul süre kirası',
      text:
        '{{earlySurrenderPayer.titled}}, kiralananın benzer koşullarla yeniden kiraya verilebileceği makul ' +
        'sürenin karşılığı olarak {{earlySurrenderTotal}} tutarını {{earlySurrenderPayee.dative}} ' +
        '{{earlySurrenderTerms}} ödemeyi kabul ve taahhüt eder.\nKiralananın daha erken veya daha geç kiraya ' +
        'verilmesi bu tutarı değiştirmez. Sözleşmenin kalan süresi için başka bir bedel istenemez.',
      pay: { debt: 'makul süre kirası', amounts: ['relettingAmount'], payer: 'tenant', payee: 'landlord' },
      note:
        'Kiraya verenin yapmaktan kurtulduğu giderler ve kiralananı başka biçimde kullanarak elde ettiği ' +
        'yararlar bu tutardan indirilir (TBK 325/2).',
    },
    {
      key: 'utilities',
      title: 'Kiralanandaki aboneliklerin kapatılması',
      text:
        '{{utilitiesParty.titled}}, kiralananda kira döneminde kullanılan elektrik, su, doğal gaz ve ' +
        'iletişim aboneliklerini en geç {{utilitiesCloseDate}} tarihinde kapattırmayı ve kapanış ' +
        'belgelerinin birer örneğini aynı tarihe kadar diğer tarafa vermeyi kabul ve taahhüt eder. ' +
        'Kiralananın geri verildiği güne kadarki tüketim bedelleri {{tenant|kiracıya|kiracılara}} aittir.',
      optional: true,
    },
  ],
};
