/** A message can go to a wrong number, so it names neither the other side nor the dispute (6325 md. 4). */
export const SHORT_INVITATION_WORDS = {
  subject: (fileNo: string) => `Arabuluculuk daveti (${fileNo})`,
  greeting: (name: string) => `Sayın ${name},`,
  asParty: 'Tarafı olduğunuz',
  asRepresentative: (parties: string) => `${parties} adına takip ettiğiniz`,
  assigned: (standing: string, bureau: string, fileNo: string) =>
    `${standing} uyuşmazlıkta ${bureau} tarafından arabulucu olarak görevlendirildim (büro dosya no: ${fileNo}).`,
  chosen: (standing: string, fileNo: string) =>
    `${standing} uyuşmazlıkta ihtiyari arabuluculuk görevini üstlendim (dosya no: ${fileNo}).`,
  firstMeeting: 'ilk toplantıya',
  laterMeeting: 'toplantıya',
  invited: (meeting: string) => `Sizi ${meeting} davet ediyorum.`,
  when: (day: string, time: string) => `Zaman: ${day}, saat ${time}`,
  where: (place: string) => `Yer: ${place}`,
  toBeArranged: 'Toplantının gününü birlikte belirlemek için benimle iletişime geçmenizi rica ederim.',
  askForReply: 'Bu iletiyi aldığınızı yanıtlayarak bildirmenizi rica ederim.',
  mediator: (name: string) => `Arabulucu ${name}`,
  registryNo: (number: string) => `Sicil no: ${number}`,
};
