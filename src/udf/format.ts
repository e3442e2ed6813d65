import type { Alignment } from '../documents/documentBody';

export const CONTENT_ENTRY = 'content.xml';

/** The `Alignment` attribute is an index into this list. */
export const ALIGNMENTS: readonly Alignment[] = ['left', 'center', 'right', 'justify'];
