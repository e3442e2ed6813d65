/** What the mediator is told before generating a record or a letter. None is printed, and only `otherKind` blocks. */
export const RECORD_WARNINGS = {
  otherKind:
    'Bu taslak, dosyanın arabuluculuk türü değişmeden önce başlatıldı ve bu türde oluşturulamaz. “Yeni belge” listesinden devam edin.',
  noSession: 'Dosyada oturum yok; toplantı bilgileri noktalı yazılır.',
  attendanceUnknown: (day: string) => `${day} oturumunda katılımı girilmemiş taraf var; noktalı yazılır.`,
  officerUnnamed: (names: string) =>
    `${names} adına kimin katıldığı belli değil. Tarafın temsilcisini ekleyin.`,
  commissionShort: (names: string) =>
    `${names} için üç komisyon üyesi birlikte katılmalıdır; idareyi vekil temsil edemez (6325 md. 15/8; Yönetmelik md. 18/1).`,
  excuseUnknown: (names: string) => `${names} için bildirilen mazeret yazılmadı; noktalı yazılır.`,
  absenteeSigns: (names: string) => `${names} toplantıya katılmadığı hâlde imzalayanlar arasında.`,
  neverInvited: (names: string) =>
    `${names} hiçbir toplantıya davet edilmemiş. Arabulucu her tarafı davet etmelidir (6325 md. 15/1).`,
  nobodyRemote: (day: string) => `${day} oturumu karma, ancak telekonferansla katılan işaretlenmedi.`,
  notStarted: 'Yanlardan biri katılmadığı için bu tutanak süreci başlatmaz (6325 md. 16/1).',
  bureauUnknown: 'Dosyada arabuluculuk bürosu yazılı değil.',
  applicationDateUnknown:
    'Dosyada başvuru tarihi yazılı değil. Zamanaşımı bu tarihte durduğu için mahkeme tutanakta onu arar.',
  laterThanRecord: (label: string) => `“${label}”, belgenin düzenlenme tarihinden sonra.`,
  meetingAfterRecord: 'Toplantı, belgenin düzenlenme tarihinden sonra.',
  endsLater: 'Tutanak ileri tarihli. Oluşturduğunuzda dosya sona ermiş sayılır ve süre hatırlatmaları durur.',
  beforeAssignment: 'Sürecin bittiği tarih, görevlendirmeden önce.',
  afterDeadline: (day: string) => `Yasal süre ${day} günü doldu; süreç bundan sonra bitmiş görünüyor.`,
  periodRunning: (day: string) => `Yasal süre henüz dolmadı; son gün ${day}.`,
  agreedWithoutAttending: (names: string) =>
    `${names} hiçbir toplantıya katılmadığı hâlde anlaşmanın tarafı görünüyor.`,
  agreedOnOneSide: 'Anlaşan taraflar arasında en az bir başvurucu ve bir karşı taraf olmalı.',
  sidesNeverCame: 'Yanlardan biri hiçbir toplantıya katılmadığı hâlde görüşme yapıldığı yazılıyor.',
  nobodyAbsent:
    'Davet edildiği ilk toplantıya gelmeyip süreç boyunca da katılmayan bir taraf yok. Katılımı veya sebebi düzeltin.',
  unreachedAttended: (names: string) => `${names} toplantıya katıldığı hâlde ulaşılamadığı yazılıyor.`,
  unreachedYetLogged: (names: string) =>
    `İletişim kaydına göre ulaşıldığı hâlde ulaşılamadığı yazılıyor: ${names}.`,
  absentYetMissed: (names: string) =>
    `İletişim kaydına göre ulaşılamadığı hâlde davete gelmediği yazılıyor: ${names}.`,
  claimsUndecided: (claims: string) => `Şu taleplerin sonucu yazılı değil: ${claims}.`,
  claimsOnBothLists: (claims: string) => `Şu talepler hem anlaşılan hem anlaşılamayan görünüyor: ${claims}.`,
  scopeDiffers: 'Anlaşma belgesinin taslağındaki talepler bu tutanaktakilerle aynı değil.',
  reinstatementUnsettled: 'Anlaşma belgesinde işe iadenin zorunlu unsurları eksik (4857 md. 21).',
  respondentWithdrew:
    'Dava şartında karşı tarafın çekilmesi “Anlaşamama” olarak tutanağa bağlanır (Yönetmelik md. 25/6).',
  lateObjection: 'Yetki itirazı en geç ilk toplantıda yapılabilir; itirazın tarihi bundan sonra.',
  meetingPassed: (day: string) => `Davet edilen toplantının günü (${day}) geçmiş.`,
  placeUnknown: 'Oturumun yeri yazılı değil; mektupta noktalı yazılır.',
  noFinalRecord: 'Dosyanın son tutanağı henüz oluşturulmadı.',
  ministryDoesNotPay: 'Bu sonuçta Bakanlık kural olarak ücret ödemez (Yönetmelik md. 25/4, 26).',
};
