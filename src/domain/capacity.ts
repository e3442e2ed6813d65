import type { DisputeType } from './caseFile';

/** What a disputant can be in each type, the usual two first. The word is stored, and printed as it stands. */
export const CAPACITIES_BY_TYPE = {
  rent: [
    'kiraya veren',
    'kiracı',
    'yeni malik',
    'alt kiracı',
    'kat maliki',
    'yönetici',
    'bağımsız bölümde oturan',
    'komşu malik',
  ],
  labour: [
    'işçi',
    'işveren',
    'asıl işveren',
    'alt işveren',
    'devreden işveren',
    'devralan işveren',
    'mirasçı',
    'hak sahibi',
  ],
  commercial: [
    'alacaklı',
    'borçlu',
    'satıcı',
    'alıcı',
    'hamil',
    'keşideci',
    'ciranta',
    'avalist',
    'iş sahibi',
    'yüklenici',
    'müvekkil',
    'acente',
    'tek satıcı',
    'gönderen',
    'taşıyıcı',
    'sigortalı',
    'sigortacı',
    'kredi veren',
    'kredi alan',
    'devreden ortak',
    'devralan ortak',
    'hak sahibi',
    'ihlal eden',
  ],
  consumer: [
    'tüketici',
    'satıcı',
    'sağlayıcı',
    'üretici',
    'ithalatçı',
    'kredi veren',
    'sigortacı',
    'paket tur düzenleyicisi',
  ],
  coownership: ['paydaş', 'mirasçı', 'elbirliği ortağı', 'intifa hakkı sahibi'],
  family: [
    'eski eş',
    'eş',
    'eski nişanlı',
    'nişanlının ana veya babası',
    'nafaka alacaklısı',
    'nafaka yükümlüsü',
    'ergin çocuk',
    'üstsoy',
    'altsoy',
    'kardeş',
  ],
  agricultural: ['üretici', 'alıcı', 'kiraya veren', 'kiracı', 'ortakçı', 'mirasçı'],
  other: ['alacaklı', 'borçlu'],
} as const satisfies Record<DisputeType, readonly string[]>;

/** What a party who only signs can be, in any type. */
export const SIGNER_CAPACITIES = [
  'kefil',
  'kefilin eşi',
  'kiracının eşi',
  'rıza veren eş',
  'teminat veren',
] as const;

export type Capacity = (typeof CAPACITIES_BY_TYPE)[DisputeType][number] | (typeof SIGNER_CAPACITIES)[number];

/** What the other side most likely is, where the applicant is one of the type's usual two. */
export function counterpartOf(capacity: Capacity, type: DisputeType): Capacity | null {
  const [first, second] = CAPACITIES_BY_TYPE[type];
  if (capacity !== first && capacity !== second) return null;
  const bothSidesAlike = type === 'coownership' || type === 'family';
  if (bothSidesAlike) return capacity;
  return capacity === first ? second : first;
}
