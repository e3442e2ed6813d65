import { z } from 'zod';
import { DEFAULT_REQUESTS_PER_MINUTE, DEFAULT_STORE_BYTES } from './limits';

const settingsSchema = z.object({
  DATABASE_URL: z.string('Set it to an address such as postgres://user:password@host:5432/mutabik').min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().optional(),
  STORE_BYTES: z.coerce.number().int().positive().default(DEFAULT_STORE_BYTES),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_REQUESTS_PER_MINUTE),
});

export function readSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
