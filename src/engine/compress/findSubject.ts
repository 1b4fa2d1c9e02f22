import { boundSize } from '../picture';
import type { Rect, Size } from '../picture';
import type { Device, Raster, Vision } from '../ports';
import type { RoutineResult } from '../ports/pixelRoutines';
import { consume } from '../raster/consume';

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

// Small enough to smooth a wall's grain away.
const headSearchSide = 128;

export const headIn = async (
  { codec, pixelWorker }: Device,
  raster: Raster,
): Promise<RoutineResult<'findHead'>> =>
  consume(
    await codec.resize(raster, boundSize(raster, headSearchSide)),
    (small) => pixelWorker.apply(small, 'findHead', undefined),
  );
