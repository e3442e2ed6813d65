import { placeholderOf } from '../../content/templates/catalogue';
import { parseTokens, type Token } from '../notation/tokens';
import type { Segment } from './clauseLines';

function segmentsOf(token: Token): Segment[] {
  switch (token.type) {
    case 'text':
      return [token];
    case 'plural':
      return [{ type: 'text', text: token.one }];
    case 'slot':
      return [{ type: 'blank', key: token.key, label: placeholderOf(token.key).label }];
    case 'optional':
      return token.pieces.flatMap(segmentsOf);
  }
}

/** How a clause reads before it is in any draft: every placeholder a blank, every word in the singular. */
export function previewSegments(text: string): Segment[] {
  return parseTokens(text).flatMap(segmentsOf);
}
