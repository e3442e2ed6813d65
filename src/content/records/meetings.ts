import type { ClauseSet } from '../templates/template';
import { filled, TURNOUTS } from './conditions';

/** Who took part, and how: in the first meeting's record and in the final record. */
export const meetings: ClauseSet = {
  key: 'meetings',
  placeholders: {
    talksMinutes: { kind: 'count', label: 'Görüşmelerin toplam süresi (dakika)' },
    remoteMeans: {
      kind: 'text',
      label: 'Telekonferansın yapıldığı araç',
      hint: 'Aranan numaraları da yazabilirsiniz.',
      options: ['telefon', 'görüntülü görüşme'],
    },
    identityCheck: {
      kind: 'text',
      label: 'Telekonferansta kimlik doğrulama yolu',
      options: ['kimlik bilgilerinin sorulması', 'kimlik belgesinin kameraya gösterilmesi'],
    },
    attendanceAccount: { kind: 'text', label: 'Toplantıya katılım', computed: true },
    remoteParties: { kind: 'party', label: 'Telekonferansla katılan taraflar', computed: true },
    turnout: { kind: 'choice', label: 'Toplantıya gelen yanlar', options: TURNOUTS, computed: true },
  },
  clauses: [
    {
      key: 'attendance',
      title: 'Katılım',
      text: '{{attendanceAccount}}[[\nGörüşmeler toplam {{talksMinutes}} dakika sürmüştür.]]',
    },
    {
      key: 'teleconference',
      title: 'Telekonferans',
      when: [filled('remoteParties')],
      text:
        'Katılanlar, 6325 sayılı Kanun’un 15/2. maddesi uyarınca telekonferans yöntemini kabul etmiştir. ' +
        '{{remoteParties}} yönünden katılım {{remoteMeans}} ile sağlanmış; bu yolla katılanların kimliği, ' +
        '{{identityCheck}} suretiyle doğrulanmıştır.',
    },
  ],
};
