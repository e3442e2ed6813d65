import type { ClauseSet } from '../templates/template';
import { chosen, onlyWhen, outcomeIs } from './conditions';

const AWAITING_RULING = 'Mahkemeye gönderilecek';
export const OBJECTION_UPHELD = 'Mahkeme itirazı kabul etti';

export const VENUE_OBJECTION =
  '{{venueObjector|Karşı taraf|Karşı taraflar}} {{venueObjector}}, {{venueObjectionDate}} tarihinde ' +
  'arabuluculuk bürosunun yetkisine itiraz etmiş ve yetkiye ilişkin olarak şu belgeleri sunmuştur: ' +
  '{{venueDocuments}}. Başvurucu tarafın itiraza cevabı: {{venueAnswer}}.';

/** Lack of authority: the bureau's territorial competence, which only the court decides (6325 md. 18/A-8). */
export const venue: ClauseSet = {
  key: 'venue',
  placeholders: {
    venueObjector: { kind: 'party', label: 'Büronun yetkisine itiraz eden' },
    venueObjectionDate: { kind: 'date', label: 'Yetki itirazının tarihi' },
    venueDocuments: {
      kind: 'text',
      label: 'Yetki itirazında sunulan belgeler',
      options: ['yerleşim yeri belgesi', 'ticaret sicili kaydı', 'sözleşme örneği'],
    },
    venueAnswer: {
      kind: 'text',
      label: 'Başvurucunun itiraza cevabı',
      options: ['itirazı kabul etmemiştir', 'itiraza karşı çıkmamıştır', 'beyanda bulunmamıştır'],
    },
    venueStage: {
      kind: 'choice',
      label: 'Yetki itirazının durumu',
      options: [AWAITING_RULING, OBJECTION_UPHELD],
    },
    rulingCourt: { kind: 'text', label: 'Yetki kararını veren mahkeme' },
    rulingDate: { kind: 'date', label: 'Yetki kararının tarihi' },
    rulingNo: { kind: 'text', label: 'Yetki kararının sayısı', hint: 'Örnek: E. 2027/12, K. 2027/9' },
    competentBureau: { kind: 'text', label: 'Yetkili büronun yeri', hint: 'Örnek: Manisa' },
    venueReferences: { kind: 'text', label: 'Yetki itirazının dayanağı', computed: true },
  },
  clauses: onlyWhen(outcomeIs('lackOfAuthority'), [
    { key: 'objection', title: 'Yetki itirazı', text: VENUE_OBJECTION, asks: ['venueStage'] },
    {
      key: 'handedOver',
      title: 'Dosyanın büroya teslimi',
      when: [chosen('venueStage', AWAITING_RULING)],
      text:
        'Arabulucu, büronun yetkili olup olmadığını kendiliğinden dikkate alamaz ve itiraz hakkında karar ' +
        'veremez. Dosya, YETKİ İTİRAZI sebebiyle, {{venueReferences}} uyarınca sulh hukuk mahkemesine ' +
        'gönderilmek üzere derhâl büroya teslim edilecektir. İtiraz reddedilirse aynı arabulucu yeniden ' +
        'görevlendirilir ve süre yeni görevlendirme tarihinden başlar.',
    },
    {
      key: 'upheld',
      title: 'Yetkisizlik kararı',
      when: [chosen('venueStage', OBJECTION_UPHELD)],
      text:
        '{{rulingCourt}}, {{rulingDate}} tarihli ve {{rulingNo}} sayılı kesin kararıyla itirazı kabul etmiş ve ' +
        '{{competentBureau}} Arabuluculuk Bürosunun yetkili olduğuna karar vermiştir. Arabuluculuk faaliyeti bu ' +
        'karar üzerine YETKİSİZLİK sebebiyle sona ermiştir. Kararın tebliğinden itibaren bir hafta içinde ' +
        'yetkili büroya başvurulursa, {{venueReferences}} uyarınca ilk başvuru tarihi yetkili büroya başvuru ' +
        'tarihi sayılır.',
    },
    {
      key: 'claims',
      title: 'Talepler',
      text:
        'Başvuruya konu aşağıdaki {{disputedClaims|talep|talepler}} hakkında bu aşamada bir sonuca ' +
        'varılmamıştır:\n{{disputedClaims}}',
    },
  ]),
};
