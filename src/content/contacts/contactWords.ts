import type { ContactMeans, ContactResult } from '../../domain/contacts/contact';

const MESSAGE_RESULTS = {
  reached: 'teslim kaydı veya yanıt alındı',
  noAnswer: 'teslim kaydı ve yanıt alınamadı',
  undelivered: 'ileti teslim edilemedi',
  wrongDetails: 'numaranın hatalı olduğu anlaşıldı',
};

/** How a final record tells each means that was tried, and what came of it (Yön. 24/3). */
export const CONTACT_WORDS: Record<ContactMeans, Record<'tried' | ContactResult, string>> = {
  call: {
    tried: 'telefonla arandı',
    reached: 'görüşüldü',
    noAnswer: 'aramaya yanıt verilmedi',
    undelivered: 'hat kapalıydı',
    wrongDetails: MESSAGE_RESULTS.wrongDetails,
  },
  sms: { tried: 'kısa mesaj gönderildi', ...MESSAGE_RESULTS },
  messageApp: { tried: 'anlık ileti gönderildi', ...MESSAGE_RESULTS },
  email: { tried: 'e-posta gönderildi', ...MESSAGE_RESULTS, wrongDetails: 'adresin hatalı olduğu anlaşıldı' },
  post: {
    tried: 'postayla yazı gönderildi',
    reached: 'gönderi teslim edildi',
    noAnswer: MESSAGE_RESULTS.noAnswer,
    undelivered: 'gönderi teslim edilemedi',
    wrongDetails: 'adresin hatalı olduğu anlaşıldı',
  },
};
