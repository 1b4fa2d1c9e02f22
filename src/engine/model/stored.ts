import type { z } from 'zod';

/** Null for anything that is missing, damaged or of another shape. */
export const parseStored = <Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null => {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
};
