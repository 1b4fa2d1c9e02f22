import { outputOf } from '../model/outputs';
import type { ChosenSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import type { ImageFormat } from '../picture';

type FormatSettings = Pick<
  ChosenSettings,
  'format' | 'convertPng' | 'output' | 'paper' | 'dpi'
>;

/** The format that a picture is encoded in; null where Auto tries PNG and JPEG. */
export const plannedFormat = (
  { facts, transparent }: SourceImage,
  settings: FormatSettings,
  encodesWebp = true,
): ImageFormat | null => {
  const { format, convertPng, paper, dpi } = settings;
  if (outputOf(settings).paged) return paper === 'bw' ? 'png' : 'jpeg';
  if (format === 'jpeg' || format === 'webp') return format;
  if (format === 'auto' && paper === 'bw') return 'png';
  if (facts.format === 'jpeg' || facts.format === 'heic') return 'jpeg';
  if (facts.format === 'png' && format === 'keep') return convertPng ?? 'png';
  // WebP has no field for a DPI.
  const suitsWebp = encodesWebp && (format === 'keep' || dpi === null);
  if (facts.format === 'webp' && suitsWebp) return 'webp';
  if (transparent && paper === 'original') return 'png';
  return facts.lossless ? null : 'jpeg';
};
