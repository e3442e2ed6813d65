import { disputeName, REPRESENTATIVE_RELATIONS } from '../../content/documentWords';
import { ROLE_NAMES } from '../../content/names';
import type { CaseFile } from '../../domain/caseFile';
import { spacedPhone } from '../../domain/contacts/dialling';
import { formatDay, type Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { PARTY_ROLES, titledName, type Party, type Representative } from '../../domain/party';
import { mediatorName, type Profile } from '../../domain/profile';
import { capitalise } from '../../domain/turkishText';
import type { Block } from '../documentBody';
import { representedParties } from '../representedParties';
import { dottedBlank } from '../values/dottedBlank';
import { fieldBlock, type HeaderField } from './fieldBlock';
import { spaced } from './paragraphs';

const ID_LABELS_BY_LENGTH: Partial<Record<number, string>> = {
  8: 'DETSİS no',
  10: 'Vergi no',
  11: 'T.C. kimlik no',
  16: 'MERSİS no',
};

export function fileBlock(file: CaseFile): Block[] {
  if (file.kind === 'voluntary') return fieldBlock([{ label: 'Arabuluculuk dosya no', value: file.fileNo }]);
  return fieldBlock([
    { label: 'Arabuluculuk bürosu', value: file.bureau },
    { label: 'Büro dosya no', value: file.fileNo },
    { label: 'Arabuluculuk dosya no', value: file.mediationNo },
  ]);
}

function contactFields({
  address,
  phones,
  email,
}: Pick<Party, 'address' | 'phones' | 'email'>): HeaderField[] {
  return [
    { label: 'Adres', value: address, minor: true },
    { label: 'Telefon', value: phones.map(spacedPhone).join(', '), minor: true },
    { label: 'E-posta', value: email, minor: true },
  ];
}

function idField(idNumber: string): HeaderField {
  return { label: ID_LABELS_BY_LENGTH[idNumber.length] ?? 'Kimlik no', value: idNumber, minor: true };
}

export function mediatorBlock(profile: Profile): Block[] {
  return fieldBlock([
    { label: 'Arabulucu', value: profile.name ? mediatorName(profile) : dottedBlank('Adı soyadı') },
    { label: 'Sicil no', value: profile.registryNo || dottedBlank('Sicil no'), minor: true },
    idField(profile.idNumber),
    ...contactFields({ ...profile, phones: [profile.phone] }),
  ]);
}

function representativeDetails(representative: Representative): HeaderField[] {
  return [
    { label: 'Baro', value: representative.bar, minor: true },
    { label: 'Baro sicil no', value: representative.barNo, minor: true },
    ...contactFields(representative),
  ];
}

/** Numbered where a side has several. Someone who acts for many is named under each and described under the first. */
export function partiesBlock(dossier: Dossier): Block[] {
  const described = new Set<Representative>();
  function representativeFields(representative: Representative): HeaderField[] {
    const details = described.has(representative) ? [] : representativeDetails(representative);
    described.add(representative);
    return [
      { label: capitalise(REPRESENTATIVE_RELATIONS[representative.kind]), value: titledName(representative) },
      ...details,
    ];
  }

  const represented = representedParties(dossier);
  const sides = PARTY_ROLES.map((role) => represented.filter(({ party }) => party.role === role));
  return spaced(
    sides.flatMap((side) =>
      side.map(({ party, representatives }, index) =>
        fieldBlock([
          {
            label: side.length > 1 ? `${ROLE_NAMES[party.role]} ${index + 1}` : ROLE_NAMES[party.role],
            value: party.capacity ? `${party.name} (${party.capacity})` : party.name,
          },
          idField(party.idNumber),
          ...contactFields(party),
          ...representatives.flatMap(representativeFields),
        ]),
      ),
    ),
  );
}

export function disputeBlock(file: CaseFile, claims: readonly string[]): Block[] {
  return fieldBlock([
    { label: 'Uyuşmazlık türü', value: disputeName(file) },
    { label: 'Uyuşmazlık konusu', value: file.subject },
    { label: claims.length > 1 ? 'Talepler' : 'Talep', value: capitalise(claims.join('; ')) },
  ]);
}

export function dayField(label: string, day: Day | null | undefined): HeaderField {
  return { label, value: day && formatDay(day) };
}

export function dayAndPlaceFields(day: Day | undefined, place: string | undefined): HeaderField[] {
  return [
    dayField('Düzenlendiği tarih', day),
    { label: 'Düzenlendiği yer', value: place ?? dottedBlank('Yer') },
  ];
}

/** How the process began. A voluntary one starts when the parties agree to go on (6325 md. 16/1). */
export function startFields(file: CaseFile, voluntaryStart: Day | undefined): HeaderField[] {
  if (file.kind === 'voluntary') return [dayField('Sürecin başladığı tarih', voluntaryStart)];
  return [
    dayField('Başvuru tarihi', file.applicationDate),
    dayField('Görevlendirme tarihi', file.assignmentDate),
  ];
}
