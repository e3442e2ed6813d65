export const subscription = {
  name: 'Mutabık Pro',
  stores: { appStore: 'App Store', googlePlay: 'Google Play' },
  restore: 'Satın alımları geri yükle',
  plans: {
    yearly: { name: 'Yıllık', renewal: 'Her yıl yenilenir', charge: 'Yılda {{price}} · otomatik yenilenir' },
    monthly: { name: 'Aylık', renewal: 'Her ay yenilenir', charge: 'Ayda {{price}} · otomatik yenilenir' },
  },
  paywall: {
    promise: 'Taraflar masadan kalkmadan belge hazır.',
    benefits: {
      documents: 'Sınırsız tutanak ve anlaşma belgesi',
      clauses: 'Yedi uyuşmazlık türüne hazır maddeler',
      formats: 'UYAP için UDF, imza için PDF',
    },
    plans: 'Abonelik planı',
    loading: 'Fiyatlar mağazadan alınıyor…',
    unverified:
      'Aboneliğinizin yenilendiği doğrulanamadı. Yenilendiyse internete bağlanıp yeniden denemeniz yeterli.',
    free: 'Dosyalar, takvim ve ücret hesabı ücretsizdir. Oluşturduğunuz belgeler abonelik bitse de sizde kalır.',
    renewalTerms:
      'Ücret, onayınızla {{store}} hesabınızdan alınır. Dönem bitmeden en az 24 saat önce iptal etmezseniz abonelik aynı süreyle yenilenir. {{store}} abonelik sayfanızdan dilediğiniz zaman iptal edebilirsiniz.',
    buy: 'Abone ol',
  },
  outcome: {
    subscribed: 'Mutabık Pro aboneliğiniz etkin.',
    pending: 'Ödemeniz onay bekliyor. Onaylanınca aboneliğiniz kendiliğinden başlar.',
    refused: 'Mağaza satın almayı onaylamadı. Ödeme yönteminizi kontrol edip yeniden deneyin.',
    notActive:
      'Aboneliğiniz mağazada kayıtlı, ancak etkin görünmüyor. Mağazadaki abonelik sayfanızı kontrol edin.',
    nothingToRestore:
      'Bu mağaza hesabında etkin abonelik bulunamadı. Başka bir hesapla aldıysanız o hesaba geçin.',
    unreachable: 'Mağazaya ulaşılamadı. Bağlantınızı ve mağaza hesabınızı kontrol edip yeniden deneyin.',
  },
  settings: {
    title: 'Abonelik',
    manage: 'Aboneliği yönet',
    manageHint: '{{store}} abonelik sayfanızı açar',
    badges: { active: 'Etkin', grace: 'Ek süre' },
    none: 'Aboneliğiniz yok. Yeni belge oluşturmak için abone olun.',
    ended: 'Aboneliğiniz sona erdi. Oluşturduğunuz belgeler sizde kalır.',
    active: {
      appStore: '{{plan}} plan\nDönem sonu {{day}}',
      googlePlay: '{{plan}} plan\nTahminî dönem sonu {{day}}',
    },
    grace: 'Yenileme doğrulanamadı. Ek sürenin sonu: {{day}} {{time}}',
    unverified: '{{day}} tarihli yenileme doğrulanamadı. İnternete bağlanın.',
  },
} as const;
