import type { Policy } from './policy';

// Neither store is named: Apple refuses an app that mentions the other.
export const termsOfUse: Policy = {
  title: 'Kullanım koşulları',
  revisedOn: '2027-01-07',
  sections: [
    {
      heading: 'Kapsam',
      paragraphs: [
        'Mutabık; arabulucuların dosya, süre ve oturumlarını izlemesine, ücret hesaplamasına ve belge hazırlamasına yardımcı olan bir uygulamadır. Bu koşullar, sizinle uygulamanın mağaza sayfasında adı geçen yayıncı arasında geçerlidir. Mağazanın kendi lisans ve satış koşulları da ayrıca uygulanır.',
        'Mutabık resmî bir uygulama değildir; Adalet Bakanlığı ile bir bağı yoktur. UYAP’a bağlanmaz, sizin adınıza belge imzalamaz ve göndermez.',
      ],
    },
    {
      heading: 'Ücretsiz ve ücretli özellikler',
      paragraphs: [
        'Abonelik yalnızca yeni bir belgeye başlamak ve bir taslaktan belge oluşturmak için gerekir. Dosyalar, takvim, hatırlatmalar, ücret hesabı ve yedekleme ücretsizdir.',
        'Oluşturduğunuz belgeleri aboneliğiniz bittikten sonra da görüntüleyebilir, paylaşabilir ve yazdırabilir, düzenlenmiş sürümlerini içe aktarabilirsiniz.',
      ],
    },
    {
      heading: 'Abonelik ve yenileme',
      paragraphs: [
        'Mutabık Pro, aylık veya yıllık olarak telefonunuzun uygulama mağazasından satın alınır. Geçerli fiyat, satın alırken mağazanın gösterdiği fiyattır ve onayınızla mağaza hesabınızdan tahsil edilir.',
        'Dönem bitmeden en az 24 saat önce iptal etmezseniz abonelik aynı süreyle kendiliğinden yenilenir. Fiyat değişikliği, uygulanmadan önce mağaza tarafından bildirilir.',
        'Abonelik, satın aldığınız mağaza hesabına bağlıdır. Aynı hesabı kullanan başka bir telefonda “Satın alımları geri yükle” ile açılır; başka bir mağazaya taşınmaz.',
        'Mağazaya ulaşılamadığında aboneliğiniz, bilinen son dönemin bitiminden üç gün sonrasına kadar geçerli sayılır.',
      ],
    },
    {
      heading: 'İptal ve iade',
      paragraphs: [
        'Aboneliği, Ayarlar’daki “Aboneliği yönet” ile açılan mağaza sayfasından dilediğiniz zaman iptal edebilirsiniz. İptal, ödediğiniz dönemin sonunda geçerli olur. Uygulamayı silmek aboneliği iptal etmez.',
        'İade istekleri mağazaya iletilir. Kanundan doğan haklarınız saklıdır.',
      ],
    },
    {
      heading: 'Belgeler, süreler ve hesaplar',
      paragraphs: [
        'Şablonlar, uyarılar, süreler ve ücret hesapları çalışmanıza yardım içindir; hukuki görüş değildir. Girdiğiniz bilgilere ve kullandığınız sürümdeki mevzuat ile tarifeye dayanır; sonraki değişiklikleri içermeyebilir.',
        'Her belgeyi imzadan önce okumak, tarih ve tutarlarını doğrulamak ve somut uyuşmazlığa uygunluğunu değerlendirmek size aittir.',
        'Telefonunuz bildirimleri geciktirebilir veya göstermeyebilir. Süre takibinde yalnızca hatırlatmalara güvenmeyin.',
      ],
    },
    {
      heading: 'Kayıtlarınız',
      paragraphs: [
        'Girdiğiniz bilgiler ve oluşturduğunuz belgeler üzerinde yayıncının hiçbir hakkı yoktur.',
        'Kayıtlarınız telefonunuzda durur. Yedek almadıysanız ve eşitleme kapalıysa, telefon kaybolduğunda veya uygulama silindiğinde yayıncı bunları geri getiremez. Kaybolan kurtarma kodu da yeniden verilemez.',
      ],
    },
    {
      heading: 'Değişiklikler ve iletişim',
      paragraphs: [
        'Bu metin, uygulamanın yeni bir sürümüyle değişebilir; güncel hâli Ayarlar’dadır. Yayıncıya, uygulamanın mağaza sayfasındaki iletişim bilgilerinden ulaşabilirsiniz.',
      ],
    },
  ],
};
