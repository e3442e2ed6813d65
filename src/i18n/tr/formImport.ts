export const formImport = {
  title: 'Başvuru formundan aktar',
  short: 'Formdan aktar',
  hint: 'Taraflar ve vekilleri formdan okunur',
  source: {
    title: 'Dosyayı formdan açın',
    text: 'Büronun başvuru formunu seçin; dosya, taraflar ve vekilleri formdan okunsun. Kaydetmeden önce hepsini görürsünüz.',
    pick: 'UDF dosyası seç',
    paste: 'Kopyalanan metni yapıştır',
    pdfHint: 'Form PDF ise açıp metninin tamamını kopyalayın.',
  },
  refusal: {
    nothingCopied:
      'Yapıştırılacak metin yok. Formun metnini kopyalayın; telefon sorarsa yapıştırmaya izin verin.',
    notAForm:
      'Bu bir arabuluculuk başvuru formu değil; hiçbir şey kaydedilmedi. Formun kendisini seçin veya metninin tamamını kopyalayın.',
    tooLong: 'Bu metin bir başvuru formu için çok uzun; hiçbir şey kaydedilmedi. Yalnızca formu aktarın.',
  },
  review: {
    title: 'Formu gözden geçirin',
    partiesRead: '{{number}} taraf okundu',
    save: 'Dosyayı oluştur',
    notSaved: 'Dosya oluşturulmadı. {{reason}}',
    partyAtFault: 'Kırmızıyla işaretli tarafı düzeltin.',
    toLookAt: 'Aşağıda {{things}} var.',
    unreadCount: 'okunamayan {{number}} satır',
    remarkedCount: 'uyarılı {{number}} taraf',
    missing: 'Formda olmayanlar',
    matter: 'Uyuşmazlık',
    typeProposed: 'Öneridir; formda “{{words}}” yazıyor.',
    typeAsWritten: 'Formda “{{words}}” yazıyor.',
    applicantCapacity: 'Başvurucunun sıfatı',
    applicantCapacityHint: 'Karşı tarafın sıfatı buna göre yazılır.',
    application: 'Başvuru',
    unread: 'Okunamayan satırlar',
    unreadHint: 'Bunlar dosyaya alınmaz. Gereken bilgiyi ilgili alana yazın.',
    moreLines: '{{number}} satır daha',
  },
  party: {
    sideMissing: 'Başvurucu veya karşı taraf eksik. Dosyayı oluşturduktan sonra ekleyebilirsiniz.',
    unnamed: 'Adı okunamadı',
    clerksNote: 'Büronun notu: {{note}}',
    idProblem: {
      checkDigit: 'Kimlik veya vergi numarasının kontrol hanesi tutmuyor.',
      shape: 'Kimlik veya vergi numarası eksik ya da fazla haneli.',
    },
  },
  twin: {
    sameApplication: 'Bu başvurunun dosyası zaten açılmış: {{fileNo}}.',
    sameNumber: '{{fileNo}} numaralı bir dosyanız zaten var. Başka büronunsa iki dosyaya da bürosunu yazın.',
    open: 'Kayıtlı dosyayı aç',
  },
  leave: {
    title: 'Aktarım bırakılsın mı?',
    text: 'Dosya henüz oluşturulmadı. Burada yazdıklarınız silinir.',
    confirm: 'Aktarımı bırak',
  },
} as const;
