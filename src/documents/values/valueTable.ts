import type { Column, Placeholder } from '../../content/templates/template';
import { amountInFigures } from '../../domain/amountInWords';
import { capitalise } from '../../domain/turkishText';
import { countValue, dateValue, moneyValue, textValue, type Item, type Value } from '../../domain/value';
import { describeParcel, isIdentified } from './describeParcel';
import { dottedBlank } from './dottedBlank';
import { printValue } from './printValue';
import { amountsIn, totalsOf } from './totals';
import { ifFilled, type PartiesById } from './valueLookup';

export interface ValueTable {
  columns: readonly Column[];
  rows: string[][];
  /** Under two or more rows that each have an amount. */
  totalRow: string[] | null;
}

interface Listing {
  columns: readonly Column[];
  items: readonly Item[];
}

const PLAN_COLUMNS: Column[] = [
  { key: 'number', label: 'Taksit', kind: 'count' },
  { key: 'day', label: 'Vade', kind: 'date' },
  { key: 'amount', label: 'Tutar', kind: 'money' },
];

const PARCEL_COLUMNS: Column[] = [
  { key: 'number', label: 'Sıra', kind: 'count' },
  { key: 'parcel', label: 'Taşınmaz', kind: 'text' },
];

const numbered = (items: Item[]): Item[] =>
  items.map((item, index) => ({ number: countValue(index + 1), ...item }));

function listingOf(placeholder: Placeholder, value: Value): Listing | null {
  if (value.kind === 'items' && placeholder.kind === 'items')
    return { columns: placeholder.columns, items: value.items };
  if (value.kind === 'plan') {
    const { instalments, currency } = value;
    const items = instalments.map(({ day, amount }) => ({
      day: dateValue(day),
      amount: moneyValue({ amount, currency }),
    }));
    return { columns: PLAN_COLUMNS, items: numbered(items) };
  }
  if (value.kind === 'parcel' && placeholder.kind === 'parcel' && placeholder.several) {
    const items = value.parcels.map((parcel) => ({ parcel: textValue(describeParcel(parcel)) }));
    return { columns: PARCEL_COLUMNS, items: numbered(items) };
  }
  return null;
}

function cellText(item: Item, column: Column, parties: PartiesById): string {
  const value = ifFilled(item[column.key], parties);
  if (!value) return column.optional ? '–' : dottedBlank(column.label);
  if (value.kind === 'money') return amountInFigures(value);

  // Options are written to stand inside a sentence. What the mediator typed stays as typed.
  const text = printValue(value, parties);
  return column.options?.includes(text) ? capitalise(text) : text;
}

function totalRowOf(value: Value, columns: readonly Column[]): string[] | null {
  const amounts = amountsIn(value);
  if (!amounts || amounts.length < 2) return null;

  return columns.map(({ key }, index) => {
    if (key === 'amount') return totalsOf(amounts).map(amountInFigures).join(' + ');
    return index === 0 ? 'Toplam' : '';
  });
}

/** The table that a list, a plan or several parcels print as; null for a value that stands in a sentence. */
export function valueTable(placeholder: Placeholder, value: Value, parties: PartiesById): ValueTable | null {
  const listing = listingOf(placeholder, value);
  if (!listing) return null;

  const columns = listing.columns.filter(
    ({ key, optional }) => !optional || listing.items.some((item) => ifFilled(item[key], parties)),
  );
  return {
    columns,
    rows: listing.items.map((item) => columns.map((column) => cellText(item, column, parties))),
    totalRow: totalRowOf(value, columns),
  };
}

/** Whether it prints with no dotted blank inside it. */
export function isComplete(placeholder: Placeholder, value: Value, parties: PartiesById): boolean {
  if (value.kind === 'parcel') return value.parcels.every(isIdentified);
  if (value.kind !== 'items' || placeholder.kind !== 'items') return true;
  return value.items.every((item) =>
    placeholder.columns.every(({ key, optional }) => optional || ifFilled(item[key], parties)),
  );
}
