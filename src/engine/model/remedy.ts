import { z } from 'zod';
import { ownSettingsSchema } from './settings';

const problemSchema = z.enum([
  'overTarget',
  'textTooSmall',
  'lostTransparency',
]);

/** A retry, as the result that it set out to replace remembers it. */
export const retrySchema = z.object({
  problem: problemSchema,
  change: ownSettingsSchema,
  /** The picture's `revised` before it. */
  earlier: ownSettingsSchema,
});

export type Problem = z.infer<typeof problemSchema>;
