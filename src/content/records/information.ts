import type { EnforceabilityRule } from '../enforceability';
import type { ClauseSet, ClauseTemplate } from '../templates/template';
import { chosen, filled, IN_PRECONDITION, IN_VOLUNTARY, onlyWhen, turnoutIs } from './conditions';
import { PRECONDITION_RULES } from './preconditionRules';

const OTHERWISE_ANNOTATED =
  'icra edilebilirlik şerhi aranmaksızın ilam niteliğinde belge sayılır; diğer hâllerde bu niteliği ' +
  'mahkemeden alınacak şerhle kazanır. Taşınmazın devri veya üzerinde sınırlı ayni hak kurulması gibi kanunun ' +
  'şerhi zorunlu kıldığı hâller saklıdır.';

/** By the rule that would apply if every party and a lawyer for each signed. */
const ENFORCEABILITY_ADVICE: Partial<Record<EnforceabilityRule, string>> = {
  compulsory:
    'Bu uyuşmazlıkta düzenlenecek anlaşma belgesi için, kimler imzalamış olursa olsun, 6325 sayılı Kanun’un ' +
    '18/B-3. maddesi uyarınca sulh hukuk mahkemesinden icra edilebilirlik şerhi alınması zorunludur. Şerhi ' +
    'içeren anlaşma ilam niteliğinde belge sayılır.',
  advised:
    'Bu uyuşmazlıkta düzenlenecek anlaşma belgesi icraya konulmadan önce, 6325 sayılı Kanun’un 18/2. maddesi ' +
    'uyarınca mahkemeden icra edilebilirlik şerhi alınmalıdır. Şerhi içeren anlaşma ilam niteliğinde belge ' +
    'sayılır.',
  signedByLawyers:
    'Ticari uyuşmazlıkta tarafların avukatları ile arabulucunun birlikte imzaladığı anlaşma belgesi, 6325 ' +
    `sayılı Kanun’un 18/4. maddesi uyarınca ${OTHERWISE_ANNOTATED}`,
  signedByAll:
    'Taraflar ve avukatları ile arabulucunun birlikte imzaladığı anlaşma belgesi, 6325 sayılı Kanun’un 18/4. ' +
    `maddesi uyarınca ${OTHERWISE_ANNOTATED}`,
};

const enforceability = Object.entries(ENFORCEABILITY_ADVICE).map(([rule, text]): ClauseTemplate => ({
  key: rule,
  title: 'İcra edilebilirlik',
  when: [chosen('enforceabilityRule', rule)],
  text,
}));

/** What the mediator explains at the first meeting (6325 md. 11). A meeting that nobody came to has none of it. */
export const information: ClauseSet = {
  key: 'information',
  placeholders: {
    partiesWithLawyers: { kind: 'party', label: 'Avukatı toplantıya katılan taraflar', computed: true },
  },
  clauses: onlyWhen(turnoutIs('bothSides', 'oneSide'), [
    {
      key: 'opening',
      title: 'Kimlik ve bilgilendirme',
      text:
        'Arabulucu, toplantıya katılan herkesin kimliğini ve varsa temsil belgesini incelemiş; arabuluculuğun ' +
        'esasları, süreci ve hukuki sonuçları hakkında aşağıdaki açıklamaları bizzat yapmıştır.',
    },
    {
      key: 'lawyersPowers',
      title: 'Avukatın yetkisi',
      when: [filled('partiesWithLawyers')],
      text:
        'Avukatın alternatif uyuşmazlık çözüm yollarına başvurabilmesi, sulh olabilmesi ve karşı tarafı ibra ' +
        'edebilmesi için 6100 sayılı Hukuk Muhakemeleri Kanunu’nun 74. maddesi uyarınca açıkça ' +
        'yetkilendirilmiş olması gerekir.',
    },
    {
      key: 'freeWill',
      title: 'İradi olma ve eşitlik',
      text:
        'Taraflar süreci devam ettirmekte, sonuçlandırmakta veya süreçten çekilmekte serbesttir; kimse ' +
        'anlaşmaya zorlanamaz. Taraflar süreç boyunca eşit haklara sahiptir.',
    },
    {
      key: 'confidentiality',
      title: 'Gizlilik',
      text:
        'Aksi kararlaştırılmadıkça arabulucu, taraflar ve görüşmelere katılan diğer kişiler, süreçte edindikleri ' +
        'bilgi ve belgeleri gizli tutmakla yükümlüdür. Süreçteki görüş, teklif ve kabuller ile yalnızca ' +
        'arabuluculuk için hazırlanan belgeler davada veya tahkimde delil olarak ileri sürülemez; bunlar ' +
        'hakkında tanıklık yapılamaz.',
    },
    {
      key: 'mediatorsRole',
      title: 'Arabulucunun rolü',
      text:
        'Arabulucu görevini özenle, tarafsız biçimde ve şahsen yerine getirir. Uyuşmazlık hakkında karar vermez ' +
        've hukuki tavsiyede bulunmaz. Taraflarla birlikte veya ayrı ayrı görüşebilir. Taraflar çözüm ' +
        'üretemezse çözüm önerebilir; ancak öneriyi kabule zorlayamaz. Bu uyuşmazlıkla ilgili davada sonradan ' +
        'taraflardan birinin avukatı olamaz.',
    },
    {
      key: 'ending',
      title: 'Sürecin sona ermesi',
      text:
        'Süreç; tarafların anlaşmasıyla, taraflardan birinin çekilmesiyle, tarafların birlikte son vermesiyle, ' +
        'arabulucunun taraflara danışarak daha fazla çabanın gereksiz olduğunu tespit etmesiyle veya ' +
        'uyuşmazlığın arabuluculuğa elverişli olmadığının anlaşılmasıyla sona erer. Sonuç son tutanakla ' +
        'belgelenir; bu tutanağa sonuç dışında nelerin yazılacağına taraflar karar verir.',
    },
    {
      key: 'barOnSuits',
      title: 'Anlaşmanın sonucu',
      text:
        'Anlaşmanın kapsamını taraflar belirler. Anlaşmaya varılırsa, 6325 sayılı Kanun’un 18/5. maddesi ' +
        'uyarınca üzerinde anlaşılan hususlar hakkında taraflarca dava açılamaz.',
    },
    ...enforceability,
    ...onlyWhen(IN_PRECONDITION, PRECONDITION_RULES),
    {
      key: 'voluntaryFee',
      title: 'Ücret',
      when: [IN_VOLUNTARY],
      text:
        'Aksi kararlaştırılmadıkça arabulucunun ücreti, {{feeReferences}} uyarınca, faaliyetin sona erdiği ' +
        'tarihte yürürlükte olan asgari ücret tarifesine göre belirlenir; ücret ve masrafları taraflar eşit ' +
        'olarak karşılar. Ücreti karşılayamayacak durumdaki taraf adli yardım isteyebilir.',
    },
    {
      key: 'personalData',
      title: 'Kişisel veriler',
      text:
        '6698 sayılı Kişisel Verilerin Korunması Kanunu’nun 10. maddesi uyarınca şu bilgiler verilmiştir: Veri ' +
        'sorumlusu, yukarıda kimliği yazılı arabulucudur. Kimlik, iletişim ve uyuşmazlık bilgileri; ' +
        'taraflardan, temsilcilerinden ve ilgili mercilerden sözlü, yazılı veya elektronik yolla toplanır. Bu ' +
        'veriler, süreci yürütmek ve belgelemek amacıyla; aynı Kanun’un 5/2. maddesindeki kanunlarda açıkça ' +
        'öngörülme, hukuki yükümlülüğün yerine getirilmesi ve bir hakkın tesisi, kullanılması veya korunması ' +
        'sebeplerine dayanılarak işlenir; aynı amaçla ve kanuni bildirimler için, gerektiği ölçüde diğer ' +
        'taraflara, Hukuk İşleri Genel Müdürlüğüne ve kanunen yetkili mercilere aktarılabilir. Belgeler sürecin ' +
        'bitiminden itibaren beş yıl saklanır.\nHerkes, aynı Kanun’un 11. maddesi uyarınca arabulucuya ' +
        'başvurarak verilerinin işlenip işlenmediğini, işlenme amacını, bu amaca uygun kullanılıp ' +
        'kullanılmadığını ve kimlere aktarıldığını öğrenebilir; bunlar hakkında bilgi isteyebilir; verilerinin ' +
        'düzeltilmesini, şartları varsa silinmesini veya yok edilmesini ve bu işlemlerin verilerin aktarıldığı ' +
        'kişilere bildirilmesini isteyebilir; yalnızca otomatik sistemlerle yapılan analizden aleyhine çıkan ' +
        'sonuca itiraz edebilir; kanuna aykırı işlemeden doğan zararının giderilmesini talep edebilir.',
    },
    {
      key: 'understood',
      title: 'Katılanların beyanı',
      text:
        'Toplantıya katılan {{presentParties|taraf|taraflar}}, yapılan açıklamaları ' +
        '{{presentParties|anladığını|anladıklarını}} beyan etmiştir.',
    },
  ]),
};
