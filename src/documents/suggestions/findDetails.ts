import type { FreeKind } from '../../content/templates/freePlaceholders';
import { blankForCode, takeKnown, type KnownSearch } from './knownSearches';
import type { Detail, Passage, Span } from './Passage';
import { CITATIONS, EMAIL, FIGURES, HARMLESS_FIGURES, PERIOD_FOLLOWS, SHAPES } from './shapes';
import { takeOtherNames } from './takeOtherNames';

function isHarmless(passage: Passage, span: Span): boolean {
  const figures = passage.restOf(span);
  const isPeriod = figures.length === 3 && PERIOD_FOLLOWS.test(passage.rest.slice(span.end));
  return isPeriod || HARMLESS_FIGURES.test(figures);
}

/** What two parts that stand together make: a street and a door number, or a son's name and the tenant's surname. */
function kindOfBoth(first: Detail, second: Detail, gap: string): FreeKind | null {
  if (!first.isPart || !second.isPart) return null;
  const kinds = [first.blank.kind, second.blank.kind];
  if (kinds.every((kind) => kind === 'address')) return /^[ .,:/-]*$/.test(gap) ? 'address' : null;
  if (!kinds.includes('name') || !/^[ /]*$/.test(gap)) return null;
  return kinds.includes('address') ? 'address' : 'name';
}

function withPartsJoined({ details, text }: Passage): Detail[] {
  const joined: Detail[] = [];
  for (const detail of [...details].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    const kind = last && kindOfBoth(last, detail, text.slice(last.end, detail.start));
    if (kind) joined[joined.length - 1] = { ...last, end: detail.end, blank: { kind } };
    else joined.push(detail);
  }
  return joined;
}

/** Everything in a passage that could point to a client or a case, in reading order. */
export function findDetails(passage: Passage, known: readonly KnownSearch[]): Detail[] {
  const take = (kind: FreeKind, span: Span) =>
    passage.take(span, blankForCode(kind, passage.restOf(span), known), kind === 'address');

  for (const span of passage.find(EMAIL)) take('email', span);
  takeKnown(passage, known, 'whole');
  for (const [kind, shape] of SHAPES) for (const span of passage.find(shape)) take(kind, span);

  for (const span of passage.find(CITATIONS)) passage.keep(span);
  for (const span of passage.find(FIGURES)) if (!isHarmless(passage, span)) take('number', span);
  takeKnown(passage, known, 'part');
  takeOtherNames(passage);

  return withPartsJoined(passage);
}
