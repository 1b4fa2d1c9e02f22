import type { Raster } from '@/engine/ports';
import type { Workbench } from './contract';
import { colours } from './pictures';
import { readPng, type Colour, type Paint } from './png';

export const pixelsOf = async (
  { codec }: Workbench,
  raster: Raster,
): Promise<Paint> => readPng(await codec.encode(raster, 'png', 100));

// Wide enough for a device that stores the same colour as Display P3 numbers.
const likeness = 55;

const nameOf = (colour: Colour): string =>
  colour[3] === 0
    ? 'clear'
    : (Object.entries(colours).find(([, known]) =>
        known.every(
          (level, at) => Math.abs(level - (colour[at] ?? 0)) < likeness,
        ),
      )?.[0] ?? `(${colour.join()})`);

/** Names the colour in the middle of each quadrant, in reading order. */
export const quadrantsOf = async (
  bench: Workbench,
  raster: Raster,
): Promise<string> => {
  const pixel = await pixelsOf(bench, raster);
  const middles = (side: number) => [side >> 2, (3 * side) >> 2];
  return middles(raster.height)
    .flatMap((y) => middles(raster.width).map((x) => nameOf(pixel(x, y))))
    .join(' ');
};
