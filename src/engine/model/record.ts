import { z } from 'zod';
import { outputFileSchema } from './outputFile';
import { jobSettingsSchema } from './settings';
import { sourceItemSchema } from './sourceItem';
import { count, id, path } from './storedValues';

/** A new field with a default needs no new version. */
export const formatVersion = 3;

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
  /** Its results went to the share sheet or the clipboard. */
  shared: z.boolean().default(false),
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
  items: z.array(sourceItemSchema),
  /** One for each finished item, packed or not. */
  images: z.array(outputFileSchema),
  /** The ZIP or PDF, once it is complete. */
  bundle: outputFileSchema.nullable(),
  texts: z.array(textSchema),
});

export type JobRecord = z.infer<typeof recordSchema>;
export type Job = JobRecord['job'];
export type JobAction = Job['action'];
export type DraftAction = Exclude<JobAction, 'scan'>;
export type OcrResult = z.infer<typeof textSchema>;
