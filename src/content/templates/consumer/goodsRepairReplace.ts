import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const goodsRepairReplace: SubTopic = {
  key: 'goodsRepairReplace',
  name: 'Ayıplı malda onarım veya değişim',
  shortName: 'Onarım veya değişim',
  base: consumerBase,
  claims: ['ayıplı malın onarımı veya değişimi'],
  articles: 'TKHK 11, 56; İİK 24, 30',
  conflicts: ['goodsRefund', 'defectiveVehicle'],
  placeholders: {
    goodsRemedy: { kind: 'choice', label: 'Ayıplı malda çözüm yolu', options: ['onarım', 'değişim'] },
    remedyParties: {
      kind: 'party',
      label: 'Onarımı veya değişimi üstlenen',
      hint: 'Satıcı, üretici ve ithalatçı müteselsilen sorumludur (TKHK 11/2).',
      capacities: ['satıcı', 'üretici', 'ithalatçı'],
      defaultFrom: 'trader',
    },
    remedyDescription: {
      kind: 'text',
      label: 'Yapılacak onarım veya verilecek yeni mal',
      hint: 'Onarımda yapılacak işlemi, değişimde yeni malın marka ve modelini yazın.',
    },
    remedyPlace: { kind: 'text', label: 'Onarım veya değişimde teslim adresi' },
    remedyDate: { kind: 'date', label: 'Onarım veya değişimin son günü' },
    goodsValue: {
      kind: 'money',
      label: 'Malın ayıpsız değeri',
      hint: 'Satın alındığı günün değil, bugünün değeri.',
    },
    guaranteeEndDate: { kind: 'date', label: 'Garantinin bitiş tarihi' },
  },
  clauses: [
    {
      key: 'defect',
      title: 'Ayıp ve çözüm yolu',
      text:
        'Maldaki ayıp şudur: {{defectDescription}}. Taraflar, bu ayıbın ücretsiz {{goodsRemedy}} yoluyla ' +
        'giderilmesinde anlaşmıştır.',
      note:
        'Kanun, onarım ve değişim için tüketicinin talebinden başlayarak en çok otuz iş günü tanır; ' +
        'yönetmelik listesindeki malların onarımında azami tamir süresi uygulanır (TKHK 11/4).',
    },
    {
      key: 'repair',
      title: 'Malın ücretsiz onarımı',
      when: [{ key: 'goodsRemedy', is: ['onarım'] }],
      text:
        'Malda yapılacak onarım şudur: {{remedyDescription}}. {{remedyParties.titled}}, bu onarımı yaparak ayıbı ' +
        'gidermeyi ve malı en geç {{remedyDate}} tarihine kadar {{remedyPlace}} adresinde {{consumer.dative}} ' +
        'kullanıma hazır olarak teslim etmeyi kabul ve taahhüt eder.',
    },
    {
      key: 'replacement',
      title: 'Malın ayıpsız misliyle değiştirilmesi',
      when: [{ key: 'goodsRemedy', is: ['değişim'] }],
      text:
        'Ayıplı malın yerine verilecek mal şudur: {{remedyDescription}}. {{remedyParties.titled}}, bu malı en ' +
        'geç {{remedyDate}} tarihine kadar {{remedyPlace}} adresinde {{consumer.dative}} kullanılmamış ve ' +
        'ayıpsız olarak teslim etmeyi kabul ve taahhüt eder. {{consumer|Tüketici|Tüketiciler}}, ayıplı malı en ' +
        'geç bu teslim sırasında geri vermeyi kabul ve taahhüt eder.',
    },
    {
      key: 'value',
      title: 'Teslim edilecek malın değeri',
      text:
        'Taraflar, teslim edilecek malın ayıpsız değerini {{goodsValue}} olarak belirlemiştir. Mal teslim ' +
        'edilmez ve icra sırasında teslim {{remedyParties|borçlusunun|borçlularının}} elinde bulunamazsa ' +
        'bu değer {{remedyParties|ondan|onlardan müteselsilen}} tahsil edilir.',
    },
    {
      key: 'costsAndGuarantee',
      title: 'Masraflar ve garanti',
      text:
        '{{remedyParties.titled}}, {{goodsRemedy}} için gereken parça, servis, nakliye ve kurulum dahil ' +
        'bütün masrafları karşılamayı kabul ve taahhüt eder. Teslim edilecek malın garantisi ' +
        '{{guaranteeEndDate}} tarihine kadar sürer. Mevzuatın tanıdığı daha uzun garanti süresi ile ayıbın ' +
        'yinelenmesinden veya yeni bir ayıptan doğan haklar saklıdır.',
    },
  ],
};
