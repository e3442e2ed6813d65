import { OUTCOMES } from '../../domain/caseFile';
import type { ClauseSet } from '../templates/template';
import { filled, IN_PRECONDITION, IN_VOLUNTARY, outcomeIs } from './conditions';

export const finalOpening: ClauseSet = {
  key: 'finalOpening',
  placeholders: {
    processEndDate: { kind: 'date', label: 'Sürecin bittiği tarih' },
    disputedClaims: {
      kind: 'items',
      label: 'Arabuluculuğa konu talepler',
      hint: 'Her talebi adıyla yazın; genel bir ifade, adı geçmeyen talebi kapsamaz.',
      columns: [{ key: 'claim', label: 'Talep', kind: 'text' }],
    },
    rejectedObjectionDate: { kind: 'date', label: 'Reddedilen yetki itirazının tarihi', computed: true },
    recordOutcome: { kind: 'choice', label: 'Son tutanağın türü', options: OUTCOMES, computed: true },
  },
  clauses: [
    {
      key: 'precondition',
      title: 'Süreç',
      when: [IN_PRECONDITION],
      text:
        'Yukarıda tarafları ve konusu gösterilen uyuşmazlık hakkında {{preconditionBasis}} uyarınca dava şartı ' +
        'olarak yürütülen arabuluculuk faaliyeti, {{processEndDate}} tarihinde aşağıda yazıldığı şekilde ' +
        'sonuçlanmıştır.',
    },
    {
      key: 'reassigned',
      title: 'Yeniden görevlendirme',
      when: [
        IN_PRECONDITION,
        outcomeIs('agreement', 'partialAgreement', 'noAgreement', 'withdrawal'),
        filled('rejectedObjectionDate'),
      ],
      text:
        'Büronun yetkisine {{rejectedObjectionDate}} tarihinde yapılan itirazın reddi üzerine arabulucu yeniden ' +
        'görevlendirilmiş ve süre, {{venueReferences}} uyarınca yukarıda yazılı görevlendirme tarihinden ' +
        'başlamıştır.',
    },
    {
      key: 'voluntary',
      title: 'Süreç',
      when: [IN_VOLUNTARY],
      text:
        'Yukarıda tarafları ve konusu gösterilen uyuşmazlık hakkında [[{{processStartDate}} tarihinde başlayan ' +
        've ]]ihtiyari olarak yürütülen arabuluculuk faaliyeti, {{processEndDate}} tarihinde aşağıda yazıldığı ' +
        'şekilde sonuçlanmıştır.',
    },
  ],
};
