import type { Request } from 'express';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { CHECKPOINT_HEADER, FIRST_CURSOR, ServerRefusal, type SyncRecord } from '../src/sync/protocol';
import { MAX_NAME_LENGTH, MAX_PAYLOAD_BYTES, MAX_RECORDS_PER_UPLOAD } from './limits';
import type { Caller } from './recordStorage';

const instant = z.iso.datetime({ offset: true });

// PostgreSQL's text can hold neither a NUL nor half of a surrogate pair.
const name = z
  .string()
  .min(1)
  .max(MAX_NAME_LENGTH, { abort: true })
  .regex(/^[^\0\p{Surrogate}]*$/u, 'Invalid character');

// Node's decoder skips what it does not understand, so only the way back shows that the text was base64.
const base64 = z
  .string()
  .refine((text) => Buffer.from(text, 'base64').toString('base64') === text, 'Invalid base64');

const uploadSchema = z.object({
  records: z.array(z.object({ table: name, id: name, updatedAt: instant, payload: base64 })),
});

const querySchema = z.object({ since: instant.default(FIRST_CURSOR) });

function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ServerRefusal(400, `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

export function callerOf(request: Request): Caller {
  const token = /^Bearer +([0-9a-f]{64})$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new ServerRefusal(401, 'Send "Authorization: Bearer <64 hex digits>".');
  return {
    tokenHash: createHash('sha256').update(token, 'hex').digest('hex'),
    checkpoint: request.get(CHECKPOINT_HEADER) ?? null,
  };
}

export function sinceOf(request: Request): number {
  return Date.parse(parse(querySchema, request.query).since);
}

export function recordsOf(request: Request): SyncRecord[] {
  // Counted first, since checking millions of tiny records one by one would hold up every other caller.
  const unchecked: unknown = request.body?.records;
  if (Array.isArray(unchecked) && unchecked.length > MAX_RECORDS_PER_UPLOAD) {
    throw new ServerRefusal(413, `An upload holds at most ${MAX_RECORDS_PER_UPLOAD} records.`);
  }

  const { records } = parse(uploadSchema, request.body);
  if (records.some(({ payload }) => Buffer.byteLength(payload, 'base64') > MAX_PAYLOAD_BYTES)) {
    throw new ServerRefusal(413, `A payload holds at most ${MAX_PAYLOAD_BYTES} bytes.`);
  }
  return records;
}
