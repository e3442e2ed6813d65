import { describeParcel } from './describeParcel';

const BARE = {
  province: 'İzmir',
  district: 'Urla',
  neighbourhood: 'Kalabak',
  block: '',
  parcel: '4',
  nature: '',
  areaM2: null,
  share: null,
  building: '',
  unit: '',
  landShare: null,
};

test.each([
  ['Kalabak', 'Kalabak Mahallesi'],
  ['Kalabak Mah.', 'Kalabak Mah.'],
  ['Bademler Köyü', 'Bademler Köyü'],
  ['Yeniköy', 'Yeniköy Mahallesi'],
])('the neighbourhood "%s" prints as "%s"', (neighbourhood, printed) => {
  expect(describeParcel({ ...BARE, neighbourhood })).toBe(`İzmir ili, Urla ilçesi, ${printed}, 4 parsel`);
});

test('a flat has its block, number and land share', () => {
  const flat = {
    ...BARE,
    block: '12',
    building: 'A',
    unit: '7',
    nature: 'mesken',
    landShare: { numerator: 10, denominator: 240 },
  };

  expect(describeParcel(flat)).toBe(
    'İzmir ili, Urla ilçesi, Kalabak Mahallesi, 12 ada, 4 parsel, A blok, 7 numaralı bağımsız bölüm (mesken, 10/240 arsa paylı)',
  );
});

test('a missing parcel number is a dotted blank', () => {
  expect(describeParcel({ ...BARE, parcel: '' })).toBe(
    'İzmir ili, Urla ilçesi, Kalabak Mahallesi, ……………… (Parsel) parsel',
  );
});
