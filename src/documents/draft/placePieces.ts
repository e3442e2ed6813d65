import { valueKeyOf } from '../../content/templates/freePlaceholders';
import { parseTokens, slotsIn, type Piece, type Slot, type Token } from '../notation/tokens';
import { amountsIn } from '../values/totals';
import type { PartiesById, ValueOf } from '../values/valueLookup';
import type { ShownClause } from './shownClauses';

/** All that a clause's placeholders are worded from. */
export interface Wording {
  valueOf: ValueOf;
  parties: PartiesById;
  /** Computed placeholders that stand for more notation, as `evictionTerms` does for a due date and an account. */
  phrases?: Partial<Record<string, string>>;
  /** The placeholders that each computed sum is worked out from. They are asked in its place. */
  inputs?: Partial<Record<string, readonly string[]>>;
}

/** A piece of a clause, with the key under which the draft keeps its value. */
export interface PlacedPiece {
  piece: Piece;
  /** It stands inside `[[ ]]`, and leaving that part out would lose no value. */
  optional: boolean;
  /** Its optional part is left out, since nothing there is filled. A half-filled part prints its blanks. */
  omitted: boolean;
}

function isEmpty({ key, view }: Slot, valueOf: ValueOf): boolean {
  return view === 'total' ? !amountsIn(valueOf(key)) : !valueOf(key);
}

/** A clause's pieces in reading order, with phrases spelled out. */
export function placePieces(clause: ShownClause, { valueOf, phrases }: Wording): PlacedPiece[] {
  function spellOut(token: Token): Piece[] {
    if (token.type === 'text') return [token];
    if (token.type === 'optional') return token.pieces.flatMap(spellOut);

    const phrase = phrases?.[token.key];
    return phrase
      ? parseTokens(phrase).flatMap(spellOut)
      : [{ ...token, key: valueKeyOf(token.key, clause.id) }];
  }

  return clause.tokens.flatMap((token) => {
    const pieces = spellOut(token);
    if (token.type !== 'optional') return pieces.map((piece) => ({ piece, optional: false, omitted: false }));

    const slots = slotsIn(pieces);
    const emptyCount = slots.filter((slot) => isEmpty(slot, valueOf)).length;
    const isHalfFilled = emptyCount > 0 && emptyCount < slots.length;
    const omitted = emptyCount > 0 && !isHalfFilled;
    return pieces.map((piece) => ({ piece, optional: !isHalfFilled, omitted }));
  });
}
