import type { ClauseTemplate } from '../template';

/** For a housing sale or a timeshare that ends. `housingSale` declares its placeholders. */
export const notesReturnClause: ClauseTemplate = {
  key: 'notesReturn',
  title: 'Tüketici senetlerinin geri verilmesi',
  subject: 'consumerNotesReturn',
  text:
    'Sözleşme nedeniyle {{consumer|tüketiciden|tüketicilerden}} alınan ve henüz geri verilmeyen senetler ' +
    'şunlardır: {{consumerNotes}}. {{trader.titled}}, bu senetleri devretmemeyi, tahsile veya icra takibine ' +
    'koymamayı ve asıllarını en geç {{notesReturnDate}} tarihine kadar {{consumer.dative}}, ' +
    '{{consumer|onun|onların}} bu belgede yazılı adresinde geri vermeyi kabul ve taahhüt eder.',
  note: 'Tüketiciden senet alınmamışsa bu maddeyi silin.',
};
