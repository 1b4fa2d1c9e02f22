import { z } from 'zod';
import { outputOf } from './outputs';
import { chosenSettingsSchema } from './settings';

const typedFields = {
  targetKB: z.string(),
  minKB: z.string(),
  wholeKB: z.string(),
  wholeMinKB: z.string(),
  pdfKB: z.string(),
  pdfMinKB: z.string(),
  longestPx: z.string(),
  width: z.string(),
  height: z.string(),
  dpi: z.string(),
  marginMm: z.string(),
};

/** The settings that are chosen rather than typed. */
export const choicesSchema = chosenSettingsSchema
  .omit({
    targetKB: true,
    minKB: true,
    longestPx: true,
    width: true,
    height: true,
    dpi: true,
    marginMm: true,
  })
  .required();

export const fieldsSchema = choicesSchema.extend(typedFields);

/** The settings as the screen holds them, numbers still as they were typed. */
export type SettingsFields = z.infer<typeof fieldsSchema>;

export type ChangedFields = Partial<SettingsFields>;

export type TypedField = keyof typeof typedFields;

export const typedFieldNames = z.object(typedFields).keyof().options;

const limitFields = {
  each: { most: 'targetKB', least: 'minKB' },
  together: { most: 'wholeKB', least: 'wholeMinKB' },
  pdf: { most: 'pdfKB', least: 'pdfMinKB' },
} as const;

/** Each scope keeps its own numbers, as a limit for one photo does not suit twenty. */
export const limitFieldsOf = ({
  output,
  targetScope,
}: Pick<
  SettingsFields,
  'output' | 'targetScope'
>): (typeof limitFields)[keyof typeof limitFields] => {
  if (targetScope === 'each') return limitFields.each;
  return outputOf({ output }).paged ? limitFields.pdf : limitFields.together;
};

/** The stored values that are still valid; each falls back alone. */
export const validFields = (stored: Record<string, unknown>): ChangedFields =>
  Object.fromEntries(
    Object.entries(fieldsSchema.shape)
      .filter(([name]) => stored[name] !== undefined)
      .filter(([name, schema]) => schema.safeParse(stored[name]).success)
      .map(([name]) => [name, stored[name]]),
  );
