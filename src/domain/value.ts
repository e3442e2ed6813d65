import type { Day } from './day';
import type { Kurus } from './money';

export const CURRENCIES = ['TRY', 'USD', 'EUR', 'GBP'] as const;
export type Currency = (typeof CURRENCIES)[number];

export interface Money {
  /** In the currency's hundredths. */
  amount: Kurus;
  currency: Currency;
}

export interface Fraction {
  numerator: number;
  denominator: number;
}

export interface Instalment {
  day: Day;
  amount: Kurus;
}

export interface Parcel {
  province: string;
  district: string;
  neighbourhood: string;
  /** Ada. Some village parcels have none. */
  block: string;
  parcel: string;
  /** Nitelik, such as arsa or mesken. */
  nature: string;
  areaM2: number | null;
  share: Fraction | null;
  /** For a flat: blok, bağımsız bölüm number and arsa payı. */
  building: string;
  unit: string;
  landShare: Fraction | null;
}

/** A value that fits in a sentence or in one cell of an item list. */
export type SimpleValue =
  | { kind: 'text'; text: string }
  | { kind: 'choice'; option: string }
  | { kind: 'count'; count: number }
  | { kind: 'decimal'; decimal: number }
  | { kind: 'percent'; basisPoints: number }
  | { kind: 'date'; day: Day }
  | ({ kind: 'money' } & Money)
  | { kind: 'share'; share: Fraction }
  | { kind: 'iban'; iban: string; bank: string; holder: string }
  | { kind: 'party'; partyIds: string[] };

/** One row of an item list, by column key. */
export type Item = Partial<Record<string, SimpleValue>>;

export type SigningMethod = 'hand' | 'electronic' | 'none';

/** What the mediator puts in a placeholder, or confirms before generating. */
export type Value =
  | SimpleValue
  | { kind: 'plan'; instalments: Instalment[]; currency: Currency }
  | { kind: 'parcel'; parcels: Parcel[] }
  | { kind: 'items'; items: Item[] }
  /** By the id of a party, a representative or the mediator's profile. */
  | { kind: 'signing'; methods: Partial<Record<string, SigningMethod>> };

type ValueKind = Value['kind'];

/** A document's values, by placeholder key. */
export type Values = Partial<Record<string, Value>>;

/** The value, if it is of that kind. */
export function ofKind<K extends ValueKind>(kind: K, value: Value | undefined) {
  return value?.kind === kind ? (value as Extract<Value, { kind: K }>) : undefined;
}

export const dayIn = (value: Value | undefined) => ofKind('date', value)?.day;
export const textIn = (value: Value | undefined) => ofKind('text', value)?.text;
export const optionIn = (value: Value | undefined) => ofKind('choice', value)?.option;
export const partyIdsIn = (value: Value | undefined) => ofKind('party', value)?.partyIds ?? [];
export const itemsIn = (value: Value | undefined) => ofKind('items', value)?.items ?? [];

export const countValue = (count: number): SimpleValue => ({ kind: 'count', count });
export const textValue = (text: string): SimpleValue => ({ kind: 'text', text });
export const choiceValue = (option: string): SimpleValue => ({ kind: 'choice', option });
export const dateValue = (day: Day): SimpleValue => ({ kind: 'date', day });
export const partyValue = (partyIds: string[]): SimpleValue => ({ kind: 'party', partyIds });
export const moneyValue = ({ amount, currency }: Money): SimpleValue => ({ kind: 'money', amount, currency });
export const itemsValue = (items: Item[]): Value => ({ kind: 'items', items });
