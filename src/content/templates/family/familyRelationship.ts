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
    couple: { kind: 'party', label: 'Eşler veya nişanlılar', capacities: ['eski eş', 'eş', 'eski nişanlı'] },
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
      text: '{{couple}}, {{marriageDate}} tarihinde evlenmiştir. Evlilik, bu belgenin tarihinde sürmektedir.',
    },
    {
      key: 'divorced',
      title: 'Sona eren evlilik',
      when: [{ key: 'relationship', is: ['boşanmış'] }],
      text:
        '{{couple}}, {{marriageDate}} tarihinde evlenmiştir. Evliliği sona erdiren karar ' +
        '({{divorceJudgment}}) {{divorceFinalDate}} tarihinde kesinleşmiştir.',
    },
    {
      key: 'engaged',
      title: 'Nişanlılık',
      when: [{ key: 'relationship', is: ['eski nişanlı'] }],
      text: 'Uyuşmazlık, {{couple}} arasındaki, evlenmeyle sonuçlanmayan nişanlılıktan doğmaktadır.',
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
        'Bu anlaşma, yalnız tarafların üzerinde serbestçe tasarruf edebileceği para ve malvarlığı ' +
        'konularını düzenler. Kişisel durum ve soybağı ile ergin olmayan çocukların velayeti, nafakası ve ' +
        'onlarla kişisel ilişki kurulması hakkında hüküm içermez.',
    },
  ],
};
