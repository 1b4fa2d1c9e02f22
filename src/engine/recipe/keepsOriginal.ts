import { frameFor, frameOf } from '../compress/frame';
import { wholePicture } from '../crop/rects';
import { limits } from '../limits';
import { isEdited } from '../model/edit';
import { outputOf } from '../model/outputs';
import type { ChosenSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import { pixelCount, sameSize } from '../picture';
import { plannedFormat } from './formats';
import type { KeepsOriginal } from './recipe';

const looksTheSame = (item: SourceImage, settings: ChosenSettings): boolean => {
  const frame = frameOf(settings);
  const { size, region } = frameFor(item, frame);
  return (
    item.kind === 'photo' &&
    !isEdited(item) &&
    sameSize(size, item) &&
    sameSize(region, wholePicture) &&
    frame.subject !== 'signature' &&
    (frame.box === null || item.facts.colour === 'srgb') &&
    settings.paper === 'original' &&
    settings.dpi === null
  );
};

export const keepsOriginal = (
  item: SourceImage,
  settings: ChosenSettings,
  { cleaning, encodesWebp }: Record<'cleaning' | 'encodesWebp', boolean>,
): KeepsOriginal => {
  if (!looksTheSame(item, settings)) return 'never';
  const { facts } = item;
  const { paged } = outputOf(settings);
  // A PDF reader knows no orientation, and browsers ignore a PNG's or a WebP's.
  const upright =
    facts.orientation === 1 || (facts.format === 'jpeg' && !paged);

  if ((plannedFormat(item, settings) ?? 'png') !== facts.format) {
    const offered = settings.format === 'keep' && facts.format === 'png';
    return offered && upright && !paged ? 'ifSmaller' : 'never';
  }
  const wouldLose =
    facts.animated ||
    pixelCount(facts) > limits.hugePixels ||
    (facts.format === 'webp' && upright && (facts.lossless || !encodesWebp));
  if (cleaning && !paged && (settings.keepPixels || wouldLose)) return 'always';
  return upright ? 'ifFits' : 'never';
};
