import type { Segment } from '../../documents/draft/clauseLines';
import { previewSegments } from '../../documents/draft/previewSegments';
import { lettersOf } from '../../domain/similarity';

const wordsOf = (segment: Segment) => (segment.type === 'text' ? segment.text.split(/(\s+)/) : []);

/** A wording as the drawer draws it. Words that `other` lacks stand out as values do, so no "-me" goes unseen. */
export function wordingSegments(text: string, other?: string): Segment[] {
  if (other === undefined) return previewSegments(text);

  const shared = new Set(['', ...previewSegments(other).flatMap(wordsOf).map(lettersOf)]);
  const wordSegment = (word: string): Segment =>
    shared.has(lettersOf(word)) ? { type: 'text', text: word } : { type: 'value', key: '', text: word };
  return previewSegments(text).flatMap((segment) =>
    segment.type === 'text' ? wordsOf(segment).map(wordSegment) : segment,
  );
}
