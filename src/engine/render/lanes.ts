import { frameFor } from '../compress/frame';
import { limits } from '../limits';
import { photosAtOnce } from '../photosAtOnce';
import { pixelCount } from '../picture';
import type { Codec } from '../ports';
import type { Recipe } from '../recipe/recipe';
import { clamp } from '../units';
import { likelyNeeded } from './likelyNeeded';

const pixelsHeld = (recipe: Recipe): number => {
  const { picture, kind, frame } = recipe;
  const whole = pixelCount(picture.facts);
  // Only a JPEG can be decoded smaller than it is.
  if (picture.facts.format !== 'jpeg' || kind.holdsText) return whole;
  const needed = likelyNeeded(recipe, frameFor(picture, frame).size);
  // What a crop leaves out is decoded too.
  return (pixelCount(needed) * whole) / pixelCount(picture);
};

/** As many photos at once as the device likes, within the pixels that it can hold. */
export const lanesFor = (recipes: Recipe[], codec: Codec): number => {
  const { pixelsAtOnce = limits.hugePixels } = codec;
  const most = photosAtOnce(recipes.length, codec);
  const largest = Math.max(1, ...recipes.map(pixelsHeld));
  return clamp(Math.floor(pixelsAtOnce / largest), 1, most);
};
