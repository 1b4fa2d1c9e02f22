'worklet';

import type { Corners, Point } from '../../picture';
import { cornersAreSound, mapCorners } from '../../scan/corners';
import type { OpenCv, Picture } from '../openCv';
import { paperTones } from './paperTones';

export const findPage = <Image>(
  cv: OpenCv<Image>,
  { image, width, height }: Picture<Image>,
): Corners | null => {
  const edges = cv.edges(paperTones(cv, image), 20, 60);
  for (const outline of cv.outlines(edges, 5, 2)) {
    const furthest = (reach: (point: Point) => number) =>
      outline.reduce((a, b) => (reach(b) > reach(a) ? b : a));
    const corners = mapCorners(
      [
        furthest(({ x, y }) => -x - y),
        furthest(({ x, y }) => x - y),
        furthest(({ x, y }) => x + y),
        furthest(({ x, y }) => y - x),
      ],
      ({ x, y }) => ({ x: x / width, y: y / height }),
    );
    if (cornersAreSound(corners)) return corners;
  }
  return null;
};
