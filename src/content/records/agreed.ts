import type { ClauseSet } from '../templates/template';
import { empty, filled, onlyWhen, outcomeIs } from './conditions';

const OPEN_CLAIMS =
  'aşağıdaki {{openMatters|talep|talepler}} hakkında anlaşmaya VARILAMAMIŞTIR:\n{{openMatters}}';

/** A full or a partial agreement. The record names the claims and none of the terms, which are confidential. */
export const agreed: ClauseSet = {
  key: 'agreed',
  placeholders: {
    // Not `settledClaims`, which would keep the shorter list of an earlier, partial draft.
    fullyAgreedClaims: {
      kind: 'items',
      label: 'Anlaşmayla sonuçlanan talepler',
      defaultFrom: 'disputedClaims',
      columns: [{ key: 'claim', label: 'Talep', kind: 'text' }],
    },
    agreeingParties: { kind: 'party', label: 'Aralarında anlaşan taraflar' },
    partiesOutside: { kind: 'party', label: 'Anlaşmanın dışında kalan taraflar', computed: true },
  },
  clauses: [
    {
      key: 'full',
      title: 'Anlaşma',
      when: [outcomeIs('agreement')],
      text:
        'Görüşmeler sonunda taraflar, aşağıdaki {{fullyAgreedClaims|talep|taleplerin her biri}} hakkında ' +
        'ANLAŞMAYA VARMIŞ ve faaliyet 6325 sayılı Kanun’un 17/1-a maddesi uyarınca sona ermiştir:\n' +
        '{{fullyAgreedClaims}}',
    },
    ...onlyWhen(outcomeIs('partialAgreement'), [
      {
        key: 'settled',
        title: 'Anlaşılan talepler',
        text:
          'Görüşmeler KISMİ ANLAŞMA ile sonuçlanmıştır. {{agreeingParties}} arasında aşağıdaki ' +
          '{{settledClaims|talep|talepler}} hakkında anlaşmaya VARILMIŞTIR:\n{{settledClaims}}',
      },
      {
        key: 'open',
        title: 'Anlaşılamayan talepler',
        when: [empty('partiesOutside')],
        text: `Aynı taraflar arasında ${OPEN_CLAIMS}`,
      },
      {
        key: 'openForOthers',
        title: 'Anlaşılamayan talepler',
        when: [filled('partiesOutside')],
        text:
          `[[Aynı taraflar arasında ${OPEN_CLAIMS}\n]]{{partiesOutside}} yönünden aşağıdaki ` +
          '{{disputedClaims|talep|taleplerin hiçbiri}} hakkında anlaşmaya VARILAMAMIŞTIR:\n{{disputedClaims}}',
      },
    ]),
    {
      key: 'barOnSuits',
      title: 'Anlaşmanın sonucu',
      when: [outcomeIs('agreement', 'partialAgreement')],
      text:
        'Anlaşmanın koşulları bu tutanağın değil, ayrıca düzenlenen anlaşma belgesinin konusudur. 6325 sayılı ' +
        'Kanun’un 18/5. maddesi uyarınca, üzerinde anlaşılan hususlar hakkında taraflarca dava açılamaz.',
    },
    {
      key: 'restIsOpen',
      title: 'Dava yolu',
      when: [outcomeIs('partialAgreement')],
      text: 'Dava açma yasağı, anlaşmaya varılamayan talepleri kapsamaz.',
    },
  ],
};
