import { cropRulesOf } from '@/engine/crop/editRules';
import { exactSize, type ChosenSettings } from '@/engine/model/settings';
import type { Rect, Size } from '@/engine/picture';
import { clamp } from '@/engine/units';
import { dimensionsOf } from '@/helpers/words';

const percent = (share: number): string =>
  `${Math.round(100 * clamp(share, 0, 1))}%`;

/** Tells a screen reader of a part of the picture. */
export const spanWords = ({ x, y, width, height }: Rect): string =>
  `${percent(x)} to ${percent(x + width)} across, ${percent(y)} to ${percent(y + height)} down`;

export const cropWords = (crop: Rect): string => `Keeps ${spanWords(crop)}`;

/** Past this, an enlargement shows. */
const mostEnlargement = 1.25;

const hintFor = (settings: ChosenSettings): string => {
  const { shape, ground, subject } = cropRulesOf(settings);
  if (subject === 'portrait' && (shape ?? ground))
    return 'Fit the head in the oval';
  if (shape) return 'Drag to move, pinch to zoom';
  return subject === 'signature'
    ? 'Keep all of the signature inside'
    : 'Drag a corner or side to crop';
};

export const captionOf = (
  picture: Size,
  crop: Rect,
  settings: ChosenSettings,
): { title: string; hint: string; warns: boolean } => {
  const kept = {
    width: Math.max(1, Math.round(picture.width * crop.width)),
    height: Math.max(1, Math.round(picture.height * crop.height)),
  };
  const size = (!settings.lockRatio && exactSize(settings)) || kept;
  const warns =
    Math.min(size.width / kept.width, size.height / kept.height) >
    mostEnlargement;
  return {
    title: `${dimensionsOf(size)} px`,
    hint: warns ? 'Too few pixels: it may look soft' : hintFor(settings),
    warns,
  };
};
