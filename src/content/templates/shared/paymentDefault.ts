import type { SubTopic } from '../template';

export const paymentDefault: SubTopic = {
  key: 'paymentDefault',
  name: 'Temerrüt, muacceliyet ve ceza koşulu',
  shortName: 'Temerrüt',
  claims: [],
  articles: 'TBK 117, 120, 121, 179, 180, 182; 3095 md. 1, 2, 3; TTK 8, 22',
  conflicts: [],
  placeholders: {
    interestBasis: {
      kind: 'choice',
      label: 'Temerrüt faizinin türü',
      options: ['kanuni faiz', 'avans faizi', 'en yüksek mevduat faizi', 'kararlaştırılan oran'],
    },
    agreedAnnualRate: { kind: 'percent', label: 'Yıllık temerrüt faizi oranı' },
    missedCount: {
      kind: 'count',
      label: 'Aksayan taksit sayısı',
      hint: 'Kalan borcun istenebilmesi için kaç taksit ödenmemiş olmalı?',
    },
    warningDays: { kind: 'count', label: 'Uyarı süresi (gün)' },
    penaltyAmount: { kind: 'money', label: 'Gecikme cezası tutarı' },
  },
  clauses: [
    {
      key: 'default',
      title: 'Temerrüt',
      asks: ['interestBasis'],
      text:
        'Bu belgede kararlaştırılan bir para borcunu vadesinde ödemeyen taraf, ihtara gerek kalmaksızın, vade ' +
        'gününün geçmesiyle temerrüde düşer.',
    },
    {
      key: 'statutoryInterest',
      title: 'Temerrüt faizi',
      when: [{ key: 'interestBasis', is: ['kanuni faiz', 'avans faizi'] }],
      text:
        'Temerrüde düşen taraf, geciken tutar için vadeyi izleyen günden ödeme gününe kadar, 3095 sayılı Kanuni ' +
        'Faiz ve Temerrüt Faizine İlişkin Kanun’a göre belirlenen {{interestBasis}} oranında temerrüt faizi ' +
        'ödeyecektir.',
    },
    {
      key: 'depositInterest',
      title: 'Temerrüt faizi',
      when: [{ key: 'interestBasis', is: ['en yüksek mevduat faizi'] }],
      text:
        'Temerrüde düşen taraf, geciken tutar için vadeyi izleyen günden ödeme gününe kadar, bankalarca ' +
        'mevduata uygulanan en yüksek faiz oranında temerrüt faizi ödeyecektir.',
    },
    {
      key: 'agreedInterest',
      title: 'Temerrüt faizi',
      when: [{ key: 'interestBasis', is: ['kararlaştırılan oran'] }],
      text:
        'Temerrüde düşen taraf, geciken tutar için vadeyi izleyen günden ödeme gününe kadar yıllık ' +
        '{{agreedAnnualRate}} oranında temerrüt faizi ödeyecektir. İşlemiş faize ayrıca faiz yürütülmez.',
    },
    {
      key: 'acceleration',
      title: 'Muacceliyet',
      optional: true,
      text:
        '{{missedCount|Herhangi|Birbirini izleyen}} {{missedCount}} taksit vadesinde ödenmez ve yazılı uyarının ' +
        '{{debtor|borçluya|borçlulara}} tebliğinden itibaren {{warningDays}} gün içinde de ödeme yapılmazsa, bu ' +
        'sürenin sonunda kalan taksitlerin tamamı muaccel olur.',
    },
    {
      key: 'penalty',
      title: 'Ceza koşulu',
      optional: true,
      text:
        '{{debtor.titled}}, bu belgeyle üstlenilen para borcunun vadesinde ödenmemesi hâlinde ' +
        '{{creditor.dative}}, bir defaya mahsus olmak üzere {{penaltyAmount}} ceza ödemeyi kabul ve taahhüt ' +
        'eder. Ceza, asıl borcun yerine geçmez; asıl borçla birlikte istenebilir.',
    },
  ],
};
