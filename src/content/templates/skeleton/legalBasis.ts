import type { ClauseSet } from '../template';

export const legalBasis: ClauseSet = {
  key: 'legalBasis',
  placeholders: {
    processStartDate: { kind: 'date', label: 'Sürecin başladığı tarih' },
    preconditionBasis: { kind: 'text', label: 'Dava şartının dayanağı', computed: true },
    agreementReferences: { kind: 'text', label: 'Anlaşma belgesinin dayanağı', computed: true },
  },
  clauses: [
    {
      key: 'precondition',
      title: 'Hukuki dayanak',
      when: [{ key: 'fileKind', is: ['precondition'] }],
      text:
        'Arabuluculuk, {{preconditionBasis}} uyarınca dava şartı olarak yürütülmüş; bu belge ' +
        '{{agreementReferences}} uyarınca düzenlenmiştir.',
    },
    {
      key: 'voluntary',
      title: 'Hukuki dayanak',
      when: [{ key: 'fileKind', is: ['voluntary'] }],
      text:
        'Arabuluculuk, [[{{processStartDate}} tarihinde başlamış ve ]]tarafların isteğiyle ihtiyari olarak ' +
        'yürütülmüş; bu belge {{agreementReferences}} uyarınca düzenlenmiştir.',
    },
  ],
};
