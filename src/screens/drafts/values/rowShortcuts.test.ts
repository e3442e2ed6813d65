import { OWNER_PAYMENT_COLUMNS, SHARE_COLUMNS } from '../../../content/templates/coownership/ownerColumns';
import type { Party } from '../../../domain/party';
import { EMPTY_ENTRY } from './entry';
import { withEqualShares, withFirstFigure, withRowPerParty, withSharesHeld } from './rowShortcuts';

const PARTIES = [
  { id: 'ayse', role: 'applicant' },
  { id: 'burak', role: 'respondent' },
  { id: 'cem', role: 'respondent' },
  { id: 'surety', role: 'signer' },
] as Party[];

const typed = (text) => ({ ...EMPTY_ENTRY, text });
const picked = (id) => ({ ...EMPTY_ENTRY, partyIds: [id] });

test('one who only signs gets no row', () => {
  const rows = withRowPerParty([{}], SHARE_COLUMNS, PARTIES);

  expect(rows.flatMap(({ party }) => party.partyIds)).toEqual(['ayse', 'burak', 'cem']);
});

test('a payer gets a row for each of the others', () => {
  expect(withRowPerParty([{ payer: picked('ayse') }], OWNER_PAYMENT_COLUMNS, PARTIES)).toEqual([
    { payer: picked('ayse'), payee: picked('burak') },
    { payer: picked('ayse'), payee: picked('cem') },
  ]);
});

test('one owner’s share is not copied to the others', () => {
  const rows = withRowPerParty(
    [{ asset: typed('Tarla'), party: picked('ayse'), share: typed('1/2') }],
    SHARE_COLUMNS,
    PARTIES,
  );

  expect(rows.map(({ share }) => share?.text)).toEqual(['1/2', undefined, undefined]);
});

test('equal shares go only to the owners of the last asset', () => {
  const rows = [
    { asset: typed('Ev'), share: typed('tam') },
    { asset: typed('Tarla') },
    { asset: typed('Tarla') },
  ];

  expect(withEqualShares(rows, SHARE_COLUMNS).map(({ share }) => share.text)).toEqual(['tam', '1/2', '1/2']);
});

test('equal shares are not offered over a share that was typed', () => {
  expect(
    withEqualShares(
      [{ asset: typed('Tarla'), share: typed('1/4') }, { asset: typed('Tarla') }],
      SHARE_COLUMNS,
    ),
  ).toBeNull();
});

const TRANSFER_COLUMNS = [{ key: 'share', label: 'Devredilen pay', kind: 'share', heldBy: 'from' }] as const;
const OWNERS = [
  { asset: typed('Tarla'), party: picked('burak'), share: typed('3/16') },
  { asset: typed('Tarla'), party: picked('cem'), share: typed('1/4') },
  { asset: typed('Ev'), party: picked('cem'), share: typed('1/2') },
];

test('each seller gets the share that they hold of the row’s own asset', () => {
  const rows = [
    { asset: typed('TARLA'), from: picked('burak') },
    { asset: typed('ev'), from: picked('cem') },
  ];

  expect(withSharesHeld(rows, TRANSFER_COLUMNS, OWNERS).map(({ share }) => share.text)).toEqual([
    '3/16',
    '1/2',
  ]);
});

test('no share is taken from another asset', () => {
  expect(
    withSharesHeld([{ asset: typed('Ev'), from: picked('burak') }], TRANSFER_COLUMNS, OWNERS),
  ).toBeNull();
});

test('a share that was typed is not replaced by the one held', () => {
  const row = { asset: typed('Ev'), from: picked('cem'), share: typed('1/8') };

  expect(withSharesHeld([row], TRANSFER_COLUMNS, OWNERS)).toBeNull();
});

const AMOUNT = OWNER_PAYMENT_COLUMNS.at(-1);

test('the first row’s sum can be repeated for every payee', () => {
  const rows = withFirstFigure([{ amount: typed('150.000') }, {}, {}], AMOUNT);

  expect(rows.map(({ amount }) => amount.text)).toEqual(['150.000', '150.000', '150.000']);
});

test('the first row’s sum is not offered over another that was typed', () => {
  expect(withFirstFigure([{ amount: typed('150.000') }, { amount: typed('90.000') }, {}], AMOUNT)).toBeNull();
});

test('no more rows are offered once all the others pay one party', () => {
  const parties = [...PARTIES, { id: 'derya', role: 'respondent' }] as Party[];
  const rows = withRowPerParty([{ payee: picked('ayse') }], OWNER_PAYMENT_COLUMNS, parties);

  expect(withRowPerParty(rows, OWNER_PAYMENT_COLUMNS, parties)).toBeNull();
});
