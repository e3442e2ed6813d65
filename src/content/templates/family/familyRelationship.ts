import type { ClauseSet } from '../template';

export const familyRelationship: ClauseSet = {
  key: 'familyRelationship',
  placeholders: {
    relationship: {
      kind: 'choice',
      label: 'Taraflar arasındaki aile ilişkisi',
      hint: 'Evlilik iptal edilmişse “boşanmış”, sağ kalan eş ile mirasçılar arasında “hısım” seçin.',
      options: ['evli', 'boşanmış', 'eski nişanlı', 'hısım'],
    },
    marriageDate: { kind: 'date', label: 'Evlenme tarihi' },
    divorceJudgment: {
      kind: 'text',
      label: 'Boşanma kararı',
      hint: 'Mahkemeyi, esas ve karar numarasını yazın.',
    },
    divorceFinalDate: { kind: 'date', label: 'Boşanmanın kesinleşme tarihi' },
    violenceAlleged: { kind: 'choice', label: 'Aile içi şiddet iddiası var mı', options: ['evet', 'hayır'] },
  },
  clauses: [
    {
      key: 'married',
      title: 'Süren evlilik',
      when: [{ key: 'relationship', is: ['evli'] }],
      text: 'Eşler {{marriageDate}} tarihinde evlenmiştir. Evlilik, bu belgenin tarihinde sürmektedir.',
    },
    {
      key: 'divorced',
      title: 'Sona eren evlilik',
      when: [{ key: 'relationship', is: ['boşanmış'] }],
      text:
        'Eski eşler {{marriageDate}} tarihinde evlenmiştir. Evliliği sona erdiren karar ({{divorceJudgment}}) ' +
        '{{divorceFinalDate}} tarihinde kesinleşmiştir.',
    },
    {
      key: 'engaged',
      title: 'Nişanlılık',
      when: [{ key: 'relationship', is: ['eski nişanlı'] }],
      text: 'Uyuşmazlık, evlenmeyle sonuçlanmayan bir nişanlılıktan doğmaktadır.',
    },
    {
      key: 'related',
      title: 'Hısımlık',
      when: [{ key: 'relationship', is: ['hısım'] }],
      text: 'Uyuşmazlık, birbirinin hısımı olan taraflar arasındaki aile ilişkisinden doğmaktadır.',
    },
    {
      key: 'limits',
      title: 'Anlaşmanın sınırı',
      asks: ['relationship', 'violenceAlleged'],
      text:
        'Bu anlaşma, yalnız tarafların üzerinde serbestçe tasarruf edebileceği para ve malvarlığı konularını ' +
        'düzenler. Tarafların kişisel durumu, soybağı ve ergin olmayan çocukların velayeti, nafakası veya ' +
        'onlarla kişisel ilişki hakkında hüküm içermez.',
    },
  ],
};
