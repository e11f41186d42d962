import * as z from 'zod/mini';

/** The version of every stored record. Raising it requires a migration in `parseRecord`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null if `text` is corrupt, is from a newer format or does not match `schema`. */
export function parseRecord<Data>(text: string, schema: z.ZodMiniType<Data>): Data | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}
