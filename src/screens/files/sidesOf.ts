import type { PartyRole } from '../../domain/party';
import type { ListedFile } from '../../stores/fileListStore';

function sideName(parties: ListedFile['parties'], side: PartyRole): string {
  const [first, ...others] = parties.filter(({ role }) => role === side);
  if (!first) return '';
  return others.length > 0 ? `${first.name} +${others.length}` : first.name;
}

/** `Kemal Misal / Zeynep Numune +2` */
export function sidesOf(parties: ListedFile['parties']): string {
  return [sideName(parties, 'applicant'), sideName(parties, 'respondent')].filter(Boolean).join(' / ');
}
