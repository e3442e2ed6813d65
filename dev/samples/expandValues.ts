import { PLACEHOLDERS } from '../../src/content/templates/catalogue';
import type { Column, Placeholder } from '../../src/content/templates/template';
import type { Fraction, Item, Parcel, SimpleValue, Value, Values } from '../../src/domain/value';
import { CAST, type CastId } from './cast';
import { inventedIban } from './inventedIban';
import type { Shorthand } from './scenario';

type Fields = Record<string, Shorthand | undefined>;

const PLOT_IN_URLA = {
  province: 'İzmir',
  district: 'Urla',
  neighbourhood: 'Örnek',
  block: '123',
  parcel: '4',
  nature: 'arsa',
  areaM2: 450,
  building: '',
  unit: '',
};

const listOf = (shorthand: Shorthand) => (Array.isArray(shorthand) ? shorthand : [shorthand]) as Shorthand[];
const kurusOf = (lira: unknown) => Math.round(Number(lira) * 100);

function fractionOf(shorthand: Shorthand): Fraction {
  const [numerator = 1, denominator = 1] = String(shorthand).split('/').map(Number);
  return { numerator, denominator };
}

function parcelOf({ share, landShare, ...fields }: Fields): Parcel {
  return {
    ...PLOT_IN_URLA,
    ...fields,
    share: share ? fractionOf(share) : null,
    landShare: landShare ? fractionOf(landShare) : null,
  };
}

function simpleValueOf(kind: SimpleValue['kind'], shorthand: Shorthand): SimpleValue {
  switch (kind) {
    case 'text':
      return { kind, text: String(shorthand) };
    case 'choice':
      return { kind, option: String(shorthand) };
    case 'count':
      return { kind, count: Number(shorthand) };
    case 'decimal':
      return { kind, decimal: Number(shorthand) };
    case 'percent':
      return { kind, basisPoints: Math.round(Number(shorthand) * 100) };
    case 'date':
      return { kind, day: String(shorthand) };
    case 'money':
      return { kind, amount: kurusOf(shorthand), currency: 'TRY' };
    case 'share':
      return { kind, share: fractionOf(shorthand) };
    case 'party':
      return { kind, partyIds: listOf(shorthand).map(String) };
    case 'iban': {
      const iban = inventedIban(Object.keys(CAST).indexOf(String(shorthand)) + 1);
      return { kind, iban, bank: 'Örnek Bankası', holder: CAST[shorthand as CastId].name };
    }
  }
}

function itemOf(columns: readonly Column[], row: Fields): Item {
  return Object.fromEntries(
    columns.flatMap(({ key, kind }) => {
      const cell = row[key] ?? null;
      return cell === null ? [] : [[key, simpleValueOf(kind, cell)]];
    }),
  );
}

function valueOf(placeholder: Placeholder, shorthand: Shorthand): Value {
  const rows = listOf(shorthand) as Fields[];
  switch (placeholder.kind) {
    case 'items':
      return { kind: 'items', items: rows.map((row) => itemOf(placeholder.columns, row)) };
    case 'parcel':
      return { kind: 'parcel', parcels: rows.map(parcelOf) };
    case 'plan':
      return {
        kind: 'plan',
        currency: 'TRY',
        instalments: rows.map(({ day, amount }) => ({ day: String(day), amount: kurusOf(amount) })),
      };
    default:
      return simpleValueOf(placeholder.kind, shorthand);
  }
}

export function expandValues(shorthands: Record<string, Shorthand>): Values {
  const values: Values = {};
  for (const [key, shorthand] of Object.entries(shorthands)) {
    const placeholder = PLACEHOLDERS.get(key);
    if (!placeholder) throw new Error(`No placeholder has the key ${key}`);
    if (shorthand !== null) values[key] = valueOf(placeholder, shorthand);
  }
  return values;
}
