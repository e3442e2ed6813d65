import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';

export const divorceDamages: SubTopic = {
  key: 'divorceDamages',
  name: 'Boşanmadan sonra maddi ve manevi tazminat',
  shortName: 'Boşanma tazminatı',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['boşanma nedeniyle maddi tazminat', 'boşanma nedeniyle manevi tazminat'],
  articles: 'TMK 174, 176, 178',
  conflicts: ['brokenEngagement'],
  placeholders: {
    damagesStatus: {
      kind: 'choice',
      label: 'Boşanma kararında tazminat',
      options: ['hükmedildi', 'karara bağlanmadı'],
    },
    materialDamages: { kind: 'money', label: 'Boşanmada maddi tazminat', hint: 'Ödenmeyecekse sıfır yazın.' },
    moralDamages: { kind: 'money', label: 'Boşanmada manevi tazminat', hint: 'Ödenmeyecekse sıfır yazın.' },
  },
  clauses: [
    {
      key: 'awarded',
      title: 'Hükmedilmiş tazminat',
      when: [{ key: 'damagesStatus', is: ['hükmedildi'] }],
      text:
        'Boşanma kararında tazminata hükmedilmiştir. Aşağıda kararlaştırılan tutar, hükmedilen tazminatın ve ona ' +
        'bu belgenin tarihine kadar işlemiş faizin karşılığıdır. Yapılan ödemeler karardaki alacağa sayılır; ' +
        'aynı tazminat iki kez tahsil edilemez.',
    },
    {
      key: 'leftOpen',
      title: 'Karara bağlanmamış tazminat',
      when: [{ key: 'damagesStatus', is: ['karara bağlanmadı'] }],
      text:
        'Boşanma kararında maddi ve manevi tazminat hakkında hüküm kurulmamıştır. Taraflar, boşanmadan ' +
        'doğan bu talepleri anlaşarak sonuçlandırmıştır.',
      note:
        'Henüz dava edilmemiş tazminat talepleri, boşanmanın kesinleşmesinden bir yıl sonra zamanaşımına ' +
        'uğrar (TMK 178).',
    },
    {
      key: 'payment',
      title: 'Boşanma tazminatının ödenmesi',
      asks: ['damagesStatus'],
      pay: { debt: 'boşanma tazminatı', amounts: ['materialDamages', 'moralDamages'] },
      text:
        'Boşanma nedeniyle {{divorceDamagesPayee.titled}} lehine maddi tazminat {{materialDamages}}, manevi ' +
        'tazminat {{moralDamages}} olarak belirlenmiştir. {{divorceDamagesPayer.titled}}, bunların toplamı olan ' +
        '{{divorceDamagesTotal}} tutarını {{divorceDamagesPayee.dative}} {{divorceDamagesTerms}} ödemeyi kabul ' +
        've taahhüt eder.',
      note: 'Manevi tazminatın irat biçiminde ödenmesine karar verilemez (TMK 176/2); sabit bir tutar yazın.',
    },
    {
      key: 'judgmentStands',
      title: 'Boşanma kararının diğer hükümleri',
      text: 'Boşanma kararının bu belgede düzenlenmeyen hükümleri aynen geçerlidir.',
    },
  ],
};
