export const lock = {
  title: 'Uygulama kilidi',
  on: 'Yüz, parmak izi veya telefon parolasıyla açılır',
  off: 'Kapalı',
  locked: 'Mutabık kilitli',
  lockedHint: 'Dosyalarınızı görmek için yüzünüzü, parmak izinizi veya telefonunuzun parolasını kullanın.',
  unlock: 'Kilidi aç',
  prompt: {
    unlock: 'Mutabık’ın kilidini açın',
    turnOn: 'Uygulama kilidini etkinleştirin',
    turnOff: 'Uygulama kilidini kaldırın',
  },
  needsPasscode: 'Telefonunuzda ekran kilidi yok. Önce telefonun ayarlarından bir parola belirleyin.',
  passcodeRemoved:
    'Telefonunuzun ekran kilidi kaldırıldığı için uygulama kilidi de kaldırıldı. Parola belirleyince Ayarlar’dan yeniden etkinleştirebilirsiniz.',
} as const;
