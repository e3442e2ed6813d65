import type { Placeholder } from './template';

/** Blanks with no fixed meaning, for the mediator's own and learned clauses. Their values belong to one clause. */
export const FREE_PLACEHOLDERS = {
  date: { kind: 'date', label: 'Tarih' },
  money: { kind: 'money', label: 'Tutar' },
  party: { kind: 'party', label: 'Taraf' },
  name: { kind: 'text', label: 'Ad' },
  address: { kind: 'text', label: 'Adres' },
  number: { kind: 'text', label: 'Numara' },
  iban: { kind: 'iban', label: 'IBAN' },
  phone: { kind: 'text', label: 'Telefon' },
  email: { kind: 'text', label: 'E-posta' },
  percent: { kind: 'percent', label: 'Oran' },
  count: { kind: 'count', label: 'Sayı' },
  parcel: { kind: 'parcel', label: 'Taşınmaz' },
  text: { kind: 'text', label: 'Metin' },
} as const satisfies Record<string, Placeholder>;

export type FreeKind = keyof typeof FREE_PLACEHOLDERS;

export const FREE_KINDS = Object.keys(FREE_PLACEHOLDERS) as FreeKind[];

/** The key of a clause's first, second, ... blank of a kind: `date#2`, which reads "Tarih 2". */
export function freeKey(kind: FreeKind, ordinal: number): string {
  return `${kind}#${ordinal}`;
}

/** Where a draft keeps the value. Two clauses that each have a "Tarih" must not share one date. */
export function valueKeyOf(key: string, clauseId: string): string {
  return key.includes('#') ? `${key}@${clauseId}` : key;
}

/** Takes a key from a clause's text or from `valueKeyOf`. */
export function findFreePlaceholder(key: string): Placeholder | undefined {
  const [name, ordinal] = key.split(/[#@]/);
  const kind = FREE_KINDS.find((candidate) => candidate === name);
  if (!kind || !ordinal) return undefined;

  const placeholder = FREE_PLACEHOLDERS[kind];
  return ordinal === '1' ? placeholder : { ...placeholder, label: `${placeholder.label} ${ordinal}` };
}
