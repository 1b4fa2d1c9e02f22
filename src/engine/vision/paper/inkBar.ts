'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { pureBlack } from './levels';
import { panelFloor } from './panelFloor';
import { levelsOf, oddShare, within } from './planes';
import { sliversIn } from './slivers';
import type { Page } from './page';

const barSide = 720;
/** Reaches from a stroke's edge to its middle, and to the paper beside it. */
const strokeShare = 0.005;
const widestStroke = 0.01;
/** Print on a tint is this many levels darker than it. */
const printOnTint = 90;
const palestTint = 235;
/** Where the bar lies between the darkest and the lightest level nearby. */
const boldness = 0.62;
/** A mark stands out from its ground by the grain, and by this share of the ink nearby. */
const faintShare = 0.14;
/** Away from all print, only what is darker than this is black. */
const loneMark = 150;

/** Beside print, a highlighter's own level is the ground, or its edge would crowd the words. */
const keepTintsWhite = <Image>(
  cv: OpenCv<Image>,
  ground: Image,
  sample: Image,
  size: Size,
): void => {
  const wiped = cv.close(sample, oddShare(size, widestStroke));
  const [print, tint] = [cv.merge([wiped]), cv.merge([wiped])];
  cv.blend(print, 1, sample, -1, -printOnTint);
  cv.blend(tint, -1, tint, 0, palestTint);
  cv.darken(print, tint);
  cv.overlay(ground, wiped, cv.dilate(print, oddShare(size, 2 * widestStroke)));
};

/**
 * The level above which each pixel is white. It follows the levels nearby, so a
 * faint pencil line survives beside black print.
 */
export const inkBar = <Image>(
  cv: OpenCv<Image>,
  grey: Image,
  size: Size,
  page: Page,
): Image => {
  const small = within(size, barSide);
  const sample = cv.shrink(grey, small);
  const side = oddShare(small, strokeShare);
  const [bar, ground] = [cv.erode(sample, side), cv.dilate(sample, side)];
  cv.blend(bar, 1 - boldness, ground, boldness, 0);
  if (page.patches.includes(255)) keepTintsWhite(cv, ground, sample, small);
  const depths = cv.interpolate(cv.fromSamples(page.depths, page.grid), small);
  cv.blend(ground, 1, depths, -faintShare, -page.grain);
  cv.darken(bar, ground);
  // Grain away from any print leaves no specks.
  const marked = cv.dilate(cv.fromSamples(page.marked, page.grid), 3);
  cv.blend(marked, 1, marked, 0, loneMark);
  cv.darken(bar, cv.interpolate(marked, small));

  // Levels stop at zero, so taking the floor off and adding it again is a maximum.
  const floor = cv.interpolate(panelFloor(cv, page), small);
  cv.blend(bar, 1, floor, -1, 0);
  cv.blend(bar, 1, floor, 1, 0);
  const slivers = cv.fromSamples(sliversIn(levelsOf(cv, sample), small), small);
  const cleared = cv.dilate(slivers, 5);
  cv.blend(cleared, -1, cleared, 0, 255 + pureBlack);
  cv.darken(bar, cleared);
  return cv.interpolate(bar, size);
};
