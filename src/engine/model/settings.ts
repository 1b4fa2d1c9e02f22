import { z } from 'zod';
import { limits } from '../limits';
import type { Size } from '../picture';
import type { NumberRule } from '../typedNumber';
import { privacyLevelSchema } from './privacy';

export const qualityRange = { min: 10, max: 100 } as const;

export const numberRules = {
  targetKB: { min: 10, max: 10_000, unit: 'KB' },
  wholeKB: { min: 10, max: 25_000, unit: 'KB' },
  minKB: { min: 1, max: 25_000, unit: 'KB', isMinimum: true },
  longestPx: { min: 100, max: limits.side, unit: 'px' },
  side: { min: 1, max: limits.side, unit: 'px' },
  sideMm: { min: 1, max: 2000, unit: 'mm', decimals: true },
  dpi: { min: 50, max: 1200, unit: 'dpi' },
  marginMm: { min: 0, max: 20, unit: 'mm' },
} as const satisfies Record<string, NumberRule>;

export const wholeNumberIn = (range: { min: number; max: number }): z.ZodInt =>
  z.int().min(range.min).max(range.max);

export const jobSettingsSchema = z.object({
  id: z.string(),
  mode: z.enum(['quality', 'target']),
  quality: wholeNumberIn(qualityRange),
  /** At 1,000 bytes a KB. Null in Quality mode. */
  targetKB: wholeNumberIn(numberRules.wholeKB).nullable(),
  /** At 1,024 bytes a KB, over the same scope as the target. */
  minKB: z.int().positive().nullable(),
  /** `whole` is the ZIP, the PDF, or all separate files together. */
  targetScope: z.enum(['each', 'whole']),
  format: z.enum(['auto', 'keep', 'jpeg', 'webp']),
  /** Under Keep, what PNGs alone become where that makes them smaller. */
  convertPng: z.enum(['jpeg', 'webp']).nullable(),
  resize: z.enum(['auto', 'none', 'longest', 'exact']),
  longestPx: wholeNumberIn(numberRules.longestPx).nullable(),
  /** In `unit`; `exactSize` gives them in pixels. */
  width: z.number().positive().nullable(),
  height: z.number().positive().nullable(),
  unit: z.enum(['px', 'mm']),
  /** The density that is written into the file. */
  dpi: z.int().positive().nullable(),
  lockRatio: z.boolean(),
  /** How a picture fills an exact size of another shape; `pad` adds white. */
  fit: z.enum(['crop', 'pad', 'stretch']),
  /** What a preset expects in the picture, which guides its framing. */
  subject: z.enum(['any', 'portrait', 'signature']),
  paper: z.enum(['original', 'white', 'bw']),
  enhance: z.boolean(),
  privacy: privacyLevelSchema,
  keepPixels: z.boolean(),
  output: z.enum(['files', 'zip', 'pdf']),
  pageSize: z.enum(['a4', 'letter', 'fit']),
  marginMm: wholeNumberIn(numberRules.marginMm),
  /** Pictures on a page of A4 or Letter. */
  perPage: z.literal([1, 2, 4]).default(1),
});

export type JobSettings = z.infer<typeof jobSettingsSchema>;

export const chosenSettingsSchema = jobSettingsSchema.omit({ id: true });

export type ChosenSettings = z.infer<typeof chosenSettingsSchema>;

/** Any of the settings in which one picture can differ from its job. */
export const ownSettingsSchema = chosenSettingsSchema
  .omit({
    privacy: true,
    keepPixels: true,
    output: true,
    pageSize: true,
    marginMm: true,
    perPage: true,
  })
  .partial();

export type OwnSettings = z.infer<typeof ownSettingsSchema>;

export const mmPerInch = 25.4;

/** The exact size in pixels, or null where none is asked for. */
export const exactSize = ({
  resize,
  width,
  height,
  unit,
  dpi,
}: Pick<
  JobSettings,
  'resize' | 'width' | 'height' | 'unit' | 'dpi'
>): Size | null => {
  if (resize !== 'exact' || !width || !height) return null;
  const scale = unit === 'mm' && dpi ? dpi / mmPerInch : 1;
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
};
