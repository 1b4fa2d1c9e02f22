import { keepOnlyPicture } from '../metadata';
import type { Rect, Size } from '../picture';
import type { Codec, Raster, Vision } from '../ports';
import { consume } from '../raster/consume';
import { rectInPixels } from '../raster/rectInPixels';
import { sum } from '../units';
import { qualities } from './qualities';

// As a share of the ink's longer side.
const inkMargin = 0.04;

const withMargin = (ink: Rect, picture: Size): Rect => {
  const margin =
    inkMargin *
    Math.max(ink.width * picture.width, ink.height * picture.height);
  const across = margin / picture.width;
  const down = margin / picture.height;
  const x = Math.max(0, ink.x - across);
  const y = Math.max(0, ink.y - down);
  return {
    x,
    y,
    width: Math.min(1, ink.x + ink.width + across) - x,
    height: Math.min(1, ink.y + ink.height + down) - y,
  };
};

export const aroundInk = async (
  vision: Vision,
  raster: Raster,
): Promise<Rect | undefined> => {
  const ink = await vision.findInk(raster);
  return ink ? withMargin(ink, raster) : undefined;
};

const stripCount = 8;
const stripSize = { width: 48, height: 192 };
// Shoulders and whatever stands on the floor would pull the frame off the head.
const headHeight = 0.65;
// A backdrop's strip weighs less than this share of a face's.
const plainShare = 0.7;

/**
 * How far across a person stands before a plain backdrop: where upright strips
 * of the picture weigh most as JPEGs. Any other picture gives its middle.
 */
export const personAcross = async (
  codec: Codec,
  raster: Raster,
): Promise<number> => {
  const weights: number[] = [];
  for (let index = 0; index < stripCount; index++) {
    const strip = rectInPixels(
      {
        x: index / stripCount,
        y: 0,
        width: 1 / stripCount,
        height: headHeight,
      },
      raster,
    );
    const jpeg = await consume(
      await codec.resize(raster, stripSize, strip),
      (sized) => codec.encode(sized, 'jpeg', qualities.modest),
    );
    weights.push(keepOnlyPicture(jpeg).length);
  }
  const lightest = Math.min(...weights);
  if (lightest > plainShare * Math.max(...weights)) return 0.5;
  const detail = weights.map((weight) => weight - lightest);
  const moment = sum(detail.map((weight, index) => weight * (index + 0.5)));
  return moment / sum(detail) / stripCount;
};
