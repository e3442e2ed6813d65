import { placeholderOf } from '../../content/templates/catalogue';
import { freeKey } from '../../content/templates/freePlaceholders';
import { fitSuffix } from '../../domain/fitSuffix';
import type { LearnedClause } from '../../domain/suggestions/learnedClause';
import { fold } from '../../domain/turkishText';
import type { ShownClause } from '../draft/shownClauses';
import { parseTokens, slotsIn, writeTokens, type Piece, type Token } from '../notation/tokens';
import { findDetails } from './findDetails';
import type { KnownSearch } from './knownSearches';
import { Passage, type Blank } from './Passage';

function withoutDetails(
  tokens: readonly Token[],
  known: readonly KnownSearch[],
): Pick<LearnedClause, 'text' | 'fills'> {
  const takenKeys = new Set(slotsIn(tokens).map(({ key }) => key));
  const keysByDetail = new Map<string, string>();
  const fills: LearnedClause['fills'] = {};

  /** A detail that the clause repeats is asked for once. */
  function freeKeyFor({ kind, source, ownerId }: Blank, typed: string): string {
    const identity = ownerId ?? `${kind} ${fold(typed)}`;
    let ordinal = 1;
    while (takenKeys.has(freeKey(kind, ordinal))) ordinal += 1;

    const key = keysByDetail.get(identity) ?? freeKey(kind, ordinal);
    keysByDetail.set(identity, key);
    takenKeys.add(key);
    if (source) fills[key] = source;
    return key;
  }

  function scrubText(text: string, opensClause: boolean): Piece[] {
    const passage = new Passage(text, opensClause);
    const details = findDetails(passage, known);
    const pieces = details.flatMap(({ start, end, blank }, index): Piece[] => {
      const key = blank.key ?? freeKeyFor(blank, passage.text.slice(start, end));
      // Only after an apostrophe is a suffix refitted: here to the blank's label, and later to its value.
      const rest = passage.text.slice(end, details[index + 1]?.start).replace(/^\p{L}/u, '’$&');
      return [
        { type: 'slot', key },
        { type: 'text', text: fitSuffix(placeholderOf(key).label, rest) },
      ];
    });
    return [{ type: 'text', text: passage.text.slice(0, details[0]?.start) }, ...pieces];
  }

  function scrub(piece: Piece): Piece[] {
    if (piece.type === 'text') return scrubText(piece.text, piece === tokens[0]);
    const hidesDetail = piece.type === 'plural' && hasDetails(`${piece.one}\n${piece.many}`, known);
    return hidesDetail ? scrubText(piece.one, true) : [piece];
  }

  const scrubbed = tokens.flatMap((token): Token[] =>
    token.type === 'optional' ? [{ ...token, pieces: token.pieces.flatMap(scrub) }] : scrub(token),
  );
  return { text: writeTokens(scrubbed), fills };
}

export function hasDetails(text: string, known: readonly KnownSearch[]): boolean {
  return findDetails(new Passage(text, true), known).length > 0;
}

/** The clause with a placeholder for each detail. A title cannot hold one, so a title with a detail is dropped. */
export function scrubClause(
  { title, text, template }: Pick<ShownClause, 'title' | 'text' | 'template'>,
  known: readonly KnownSearch[],
): LearnedClause {
  return {
    title: hasDetails(title, known) ? (template?.title ?? '') : title,
    originKey: template?.originKey ?? null,
    ...withoutDetails(parseTokens(text), known),
  };
}
