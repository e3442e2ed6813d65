import { lettersOf } from '../../domain/similarity';
import { previewSegments } from '../draft/previewSegments';

/** What a clause is compared and searched by: its words as the drawer shows them, with each blank's label. */
export function wordingLetters(text: string): string {
  const shown = previewSegments(text).map((segment) =>
    segment.type === 'blank' ? segment.label : segment.text,
  );
  return lettersOf(shown.join(''));
}
