import { z } from 'zod';
import { ownSettingsSchema } from './settings';

const problemSchema = z.enum([
  'overTarget',
  'textTooSmall',
  'lostTransparency',
]);

/** The least loss first. */
export const remedyKinds = [
  'transparent',
  'enlarge',
  'png',
  'jpeg',
  'bw',
  'shrink',
] as const;

/** A retry, as the result that it set out to replace remembers it. */
export const retrySchema = z.object({
  problem: problemSchema,
  remedy: z.enum(remedyKinds),
  /** The picture's `revised` before it. */
  earlier: ownSettingsSchema,
});

export type Retry = z.infer<typeof retrySchema>;
export type Problem = z.infer<typeof problemSchema>;
