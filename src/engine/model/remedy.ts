import { z } from 'zod';
import { ownSettingsSchema } from './settings';

const problemSchema = z.enum([
  'overTarget',
  'textTooSmall',
  'lostTransparency',
]);

const remedySchema = z.enum([
  'jpeg',
  'shrink',
  'png',
  'enlarge',
  'bw',
  'transparent',
]);

/** A retry, as the result that it set out to replace remembers it. */
export const retrySchema = z.object({
  problem: problemSchema,
  remedy: remedySchema,
  /** The picture's `revised` before it. */
  earlier: ownSettingsSchema,
});

export type Retry = z.infer<typeof retrySchema>;
export type Problem = z.infer<typeof problemSchema>;
