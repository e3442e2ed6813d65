import type { DisputeType } from '../../domain/caseFile';
import type { Trap } from './trap';

/** A trap that turns on facts that the app cannot know. */
export interface DraftingNote extends Trap {
  /** The origin keys of the clauses that it stands beside. */
  beside: readonly string[];
  onlyInType?: DisputeType;
  /** The file has at least one of these sub-topics. */
  onlyWith?: readonly string[];
}

/** Stands beside any clause with a sum that is not in lira. */
export const FOREIGN_CURRENCY: Trap = {
  id: 'C12',
  article: '1567 md. 1; TBK md. 99, 344/4; İİK md. 58',
  rule:
    'Türkiye’de yerleşik kişiler arasında kiranın, ücretin ve bazı bedellerin dövizle kararlaştırılmasının ' +
    'yasağa girmesi riski vardır; 32 sayılı Karar ile 2008-32/34 sayılı Tebliğe bakın. Hangi günün kurunun ' +
    'uygulanacağını da maddeye yazın.',
};

export const DRAFTING_NOTES: readonly DraftingNote[] = [
  {
    id: 'C02',
    article: '6325 md. 1/2; TMK md. 166, 182, 184, 282, 336',
    beside: ['familyRelationship.limits'],
    rule:
      'Boşanma, velayet, çocukla kişisel ilişki, soybağı ve ergin olmayan çocuğun nafakası tarafların ' +
      'tasarrufunda değildir. Anlaşmaya bu konularda hüküm eklemeyin.',
  },
  {
    id: 'C02',
    article: '6325 md. 1/2; TMK md. 176, 331',
    beside: [
      'spousalMaintenance.monthly',
      'spousalMaintenance.capital',
      'spousalMaintenance.ending',
      'relativeSupport.monthly',
    ],
    rule:
      'İleride işleyecek nafakayı değiştiren veya kaldıran hükmün, tarafların tasarrufunda görülmemesi ve şerh ' +
      'alamaması riski vardır.',
  },
  {
    id: 'C05',
    article: '6325 md. 18/3',
    beside: ['eviction.vacate', 'farmLease.vacate', 'familyHome.vacate', 'privateSale.sale'],
    rule:
      'Koşula bağlanan veya taahhüt içermeyen hükmün, şerh alınsa da ilam gibi icra edilememesi riski vardır. ' +
      'Maddeye koşul eklemeyin; takvim günü yazın.',
  },
  {
    id: 'C05',
    article: '6325 md. 18/3',
    beside: [
      'paymentDefault.acceleration',
      'paymentDefault.penalty',
      'reinstatement.compensation',
      'holidayContract.substitute',
    ],
    rule:
      'Bu borç bir koşulun gerçekleşmesine bağlıdır. Şerh alınsa da ilam gibi icra edilememesi ve ayrıca ' +
      'istenmesinin gerekmesi riski vardır; tarafları bilgilendirin.',
  },
  {
    id: 'C05',
    article: '6325 md. 18/3',
    beside: ['rentDetermination.nextIncrease', 'spousalMaintenance.increase', 'relativeSupport.increase'],
    rule: 'Endekse bağlanan artışın tutarı belgede yazmadığından, ilam gibi icra edilememesi riski vardır.',
  },
  {
    id: 'C07',
    article: 'HMK md. 74; 7036 md. 3/18; 6325 md. 15/8; TMK md. 345, 426, 462; KMK md. 38',
    beside: ['closing.copies'],
    rule:
      'Yetkisiz kişinin imzası tarafı bağlamaz. Vekâletnamede arabuluculuk, sulh, ibra, feragat ve haczi ' +
      'kaldırma için açık yetki arayın. İşverenin çalışanı yazılı yetkiyle, idare komisyonuyla, vasi mahkeme ' +
      'izniyle imzalar; velisiyle menfaati çatışan küçüğe kayyım gerekir.',
  },
  {
    id: 'C09',
    article: 'KTK md. 20',
    beside: [
      'defectiveVehicle.notaryTransfer',
      'movablesPartition.vehicleTransfer',
      'propertyRegime.vehicleInLieu',
    ],
    rule: 'Tescilli araç ancak noterde devredilir; bu belge aracın mülkiyetini geçirmez.',
  },
  {
    id: 'C09',
    article: 'TTK md. 595',
    beside: ['partnerExit.limitedForm'],
    rule:
      'Limited şirket payının devri de devir taahhüdü de yazılı yapılır ve imzalar noterce onaylanır; bu belge o ' +
      'şeklin yerini tutmaz.',
  },
  {
    id: 'C09',
    article: 'TMK md. 205',
    beside: ['propertyRegime.regime'],
    rule: 'Eşler bu belgeyle başka bir mal rejimine geçemez; mal rejimi sözleşmesi noterde yapılır.',
  },
  {
    id: 'C09',
    article: 'TMK md. 698/2',
    beside: ['useArrangement.noPartition'],
    rule: 'Taşınmazda paylı mülkiyetin devamına ilişkin sözleşme resmî şekle bağlıdır; bu belge o şeklin yerini tutmaz.',
  },
  {
    id: 'C09',
    article: '3194 md. 16',
    beside: ['partitionInKind.allocation', 'boundaryPassage.easement', 'boundaryPassage.transfer'],
    rule:
      'Bu belge, ifraz ve irtifak hakkı kurulması için gereken belediye encümeni veya il idare kurulu onayının ' +
      'yerini tutmaz.',
  },
  {
    id: 'C09',
    article: 'KMK md. 19, 28, 44, 45',
    beside: ['condoCommonAreas.ownersConsent'],
    rule:
      'Ortak yerde inşaat, onarım ve tesis ile yönetim planı değişikliği için kat maliklerinin beşte dördü; kat ' +
      'ilavesi ve temliki tasarruflar için tamamı gerekir. Bu belge o çoğunluğun yerini tutmaz.',
  },
  {
    id: 'C10',
    article: 'TBK md. 120, 121; 3095 md. 3; TTK md. 8; TKHK md. 4/7',
    beside: ['paymentDefault.agreedInterest'],
    rule:
      'Kararlaştırılan temerrüt faizi kanuni oranın iki katını aşamaz; ticari işlerde oran serbesttir. Faize ' +
      'faiz yürütülemez. Kanuni oran değiştiği için güncelini kontrol edin.',
  },
  {
    id: 'C10',
    article: 'TBK md. 88; 3095 md. 3; TTK md. 8; TKHK md. 4/7',
    beside: ['commercialLoan.payment', 'consumerCredit.payment'],
    rule:
      'Yapılandırma faizi kanuni oranın bir buçuk katını aşamaz; ticari işlerde oran serbesttir. Kanuni oran ' +
      'değiştiği için güncelini kontrol edin.',
  },
  {
    id: 'C11',
    article: 'TMK md. 873, 949',
    beside: ['security.mortgage', 'security.pledge'],
    rule: 'Borç ödenmezse rehinli malın alacaklıya geçeceğine ilişkin hüküm geçersizdir; böyle bir kayıt eklemeyin.',
  },
  {
    id: 'C21',
    article: '5510 md. 21, 80, 86, 92; 7036 md. 4',
    onlyInType: 'labour',
    beside: [
      'employment.relationship',
      'employment.deceasedEmployee',
      'mutualTermination.lastDay',
      'workAccident.otherPayments',
      'release.release',
    ],
    rule:
      'Sigortalılık süresi, prime esas kazanç ve primler üzerinde anlaşılamaz, bunlardan vazgeçilemez. SGK’ye ' +
      'bildirilmemiş çalışma mahkeme kararıyla ispatlanır.',
  },
  {
    id: 'C22',
    article: 'TBK md. 28, 30',
    beside: ['release.release', 'workAccident.payment', 'mutualTermination.payment'],
    rule:
      'Zor durumdan veya deneyimsizlikten yararlanılarak yapılan, edimleri açıkça oransız anlaşma iptal ' +
      'edilebilir. Gerçek bir görüşme yapılmadan imzalanan belgenin anlaşma belgesi sayılmaması riski de vardır.',
  },
  {
    id: 'C22',
    article: 'TBK md. 28; KTK md. 111',
    beside: ['insuranceClaim.payment', 'consumerInsurance.payment'],
    rule:
      'Edimleri açıkça oransız anlaşma aşırı yararlanma nedeniyle; trafik kazasında tazminatı açıkça yetersiz ' +
      'olan anlaşma ise iki yıl içinde iptal edilebilir.',
  },
  {
    id: 'C23',
    article: 'TTK md. 1530/5, 1530/6, 1530/8',
    onlyWith: ['invoiceAccount', 'producePayment'],
    beside: ['instalments.plan', 'paymentDefault.default'],
    rule:
      'İşletmeler arasındaki tedarikte gecikme faizini kaldıran hüküm ile büyük işletmenin KOBİ’ye veya tarım ' +
      'üreticisine borcunu takside bağlayan hüküm geçersizdir. Bu kuralın vadesi geçmiş borç için yapılan ' +
      'anlaşmaya da uygulanması riski vardır.',
  },
];
