import { bytesPerSideSlope } from '../compress/autoSize';
import { frameFor } from '../compress/frame';
import { longestSide } from '../picture';
import type { Recipe } from '../recipe/recipe';
import { sum } from '../units';

/** Halfway between what its thumbnail and its source tell of its detail, at the size asked for. */
const weightOf = ({ picture, frame }: Recipe): number => {
  const side = longestSide(frameFor(picture, frame).size);
  const scaled = (bytes: number, from: number): number =>
    bytes * (side / from) ** bytesPerSideSlope;
  const { probe, pictureBytes, facts } = picture;
  const byProbe = scaled(probe.bytes, probe.side);
  return facts.lossless
    ? byProbe
    : Math.sqrt(byProbe * scaled(pictureBytes, longestSide(facts)));
};

/** What a batch in Quality mode will weigh, judged from one picture that is made. */
export const estimateTotal = (
  recipes: Recipe[],
  made: Recipe,
  madeBytes: number,
): number => {
  const bytesPerWeight = madeBytes / weightOf(made);
  const estimate = (recipe: Recipe): number => {
    const { original, limit, picture } = recipe;
    const likely = limit?.max ?? weightOf(recipe) * bytesPerWeight;
    if (original === 'never') return likely;
    return Math.min(
      original === 'always' ? Infinity : likely,
      picture.pictureBytes,
    );
  };
  return Math.round(sum(recipes.map(estimate)));
};
