import type { Piece, Token } from '../notation/tokens';
import { parseTokens } from '../notation/tokens';
import { valueKeyOf } from '../../content/templates/freePlaceholders';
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
  /** It stands inside `[[ ]]`. */
  optional: boolean;
  /** Its optional part is left out, since a placeholder there is empty. */
  omitted: boolean;
}

function isEmpty(piece: Piece, valueOf: ValueOf): boolean {
  if (piece.type === 'text') return false;
  const value = valueOf(piece.key);
  return piece.type === 'slot' && piece.view === 'total' ? !amountsIn(value) : !value;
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
    const optional = token.type === 'optional';
    // A word that only agrees in number with an unfilled party must not hide a value that is filled.
    const deciding = pieces.some(({ type }) => type === 'slot')
      ? pieces.filter(({ type }) => type === 'slot')
      : pieces;
    const omitted = optional && deciding.some((piece) => isEmpty(piece, valueOf));
    return pieces.map((piece) => ({ piece, optional, omitted }));
  });
}
