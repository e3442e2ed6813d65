import type { Policy } from './policy';

// Whatever gives data a new way off the phone must be added here.
export const privacyNotice: Policy = {
  title: 'Gizlilik bildirimi',
  revisedOn: '2027-01-07',
  sections: [
    {
      heading: 'Kısaca',
      paragraphs: [
        'Kayıtlarınız telefonunuzda durur; uygulamanın yayıncısı bunları okuyamaz. Mutabık’ta hesap, reklam ve kullanım izleme aracı yoktur.',
      ],
    },
    {
      heading: 'Telefonunuzda saklananlar',
      paragraphs: [
        'Dosyalarınız, tarafların ve vekillerin bilgileri, oturumlar, belgeler, ücret hesapları, kendi bilgileriniz ve ayarlarınız uygulamanın telefondaki özel alanında saklanır. Belgeler ve madde önerileri telefonda hazırlanır.',
        'Telefonunuzun kendi yedekleme veya yeni telefona aktarma özelliği, ayarlarınıza göre bu kayıtları da kopyalayabilir.',
      ],
    },
    {
      heading: 'Paylaştıklarınız',
      paragraphs: [
        'Paylaştığınız, yazdırdığınız veya bir iletiye aktardığınız içerik, seçtiğiniz uygulamaya ya da yazıcıya şifrelenmeden verilir. Yedek dosyası ise şifrelidir ve yalnızca kurtarma kodunuzla açılır.',
      ],
    },
    {
      heading: 'Şifreli eşitleme',
      paragraphs: [
        'Eşitleme, siz açmadıkça kapalıdır. Açarsanız her kayıt telefonda şifrelenir ve eşitleme sunucusunda şifreli olarak saklanır. Kurtarma kodunuz sunucuya gönderilmez.',
        'Sunucu; kayıtların türünü, boyutunu ve değişme zamanını, size ayrılan alanın erişim anahtarını, IP adresinizi ve bağlanma zamanlarınızı görür. Adları, dosya numaralarını, tutarları ve belgeleri göremez.',
      ],
    },
    {
      heading: 'Dikte',
      paragraphs: [
        'Mikrofon yalnızca siz dikteyi başlattığınızda açılır; Mutabık ses kaydı saklamaz. Konuşma telefonda yazıya dökülür.',
        'Telefonunuz bunu Türkçe için yapamıyorsa sesiniz, ancak açıkça izin verirseniz telefonun çevrimiçi konuşma tanıma hizmetine gönderilir. Bu hizmet yurt dışında olabilir. İzni Ayarlar’dan geri alabilirsiniz. Klavyedeki mikrofon tuşu ise klavyenizin kendi koşullarına tabidir.',
      ],
    },
    {
      heading: 'Bildirimler ve uygulama kilidi',
      paragraphs: [
        'Hatırlatmalar telefonda kurulur. Dosya numarasını, tarihi ve saati gösterir; taraf adı içermez.',
        'Uygulama kilidinde yüzünüzü, parmak izinizi veya parolanızı telefonunuz doğrular. Mutabık yalnızca sonucu öğrenir.',
      ],
    },
    {
      heading: 'Abonelik',
      paragraphs: [
        'Mutabık, fiyatları ve aboneliğinizin durumunu telefonunuzun uygulama mağazasına sorar; mağazaya hiçbir kaydınızı göndermez. Ödemeyi mağaza kendi gizlilik koşullarıyla alır ve yayıncıya satış raporu verir. Kart bilgileriniz uygulamaya da yayıncıya da ulaşmaz.',
      ],
    },
    {
      heading: 'Saklama ve silme',
      paragraphs: [
        'Kayıtlar siz silene kadar saklanır. Sildiğiniz dosya 30 gün çöp kutusunda bekler, ardından kalıcı olarak silinir; dilerseniz hemen de silebilirsiniz. Uygulamayı kaldırmak telefondaki dosyalarınızı siler.',
        'Sunucudaki şifreli kopya uygulama kaldırılınca silinmez; eşitlemeyi kapatırken silmeyi seçebilirsiniz. Paylaştığınız belgeler ve yedekler, gönderdiğiniz yerde kalır.',
      ],
    },
    {
      heading: 'Kişisel veriler ve iletişim',
      paragraphs: [
        'Taraflara ait hangi bilgilerin girileceğine siz karar verirsiniz. Bu bilgiler için 6698 sayılı Kişisel Verilerin Korunması Kanunu’ndan ve arabuluculuğun gizliliğinden doğan yükümlülükleriniz sürer.',
        'Sorularınız ve aynı Kanun’un 11. maddesindeki haklarınız için yayıncıya, uygulamanın mağaza sayfasındaki iletişim bilgilerinden ulaşabilirsiniz.',
      ],
    },
  ],
};
