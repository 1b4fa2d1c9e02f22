'worklet';

import type { OpenCv } from '../openCv';
import { quantile } from './levels';
import { neighboursOf, regionsOf } from './regions';
import type { Page } from './page';

/** A panel darker than this is black, whatever its print. */
const solid = 64;
/** On paper, this is black even in the middle of a wide stroke. */
const boldInk = 125;
/** A ground darker than this is black, unless the print on it is darker still. */
const darkGround = 140;
/** In levels: the most that a panel changes from cell to cell, and the least that print does. */
const panelStep = 8;
const printContrast = 40;
const smallestPanel = 12;

const blackFloor = (level: number): number => (level + 255) / 2;

/** Light print makes a panel black, and dark print makes it white. */
const floorOf = (cells: number[], { ground, picked }: Page): number => {
  const level = quantile(
    cells.map((cell) => ground[cell] ?? 0),
    0.5,
  );
  let lean = 0;
  for (const cell of cells) {
    const contrast = (picked[cell] ?? 0) - (ground[cell] ?? 0);
    if (Math.abs(contrast) > printContrast) lean += Math.sign(contrast);
  }
  const isPrinted = Math.abs(lean) > 1 + cells.length / 200;
  const isBlack = level < solid || (isPrinted ? lean > 0 : level < darkGround);
  return isBlack ? blackFloor(level) : Math.min(solid, 0.6 * level);
};

/**
 * For each cell, the level that is black whatever lies near it. A panel is
 * judged as a whole, or it would come out hollow or speckled.
 */
export const panelFloor = <Image>(cv: OpenCv<Image>, page: Page): Image => {
  const { grid, ground, patches } = page;
  const isFlat = (cell: number) =>
    patches[cell] === 255 &&
    neighboursOf(cell, grid).every(
      (next) =>
        Math.abs((ground[next] ?? 0) - (ground[cell] ?? 0)) <= panelStep,
    );
  const panels = new Uint8Array(ground.length);
  for (const cells of regionsOf(grid, isFlat)) {
    const level = cells.length < smallestPanel ? 0 : floorOf(cells, page);
    for (const cell of cells) panels[cell] = level;
  }
  const elsewhere = ground.map((level) =>
    level < darkGround ? blackFloor(level) : boldInk,
  );
  const floor = cv.dilate(cv.fromSamples(elsewhere, grid), 3);
  const ofPanels = cv.dilate(cv.fromSamples(panels, grid), 5);
  cv.overlay(floor, ofPanels, ofPanels);
  return floor;
};
