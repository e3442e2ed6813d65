import type { Payment, SubTopic } from '../template';
import { consumerBase } from './consumerBase';
import { workColumns } from './workColumns';

const pay: Payment = {
  debt: 'ayıplı hizmet alacağı',
  amounts: ['serviceItems'],
  payer: 'trader',
  payee: 'consumer',
};

export const defectiveService: SubTopic = {
  key: 'defectiveService',
  name: 'Ayıplı hizmet',
  base: consumerBase,
  claims: ['hizmetteki ayıp nedeniyle seçimlik hakkın kullanılması'],
  articles: 'TKHK 13, 15; İİK 30',
  conflicts: [],
  placeholders: {
    serviceDefect: {
      kind: 'text',
      label: 'Hizmet ve ayıbı',
      hint: 'Örnek: banyo tadilatında su yalıtımının yapılmaması',
    },
    serviceRemedy: {
      kind: 'choice',
      label: 'Ayıplı hizmette çözüm yolu',
      options: ['yeniden görme', 'onarım', 'indirim', 'dönme'],
    },
    servicePlace: { kind: 'text', label: 'Hizmetin görüleceği adres' },
    serviceWorks: {
      kind: 'items',
      label: 'Yeniden görülecek veya onarılacak işler',
      columns: workColumns,
    },
    serviceItems: {
      kind: 'items',
      label: 'Ayıplı hizmet için ödenecekler',
      hint: 'İade edilen bedeli ve her tazminatı ayrı satıra yazın.',
      columns: [
        {
          key: 'claim',
          label: 'Alacak',
          kind: 'text',
          options: ['hizmet bedelinin iadesi', 'bedel indirimi', 'maddi tazminat', 'manevi tazminat'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'defect',
      title: 'Hizmetteki ayıp ve çözüm yolu',
      text: 'Bu anlaşmaya konu olan hizmetteki ayıp şudur: {{serviceDefect}}. Taraflar, hizmete ilişkin uyuşmazlığın {{serviceRemedy}} yoluyla çözülmesinde anlaşmıştır.',
    },
    {
      key: 'rescission',
      title: 'Hizmete ilişkin sözleşmeden dönme',
      when: [{ key: 'serviceRemedy', is: ['dönme'] }],
      text: 'Hizmete ilişkin sözleşme dönmeyle ortadan kalkmıştır. {{trader.titled}}, hizmet bedelinin henüz ödenmemiş kısmını {{consumer|tüketiciden|tüketicilerden}} istememeyi kabul ve taahhüt eder.',
    },
    {
      key: 'works',
      title: 'Hizmetteki ayıbın giderilmesi',
      when: [{ key: 'serviceRemedy', is: ['yeniden görme', 'onarım'] }],
      text: '{{trader.titled}}, aşağıdaki {{serviceWorks|işi|işlerin her birini}} {{servicePlace}} adresinde, ücret istemeksizin ve malzeme dahil bütün masrafları karşılayarak, karşısında yazılı son güne kadar tamamlamayı kabul ve taahhüt eder:\n{{serviceWorks}}\n{{consumer.titled}}, bu süre içinde hizmetin görülmesine imkân vermeyi kabul ve taahhüt eder. Yapılacak işteki ayıplardan doğan haklar saklıdır.',
      note: 'Kanun, hizmetin yeniden görülmesi ve onarım için tüketicinin talebinden başlayarak en çok otuz iş günü tanır (TKHK 15/4).',
    },
    {
      key: 'refund',
      title: 'Hizmet bedelinin iadesi',
      when: [{ key: 'serviceRemedy', is: ['indirim', 'dönme'] }],
      text:
        'Taraflar, hizmetin ayıplı görülmesi nedeniyle ödenecek {{serviceItems|alacağı|alacakları}} şöyle ' +
        'belirlemiştir:\n{{serviceItems}}\n{{defectiveServicePayer.titled}}, {{serviceItems.total}} tutarındaki ' +
        'bu borcu {{defectiveServicePayee.dative}} {{defectiveServiceTerms}} ödemeyi kabul ve taahhüt eder.',
      pay,
    },
    {
      key: 'damages',
      title: 'Ayıplı hizmetten doğan zararın ödenmesi',
      optional: true,
      when: [{ key: 'serviceRemedy', is: ['yeniden görme', 'onarım'] }],
      text:
        '{{defectiveServicePayer.titled}}, ayıbı giderme borcuna ek olarak, dökümü aşağıda verilen ' +
        '{{serviceItems.total}} tutarındaki tazminatı {{defectiveServicePayee.dative}} {{defectiveServiceTerms}} ' +
        'ödemeyi kabul ve taahhüt eder:\n{{serviceItems}}',
      pay,
    },
  ],
};
