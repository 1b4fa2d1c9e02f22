import { z } from 'zod';
import { chosenSettingsSchema } from './settings';

const typedFields = {
  targetKB: z.string(),
  minKB: z.string(),
  wholeKB: z.string(),
  wholeMinKB: z.string(),
  longestPx: z.string(),
  width: z.string(),
  height: z.string(),
  dpi: z.string(),
  marginMm: z.string(),
};

export const fieldsSchema = chosenSettingsSchema.required().extend(typedFields);

/** The settings as the screen holds them, numbers still as they were typed. */
export type SettingsFields = z.infer<typeof fieldsSchema>;

export type ChangedFields = Partial<SettingsFields>;

export type TypedField = keyof typeof typedFields;

export const typedFieldNames = z.object(typedFields).keyof().options;

/** Each scope keeps its own numbers, as a limit for one photo does not suit twenty. */
export const limitFields = {
  each: { most: 'targetKB', least: 'minKB' },
  whole: { most: 'wholeKB', least: 'wholeMinKB' },
} as const;

/** The stored values that are still valid; each falls back alone. */
export const validFields = (stored: Record<string, unknown>): ChangedFields =>
  Object.fromEntries(
    Object.entries(fieldsSchema.shape)
      .filter(([name]) => stored[name] !== undefined)
      .filter(([name, schema]) => schema.safeParse(stored[name]).success)
      .map(([name]) => [name, stored[name]]),
  );
