import type { SubTopic } from '../template';

export const pendingEnforcement: SubTopic = {
  key: 'pendingEnforcement',
  name: 'İcra takibi',
  claims: [],
  articles: 'İİK 67, 71, 78, 106, 110, 111, 340; 492 md. 23',
  conflicts: [],
  placeholders: {
    enforcementCreditor: {
      kind: 'party',
      label: 'Takip alacaklısı',
      capacities: ['alacaklı'],
      defaultFrom: 'creditor',
    },
    enforcementDebtor: {
      kind: 'party',
      label: 'Takip borçlusu',
      capacities: ['borçlu'],
      defaultFrom: 'debtor',
    },
    enforcementFiles: {
      kind: 'items',
      label: 'İcra dosyaları',
      columns: [
        { key: 'office', label: 'İcra dairesi', kind: 'text' },
        { key: 'fileNumber', label: 'Esas no', kind: 'text' },
      ],
    },
    enforcementOutcome: {
      kind: 'choice',
      label: 'Takibin akıbeti',
      options: ['vazgeçme', 'haricen tahsil bildirimi', 'ödemeye kadar bekletme'],
    },
    admittedAmount: { kind: 'money', label: 'İtirazın geri alındığı tutar' },
    objectionWithdrawalDate: { kind: 'date', label: 'İtirazın geri alınacağı son gün' },
    enforcementCloseDate: { kind: 'date', label: 'Takibin kapatılacağı son gün' },
    attachments: {
      kind: 'items',
      label: 'Kaldırılacak hacizler',
      columns: [
        { key: 'asset', label: 'Hacizli mal veya hak', kind: 'text' },
        { key: 'liftingDate', label: 'Talep için son gün', kind: 'date' },
      ],
    },
    enforcementCostBearer: { kind: 'party', label: 'Takip giderlerini ödeyen' },
  },
  clauses: [
    {
      key: 'files',
      title: 'İcra takibi',
      asks: ['enforcementOutcome'],
      text:
        'Bu anlaşma, takip {{enforcementCreditor|alacaklısı|alacaklıları}} {{enforcementCreditor}} tarafından ' +
        'takip {{enforcementDebtor|borçlusu|borçluları}} {{enforcementDebtor}} aleyhine başlatılan aşağıdaki ' +
        'icra {{enforcementFiles|takibini|takiplerini}} de kapsar:\n{{enforcementFiles}}\n' +
        'Bu belge uyarınca yapılan ödemeler takip konusu alacaktan, takipte yapılan tahsilat da bu belgedeki ' +
        'borçtan düşülür; aynı alacak iki kez tahsil edilemez.',
    },
    {
      key: 'objection',
      title: 'İtirazın geri alınması',
      optional: true,
      text:
        '{{enforcementDebtor.titled}}, takibe yapılan itirazı {{admittedAmount}} tutarındaki alacak bakımından en geç ' +
        '{{objectionWithdrawalDate}} tarihine kadar icra dairesine dilekçe vererek geri almayı kabul ve taahhüt ' +
        'eder. {{enforcementCreditor.titled}}, bu itiraz nedeniyle icra inkâr tazminatı istemeyecektir.',
      note: 'İcra inkâr tazminatı saklı tutulacaksa son cümleyi değiştirin.',
    },
    {
      key: 'abandon',
      title: 'Takipten vazgeçme',
      when: [{ key: 'enforcementOutcome', is: ['vazgeçme'] }],
      text:
        '{{enforcementCreditor.titled}}, en geç {{enforcementCloseDate}} tarihine kadar icra dairesine başvurarak ' +
        '{{enforcementFiles|takipten|takiplerden}} vazgeçmeyi ve {{enforcementFiles|dosyanın|dosyaların}} ' +
        'kapatılmasını istemeyi kabul ve taahhüt eder. Takipten vazgeçme, bu belgeden doğan alacaklardan feragat ' +
        'anlamına gelmez.',
    },
    {
      key: 'reportCollection',
      title: 'Haricen tahsil bildirimi',
      when: [{ key: 'enforcementOutcome', is: ['haricen tahsil bildirimi'] }],
      text:
        '{{enforcementCreditor.titled}}, bu belge uyarınca haricen tahsil edilen tutarı en geç {{enforcementCloseDate}} ' +
        'tarihine kadar icra dairesine bildirmeyi ve borç tamamen ödenmişse ' +
        '{{enforcementFiles|dosyanın|dosyaların}} kapatılmasını istemeyi kabul ve taahhüt eder.',
      note: 'Bildirim için son ödeme gününden sonraki bir gün seçin.',
    },
    {
      key: 'hold',
      title: 'Takibin bekletilmesi',
      when: [{ key: 'enforcementOutcome', is: ['ödemeye kadar bekletme'] }],
      text:
        '{{enforcementCreditor.titled}}, bu belgedeki ödemeler vadesinde yapıldığı sürece, kanuni süreleri korumak için ' +
        'zorunlu olanlar dışında haciz, muhafaza ve satış talebinde bulunmamayı; borç tamamen ödendiğinde en geç ' +
        '{{enforcementCloseDate}} tarihine kadar {{enforcementFiles|dosyanın|dosyaların}} kapatılmasını istemeyi ' +
        'kabul ve taahhüt eder.',
      note:
        'Bu anlaşma icra dairesinde yapılan taksit sözleşmesi değildir: haciz ve satış isteme sürelerinin ' +
        'duracağına veya aksayan taksidin tazyik hapsi doğuracağına güvenmeyin (İİK 78, 106, 111, 340).',
    },
    {
      key: 'attachments',
      title: 'Hacizlerin kaldırılması',
      optional: true,
      text:
        '{{enforcementCreditor.titled}}, aşağıdaki {{attachments|haczin|hacizlerin}} kaldırılmasını en geç tabloda ' +
        'yazılı günde icra dairesinden istemeyi kabul ve taahhüt eder:\n{{attachments}}',
    },
    {
      key: 'costs',
      title: 'Takip giderleri',
      text:
        'Tahsil harcı, takip giderleri ve icra vekâlet ücreti {{enforcementCostBearer.titled}} tarafından ' +
        'karşılanacaktır.',
    },
  ],
};
