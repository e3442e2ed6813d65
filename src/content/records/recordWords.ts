import { bureauKey } from '../../domain/fileNumber';
import type { RepresentativeKind } from '../../domain/party';
import type { SessionMode } from '../../domain/session';
import type { SigningMethod } from '../../domain/value';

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
