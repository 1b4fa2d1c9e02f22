import { limits } from '../limits';
import type { ChosenSettings } from '../model/settings';
import { isEdited } from '../model/edit';
import type { SourceImage } from '../model/sourceItem';
import { pixelCount, sameSize } from '../picture';
import type { Framing } from './frame';
import { plannedFormat } from './formats';

/**
 * When the source's coded pixels are kept rather than encoded again. `ifFits`
 * keeps them under a target without trying, and otherwise as `ifSmaller`.
 */
export type KeepsOriginal = 'never' | 'ifSmaller' | 'ifFits' | 'always';

export const keepsOriginal = (
  item: SourceImage,
  cleaning: boolean,
  settings: ChosenSettings,
  { size, region }: Framing,
): KeepsOriginal => {
  const { facts } = item;
  const forPdf = settings.output === 'pdf';
  const looksTheSame =
    item.kind === 'photo' &&
    !isEdited(item) &&
    sameSize(size, item) &&
    sameSize(region, { width: 1, height: 1 }) &&
    settings.paper === 'original' &&
    settings.dpi === null;
  // A PDF reader knows no orientation, and browsers ignore a PNG's or a WebP's.
  const upright =
    facts.orientation === 1 || (facts.format === 'jpeg' && !forPdf);
  if (!looksTheSame) return 'never';

  if ((plannedFormat(item, settings) ?? 'png') !== facts.format) {
    const offered = settings.format === 'keep' && facts.format === 'png';
    return offered && upright && !forPdf ? 'ifSmaller' : 'never';
  }
  const wouldLose =
    facts.animated ||
    pixelCount(facts) > limits.hugePixels ||
    (facts.lossless && facts.format === 'webp' && upright);
  if (cleaning && !forPdf && (settings.keepPixels || wouldLose))
    return 'always';
  return upright ? 'ifFits' : 'never';
};
