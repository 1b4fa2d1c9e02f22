import { bytesPerSideSlope } from '../compress/autoSize';
import type { Need } from '../compress/shareBudget';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { longestSide } from '../picture';
import { recipeFor } from '../recipe/recipeFor';
import { clamp } from '../units';

const smallestShare = 1000;
// A larger picture is shrunk anyway, and a tiny one costs little to leave whole.
const shortSides = { min: 300, max: 1000 };
// Short of 1, as detail is least missed where there is most of it.
const weightPower = 0.8;

/** What the thumbnail would weigh at the picture's own size, within those bounds. */
const weightOf = (item: SourceImage): number => {
  const shortSide = Math.min(item.width, item.height);
  const side =
    (longestSide(item) * clamp(shortSide, shortSides.min, shortSides.max)) /
    shortSide;
  const { probe } = item;
  return (
    (probe.bytes * (side / probe.side) ** bytesPerSideSlope) ** weightPower
  );
};

/** What a picture needs of a limit on the whole, before it has been tried. */
export const firstNeed = (
  item: SourceImage,
  { job, settings }: JobRecord,
): Need => {
  const { original, privacy } = recipeFor(item, job.action, settings);
  const asItIs = privacy === 'off' ? item.bytes : item.pictureBytes;
  return {
    weight: weightOf(item),
    least: smallestShare,
    most: original === 'ifFits' ? asItIs + smallestShare : Infinity,
  };
};

/** A file that stays at this size, whatever the others get. */
export const fixedNeed = (bytes: number): Need => ({
  weight: 1,
  least: bytes,
  most: bytes,
});
