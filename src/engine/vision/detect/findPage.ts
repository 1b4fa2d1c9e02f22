'worklet';

import type { Corners } from '../../picture';
import { cornersAreSound, mapCorners } from '../../scan/corners';
import type { OpenCv, Picture } from '../openCv';
import { bestQuad } from './bestQuad';
import { bordersAlong, frameBorders } from './edgeEvidence';
import { paperTones } from './paperTones';
import { printSpots } from './printSpots';
import { straightLines } from './straightLines';

const outlineCount = 80;
const lineCount = 24;

/**
 * Works from straight lines rather than closed shapes, so that a thumb, a
 * shadow or a second sheet across the edge does not lose the page.
 */
export const findPage = <Image>(
  cv: OpenCv<Image>,
  { image, width, height }: Picture<Image>,
): Corners | null => {
  const wiped = paperTones(cv, image);
  const outlines = cv.outlines(cv.edges(wiped, 8, 20), outlineCount, 2);
  const tones = { width, height, samples: cv.samples(wiped) };
  const borders = straightLines(outlines, lineCount).flatMap((line) =>
    bordersAlong(tones, line),
  );
  const spots = printSpots(tones, cv.samples(image));
  const quad = bestQuad([...borders, ...frameBorders(tones)], tones, spots);
  if (!quad) return null;
  const corners = mapCorners(quad, ({ x, y }) => ({
    x: (x + 0.5) / width,
    y: (y + 0.5) / height,
  }));
  return cornersAreSound(corners) ? corners : null;
};
