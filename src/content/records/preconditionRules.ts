import type { ClauseTemplate } from '../templates/template';
import { IN_CONSUMER } from './conditions';

/** What the invitation letter and the first session's record both tell the parties. */
export const PRECONDITION_RULES: readonly ClauseTemplate[] = [
  {
    key: 'precondition',
    title: 'Dava şartı',
    text:
      'Bu uyuşmazlıkta dava açılmadan önce arabulucuya başvurulmuş olması, {{preconditionBasis}} uyarınca dava ' +
      'şartıdır. Anlaşmaya varılamazsa dava açılabilir; bunun için son tutanağın aslının veya arabulucu ' +
      'tarafından onaylanmış bir örneğinin dava dilekçesine eklenmesi gerekir.',
  },
  {
    key: 'period',
    title: 'Süreler',
    text:
      'Arabulucu, {{periodReferences}} uyarınca başvuruyu görevlendirildiği tarihten itibaren {{periodWeeks}} ' +
      'hafta içinde sonuçlandırır; bu süreyi zorunlu hâllerde en fazla {{extensionWeeks}} hafta uzatabilir. ' +
      'Arabuluculuk bürosuna başvurulmasından son tutanağın düzenlendiği tarihe kadar zamanaşımı durur ve hak ' +
      'düşürücü süre işlemez.',
  },
  {
    key: 'preconditionFee',
    title: 'Ücret',
    text:
      'Anlaşma hâlinde arabuluculuk ücretini, aksi kararlaştırılmadıkça taraflar eşit olarak öder. Taraflara ' +
      'ulaşılamaması, katılım olmadığı için görüşme yapılamaması veya anlaşmaya varılamaması hâlinde iki ' +
      'saatlik ücret Adalet Bakanlığı bütçesinden, görüşmelerin iki saati aşan kısmının ücreti ise aksi ' +
      'kararlaştırılmadıkça taraflarca eşit olarak ödenir ve bu tutarlar yargılama giderlerinden sayılır.',
  },
  {
    key: 'consumerFee',
    title: 'Tüketicinin ücret payı',
    when: [IN_CONSUMER],
    text:
      'Tüketicinin ödemesi gereken arabuluculuk ücreti, anlaşmaya varılsın veya varılmasın, 6502 sayılı ' +
      'Kanun’un 73/A-3. maddesi uyarınca iki saatlik ücret tutarını geçmemek üzere Adalet Bakanlığı ' +
      'bütçesinden karşılanır.',
  },
];

/** As law 7531 halved it. The regulation's md. 25/9 still has the old rule, which must never be printed. */
export const HALF_COSTS_RULE =
  'geçerli bir mazeret göstermeksizin ilk toplantıya katılmayarak arabuluculuk faaliyetinin sona ermesine ' +
  'sebep olan taraf, davada kısmen veya tamamen haklı çıksa bile diğer tarafın ödemekle yükümlü olduğu ' +
  'yargılama giderlerinin yarısından sorumlu tutulur ve lehine Avukatlık Asgari Ücret Tarifesine göre ' +
  'belirlenen vekâlet ücretinin yarısına hükmedilir';

export const OWN_COSTS_RULE =
  'iki tarafın da ilk toplantıya katılmaması sebebiyle sona eren arabuluculuk faaliyeti üzerine açılacak ' +
  'davada tarafların yaptığı yargılama giderleri kendi üzerlerinde bırakılır';

export const CONSUMER_EXEMPTION =
  'İlk toplantıya katılmamanın yargılama giderleri ve vekâlet ücreti bakımından doğurduğu sonuçlar, 6502 ' +
  'sayılı Kanun’un 73/A-2. maddesi uyarınca tüketici aleyhine uygulanmaz.';
