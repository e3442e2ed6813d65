import type { Payment, SubTopic } from '../template';
import { consumerBase } from './consumerBase';
import { notesReturnClause } from './notesReturnClause';
import { workColumns } from './workColumns';

const pay: Payment = {
  debt: 'konut satışından doğan alacak',
  amounts: ['housingItems'],
  payer: 'trader',
  payee: 'consumer',
};

export const housingSale: SubTopic = {
  key: 'housingSale',
  name: 'Konut satışı: geç teslim, eksik iş ve dönme',
  shortName: 'Konut satışı',
  base: consumerBase,
  claims: ['konut satışındaki gecikmenin veya eksik ifanın giderilmesi'],
  claimByOption: {
    key: 'housingOutcome',
    claims: {
      teslim: 'konutun teslimi ve mülkiyetinin devri',
      dönme: 'konut satışından dönme ve ödenen bedelin iadesi',
      'yalnız tazminat': 'konut satışındaki gecikme veya eksik ifa nedeniyle tazminat',
    },
  },
  articles: 'TKHK 11, 40, 41, 44, 45; İİK 26, 30; 6325 md. 17/B',
  conflicts: [],
  placeholders: {
    housingProject: { kind: 'text', label: 'Konut projesinin adı' },
    dwelling: { kind: 'parcel', label: 'Satılan konut' },
    housingOutcome: {
      kind: 'choice',
      label: 'Konut satışında çözüm yolu',
      options: ['teslim', 'dönme', 'yalnız tazminat'],
    },
    isPrepaid: { kind: 'choice', label: 'Ön ödemeli konut satışı mı?', options: ['evet', 'hayır'] },
    dwellingDeliveryDate: { kind: 'date', label: 'Konutun teslim ve devir tarihi' },
    dwellingCostBearer: { kind: 'party', label: 'Konutun tapu giderlerini ödeyen' },
    dwellingWorks: {
      kind: 'items',
      label: 'Konuttaki eksik ve ayıplı işler',
      columns: workColumns,
    },
    housingItems: {
      kind: 'items',
      label: 'Konut satışı için ödenecekler',
      columns: [
        {
          key: 'claim',
          label: 'Alacak',
          kind: 'text',
          options: [
            'geç teslim nedeniyle kira kaybı',
            'değer kaybı',
            'eksik iş bedeli',
            'satış bedelinin iadesi',
          ],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    consumerNotes: {
      kind: 'text',
      label: 'Tüketicinin verdiği senetler',
      hint: 'Senetlerin sayısını, vadelerini ve tutarlarını yazın.',
    },
    notesReturnDate: { kind: 'date', label: 'Tüketici senetlerinin iade tarihi' },
  },
  clauses: [
    {
      key: 'dwelling',
      title: 'Satılan konut',
      text: 'Satışa konu olan[[ ve {{housingProject}} adlı projede yer alan]] konut, {{dwelling}} taşınmazdır.',
      asks: ['housingOutcome'],
    },
    {
      key: 'delivery',
      title: 'Konutun teslimi',
      when: [{ key: 'housingOutcome', is: ['teslim'] }],
      text:
        '{{trader.titled}}, tapu bilgileri bu belgede yazılı konutu en geç {{dwellingDeliveryDate}} tarihine ' +
        'kadar, sözleşmeye ve onaylı projesine uygun, boş ve oturmaya elverişli olarak, anahtarlarıyla birlikte ' +
        '{{consumer.dative}} yerinde teslim etmeyi kabul ve taahhüt eder. Bu belgede ayrıca düzenlenmeyen ' +
        'gecikme zararından, eksik işten ve ayıptan doğan haklar saklıdır.',
      asks: ['isPrepaid'],
    },
    {
      key: 'titleTransfer',
      title: 'Konutun mülkiyetinin devri',
      conveysLand: true,
      when: [{ key: 'housingOutcome', is: ['teslim'] }],
      text: '{{trader.titled}}, aynı konutun mülkiyetini ipotek, haciz ve tedbirden arınmış olarak en geç {{dwellingDeliveryDate}} tarihine kadar devretmeyi kabul ve taahhüt eder; konutun {{consumer.titled}} {{consumer|adına|adlarına eşit paylarla}} tapuya tesciline rıza gösterir. Tapu harç ve giderlerini {{dwellingCostBearer.titled}} karşılar.',
      note: 'Güncel tapu kaydını görün: konut arsa sahibi veya başkası adına kayıtlıysa o kişi de taraf olmalı ve devri üstlenmelidir. Şerhten sonra tüketici tek başına tescil isteyebilir; bedelin ödenmemiş kısmı varsa ödemesini ve teminatını ayrıca yazın. Tapu daha önce devredilmişse bu maddeyi silin.',
    },
    {
      key: 'rescission',
      title: 'Konut satışından dönme',
      when: [{ key: 'housingOutcome', is: ['dönme'] }],
      text: 'Konutun satışına ilişkin sözleşme dönmeyle ortadan kalkmıştır. {{consumer.titled}}, konutun teslimini ve devrini istememeyi; {{trader.titled}} ise satış bedelinin ödenmemiş kısmını istememeyi ve dönme nedeniyle ayrıca masraf veya tazminat almamayı kabul ve taahhüt eder.',
      note: 'Konut tüketiciye teslim edilmiş, tapusu devredilmiş veya satış vaadi tapuya şerh edilmişse geri teslimi, geri devri veya şerhin silinmesini tarihiyle birlikte bu maddeye ekleyin. Geri devirde icra edilebilirlik şerhi zorunludur (6325 md. 17/B).',
    },
    {
      key: 'saleStands',
      title: 'Konut satışının devamı',
      when: [{ key: 'housingOutcome', is: ['yalnız tazminat'] }],
      text: 'Konutun satışına ilişkin sözleşme yürürlükte kalır. {{consumer|Tüketicinin|Tüketicilerin}} konutun teslimine ve mülkiyetine ilişkin hakları ile sonradan ortaya çıkacak gizli ayıplardan doğan hakları bu anlaşmanın dışındadır.',
    },
    {
      key: 'works',
      title: 'Konuttaki eksik ve ayıplı işler',
      optional: true,
      when: [{ key: 'housingOutcome', is: ['teslim', 'yalnız tazminat'] }],
      text: '{{trader.titled}}, satılan konuta ilişkin aşağıdaki {{dwellingWorks|işi|işlerin her birini}}, bütün masraflarını karşılayarak, sözleşmeye ve onaylı projeye uygun biçimde, karşısında yazılı son güne kadar tamamlamayı kabul ve taahhüt eder:\n{{dwellingWorks}}',
      note: 'Kanun, konuttaki ayıbın onarımı için tüketicinin talebinden başlayarak en çok altmış iş günü tanır (TKHK 11/4).',
    },
    {
      key: 'payment',
      title: 'Konut satışından doğan alacağın ödenmesi',
      when: [{ key: 'housingOutcome', is: ['dönme', 'yalnız tazminat'] }],
      text:
        'Taraflar, konut satışı nedeniyle {{consumer|tüketiciye|tüketicilere}} ödenecek ' +
        '{{housingItems|alacağı|alacakları}} şöyle ' +
        'belirlemiştir:\n{{housingItems}}\n{{housingSalePayer.titled}}, {{housingItems.total}} tutarındaki bu ' +
        'borcu {{housingSalePayee.dative}} {{housingSaleTerms}} ödemeyi kabul ve taahhüt eder.',
      pay,
    },
    {
      key: 'damages',
      title: 'Konutun teslimine ek tazminat',
      optional: true,
      when: [{ key: 'housingOutcome', is: ['teslim'] }],
      text:
        '{{housingSalePayer.titled}}, konutu teslim borcuna ek olarak, dökümü aşağıda verilen ' +
        '{{housingItems.total}} tutarındaki tazminatı {{housingSalePayee.dative}} {{housingSaleTerms}} ödemeyi ' +
        'kabul ve taahhüt eder:\n{{housingItems}}\nBu tazminat, bu belgede kararlaştırılan teslim gününden ' +
        'sonraki gecikmeyi kapsamaz.',
      pay,
    },
    { ...notesReturnClause, when: [{ key: 'housingOutcome', is: ['dönme'] }] },
  ],
};
