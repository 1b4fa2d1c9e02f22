'worklet';

import type { Runs } from './readRuns';
import { black, shadeOf, tintOf, type Shade } from './shade';

const sectorDegrees = 15;
// Under this spread between channels, of 255, a colour reads as grey.
const leastChroma = 36;
// About a dot of three pixels, or one small letter.
const leastWeight = 2;
const tolerance = { degrees: 15, chroma: 0.55 };

/** The shades of about one hue. */
interface Sector {
  /** The one that stands for them: strong in colour, and common. */
  shade: Shade;
  claim: number;
  weight: number;
}

// A mean's alpha is 255 only once it is rounded.
const isBlack = ({ light, alpha }: Shade): boolean =>
  light === 0 && Math.round(alpha) === 255;

/**
 * The shades that a palette must stand for, however few pixels have them: solid
 * black, and the purest of each hue. The commonest hue comes first.
 */
export const findMarks = ({ shades, solidBlack }: Runs): Shade[] => {
  const sectors = new Map<number, Sector>();
  for (const shade of shades) {
    const { hue, chroma } = tintOf(shade);
    if (chroma < leastChroma) continue;
    const at = Math.floor(hue / sectorDegrees);
    const sector = sectors.get(at) ?? { shade, claim: 0, weight: 0 };
    const claim = Math.sqrt(shade.weight) * chroma ** 2;
    const weight = sector.weight + shade.weight;
    sectors.set(
      at,
      claim > sector.claim ? { shade, claim, weight } : { ...sector, weight },
    );
  }
  const hues = Array.from(sectors.values())
    .filter(({ weight }) => weight >= leastWeight)
    .sort((a, b) => b.weight - a.weight)
    .map(({ shade }) => shade);
  return solidBlack ? [shadeOf(black, 1)].concat(hues) : hues;
};

const standsFor = (colour: Shade, mark: Shade): boolean => {
  if (isBlack(mark)) return isBlack(colour);
  const [has, wanted] = [tintOf(colour), tintOf(mark)];
  const apart = Math.abs(has.hue - wanted.hue);
  return (
    Math.min(apart, 360 - apart) <= tolerance.degrees &&
    has.chroma >= wanted.chroma * tolerance.chroma
  );
};

/** These colours, and each mark that its nearest colour does not stand for. */
export const withMarks = (colours: Shade[], marks: Shade[]): Shade[] =>
  marks.reduce((kept, mark) => {
    const apart = ({ light, blue, red, alpha }: Shade): number =>
      Math.hypot(
        light - mark.light,
        blue - mark.blue,
        red - mark.red,
        alpha - mark.alpha,
      );
    const nearest = kept.reduce((a, b) => (apart(b) < apart(a) ? b : a));
    return standsFor(nearest, mark) ? kept : kept.concat(mark);
  }, colours);
