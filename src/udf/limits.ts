const MB = 1024 * 1024;

export const MAX_UDF_BYTES = 20 * MB;
export const MAX_UNPACKED_BYTES = 50 * MB;

/** The official editor's files hold up to three. */
export const MAX_ENTRIES = 100;

/**
 * A tag, an attribute or a line takes a few bytes in the file and about a hundred in memory, so the byte limit
 * alone would let a small zip fill the phone's memory. A 400-clause agreement has about 10,000 of them.
 */
export const MAX_PIECES = 500_000;

/** The XML parser keeps a scrap of text in memory at each line end, entity, quote or bracket. */
export const MAX_MARKUP_CHARACTERS = 2_000_000;

/** A table in a table in a table is 13 deep. Far deeper nesting would overflow the stack. */
export const MAX_DEPTH = 100;

/** Runs can point at the same text, and a form's rows repeat. This many characters may be shown beyond the file's own. */
export const MAX_REPEATED_CHARACTERS = 2_000_000;
