import type { Column } from '../../../content/templates/template';
import { ofKind, textIn, textValue, type Item, type Parcel } from '../../../domain/value';
import { i18n } from '../../../i18n';
import { readRows, rowFrom, type TypedRow } from './itemsFormat';
import type { ValueFormat } from './valueFormat';

const parcelColumn = (key: keyof Parcel, kind: Column['kind'] = 'text'): Column => ({
  key,
  kind,
  label: i18n.t(`drafts.parcel.${key}`),
});

export const PARCEL_COLUMNS = [
  parcelColumn('province'),
  parcelColumn('district'),
  parcelColumn('neighbourhood'),
  parcelColumn('nature'),
  parcelColumn('block'),
  parcelColumn('parcel'),
  parcelColumn('areaM2', 'decimal'),
  parcelColumn('share', 'share'),
  parcelColumn('building'),
  parcelColumn('unit'),
  parcelColumn('landShare', 'share'),
];

function itemFromParcel({ areaM2, share, landShare, ...texts }: Parcel): Item {
  return {
    ...Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, textValue(text)])),
    areaM2: areaM2 === null ? undefined : { kind: 'decimal', decimal: areaM2 },
    share: share ? { kind: 'share', share } : undefined,
    landShare: landShare ? { kind: 'share', share: landShare } : undefined,
  };
}

function parcelFromItem(item: Item): Parcel {
  const text = (key: keyof Parcel) => textIn(item[key]) ?? '';
  return {
    province: text('province'),
    district: text('district'),
    neighbourhood: text('neighbourhood'),
    block: text('block'),
    parcel: text('parcel'),
    nature: text('nature'),
    areaM2: ofKind('decimal', item.areaM2)?.decimal ?? null,
    share: ofKind('share', item.share)?.share ?? null,
    building: text('building'),
    unit: text('unit'),
    landShare: ofKind('share', item.landShare)?.share ?? null,
  };
}

export const parcelFormat: ValueFormat<TypedRow[]> = {
  typedFrom: (value) => ofKind('parcel', value)?.parcels.map(itemFromParcel).map(rowFrom) ?? [{}],
  read: (rows) =>
    readRows(rows, PARCEL_COLUMNS, (items) => ({ kind: 'parcel', parcels: items.map(parcelFromItem) })),
};
