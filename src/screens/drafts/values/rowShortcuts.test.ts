import { OWNER_PAYMENT_COLUMNS, SHARE_COLUMNS } from '../../../content/templates/coownership/ownerColumns';
import type { Party } from '../../../domain/party';
import { EMPTY_ENTRY } from './entry';
import { withEqualShares, withRowPerParty } from './rowShortcuts';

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
