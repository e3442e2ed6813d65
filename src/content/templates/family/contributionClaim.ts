import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';

export const contributionClaim: SubTopic = {
  key: 'contributionClaim',
  name: 'Değer artış payı ve katkı alacağı',
  shortName: 'Değer artış payı',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['değer artış payı ve katkı alacağı'],
  articles: 'TMK 227, 239',
  conflicts: ['brokenEngagement'],
  placeholders: {
    contributedAsset: {
      kind: 'text',
      label: 'Katkıda bulunulan mal',
      hint: 'Taşınmazı ada ve parseliyle, aracı plakasıyla yazın.',
    },
    contributionDescription: {
      kind: 'text',
      label: 'Katkının türü ve zamanı',
      hint: 'Örnek: Mayıs 2016’da peşinatın miras kalan parayla ödenmesi',
    },
    assetValue: { kind: 'money', label: 'Katkıda bulunulan malın güncel değeri' },
    contributionRatio: { kind: 'percent', label: 'Katkı oranı' },
    contributionAmount: { kind: 'money', label: 'Katkıdan doğan alacak' },
  },
  clauses: [
    {
      key: 'contribution',
      title: 'Mala yapılan katkı',
      text:
        '{{contributionClaimPayer.titled}}, şu malın {{contributionClaimPayer|malikidir|malikleridir}}: ' +
        '{{contributedAsset}}. {{contributionClaimPayee.titled}}, uygun bir karşılık almaksızın bu mala şu ' +
        'katkıda bulunmuştur: {{contributionDescription}}.',
    },
    {
      key: 'valuation',
      title: 'Malın değeri ve katkı oranı',
      text:
        'Taraflar, katkıda bulunulan malın bu belgenin tarihindeki sürüm değerini {{assetValue}}, katkının ' +
        'oranını ise {{contributionRatio}} olarak kabul eder.',
      note: 'Mal değer kaybetmişse katkının başlangıçtaki değeri esas alınır (TMK 227/1).',
    },
    {
      key: 'payment',
      title: 'Katkıdan doğan alacağın ödenmesi',
      pay: { debt: 'değer artış payı ve katkı alacağı', amounts: ['contributionAmount'] },
      text:
        '{{contributionClaimPayer.titled}}, katkının ve ona düşen değer artışının karşılığı olan ' +
        '{{contributionAmount}} tutarını {{contributionClaimPayee.dative}} {{contributionClaimTerms}} ödemeyi ' +
        'kabul ve taahhüt eder.',
    },
    {
      key: 'ownership',
      title: 'Malın malikinde kalması',
      text:
        'Katkıda bulunulan mal, bu belgede devri ayrıca kararlaştırılmadıkça ' +
        '{{contributionClaimPayer|malikinde|maliklerinde}} kalır. {{contributionClaimPayee.titled}}, ' +
        'katkıya dayanarak bu mal üzerinde mülkiyet, pay veya başka bir ayni hak istememeyi kabul eder.',
    },
  ],
};
