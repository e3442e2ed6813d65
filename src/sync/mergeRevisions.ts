import { files } from '../db/files';
import type { Revision } from '../db/ledger';

const textOf = ({ row }: Revision) => (row ? JSON.stringify(row) : '');

/** A tie goes to the greater text, so it ends the same on every phone, and an edit outlives a deletion. */
function later(a: Revision, b: Revision): Revision {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return textOf(a) >= textOf(b) ? a : b;
}

/** No edit brings a purged file back, however late. Only a restore that the purging phone had not seen does. */
function purgedOrKept(purged: Revision, kept: Revision): Revision {
  return kept.restores > purged.restores ? kept : purged;
}

function winnerOf(a: Revision, b: Revision): Revision {
  if (a.table === files.name && !a.row && b.row) return purgedOrKept(a, b);
  if (a.table === files.name && a.row && !b.row) return purgedOrKept(b, a);
  return later(a, b);
}

/** What every phone keeps of two revisions of one row, in whichever order it meets them. */
export function mergeRevisions(a: Revision, b: Revision): Revision {
  return { ...winnerOf(a, b), restores: Math.max(a.restores, b.restores) };
}

export function isSameRevision(a: Revision, b: Revision): boolean {
  return (
    a.updatedAt === b.updatedAt && a.restores === b.restores && (a.row === b.row || textOf(a) === textOf(b))
  );
}
