import { z } from 'zod';
import { formatVersion } from './record';
import { sourceItemSchema } from './sourceItem';
import { id } from './storedValues';

/** A selection that has not been processed. It is stored as the job that it becomes. */
export const draftSchema = z.object({
  version: z.literal(formatVersion),
  status: z.literal('draft'),
  id,
  action: z.enum(['compress', 'clean', 'pdf', 'ocr']),
  items: z.array(sourceItemSchema),
  /** Only the settings that the user changed, so that the rest follow the defaults. */
  changedFields: z.record(z.string(), z.unknown()),
});

export type Draft = z.infer<typeof draftSchema>;
