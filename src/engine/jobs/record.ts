import { z } from 'zod';
import { imageFormats } from '../picture';
import { jobSettingsSchema } from './settings';

export const formatVersion = 1;

const count = z.int().nonnegative();
const id = z.string().regex(/^[\w-]+$/);
const path = z.string().regex(/^jobs(\/[\w-][\w.-]*)+$/);
const point = z.object({ x: z.number(), y: z.number() });

const jobSchema = z.object({
  id,
  action: z.enum(['compress', 'clean', 'pdf', 'ocr', 'scan']),
  status: z.enum(['draft', 'running', 'done', 'cancelled', 'failed']),
  createdAt: z.iso.datetime(),
  settingsId: z.string(),
  itemIds: z.array(id),
  outputIds: z.array(id),
  totalInBytes: count,
  totalOutBytes: count,
  /** Why the job as a whole stopped. */
  error: z.string().nullable(),
  namePattern: z.string(),
});

const picked = {
  id,
  /** The file's name as it was picked; a scan has none. */
  name: z.string().nullable(),
  kind: z.enum(['photo', 'scan']),
  bytes: count,
  order: count,
};

const readableSchema = z.object({
  ...picked,
  uri: path,
  thumbnail: path,
  mime: z.string(),
  /** Upright; for a scan, straightened. */
  width: count,
  height: count,
  corners: z.tuple([point, point, point, point]).nullable(),
  rotation: z.literal([0, 90, 180, 270]),
  /** False means unknown, since Android's picker can hide a location. */
  hadGps: z.boolean(),
  transparent: z.boolean(),
  /** What the file weighs without its metadata. */
  pictureBytes: count,
  probe: z.object({ side: count, bytes: count }),
  facts: z.object({
    format: z.enum([...imageFormats, 'heic']),
    width: count,
    height: count,
    orientation: z.literal([1, 2, 3, 4, 5, 6, 7, 8]),
    hasAlpha: z.boolean(),
    animated: z.boolean(),
    lossless: z.boolean(),
    colour: z.enum(['srgb', 'profiled', 'cmyk']),
  }),
  /** Why its last run failed. */
  error: z.string().nullable(),
});

const unreadableSchema = z.object({
  ...picked,
  facts: z.null(),
  error: z.string(),
});

const outputSchema = z.object({
  id,
  jobId: id,
  /** Null for a ZIP or a PDF. */
  sourceId: id.nullable(),
  uri: path,
  name: z.string(),
  renamed: z.boolean(),
  mime: z.string(),
  bytes: count,
  width: count.nullable(),
  height: count.nullable(),
  metaStripped: z.boolean(),
  /** What the Exif block weighs where privacy mode was off. */
  exifBytes: count,
  targetMet: z.boolean().nullable(),
  savedTo: z.enum(['none', 'gallery', 'files']),
  notes: z.array(
    z.enum([
      'alreadyOptimal',
      'exactPixels',
      'reduced',
      'firstFrame',
      'whiteBackground',
      'fromHeic',
    ]),
  ),
});

/** The text is a file, since Android caps key-value storage at 6 MB. */
const textSchema = z.object({
  id,
  sourceId: id,
  uri: path,
  lineCount: count,
  createdAt: z.iso.datetime(),
});

export const recordSchema = z.object({
  version: z.literal(formatVersion),
  job: jobSchema,
  settings: jobSettingsSchema,
  items: z.array(z.union([readableSchema, unreadableSchema])),
  /** One for each finished item, packed or not. */
  images: z.array(outputSchema),
  /** The ZIP or PDF, once it is complete. */
  bundle: outputSchema.nullable(),
  texts: z.array(textSchema),
});

export type JobRecord = z.infer<typeof recordSchema>;
export type Job = JobRecord['job'];
export type JobAction = Job['action'];
export type DraftAction = Exclude<JobAction, 'scan'>;
export type Readable = z.infer<typeof readableSchema>;
export type SourceItem = JobRecord['items'][number];
export type Picture = Pick<Readable, 'uri' | 'facts' | 'corners' | 'rotation'>;
export type OutputFile = z.infer<typeof outputSchema>;
export type OutputNote = OutputFile['notes'][number];
export type OcrResult = z.infer<typeof textSchema>;
