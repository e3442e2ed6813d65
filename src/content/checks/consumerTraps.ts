export const CONSUMER_ACCELERATION = {
  id: 'C24',
  article: 'TKHK md. 19, 28, 34',
  minMissedInstalments: 2,
  minWarningDays: 30,
  rule:
    'Taksitle satışta, tüketici kredisinde ve konut finansmanında kalan borç, ancak art arda en az iki taksit ' +
    'ödenmez ve en az otuz gün süreli uyarı yapılırsa muaccel olur. Taksitle satışta iki taksit bedelin onda ' +
    'birini bulmalıdır; dörtte birini bulan tek taksit de yeter.',
  tooFewMissed: 'Muacceliyet için ikiden az taksidin ödenmemesi yeterli sayılmış.',
  warningTooShort: 'Muacceliyet uyarısının süresi otuz günden kısa.',
  passed: 'En az iki taksit ve otuz günlük uyarı öngörülmüş',
};

export const CONSUMER_NOTES = {
  id: 'C24',
  article: 'TKHK md. 4/5',
  rule: 'Senet, nama yazılı ve her taksit için ayrı düzenlenmezse tüketici yönünden geçersizdir.',
  applies: 'Tüketicinin borcu için senet alınıyor.',
};

export const CONSUMER_SURETY = {
  id: 'C24',
  article: 'TKHK md. 4/6',
  rule: 'Tüketicinin borcu için alınan kişisel teminat, adı ne olursa olsun adi kefalet sayılır.',
  applies: 'Tüketicinin kefili müteselsil kefil olarak takip edilemez.',
};
