import { z } from 'zod';
import { formatVersion } from './record';
import { sourceItemSchema } from './sourceItem';
import { count, id } from './storedValues';

const changedFields = z.record(z.string(), z.unknown());

/** A selection that has not been processed. It is stored as the job that it becomes. */
export const draftSchema = z.object({
  version: z.literal(formatVersion),
  status: z.literal('draft'),
  id,
  action: z.enum(['compress', 'clean', 'pdf', 'ocr']),
  items: z.array(sourceItemSchema),
  /** Only the settings that the user changed, so that the rest follow the defaults. */
  changedFields,
  /** By item id: what the user changed for that picture alone. */
  ownFields: z.record(id, changedFields).default({}),
  /** Picked files that are still being read. */
  arriving: count.default(0),
  /** Picked files whose reading was cut short, and that the user must pick again. */
  unread: count.default(0),
});

export type Draft = z.infer<typeof draftSchema>;
