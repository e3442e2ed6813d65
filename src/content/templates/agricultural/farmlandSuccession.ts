import type { Condition, SubTopic } from '../template';

/** A partnership or company that is yet to be formed is no party of the file, and buys nobody out. */
const passesToParties: Condition = {
  key: 'successionRoute',
  is: ['bir mirasçı', 'birden fazla mirasçı', 'üçüncü kişi'],
};

export const farmlandSuccession: SubTopic = {
  key: 'farmlandSuccession',
  name: 'Miras kalan tarım arazisinin devri',
  shortName: 'Miras kalan arazi',
  claims: ['miras kalan tarım arazisinin devri yoluyla paylaşılması'],
  articles: '5403 md. 8, 8/A, 8/B, 8/C; TMK 373, 676; 6325 md. 17/B, 18/B',
  conflicts: [],
  placeholders: {
    successionRoute: {
      kind: 'choice',
      label: 'Arazi kime devredilecek?',
      options: [
        'bir mirasçı',
        'birden fazla mirasçı',
        'aile malları ortaklığı',
        'limited şirket',
        'üçüncü kişi',
      ],
    },
  },
  clauses: [
    {
      key: 'land',
      title: 'Miras kalan tarım arazisi',
      text:
        'Mirasbırakan {{deceasedName}}, {{deathDate}} tarihinde ölmüştür. Terekesinde bulunan ve bu ' +
        'anlaşmaya konu olan tarım arazisi aşağıdaki {{commonParcels|parselden|parsellerden}} oluşur:\n' +
        '{{commonParcels}}',
      asks: ['landClass', 'successionRoute'],
      note:
        'Anlaşan mirasçılar devir işlemlerini ölümden itibaren bir yıl içinde tamamlamalıdır (5403 md. ' +
        '8/B).',
    },
    {
      key: 'heirs',
      title: 'Mirasçılar ve payları',
      text:
        'Mirasçıların tamamı ve arazideki miras payları şöyledir:\n' +
        '{{owners}}\n' +
        'Bu tablo şu mirasçılık belgesine göre düzenlenmiştir: {{heirshipCertificate}}.',
    },
    {
      key: 'toOneHeir',
      title: 'Arazinin bir mirasçıya devri',
      text:
        'Mirasçılar, 5403 sayılı Toprak Koruma ve Arazi Kullanımı Kanunu’nun 8/C maddesi uyarınca arazinin ' +
        'mülkiyetini bir bütün olarak, devir tablosunda adı yazılı tek mirasçıya devretmeyi oybirliğiyle ' +
        'kararlaştırmıştır.',
      when: [{ key: 'successionRoute', is: ['bir mirasçı'] }],
    },
    {
      key: 'toSeveralHeirs',
      title: 'Arazinin birden fazla mirasçıya devri',
      text:
        'Mirasçılar, 5403 sayılı Toprak Koruma ve Arazi Kullanımı Kanunu’nun 8/C maddesi uyarınca arazinin ' +
        'mülkiyetini devir tablosunda adları yazılı mirasçılara devretmeyi oybirliğiyle kararlaştırmıştır. ' +
        'Mirasçılar, devralanlardan her birine düşen arazinin, bulunduğu ilçe için belirlenen yeter ' +
        'gelirli tarımsal arazi büyüklüğünü karşıladığını beyan eder.',
      when: [{ key: 'successionRoute', is: ['birden fazla mirasçı'] }],
      note:
        'Yeter gelirli büyüklük ilçeye ve arazinin türüne göre değişir; il veya ilçe tarım müdürlüğünden ' +
        'doğrulayın (5403 md. 8/A).',
    },
    {
      key: 'toFamilyPartnership',
      title: 'Arazinin aile malları ortaklığına devri',
      text:
        'Mirasçılar, 5403 sayılı Toprak Koruma ve Arazi Kullanımı Kanunu’nun 8/C maddesi uyarınca arazinin ' +
        'tamamını, hepsinin katılacağı bir aile malları ortaklığına devretmeyi kararlaştırmıştır. Her ' +
        'mirasçı, ortaklık sözleşmesini en geç {{handoverDate}} tarihinde resmî şekilde yapmayı taahhüt ' +
        'eder ve arazinin bu ortaklığın malı olarak tapu siciline tesciline rıza gösterir.',
      when: [{ key: 'successionRoute', is: ['aile malları ortaklığı'] }],
      conveysLand: true,
      note:
        'Bu belge ortaklığı kurmaz; ortaklık sözleşmesi resmî şekilde yapılır ve bütün ortaklarca ' +
        'imzalanır (TMK 374).',
    },
    {
      key: 'toCompany',
      title: 'Arazinin limited şirkete devri',
      text:
        'Mirasçılar, 5403 sayılı Toprak Koruma ve Arazi Kullanımı Kanunu’nun 8/C maddesi uyarınca arazinin ' +
        'tamamını, hepsinin miras payı oranında ortak olacağı bir limited şirkete devretmeyi kararlaştırmıştır. ' +
        'Her mirasçı, şirket sözleşmesini imzalayıp şirketi en geç {{handoverDate}} tarihinde ticaret siciline ' +
        'tescil ettirmeyi taahhüt eder ve arazinin bu şirket adına tapu siciline tesciline rıza gösterir.',
      when: [{ key: 'successionRoute', is: ['limited şirket'] }],
      conveysLand: true,
      note:
        'Henüz kurulmamış şirket bu belgenin tarafı değildir; şirket adına tescil için tapuda ayrıca işlem ' +
        'gerekebilir.',
    },
    {
      key: 'toThirdPerson',
      title: 'Arazinin üçüncü kişiye devri',
      text:
        'Mirasçılar, 5403 sayılı Toprak Koruma ve Arazi Kullanımı Kanunu’nun 8/C maddesi uyarınca arazinin ' +
        'mülkiyetini, devir tablosunda adı yazılı üçüncü kişiye bedel karşılığında devretmeyi oybirliğiyle ' +
        'kararlaştırmıştır. Bu kişi belgeyi devralan sıfatıyla imzalar.',
      when: [{ key: 'successionRoute', is: ['üçüncü kişi'] }],
      note: 'Devralacak kişiyi, belgeyi imzalayıp tescil isteyebilmesi için dosyaya taraf olarak ekleyin.',
    },
    {
      key: 'allocation',
      title: 'Devir tablosu ve tescile rıza',
      text:
        'Mirasçıların her biri, aşağıdaki {{lots|parselin|parsellerden her birinin}}, yeni malik olarak ' +
        'gösterilen kişiye devrini ve gereken intikal işlemiyle birlikte onun adına tapu siciline ' +
        'tescilini kabul eder:\n' +
        '{{lots}}\n' +
        'Yeni malik olarak gösterilen {{lots|kişi|her kişi}}, kendi satırındaki parselin tam mülkiyetini ' +
        'devralmayı kabul eder.',
      when: [passesToParties],
      conveysLand: true,
    },
    {
      key: 'payments',
      title: 'Mirasçılara ödenecek arazi bedeli',
      text:
        'Aşağıda borçlu olarak gösterilen {{heirPayments|devralan|her devralan}}, kendi satırındaki tutarı ' +
        'o satırdaki mirasçıya, bu mirasçının arazideki payının karşılığı olarak, ' +
        '{{farmlandSuccessionTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{heirPayments}}',
      when: [passesToParties],
      pay: { debt: 'tarım arazisindeki miras payı bedeli', amounts: ['heirPayments'] },
    },
    {
      key: 'laterGain',
      title: 'Tarım dışı kullanımdan doğacak değer artışı',
      text:
        'Arazinin devirden sonra tarım dışı kullanım sebebiyle değerinin artması hâlinde 5403 sayılı ' +
        'Kanun’un 8/C maddesinin diğer mirasçılara tanıdığı hak saklıdır.',
      when: [{ key: 'successionRoute', is: ['bir mirasçı', 'birden fazla mirasçı'] }],
      note:
        'Yeter gelirli arazinin devrinden sonraki yirmi yıl içinde doğan böyle bir artış, diğer ' +
        'mirasçılara payları oranında ödenir.',
    },
    {
      key: 'permission',
      title: 'Bakanlık izni ve arazinin teslimi',
      text:
        'Devir için 5403 sayılı Kanun’un 8/B maddesi uyarınca Tarım ve Orman Bakanlığından alınan ve ' +
        'örneği bu belgeye eklenen izin şudur: {{approvals}}.\n' +
        'Her mirasçı, arazinin başkasına devredilen kısmından elinde bulunan yerleri en geç ' +
        '{{handoverDate}} tarihinde boşaltarak devralana teslim etmeyi kabul ve taahhüt eder.',
    },
  ],
};
