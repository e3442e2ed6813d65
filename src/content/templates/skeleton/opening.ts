import { DISPUTE_TYPES, FILE_KINDS } from '../../../domain/caseFile';
import type { ClauseSet } from '../template';

export const opening: ClauseSet = {
  key: 'opening',
  placeholders: {
    // For conditions alone: their options are the app's English enums.
    fileKind: { kind: 'choice', label: 'Arabuluculuğun türü', options: FILE_KINDS, computed: true },
    fileType: { kind: 'choice', label: 'Uyuşmazlığın türü', options: DISPUTE_TYPES, computed: true },
    legalEntityParties: { kind: 'party', label: 'Tüzel kişi taraflar', computed: true },
    unsignedParties: { kind: 'party', label: 'İmzalamayan taraflar', computed: true },
  },
  clauses: [
    {
      key: 'subject',
      title: 'Konu',
      text:
        'Taraflar, yukarıda gösterilen uyuşmazlık hakkında 6325 sayılı Hukuk Uyuşmazlıklarında Arabuluculuk ' +
        'Kanunu uyarınca yürütülen görüşmeler sonunda aşağıdaki koşullarda anlaşmıştır. Arabulucu, bu belgenin ' +
        'niteliğini, hukuki ve mali sonuçlarını taraflara açıklamış; taraflar bu koşulları serbest iradeleriyle ' +
        'kabul etmiştir.[[ Bu belgeyi imzalamayan {{unsignedParties}} anlaşmanın tarafı değildir.]]',
    },
  ],
};
