import type { SubTopic } from '../template';
import { neighbouring } from './neighbouring';

export const boundaryPassage: SubTopic = {
  key: 'boundaryPassage',
  name: 'Sınır, taşkın yapı, geçit ve mecra',
  shortName: 'Sınır ve geçit',
  base: neighbouring,
  claims: ['komşu taşınmazlar arasında sınırın, geçidin veya mecranın düzenlenmesi'],
  claimByOption: {
    key: 'boundaryRemedy',
    claims: {
      kaldırma: 'komşu taşınmaza el atmanın giderilmesi',
      irtifak: 'komşu taşınmaz üzerinde irtifak hakkı kurulması',
      devir: 'komşu taşınmazın bir kısmının devri',
    },
  },
  articles: 'TMK 683, 719, 720, 725, 744, 747, 780; 3194 md. 16; İİK 30, 31',
  conflicts: [],
  placeholders: {
    boundaryRemedy: {
      kind: 'choice',
      label: 'Sınır uyuşmazlığının çözümü',
      options: ['kaldırma', 'irtifak', 'devir'],
    },
    sketchRef: {
      kind: 'text',
      label: 'Ölçü krokisi',
      hint:
        'Düzenleyeni, tarihi ve sayısıyla. Örnek: lisanslı harita bürosunun 14.12.2026 tarihli ve 318 ' +
        'sayılı krokisi',
    },
    stripDescription: {
      kind: 'text',
      label: 'Krokideki alan veya güzergâh',
      hint: 'Örnek: 4 parselin kuzey sınırında (A) harfiyle gösterilen 3 m genişliğinde, 96 m² şerit',
    },
    easementContent: {
      kind: 'text',
      label: 'İrtifakın içeriği',
      hint: 'Türünü ve süresini yazın. Örnek: yaya ve araçla süresiz geçit hakkı',
    },
    boundaryDate: { kind: 'date', label: 'Kaldırma veya tescil başvurusunun son günü' },
    boundaryPrice: { kind: 'money', label: 'Alan için bedel veya tazminat' },
    registrationCostBearer: { kind: 'party', label: 'Ölçüm, tescil ve bakımı karşılayan' },
  },
  clauses: [
    {
      key: 'strip',
      title: 'Alanın krokiyle belirlenmesi',
      text:
        'Uyuşmazlığa konu alan şudur: {{stripDescription}}. Alanın yeri ve ölçülerinde, bu belgenin eki ' +
        'olan şu kroki esas alınır: {{sketchRef}}.',
      asks: ['boundaryRemedy'],
      note:
        'Ölçekli krokiyi taraflara imzalatıp belgeye ekleyin. Komşuluk hakkına değil yalnızca mülkiyete ' +
        'dayanan talep ihtiyari arabuluculuğun konusudur (6325 md. 17/B).',
    },
    {
      key: 'removal',
      title: 'Taşkınlığın kaldırılması ve sınırın işaretlenmesi',
      text:
        '{{responsibleParty.titled}}, en geç {{boundaryDate}} tarihine kadar, krokide gösterilen alandaki yapı, ' +
        'duvar, çit, ağaç ve diğer engelleri gideri {{responsibleParty|kendisine|kendilerine}} ait olmak üzere ' +
        'kaldırmayı, sınırı krokiye göre işaretletmeyi ve alanı boş olarak {{affectedParty.dative}} teslim ' +
        'etmeyi; bu alana yeniden el atmamayı kabul ve taahhüt eder.',
      when: [{ key: 'boundaryRemedy', is: ['kaldırma'] }],
    },
    {
      key: 'easement',
      title: 'İrtifak hakkı kurulması',
      text:
        '{{responsibleParty.titled}}, maliki {{responsibleParty|olduğu|oldukları}} {{responsibleProperty}} ' +
        'taşınmazın (yüklü taşınmaz) krokide gösterilen alanı üzerinde, {{affectedProperty}} taşınmaz ' +
        '(yararlanan taşınmaz) lehine irtifak hakkı kurulmasını ve tapu siciline tescilini kabul eder. ' +
        'İrtifakın içeriği şudur: {{easementContent}}.\n' +
        'Taraflar, tescil için en geç {{boundaryDate}} tarihinde tapu müdürlüğüne başvurmayı üstlenir. ' +
        '{{responsibleParty.titled}}, alanı aynı tarihe kadar kullanıma açmayı ve hakkın kullanılmasını ' +
        'engellememeyi kabul ve taahhüt eder.',
      when: [{ key: 'boundaryRemedy', is: ['irtifak'] }],
      conveysLand: true,
      note:
        'İrtifaka katlanan “yükümlü”, ondan yararlanan “hak sahibi” taraftır. Taşkın yapı yerinde ' +
        'kalacaksa hak sahibi, yapının malikidir (TMK 725).',
    },
    {
      key: 'transfer',
      title: 'Arazi parçasının devri',
      text:
        '{{responsibleParty.titled}}, maliki {{responsibleParty|olduğu|oldukları}} {{responsibleProperty}} ' +
        'taşınmazın krokide gösterilen kısmının ayrılarak (ifraz) {{affectedProperty}} taşınmazla ' +
        'birleştirilmesini (tevhit) ve {{affectedParty.titled}} adına tescilini kabul eder.\n' +
        'Taraflar, ifraz ve tevhit onayını alarak tescil için en geç {{boundaryDate}} tarihinde tapu ' +
        'müdürlüğüne başvurmayı üstlenir. {{responsibleParty.titled}}, bu kısmı aynı tarihe kadar ' +
        '{{affectedParty|devralana|devralanlara}} teslim etmeyi kabul ve taahhüt eder.',
      when: [{ key: 'boundaryRemedy', is: ['devir'] }],
      conveysLand: true,
      note:
        'Araziyi devreden “yükümlü”, devralan “hak sahibi” taraftır. Mahkeme şerh verirken ifraz ' +
        'koşullarını denetler; onayın imzadan önce alınması güvenlidir (3194 md. 16).',
    },
    {
      key: 'compensation',
      title: 'Alanın geçmiş kullanımının tazmini',
      text:
        '{{boundaryCompensationPayer.titled}}, krokide gösterilen alana bu belgenin tarihine kadar el atılmış ' +
        'olmasının tazminatı olarak {{boundaryCompensationTotal}} tutarını {{boundaryCompensationPayee.dative}} ' +
        '{{boundaryCompensationTerms}} ödemeyi kabul ve taahhüt eder.',
      when: [{ key: 'boundaryRemedy', is: ['kaldırma'] }],
      pay: {
        key: 'boundaryCompensation',
        debt: 'el atma tazminatı',
        amounts: ['boundaryPrice'],
        payer: 'responsibleParty',
        payee: 'affectedParty',
      },
      note: 'Tazminat ödenmeyecekse bu maddeyi silin.',
    },
    {
      key: 'price',
      title: 'İrtifak veya devir bedeli',
      text:
        '{{boundaryPassagePayer.titled}}, {{boundaryRemedy}} bedeli olarak {{boundaryPassageTotal}} tutarını ' +
        '{{boundaryPassagePayee.dative}} {{boundaryPassageTerms}} ödemeyi kabul ve taahhüt eder.',
      when: [{ key: 'boundaryRemedy', is: ['irtifak', 'devir'] }],
      pay: {
        debt: 'irtifak veya arazi bedeli',
        amounts: ['boundaryPrice'],
        payer: 'affectedParty',
        payee: 'responsibleParty',
      },
      note:
        'Şerhten sonra taraflardan biri tescili tek başına isteyebilir; bedelin vadesini bundan önceye ' +
        'koyun.',
    },
    {
      key: 'markingCosts',
      title: 'Ölçüm ve sınır işaretlerinin giderleri',
      text:
        'Alanın ölçülmesi ile sınır işaretlerinin konulması ve bakımı için gereken giderleri ' +
        '{{registrationCostBearer.titled}} karşılar.',
      when: [{ key: 'boundaryRemedy', is: ['kaldırma'] }],
    },
    {
      key: 'registrationCosts',
      title: 'Ölçüm, tescil ve bakım giderleri',
      text:
        'Ölçüm, onay ve tescil işlemlerinin harç ve giderleri ile krokide gösterilen alanın bundan sonraki ' +
        'bakım giderlerini {{registrationCostBearer.titled}} karşılar.',
      when: [{ key: 'boundaryRemedy', is: ['irtifak', 'devir'] }],
    },
  ],
};
