import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';

export const familyHome: SubTopic = {
  key: 'familyHome',
  name: 'Konutun kullanımı, boşaltılması veya devri',
  shortName: 'Konut',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['konutun kullanımı, boşaltılması veya devri'],
  claimByOption: {
    key: 'homeOutcome',
    claims: {
      kullanım: 'konutun kullanımı',
      boşaltma: 'konutun boşaltılması',
      devir: 'konutun devri',
      'oturma hakkı': 'konut üzerinde oturma hakkı kurulması',
    },
  },
  articles: 'TMK 194, 226, 240, 823; 6325 md. 17/B; TBK 196; İİK 26',
  conflicts: ['brokenEngagement'],
  placeholders: {
    home: { kind: 'parcel', label: 'Aile konutunun tapu kaydı' },
    homeOutcome: {
      kind: 'choice',
      label: 'Aile konutunun akıbeti',
      options: ['kullanım', 'boşaltma', 'devir', 'oturma hakkı'],
    },
    homeOwner: { kind: 'party', label: 'Konutun maliki' },
    homeOccupier: { kind: 'party', label: 'Konutta oturan' },
    homeRecipient: { kind: 'party', label: 'Konutu veya oturma hakkını alan' },
    homeCostBearer: { kind: 'party', label: 'Konutun giderlerini ödeyen' },
    homeNoteHolder: { kind: 'party', label: 'Lehine aile konutu şerhi konulan' },
    homeVacateDate: { kind: 'date', label: 'Konutun boşaltılacağı tarih' },
    homeAmount: { kind: 'money', label: 'Konut için ödenecek bedel' },
  },
  clauses: [
    {
      key: 'home',
      title: 'Konut',
      asks: ['homeOutcome'],
      text:
        '{{homeOwner.titled}}, {{home}} konutun {{homeOwner|malikidir|malikleridir}}. Bu belgenin ' +
        'tarihinde konutta {{homeOccupier.titled}} oturmaktadır.',
    },
    {
      key: 'use',
      title: 'Konutun kullanımı',
      when: [{ key: 'homeOutcome', is: ['kullanım'] }],
      text:
        '{{homeOccupier.titled}}, {{homeVacateDate}} tarihine kadar konutta oturmayı sürdürebilir; konutu ' +
        'kiraya veremez ve başkasına bırakamaz. {{homeOwner.titled}}, o tarihe kadar bu kullanımı ' +
        'engellememeyi kabul ve taahhüt eder.',
      note:
        'Tapuya tescil edilmeyen kullanım, konutu sonradan edineni bağlamaz; bunun için oturma hakkı ' +
        'kurulur.',
    },
    {
      key: 'vacate',
      title: 'Konutun boşaltılması',
      when: [{ key: 'homeOutcome', is: ['kullanım', 'boşaltma'] }],
      text:
        '{{homeOccupier.titled}}, konutu en geç {{homeVacateDate}} tarihinde boşaltmayı ve anahtarlarıyla ' +
        'birlikte {{homeOwner|malike|maliklere}} ({{homeOwner}}) teslim etmeyi kayıtsız şartsız kabul ve taahhüt ' +
        'eder.',
    },
    {
      key: 'costs',
      title: 'Konutun giderleri',
      when: [{ key: 'homeOutcome', is: ['kullanım', 'boşaltma'] }],
      text:
        '{{homeCostBearer.titled}}, konut boşaltılıncaya kadar işleyecek aidatı, elektrik, su ve ısınma ' +
        'giderlerini ve varsa konut kredisi taksitlerini vadesinde ödemeyi kabul ve taahhüt eder.',
      note:
        'Kredi taksitlerinin üstlenilmesi, banka kabul etmedikçe kredi borçlusunu borçtan kurtarmaz (TBK ' +
        '196).',
    },
    {
      key: 'transfer',
      title: 'Konutun devri',
      when: [{ key: 'homeOutcome', is: ['devir'] }],
      conveysLand: true,
      text:
        '{{homeOwner.titled}}, tapu kaydı bu belgede yazılı konutun mülkiyetini {{homeRecipient.dative}} ' +
        '{{homeRecipient|devretmeyi|eşit paylarla devretmeyi}} kabul ve taahhüt eder; konutun {{homeRecipient}} ' +
        'adına tesciline rıza gösterir. {{homeRecipient.titled}}, devri kabul eder ve en geç ' +
        '{{registrationDate}} tarihine kadar tescil için tapu müdürlüğüne başvurmayı üstlenir.',
      note:
        'Devir, konut üzerindeki ipoteği kaldırmaz. Krediyi devralan üstlense de banka kabul etmedikçe ' +
        'kredi borçlusu borçtan kurtulmaz (TBK 196).',
    },
    {
      key: 'residenceRight',
      title: 'Oturma hakkı',
      when: [{ key: 'homeOutcome', is: ['oturma hakkı'] }],
      conveysLand: true,
      text:
        '{{homeOwner.titled}}, tapu kaydı bu belgede yazılı konutun tamamı üzerinde ' +
        '{{homeRecipient.titled}} lehine [[{{homeVacateDate}} tarihine kadar sürecek bir ]]oturma hakkı ' +
        'kurulmasını kabul eder ve bu hakkın tesciline rıza gösterir. Oturma hakkı başkasına devredilemez, ' +
        'sahibinin ölümüyle sona erer ve mirasçılara geçmez. {{homeRecipient|Hak sahibi|Hak sahipleri}}, ' +
        'en geç {{registrationDate}} tarihine kadar tescil için tapu müdürlüğüne başvurmayı üstlenir.',
      note: 'Boşaltma tarihi boş bırakılırsa oturma hakkı ömür boyu sürer (TMK 797, 823).',
    },
    {
      key: 'handover',
      title: 'Konutun yeni hak sahibine teslimi',
      optional: true,
      when: [{ key: 'homeOutcome', is: ['devir', 'oturma hakkı'] }],
      text:
        '{{homeOwner.titled}}, konutu en geç {{handoverDate}} tarihinde boşaltmayı ve bütün anahtarlarıyla ' +
        '{{homeRecipient.dative}} teslim etmeyi kayıtsız şartsız kabul ve taahhüt eder.',
    },
    {
      key: 'payment',
      title: 'Konut için ödenecek bedel',
      optional: true,
      pay: { debt: 'konutun devir veya kullanım bedeli', amounts: ['homeAmount'], payee: 'homeOwner' },
      text:
        '{{familyHomePayer.titled}}, konuta ilişkin bu düzenlemenin karşılığı olarak toplam {{homeAmount}} ' +
        'tutarını {{familyHomePayee.dative}} {{familyHomeTerms}} ödemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'noteLifted',
      title: 'Aile konutu şerhinin kaldırılması',
      optional: true,
      text:
        '{{homeNoteHolder.titled}}, konutun tapu kaydına kendi lehine konulmuş aile konutu şerhinin ' +
        'terkinine açıkça rıza gösterir ve en geç {{registrationDate}} tarihine kadar tapu müdürlüğünden ' +
        'terkini istemeyi kabul ve taahhüt eder.',
    },
  ],
};
