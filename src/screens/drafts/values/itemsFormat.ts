import type { Column } from '../../../content/templates/template';
import { itemsValue, ofKind, type Item, type Value } from '../../../domain/value';
import { entryFrom, readEntry, type Entry } from './entry';
import type { ValueFormat } from './valueFormat';

/** One row of a list, by column key. */
export type TypedRow = Partial<Record<string, Entry>>;

export function rowFrom(item: Item): TypedRow {
  return Object.fromEntries(Object.entries(item).map(([key, value]) => [key, entryFrom(value)]));
}

export function itemIn(row: TypedRow, columns: readonly Column[]): Item {
  const cells = columns.map(({ key, kind }) => [key, readEntry(kind, row[key]).value] as const);
  return Object.fromEntries(cells.filter(([, value]) => value));
}

export function hasError(row: TypedRow, columns: readonly Column[]): boolean {
  return columns.some(({ key, kind }) => readEntry(kind, row[key]).error);
}

export function readRows(
  rows: readonly TypedRow[],
  columns: readonly Column[],
  toValue: (items: Item[]) => Value,
) {
  const items = rows.map((row) => itemIn(row, columns)).filter((item) => Object.keys(item).length > 0);
  return { value: toValue(items), valid: !rows.some((row) => hasError(row, columns)) };
}

export function itemsFormat(columns: readonly Column[]): ValueFormat<TypedRow[]> {
  return {
    typedFrom: (value) => ofKind('items', value)?.items.map(rowFrom) ?? [{}],
    read: (rows) => readRows(rows, columns, itemsValue),
  };
}
