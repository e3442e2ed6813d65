const MIB = 1024 * 1024;

export const MAX_BODY_BYTES = 48 * MIB;
export const MAX_PAYLOAD_BYTES = 32 * MIB;
export const MAX_RECORDS_PER_UPLOAD = 10_000;
export const MAX_NAME_LENGTH = 200;

export const DEFAULT_STORE_BYTES = 5 * 1024 * MIB;
export const DEFAULT_REQUESTS_PER_MINUTE = 6_000;

/** Counted for each record on top of its payload, so that neither a store nor a page can hold endless empty ones. */
export const RECORD_OVERHEAD_BYTES = 1_000;

/** A page takes no further receipt once it holds this much. */
export const PAGE_BYTES = 500_000;

/**
 * This much of an upload shares one receipt, which is one millisecond of the cursor. With a millisecond for each
 * record, a first sync would push the cursor minutes ahead of the clock, past what a restored server gives out next.
 */
export const RECEIPT_BYTES = 100_000;

/** A phone that has missed more uploads than this compares all its records again, which is slow but safe. */
export const CHECKPOINTS_KEPT = 10_000;
