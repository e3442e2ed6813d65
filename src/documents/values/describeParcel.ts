import { formatShare } from '../../domain/fraction';
import { formatQuantity } from '../../domain/quantity';
import { fold } from '../../domain/turkishText';
import type { Parcel } from '../../domain/value';
import { dottedBlank } from './dottedBlank';

/** The land registry cannot find a parcel without these. */
export function isIdentified({ province, district, neighbourhood, parcel }: Parcel): boolean {
  return [province, district, neighbourhood, parcel].every(Boolean);
}

/** `İzmir ili, Urla ilçesi, Kalabak Mahallesi, 123 ada, 4 parsel (arsa, 450 m², 1/2 pay)` */
export function describeParcel(parcel: Parcel): string {
  const { neighbourhood, block, building, unit, areaM2, share, landShare } = parcel;
  const saysItsKind = / (mahalle(si)?|mah\.?|mh\.?|koyu?)$/.test(fold(neighbourhood));

  const place = [
    `${parcel.province || dottedBlank('İl')} ili`,
    `${parcel.district || dottedBlank('İlçe')} ilçesi`,
    saysItsKind ? neighbourhood : `${neighbourhood || dottedBlank('Mahalle')} Mahallesi`,
    block && `${block} ada`,
    `${parcel.parcel || dottedBlank('Parsel')} parsel`,
    building && `${building.replace(/ blok$/i, '')} blok`,
    unit && `${unit} numaralı bağımsız bölüm`,
  ];
  const details = [
    parcel.nature,
    areaM2 !== null && `${formatQuantity(areaM2)} m²`,
    landShare && `${formatShare(landShare)} arsa paylı`,
    share && `${share.numerator === share.denominator ? 'tam' : formatShare(share)} pay`,
  ].filter(Boolean);

  return place.filter(Boolean).join(', ') + (details.length > 0 ? ` (${details.join(', ')})` : '');
}
