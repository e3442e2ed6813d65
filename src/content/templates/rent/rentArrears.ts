import type { SubTopic } from '../template';
import { lease } from './lease';

export const rentArrears: SubTopic = {
  key: 'rentArrears',
  name: 'Kira ve yan gider alacağı',
  shortName: 'Kira alacağı',
  base: lease,
  claims: ['birikmiş kira ve yan gider alacağı'],
  articles: 'TBK 101, 104, 313, 314, 315, 341, 346',
  conflicts: [],
  placeholders: {
    arrearsItems: {
      kind: 'items',
      label: 'Ödenmemiş kira ve yan giderler',
      columns: [
        { key: 'period', label: 'Ay', kind: 'text' },
        { key: 'item', label: 'Kalem', kind: 'text', options: ['kira bedeli', 'yan gider', 'işlemiş faiz'] },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    arrearsInterest: { kind: 'choice', label: 'Birikmiş kiranın faizi', options: ['dahil', 'vazgeçildi'] },
  },
  clauses: [
    {
      key: 'arrears',
      title: 'Birikmiş kira borcu',
      text:
        'Taraflar, kira ilişkisinden doğan ve aylara göre dökümü aşağıda yapılan borcun bu belgenin ' +
        'tarihinde ödenmemiş olduğunu kabul eder:\n' +
        '{{arrearsItems}}',
    },
    {
      key: 'payment',
      title: 'Birikmiş kira borcunun ödenmesi',
      text:
        '{{rentArrearsPayer.titled}}, birikmiş kira borcunun toplamı olan {{rentArrearsTotal}} tutarını ' +
        '{{rentArrearsPayee.dative}} {{rentArrearsTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'birikmiş kira borcu', amounts: ['arrearsItems'], payer: 'tenant', payee: 'landlord' },
      asks: ['arrearsInterest'],
    },
    {
      key: 'interestIncluded',
      title: 'Birikmiş kiranın faizi',
      text:
        'Birikmiş kira borcuna bu belgenin tarihine kadar işlemiş faiz, kararlaştırılan toplama dahildir; ' +
        'ayrıca istenemez.',
      when: [{ key: 'arrearsInterest', is: ['dahil'] }],
    },
    {
      key: 'interestWaived',
      title: 'Birikmiş kiranın faizinden vazgeçme',
      text:
        '{{rentArrearsPayee.titled}}, birikmiş kira borcuna bu belgenin tarihine kadar işlemiş faizden ' +
        'vazgeçmiştir. Vazgeçme, bu belgedeki vadenin geçirilmesinden doğacak faizi kapsamaz.',
      when: [{ key: 'arrearsInterest', is: ['vazgeçildi'] }],
    },
    {
      key: 'runningRent',
      title: 'İşleyecek kiralar ve ödeme açıklaması',
      text:
        'Kiralananın kullanımı sürerse bu belgenin tarihinden sonra işleyecek bedeller ile yan giderler ' +
        'birikmiş borca dahil değildir; kendi vadelerinde ayrıca ödenir. Her havalenin açıklamasına, ' +
        'ödemenin birikmiş borç için yapıldığı veya hangi aya ait olduğu yazılır.',
      note:
        'Sonraki bir ayın kirası için çekincesiz makbuz verilirse önceki aylar da ödenmiş sayılır (TBK ' +
        '104).',
    },
  ],
};
