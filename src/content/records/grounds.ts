import { GROUNDS, type FileKind, type Ground } from '../../domain/caseFile';

/** As the mediator chooses them. Drafts store these words. */
export const GROUND_NAMES: Record<Ground, string> = {
  talksFailed: 'Görüşme sonuçsuz',
  absence: 'Taraf gelmedi',
  notReached: 'Tarafa ulaşılamadı',
  respondentWithdrew: 'Karşı taraf çekildi',
  endedTogether: 'Birlikte bitirdiler',
  periodOver: 'Süre doldu',
  unfit: 'Elverişli değil',
  mistakenEntry: 'Sehven kayıt',
  duplicateEntry: 'Mükerrer kayıt',
};

export const GROUNDS_BY_KIND: Record<FileKind, readonly Ground[]> = {
  precondition: GROUNDS,
  voluntary: ['talksFailed', 'absence', 'endedTogether', 'unfit'],
};

/** The placeholder that asks for the ground. Each kind has its own, since their options differ. */
export const GROUND_KEYS: Record<FileKind, string> = {
  precondition: 'preconditionGround',
  voluntary: 'voluntaryGround',
};

/** For these the Ministry pays no fee (Yön. 26/3), and the ground itself is the record's result. */
export const UNPAID_GROUNDS: readonly (Ground | undefined)[] = ['unfit', 'mistakenEntry', 'duplicateEntry'];
