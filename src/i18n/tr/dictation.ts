export const dictation = {
  start: '{{label}}: dikte et',
  stop: 'Dikteyi durdur',
  listening: { device: 'Dinleniyor…', online: 'Dinleniyor… (çevrimiçi)' },
  openSettings: 'Ayarları aç',
  ended: {
    leftScreen: 'Ekrandan ayrıldığınız için dikte durdu. Duyulanlar korundu.',
    leftApp: 'Uygulamadan ayrıldığınız için dikte durdu. Duyulanlar korundu.',
    interrupted: 'Bir arama veya başka bir uygulama mikrofonu aldığı için dikte durdu. Duyulanlar korundu.',
    refused: 'Dikte için gereken izin verilmedi.',
    offline: 'İnternet bağlantısı olmadığı için çevrimiçi dikte durdu. Duyulanlar korundu.',
    unavailable: 'Telefonun Türkçe konuşma tanıması kullanılamıyor. Telefonun ayarlarından dikteyi açın.',
    failed: 'Dikte beklenmedik biçimde durdu. Duyulanlar korundu; sürdürmek için mikrofona dokunun.',
  },
  missingTurkish: {
    title: 'Telefonda Türkçe dikte yok',
    downloadable:
      'Türkçe dil paketi bu telefonda yüklü değil. Paketi indirirseniz söyledikleriniz telefondan çıkmadan yazıya dökülür.',
    unsupported: 'Bu telefon, Türkçe konuşmayı sesi dışarı göndermeden yazıya dökemiyor.',
    warning:
      'Çevrimiçi diktede sesiniz, telefonun konuşma tanıma hizmetine (Apple, Google veya üretici) gönderilir. Gizli kalması gereken bilgileri söylemeyin.',
    revocable: 'Onayınızı Ayarlar’dan geri alabilirsiniz.',
    agree: 'Çevrimiçi dikteye izin ver',
  },
  download: {
    start: 'Türkçe paketini indir',
    requested: 'Türkçe paketi istendi. İndirme bitince mikrofona yeniden dokunun.',
    done: 'Türkçe paketi indirildi. Dikte için mikrofona dokunun.',
    failed: 'Türkçe paketi indirilemedi. İnternet bağlantınızı kontrol edip yeniden deneyin.',
  },
  setting: {
    title: 'Çevrimiçi dikte',
    subtitle: 'Telefonda Türkçe yoksa sesiniz telefonun tanıma hizmetine gönderilir',
    revoked: 'Çevrimiçi dikte kapatıldı.',
  },
} as const;
