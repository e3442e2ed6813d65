import type { Outcome } from '../../domain/caseFile';
import { bureauKey } from '../../domain/fileNumber';
import type { RepresentativeKind } from '../../domain/party';
import type { SessionMode } from '../../domain/session';
import type { SigningMethod } from '../../domain/value';
import { OUTCOME_NAMES } from '../names';
import type { Ground } from './grounds';

export const MEETING_MODES: Record<SessionMode, string> = {
  inPerson: 'yüz yüze',
  remote: 'telekonferans yoluyla',
  mixed: 'yüz yüze ve telekonferans yoluyla',
};

/** `REPRESENTATIVE_RELATIONS` for several parties. */
export const THEIR_REPRESENTATIVE: Record<RepresentativeKind, string> = {
  lawyer: 'vekilleri',
  legalRepresentative: 'kanuni temsilcileri',
  companyOfficer: 'şirket yetkilileri',
  authorisedEmployee: 'yetkili çalışanları',
  commissionMember: 'komisyon üyesi',
};

export const SIGNING_WAYS: Record<Exclude<SigningMethod, 'none'>, string> = {
  hand: 'ıslak imzayla',
  electronic: 'güvenli elektronik imzayla',
};

/** `İzmir`, also where the mediator typed `İzmir Arabuluculuk Bürosu`. */
export function bureauPlace(bureau: string): string {
  return bureau.slice(0, bureauKey(bureau).length);
}

const RESULTS_BY_GROUND: Partial<Record<Ground, string>> = {
  unfit: 'Arabuluculuğa elverişli olmama',
  mistakenEntry: 'Sehven kayıt',
  duplicateEntry: 'Mükerrer kayıt',
};

export interface Result {
  outcome: Outcome;
  /** Of no agreement. */
  ground: Ground | undefined;
  /** A court has ruled that the bureau lacks authority. Until then, no record may say so. */
  objectionUpheld: boolean;
}

export function resultName({ outcome, ground, objectionUpheld }: Result): string {
  if (outcome === 'lackOfAuthority' && !objectionUpheld) return 'Yetki itirazı';
  return (ground && RESULTS_BY_GROUND[ground]) ?? OUTCOME_NAMES[outcome];
}
