import { cropRulesOf } from '@/engine/crop/editRules';
import { exactSize, type ChosenSettings } from '@/engine/model/settings';
import type { Rect, Size } from '@/engine/picture';
import { dimensionsOf } from '@/helpers/words';

const span = (start: number, length: number): string =>
  `${Math.round(start * 100)}% to ${Math.round((start + length) * 100)}%`;

/** Tells a screen reader which part of the picture is kept. */
export const cropWords = ({ x, y, width, height }: Rect): string =>
  `Keeps ${span(x, width)} across, ${span(y, height)} down`;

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
): { size: string; hint: string; warns: boolean } => {
  const kept = {
    width: Math.max(1, Math.round(picture.width * crop.width)),
    height: Math.max(1, Math.round(picture.height * crop.height)),
  };
  const size = (!settings.lockRatio && exactSize(settings)) || kept;
  const warns =
    Math.min(size.width / kept.width, size.height / kept.height) >
    mostEnlargement;
  return {
    size: `${dimensionsOf(size)} px`,
    hint: warns ? 'Too few pixels: it may look soft' : hintFor(settings),
    warns,
  };
};
