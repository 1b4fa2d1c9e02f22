'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { barePaper, looksLikePage, type Tones } from './barePaper';
import { oddShare, within } from './planes';
import { spreadOver } from './spreadOver';

const printSide = 720;
const toneSide = 180;
/** Wider than a heading's strokes. */
const printShare = 0.015;
/** How many cells a shadow's edge may span. */
const edgeReach = 4;

export const tonesOf = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Tones => {
  const [small, grid] = [within(size, printSide), within(size, toneSide)];
  const wiped = cv.close(cv.shrink(colour, small), oddShare(small, printShare));
  const samples = cv.samples(cv.median(cv.shrink(wiped, grid), 3)).slice();
  return { ...grid, samples };
};

/**
 * What the sheet would look like with nothing on it, as a small picture. Null
 * for a picture that shows no page.
 */
export const paperLight = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Image | null => {
  const tones = tonesOf(cv, colour, size);
  const bare = barePaper(tones);
  if (!looksLikePage(tones, bare)) return null;
  const { levels, distances } = spreadOver(tones, bare);
  const spread = cv.fromSamples(levels, tones);
  const copyOf = (image: Image) => cv.samples(image).slice();
  const darkest = copyOf(cv.erode(spread, 2 * edgeReach + 1));
  const lightest = copyOf(cv.dilate(spread, 2 * edgeReach + 1));
  // A tone between those of the paper on each side is a shadow's edge.
  const light = copyOf(cv.blur(spread, 21)).map((smooth, at) =>
    (distances[Math.floor(at / 3)] ?? 0) > edgeReach
      ? smooth
      : Math.min(
          Math.max(tones.samples[at] ?? 0, darkest[at] ?? 0),
          lightest[at] ?? 0,
        ),
  );
  return cv.fromSamples(light, tones);
};
