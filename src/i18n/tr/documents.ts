export const documents = {
  one: 'Belge',
  title: 'Belgeler',
  createFirst: 'İlk belgeyi hazırlayın',
  createFirstHint: 'Dosyadaki bilgiler kendiliğinden yazılır',
  next: 'Sırada: {{name}}',
  toFile: 'Dosyaya dön',
  outdated: {
    short: 'Güncel değil',
    text: 'Dosya veya taslak bu sürümden sonra değişti.',
    renew: 'Taslağa git',
  },
  draft: 'Taslak',
  letterCount: '{{count}} mektup',
  editDraft: 'Taslağı düzenle',
  notGenerated: 'Belge henüz oluşturulmadı',
  notGeneratedHint: 'Taslağı tamamlayıp “Oluştur”a dokunun.',
  share: 'UDF olarak paylaş',
  shareNamed: '{{name}}: UDF olarak paylaş',
  version: {
    name: 'Sürüm {{label}}',
    choose: 'Sürüm {{label}}, sürüm seç',
    all: 'Sürümler',
    allKept: 'Her sürüm olduğu gibi saklanır',
    current: 'Güncel',
    old: 'Eski sürüm',
    openCurrent: 'Günceli aç',
    twins: 'Harfli sürümler iki ayrı telefonda hazırlandı. Paylaşmadan önce ikisine de bakın.',
    source: { generated: 'Taslaktan oluşturuldu', imported: 'Dışarıdan alındı' },
    incomplete:
      'Bu sürüm diğer telefondan henüz tam gelmedi. İki telefonda da eşitleme bitince yeniden deneyin.',
  },
  paper: {
    blank: 'Bu sürümde metin yok.',
    pageBreak: 'Sayfa sonu',
    wideTable: 'Devamı için tabloyu kaydırın →',
    picture: 'Belgedeki resim',
  },
  pdf: {
    short: 'PDF',
    title: 'PDF ve yazdırma',
    hint: 'A4 boyutunda ve sayfa numaralı hazırlanır. UDF’deki e-imza PDF’ye geçmez.',
    share: 'PDF olarak paylaş',
    print: 'Yazdır',
  },
  import: {
    start: 'Düzenlenmiş sürümü al',
    done: 'Sürüm {{label}} olarak alındı.',
    unchanged:
      'Bu dosya Sürüm {{label}} ile birebir aynı; yeni sürüm eklenmedi. Düzenleyip kaydettiğiniz dosyayı seçin.',
  },
  refusal: {
    invalid: 'Dosya geçerli bir UDF değil. UDF editöründe kaydedilmiş .udf dosyasını seçin.',
    fileTooLarge: 'Dosya 20 MB’tan büyük olduğu için alınmadı. İçindeki resimleri küçültüp yeniden deneyin.',
    contentTooLarge:
      'Dosyanın içeriği çok büyük olduğu için alınmadı; açılmış hâli en çok 50 MB olabilir. Belgeyi kısaltıp yeniden deneyin.',
  },
} as const;
