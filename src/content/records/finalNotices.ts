import type { ClauseSet } from '../templates/template';
import { filled, IN_PRECONDITION } from './conditions';

/** What follows the result in a final record. The optional clauses state facts, so none is there unasked. */
export const finalNotices: ClauseSet = {
  key: 'finalNotices',
  placeholders: {
    expertAttendee: { kind: 'text', label: 'Görüşmeye katılan uzman', hint: 'Uzmanlığını ve adını yazın.' },
    requestedStatement: { kind: 'text', label: 'Tarafların yazılmasını istediği hususlar' },
    noticeMeans: {
      kind: 'text',
      label: 'Hazır bulunmayanları bilgilendirme yolu',
      options: ['posta', 'e-posta', 'kısa mesaj', 'telefon'],
    },
    presentParties: { kind: 'party', label: 'Hazır bulunan taraflar', computed: true },
  },
  clauses: [
    {
      key: 'proposal',
      title: 'Çözüm önerisi',
      optional: true,
      text:
        'Tarafların çözüm üretemedikleri anlaşıldığından arabulucu, 6325 sayılı Kanun’un 15/7. maddesi uyarınca ' +
        'çözüm önerisinde bulunmuştur. Önerinin içeriği gizlilik gereği tutanağa yazılmamıştır.',
    },
    {
      key: 'expert',
      title: 'Uzman katılımı',
      optional: true,
      text: 'Görüşmelerde, tarafların açık rızasıyla, uzman olarak {{expertAttendee}} hazır bulunmuştur.',
    },
    {
      key: 'statement',
      title: 'Tarafların yazılmasını istedikleri',
      optional: true,
      text:
        'Taraflar, 6325 sayılı Kanun’un 17/3. maddesi uyarınca şu hususların da tutanağa yazılmasına karar ' +
        'vermiştir:\n{{requestedStatement}}',
    },
    {
      key: 'explained',
      title: 'Açıklama',
      when: [filled('presentParties')],
      text:
        'Arabulucu, bu tutanak ve sonuçları hakkında hazır bulunan {{presentParties|tarafa|taraflara}} gerekli ' +
        'açıklamaları yapmıştır.',
    },
    {
      key: 'absenteesInformed',
      title: 'Hazır bulunmayanların bilgilendirilmesi',
      when: [filled('absentSigners')],
      text:
        'Hazır bulunmayan {{absentSigners|taraf|taraflar}}, 6325 sayılı Kanun’un 17/3. maddesi uyarınca bu ' +
        'tutanak ve sonuçları hakkında[[ {{noticeMeans}} yoluyla]] bilgilendirilecektir.',
    },
    {
      key: 'bureauInformed',
      title: 'Büroya bildirim',
      when: [IN_PRECONDITION],
      text: 'Sonuç, arabuluculuk bürosuna derhâl bildirilecektir.',
    },
  ],
};
