'worklet';

import type { OpenCv, Picture } from '../openCv';
import { paperLight } from './paperLight';
import { colourPlanes, greyOf, oddShare, within } from './planes';

const barSide = 1200;
/** Reaches from a stroke's edge to its middle, and to the paper beside it. */
const strokeShare = 0.005;
/** Where the bar lies between the darkest and the lightest level nearby. */
const boldness = 0.58;
/** A mark must be this much darker than its ground, so grain leaves no specks. */
const faintest = 0.94;
const grain = 17;
/** Anything darker is black, even with nothing lighter nearby. */
const solid = 64;
/** A panel darker than this is black but for print that is well above it. */
const darkPanel = 120;
const lightPrint = 165;

/** Judges a panel as a whole, or one near the bar would break into specks. */
const floorOver = <Image>(
  cv: OpenCv<Image>,
  image: Image,
  side: number,
): Image => {
  const floor = cv.blur(cv.close(image, side), side);
  const bar = cv.merge([floor]);
  cv.blend(bar, 0, bar, 0, darkPanel);
  cv.threshold(floor, bar);
  cv.blend(floor, (solid - lightPrint) / 255, floor, 0, lightPrint);
  return floor;
};

/**
 * Each pixel is judged against the levels around it, so a faint pencil line,
 * dark print on a tinted panel and white print on a dark one all survive.
 */
export const blackAndWhite = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const planes = colourPlanes(cv, picture);
  const light = paperLight(cv, cv.merge(planes), picture);
  const grey = greyOf(cv, planes);
  if (light !== null)
    cv.divide(grey, cv.enlarge(greyOf(cv, cv.split(light)), picture));
  const size = within(picture, barSide);
  const image = size.width < picture.width / 1.5 ? cv.blur(grey, 3) : grey;

  const small = cv.shrink(image, size);
  const side = oddShare(size, strokeShare);
  const [bar, ground] = [cv.erode(small, side), cv.dilate(small, side)];
  const floor = floorOver(cv, small, side);
  cv.blend(bar, 1 - boldness, ground, boldness, 0);
  cv.blend(ground, faintest, ground, 0, -grain);
  cv.darken(bar, ground);
  // Levels stop at zero, so taking the floor off and adding it again is a maximum.
  cv.blend(bar, 1, floor, -1, 0);
  cv.blend(bar, 1, floor, 1, 0);
  cv.threshold(image, cv.enlarge(bar, picture));
  return { ...picture, image, mayBeTransparent: false };
};
