'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { pureBlack } from './levels';
import { panelFloor } from './panelFloor';
import { levelsOf, oddShare, within } from './planes';
import { sliversIn } from './slivers';
import type { Page } from './survey';

const barSide = 720;
/** Reaches from a stroke's edge to its middle, and to the paper beside it. */
const strokeShare = 0.005;
const widestStroke = 0.01;
/** Where the bar lies between the darkest and the lightest level nearby. */
const boldness = 0.58;
/** A mark stands out from its ground by the grain, and by this share of the ink nearby. */
const faintShare = 0.14;
/** Away from all print, only what is darker than this is black. */
const loneMark = 150;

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
  if (page.patches.includes(255)) {
    // The edge of a highlighter's stripe is no stroke, and would crowd its words.
    const stripes = page.patches.map(
      (patch, cell) => patch & (page.strokes[cell] ?? 0),
    );
    const near = cv.interpolate(
      cv.dilate(cv.fromSamples(stripes, page.grid), 5),
      small,
    );
    cv.overlay(ground, cv.close(sample, oddShare(small, widestStroke)), near);
  }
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
