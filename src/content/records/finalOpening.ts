import { OUTCOMES } from '../../domain/caseFile';
import type { ClauseSet } from '../templates/template';
import { IN_PRECONDITION, IN_VOLUNTARY } from './conditions';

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
