import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';

const PIECES = [
  'bilezik',
  'kolye',
  'küpe',
  'yüzük',
  'set',
  'gram altın',
  'çeyrek altın',
  'yarım altın',
  'tam altın',
];

export const jewellery: SubTopic = {
  key: 'jewellery',
  name: 'Ziynet eşyası',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['ziynet eşyasının aynen iadesi veya bedeli'],
  articles: 'TMK 220, 226, 683; İİK 24',
  conflicts: [],
  placeholders: {
    jewelleryItems: {
      kind: 'items',
      label: 'Ziynet eşyası',
      columns: [
        { key: 'kind', label: 'Cins', kind: 'text', options: PIECES },
        { key: 'carat', label: 'Ayar', kind: 'count' },
        { key: 'grams', label: 'Birim ağırlık (gram)', kind: 'decimal' },
        { key: 'number', label: 'Adet', kind: 'count' },
        { key: 'value', label: 'Toplam değer', kind: 'money' },
      ],
    },
    jewelleryMode: {
      kind: 'choice',
      label: 'Ziynetin iade biçimi',
      hint: 'Aynen: eşyanın kendisi geri verilir. Bedel: yerine para ödenir.',
      options: ['aynen', 'bedel'],
    },
    jewelleryHolder: { kind: 'party', label: 'Ziyneti iade edecek taraf' },
    jewelleryOwner: { kind: 'party', label: 'Ziynetin sahibi' },
    jewelleryPlace: { kind: 'text', label: 'Ziynetin teslim adresi' },
    jewelleryDate: { kind: 'date', label: 'Ziynetin teslim tarihi' },
    jewelleryAmount: { kind: 'money', label: 'Ziynet bedeli' },
  },
  clauses: [
    {
      key: 'items',
      title: 'Ziynet eşyası',
      asks: ['jewelleryMode'],
      text:
        'Taraflar, aşağıda dökümü yapılan ziynet eşyasının {{jewelleryOwner.dative}} ait olduğunu kabul ' +
        'eder:\n{{jewelleryItems}}',
    },
    {
      key: 'return',
      title: 'Ziynetin aynen iadesi',
      when: [{ key: 'jewelleryMode', is: ['aynen'] }],
      text:
        '{{jewelleryHolder.titled}}, dökümü yapılan ziynet eşyasının tamamını {{jewelleryDate}} günü ' +
        '{{jewelleryPlace}} adresinde, {{jewelleryOwner|sahibine|sahiplerine}} ({{jewelleryOwner}}) tutanak ' +
        'karşılığında aynen teslim etmeyi kabul ve taahhüt eder. İcra sırasında kendisi veya misli bulunamayan ' +
        'ziynetin dökümde yazılı değeri, eksik adet oranında tahsil edilir.',
      note: 'Bulunamayan ziynet için belgede yazılı değer alınır; altının sonraki fiyatı gözetilmez (İİK 24).',
    },
    {
      key: 'payment',
      title: 'Ziynet bedelinin ödenmesi',
      when: [{ key: 'jewelleryMode', is: ['bedel'] }],
      pay: {
        debt: 'ziynet bedeli',
        amounts: ['jewelleryAmount'],
        payer: 'jewelleryHolder',
        payee: 'jewelleryOwner',
      },
      text:
        '{{jewelleryPayer.titled}}, ziynet eşyasının aynen iadesi yerine {{jewelleryAmount}} tutarını ' +
        '{{jewelleryPayee.dative}} {{jewelleryTerms}} ödemeyi kabul ve taahhüt eder. Bu bedel sabittir; altın ' +
        'fiyatındaki değişiklik nedeniyle artırılması veya indirilmesi istenemez.',
    },
  ],
};
