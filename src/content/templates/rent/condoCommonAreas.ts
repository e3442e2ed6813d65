import type { SubTopic } from '../template';
import { neighbouring } from './neighbouring';
import { WORK_COLUMNS } from './workColumns';

export const condoCommonAreas: SubTopic = {
  key: 'condoCommonAreas',
  name: 'Ortak yere müdahale ve eski hâle getirme',
  shortName: 'Ortak yere müdahale',
  base: neighbouring,
  claims: ['ortak yere müdahalenin önlenmesi', 'ortak yerin eski hâle getirilmesi'],
  articles: 'KMK 18, 19, 28, 33, 44, 45; İİK 30',
  conflicts: [],
  placeholders: {
    commonArea: {
      kind: 'text',
      label: 'Ortak yer ve aykırılık',
      hint: 'Örnek: projede sığınak olan bodrumun 18 m²’lik kısmı duvarla çevrilip depo yapılmıştır',
    },
    bannedUse: {
      kind: 'text',
      label: 'Son verilecek kullanım',
      hint: 'Örnek: sığınakta eşya depolamak ve kapısını kilitli tutmak',
    },
    ownersDecision: {
      kind: 'text',
      label: 'Kalacak değişiklik ve maliklerin rızası',
      hint: 'Örnek: girişteki rampa (bütün kat maliklerinin imzaladığı 12.12.2026 tarihli karar)',
    },
    removalWorks: { kind: 'items', label: 'Ortak yerde yapılacak işler', columns: WORK_COLUMNS },
    useStopDate: { kind: 'date', label: 'Kullanıma son verme tarihi' },
  },
  clauses: [
    {
      key: 'commonArea',
      title: 'Ortak yerin durumu',
      text:
        'Taraflar, anataşınmazın ortak yerinde onaylı mimari projeden veya yönetim planından ayrılan ' +
        'durumu şöyle saptamıştır: {{commonArea}}.',
    },
    {
      key: 'removal',
      title: 'Ortak yerin eski hâle getirilmesi',
      text:
        'Ortak yerin onaylı projesine uygun hâle getirilmesi için, aşağıda adı yazılı ' +
        '{{removalWorks|taraf|her taraf}} kendi satırındaki işi son gününe kadar tamamlamayı ve çıkan ' +
        'malzemeyi anataşınmazdan uzaklaştırmayı kabul ve taahhüt eder:\n' +
        '{{removalWorks}}\n' +
        'Söküm, taşıma ve onarım giderleri, tabloda başkası gösterilmedikçe işi yapacak tarafa aittir.',
      note:
        'Neyin söküleceğini yeri ve ölçüsüyle yazın. Yalnızca “eski hâle getirilecektir” denirse icra ' +
        'dairesi yapılacak işi belirleyemez (İİK 30).',
    },
    {
      key: 'useStops',
      title: 'Aykırı kullanıma son verilmesi',
      text:
        '{{responsibleParty.titled}}, {{useStopDate}} tarihinden başlayarak kat maliklerinin bu ortak ' +
        'yerden yararlanmasına engel olmamayı ve şu kullanımdan sürekli olarak kaçınmayı ' +
        '{{affectedParty.titled}} lehine kabul ve taahhüt eder: {{bannedUse}}.',
    },
    {
      key: 'ownersConsent',
      title: 'Ortak yerde kalacak değişiklik',
      text:
        'Kat maliklerinin yazılı rızasına veya kararına dayanan şu değişiklik yerinde kalır: ' +
        '{{ownersDecision}}. Bu durum ortak yer üzerinde mülkiyet hakkı doğurmaz ve imar mevzuatının ' +
        'aradığı izinlerin yerini tutmaz.',
      optional: true,
    },
  ],
};
