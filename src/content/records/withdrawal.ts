import type { ClauseSet } from '../templates/template';
import { onlyWhen, outcomeIs } from './conditions';

export const BEFORE_TALKS = 'müzakerelere başlanmadan önce';

export const WITHDRAWAL_NOTICE =
  '{{withdrawingParty}}, {{withdrawalStage}}, {{withdrawalDate}} tarihinde arabuluculuk faaliyetinden ' +
  '{{withdrawingParty|çekildiğini|çekildiklerini}} {{withdrawalAddressee}} {{withdrawalManner}} bildirmiştir.';

/** It is the process that is given up. No word here may read as a waiver of the claim. */
export const withdrawal: ClauseSet = {
  key: 'withdrawal',
  placeholders: {
    withdrawingParty: { kind: 'party', label: 'Süreçten çekilen taraf' },
    withdrawalStage: {
      kind: 'choice',
      label: 'Süreçten çekilme aşaması',
      options: [BEFORE_TALKS, 'müzakereler başladıktan sonra'],
    },
    withdrawalDate: { kind: 'date', label: 'Çekilmenin bildirildiği tarih' },
    withdrawalAddressee: {
      kind: 'choice',
      label: 'Çekilmenin bildirildiği kişi',
      options: ['arabulucuya', 'diğer tarafa', 'arabulucuya ve diğer tarafa'],
    },
    withdrawalManner: {
      kind: 'text',
      label: 'Çekilmenin bildirilme yolu',
      options: ['toplantıda sözlü olarak', 'dilekçeyle', 'e-postayla', 'telefonla'],
    },
  },
  clauses: onlyWhen(outcomeIs('withdrawal'), [
    {
      key: 'notice',
      title: 'Vazgeçme',
      text:
        `${WITHDRAWAL_NOTICE} Faaliyet, 6325 sayılı Kanun’un 17/1-c maddesi uyarınca süreçten VAZGEÇME ` +
        'sebebiyle sona ermiştir. Süreçten çekilme, uyuşmazlık konusu hakları ortadan kaldırmaz.',
    },
    {
      key: 'claims',
      title: 'Talepler',
      text:
        'Süreç, aşağıdaki {{disputedClaims|talep|talepler}} hakkında bir anlaşmaya varılmadan sona ermiştir:\n' +
        '{{disputedClaims}}',
    },
  ]),
};
