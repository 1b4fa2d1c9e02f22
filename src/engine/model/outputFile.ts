import { z } from 'zod';
import { carriedKindSchema, privacyLevelSchema } from './privacy';
import { retrySchema } from './remedy';
import { count, id, path, rect } from './storedValues';

const noteSchema = z.enum([
  'alreadyOptimal',
  'exactPixels',
  'reduced',
  'firstFrame',
  'whiteBackground',
  'fromHeic',
  'padded',
  'pngToJpeg',
  'fewColours',
  'textTooSmall',
  'nowLossy',
  'pixelsNotKept',
  'fromWebp',
]);

export const outputFileSchema = z.object({
  id,
  jobId: id,
  /** Null for a ZIP or a PDF. */
  sourceId: id.nullable(),
  uri: path,
  /** The system removed the file. */
  gone: z.boolean().default(false),
  /** A retry is to replace it, and it stays until that has passed. */
  outdated: z.boolean().default(false),
  /** The last is in hand while it is outdated; the others did no better than it. */
  retries: z.array(retrySchema).optional(),
  name: z.string(),
  /** It was numbered, as another output has its name. */
  renamed: z.boolean(),
  mime: z.string(),
  bytes: count,
  width: count.nullable(),
  height: count.nullable(),
  /**
   * The part of the edited source that it shows, in fractions; null for all of
   * it. White added around the picture lies outside 0 to 1.
   */
  region: rect.nullable().default(null),
  /** The level that it was made and checked at. */
  privacy: privacyLevelSchema,
  carried: z.array(carriedKindSchema),
  /** How many covers the check found black in the stored file. */
  covered: count.default(0),
  targetMet: z.boolean().nullable(),
  /** About the least bytes at which its print can be read; absent without print. */
  readableBytes: count.optional(),
  savedTo: z.enum(['none', 'gallery', 'files', 'both']),
  notes: z.array(noteSchema),
});

export type OutputFile = z.infer<typeof outputFileSchema>;
export type OutputNote = z.infer<typeof noteSchema>;
