import { ofKind, partyValue, textValue, type SimpleValue, type Value } from '../../../domain/value';
import { entryFrom, readEntry, type Entry } from './entry';

/** The two ways between a placeholder's value and what its input holds. */
export interface ValueFormat<Typed> {
  typedFrom(value: Value | undefined): Typed;
  /** What cannot be read is left out of `value`, so that a document never prints other than what the input shows. */
  read(typed: Typed): { value: Value | null; valid: boolean };
}

/** Stored for a cleared input, so that what the file filled in does not come back. */
const CLEARED: Partial<Record<SimpleValue['kind'], SimpleValue>> = {
  text: textValue(''),
  party: partyValue([]),
  iban: { kind: 'iban', iban: '', bank: '', holder: '' },
};

export function simpleFormat(kind: SimpleValue['kind']): ValueFormat<Entry> {
  return {
    typedFrom: (value) => entryFrom(ofKind(kind, value)),
    read(entry) {
      const { value, error } = readEntry(kind, entry);
      return { value: value ?? CLEARED[kind] ?? null, valid: !error };
    },
  };
}
