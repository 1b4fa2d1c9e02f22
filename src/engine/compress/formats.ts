import type { ChosenSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import type { ImageFormat } from '../picture';

type FormatSettings = Pick<
  ChosenSettings,
  'format' | 'convertPng' | 'output' | 'paper'
>;

/** The format that a picture is encoded in; null where Auto tries PNG and JPEG. */
export const plannedFormat = (
  { facts, transparent }: SourceImage,
  { format, convertPng, output, paper }: FormatSettings,
): ImageFormat | null => {
  if (output === 'pdf') return paper === 'bw' ? 'png' : 'jpeg';
  if (format === 'jpeg' || format === 'webp') return format;
  if (format === 'auto' && paper === 'bw') return 'png';
  if (facts.format === 'heic') return 'jpeg';
  if (facts.format !== 'png') return facts.format;
  if (format === 'keep') return convertPng ?? 'png';
  return transparent && paper === 'original' ? 'png' : null;
};
