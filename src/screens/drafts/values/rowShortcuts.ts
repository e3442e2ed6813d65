import type { Column } from '../../../content/templates/template';
import { isDisputant, type Party } from '../../../domain/party';
import { fold } from '../../../domain/turkishText';
import { partyValue } from '../../../domain/value';
import { entryFrom } from './entry';
import type { TypedRow } from './itemsFormat';

// Each gives the new rows, or null where it has nothing to offer.

/** A sum, a share or an account is one party's own, so a new row does not start with another's. */
const PERSONAL_KINDS: readonly Column['kind'][] = ['money', 'share', 'iban'];

const partyIdsIn = (row: TypedRow, { key }: Column) => row[key]?.partyIds ?? [];

/** The rows that say the same as the last one in these columns, such as the owners of one asset. */
function rowsLikeLast(rows: readonly TypedRow[], columns: readonly Column[]): TypedRow[] {
  const contentOf = (row: TypedRow = {}) =>
    columns.map((column) => [row[column.key]?.text, partyIdsIn(row, column)]).join();
  return rows.filter((row) => contentOf(row) === contentOf(rows.at(-1)));
}

/** Repeats the last row for each party to the dispute that it, and the rows like it, do not name yet. */
export function withRowPerParty(
  rows: readonly TypedRow[],
  columns: readonly Column[],
  parties: readonly Party[],
): TypedRow[] | null {
  const last = rows.at(-1) ?? {};
  const partyColumns = columns.filter(({ kind, optional }) => kind === 'party' && !optional);
  const openColumn = partyColumns.find((column) => partyIdsIn(last, column).length === 0);
  const target = openColumn ?? partyColumns.at(-1);
  if (!target) return null;

  const copied = columns.filter((column) => column !== target && !PERSONAL_KINDS.includes(column.kind));
  // Once all the others sell to one owner, the last seller must not be offered a sale to each of them.
  const compared = openColumn ? copied : copied.filter(({ kind }) => kind !== 'party');
  const named = new Set(
    rowsLikeLast(rows, compared).flatMap((row) => partyColumns.flatMap((column) => partyIdsIn(row, column))),
  );
  const common = Object.fromEntries(copied.map(({ key }) => [key, last[key]]));
  const [first, ...others] = parties
    .filter((party) => isDisputant(party) && !named.has(party.id))
    .map(({ id }) => ({ ...common, [target.key]: entryFrom(partyValue([id])) }));
  if (!first || others.length === 0) return null;

  return openColumn ? [...rows.slice(0, -1), { ...last, ...first }, ...others] : [...rows, first, ...others];
}

/** Gives an equal share to each row about the last row's asset, if none of them has a share yet. */
export function withEqualShares(rows: readonly TypedRow[], columns: readonly Column[]): TypedRow[] | null {
  const [column, ...otherShares] = columns.filter(({ kind }) => kind === 'share');
  if (!column || otherShares.length > 0) return null;

  const sharing = rowsLikeLast(
    rows,
    columns.filter(({ kind }) => kind === 'text'),
  );
  if (sharing.length < 2 || sharing.some((row) => row[column.key]?.text)) return null;

  const share = entryFrom({ kind: 'share', share: { numerator: 1, denominator: sharing.length } });
  return rows.map((row) => (sharing.includes(row) ? { ...row, [column.key]: share } : row));
}

/** What the owner holds of the row's asset, or of the only asset, where the list of owners leaves no doubt. */
function shareHeld(row: TypedRow, heldBy: string, owners: readonly TypedRow[]) {
  const assetOf = ({ asset }: TypedRow) => fold(asset?.text ?? '');
  const hasOneAsset = new Set(owners.map(assetOf)).size === 1;
  const [holding, ...others] = owners.filter(
    (owner) =>
      String(owner.party?.partyIds) === String(row[heldBy]?.partyIds) &&
      (hasOneAsset || assetOf(owner) === assetOf(row)),
  );
  return others.length === 0 ? holding?.share : undefined;
}

/** Gives each row with no share the one that its owner holds in `owners`. */
export function withSharesHeld(
  rows: readonly TypedRow[],
  columns: readonly Column[],
  owners: readonly TypedRow[],
): TypedRow[] | null {
  const { key, heldBy } = columns.find((column) => column.heldBy) ?? {};
  if (!key || !heldBy) return null;

  const shares = rows.map((row) => (row[key]?.text ? undefined : shareHeld(row, heldBy, owners)));
  if (!shares.some(Boolean)) return null;
  return rows.map((row, index) => ({ ...row, [key]: shares[index] ?? row[key] }));
}

/** Repeats the first row's figure in all the others, if two or more wait and none has one yet. */
export function withFirstFigure(rows: readonly TypedRow[], { key }: Column): TypedRow[] | null {
  const [first, ...others] = rows;
  if (!first?.[key]?.text || others.length < 2 || others.some((row) => row[key]?.text)) return null;
  return rows.map((row) => ({ ...row, [key]: first[key] }));
}
