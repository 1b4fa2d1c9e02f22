'worklet';

import type { OpenCv } from '../openCv';
import type { Tones } from './barePaper';
import { quantile } from './levels';
import { darkestPlane, levelsOf } from './planes';
import { filledIn, reachesFrame, regionsOf } from './regions';

/** Over three cells, shading changes by more levels than light does, and fewer than an edge. */
const leastShading = 7;
const leastEdge = 65;
/** In cells. */
const smallestPhoto = 9;
const photoSide = 25;
const widestFace = 36;
/** The share of the cells around it that are shaded, in the heart of a photo. */
const shadedShare = 0.33;
/** The share of a patch that is such a heart, if all of it is one photo. */
const heartShare = 0.1;
/** Lettering has strokes in more than this share of its cells, and a lighter ground than this. */
const letteringShare = 0.5;
const letteringGround = 150;
const deskShare = 0.2;

const changeIn = <Image>(cv: OpenCv<Image>, image: Image): Image => {
  const change = cv.dilate(image, 3);
  cv.blend(change, 1, cv.erode(image, 3), -1, 0);
  return change;
};

/** 255 where the tone changes gently, away from any edge. */
const shadingIn = <Image>(
  cv: OpenCv<Image>,
  tones: Image,
  ground: Image,
): Uint8Array => {
  const ofTones = changeIn(cv, tones);
  cv.invert(ofTones);
  const sameness = darkestPlane(cv, ofTones);
  const edges = levelsOf(cv, cv.erode(sameness, 3));
  const levels = levelsOf(cv, sameness);
  // Dark print disturbs only the ground, and light print only the tones.
  return levelsOf(cv, changeIn(cv, ground)).map((change, cell) =>
    Math.min(change, 255 - (levels[cell] ?? 0)) > leastShading &&
    255 - (edges[cell] ?? 0) < leastEdge
      ? 255
      : 0,
  );
};

/**
 * The cells of each photo on a page. A panel or a desk changes tone only at its
 * edges and its print, and a photo does so all over.
 */
export const photosIn = <Image>(
  cv: OpenCv<Image>,
  tones: Tones,
  patches: Uint8Array,
  ground: Uint8Array,
): number[][] => {
  const imageOf = (levels: Uint8Array) => cv.fromSamples(levels, tones);
  const joined = cv.close(imageOf(patches), 5);
  const thick = levelsOf(
    cv,
    cv.dilate(cv.erode(joined, smallestPhoto), smallestPhoto),
  );
  const shading = imageOf(
    shadingIn(cv, imageOf(tones.samples), imageOf(ground)),
  );
  const enclosed = cv.close(imageOf(patches), photoSide);
  cv.darken(shading, enclosed);
  const hearts = levelsOf(cv, cv.blur(shading, photoSide)).map((level) =>
    level > 255 * shadedShare ? 255 : 0,
  );
  const around = cv.dilate(imageOf(hearts), photoSide);
  cv.darken(around, joined);
  const inPhoto = levelsOf(cv, around);
  for (const cells of regionsOf(tones, (cell) => thick[cell] === 255)) {
    if (cells.filter((cell) => hearts[cell]).length > heartShare * cells.length)
      for (const cell of cells) inPhoto[cell] = 255;
  }
  // A logo or a bold heading is shaded too, but is made of strokes.
  const isLettering = (cells: number[]) =>
    cells.filter((cell) => tones.strokes[cell]).length >
      letteringShare * cells.length &&
    quantile(
      cells.map((cell) => ground[cell] ?? 0),
      0.5,
    ) > letteringGround;
  const isDesk = (cells: number[]) =>
    cells.length > deskShare * patches.length && reachesFrame(cells, tones);
  return (
    regionsOf(tones, (cell) => inPhoto[cell] === 255)
      .filter(
        (cells) => cells.some((cell) => thick[cell]) && !isLettering(cells),
      )
      // A pale face between dark hair is part of its photo, but a sheet is no part of its desk.
      .map((cells) =>
        isDesk(cells)
          ? cells.filter((cell) => patches[cell])
          : filledIn(cells, tones, widestFace),
      )
  );
};
