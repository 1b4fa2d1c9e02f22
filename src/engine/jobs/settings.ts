import { z } from 'zod';
import { limits } from '../limits';
import type { NumberRule } from '../typedNumber';

export const qualityRange = { min: 10, max: 100 } as const;

export const numberRules = {
  targetKB: { min: 10, max: 10_000, unit: 'KB' },
  archiveKB: { min: 10, max: 25_000, unit: 'KB' },
  longestPx: { min: 100, max: limits.side, unit: 'px' },
  side: { min: 1, max: limits.side, unit: 'px' },
  marginMm: { min: 0, max: 20, unit: 'mm' },
} as const satisfies Record<string, NumberRule>;

export const wholeNumberIn = (range: { min: number; max: number }): z.ZodInt =>
  z.int().min(range.min).max(range.max);

export const jobSettingsSchema = z.object({
  id: z.string(),
  mode: z.enum(['quality', 'target']),
  quality: wholeNumberIn(qualityRange),
  targetKB: wholeNumberIn(numberRules.archiveKB).nullable(),
  targetScope: z.enum(['each', 'archive']),
  format: z.enum(['keep', 'jpeg', 'webp']),
  resize: z.enum(['auto', 'none', 'longest', 'exact']),
  longestPx: wholeNumberIn(numberRules.longestPx).nullable(),
  width: wholeNumberIn(numberRules.side).nullable(),
  height: wholeNumberIn(numberRules.side).nullable(),
  lockRatio: z.boolean(),
  stretch: z.boolean(),
  enhance: z.boolean(),
  stripMeta: z.boolean(),
  keepPixels: z.boolean(),
  output: z.enum(['files', 'zip', 'pdf']),
  pageSize: z.enum(['a4', 'letter', 'fit']),
  marginMm: wholeNumberIn(numberRules.marginMm),
});

export type JobSettings = z.infer<typeof jobSettingsSchema>;

export type ChosenSettings = Omit<JobSettings, 'id'>;
