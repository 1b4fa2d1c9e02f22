import type { Encoded } from '../compress/encoded';
import { seek } from '../compress/seek';
import type { Pass } from '../compress/seek';
import type { WindowGoal } from '../compress/search';
import { leastScales } from '../compress/sizing';
import { boundSize, longestSide, scaleSize } from '../picture';
import type { Size } from '../picture';
import { bytesPerSide, fittingScale, type PalettePlan } from './planPalette';
import { encodeIndexed } from './pngEncoders';
import type { Graphic } from './task';

const smallestSide = 16;
// Shrinking makes greys, even of pure black and white, and thin strokes need them.
const fewestWhenShrunk = 4;
// A palette may fall to this power of its plan before pixels go instead.
const leastOfPlan = 0.7;
const logScale = { toAxis: Math.log, fromAxis: Math.exp };

/**
 * Carries out a plan, and corrects its forecast: with the size, and with the
 * colours where the size is whole or may not fall further.
 */
export const fitPalette = async (
  graphic: Graphic,
  plan: PalettePlan,
  { window, sizing }: WindowGoal,
): Promise<Encoded> => {
  const whole = scaleSize(graphic.raster, 1);
  const side = longestSide(whole);
  const allowed = Math.round(side * leastScales[sizing]);
  const leastSide = Math.min(side, Math.max(smallestSide, allowed));
  const exact = new Set<Uint8Array>();

  // A pass's quality is its number of colours.
  const passAt = async (size: Size, quality: number): Promise<Pass> => {
    const { bytes, notes } = await encodeIndexed(graphic, size, quality);
    if (notes.length === 0) exact.add(bytes);
    return { bytes, size, quality };
  };
  const seekColours = (pass: Pass, min: number): Promise<Pass> =>
    seek(
      {
        ...logScale,
        min,
        max: exact.has(pass.bytes) ? pass.quality : 256,
        slope: 1.2 / Math.log2(2 * pass.quality),
        encodeAt: (colours) => passAt(pass.size, colours),
      },
      { value: pass.quality, pass },
      window,
    );
  const seekSize = async (scale: number, colours: number): Promise<Pass> => {
    const encodeAt = (value: number): Promise<Pass> =>
      passAt(boundSize(whole, value), Math.max(colours, fewestWhenShrunk));
    const value = Math.max(leastSide, Math.round(side * scale));
    return seek(
      { ...logScale, min: leastSide, max: side, slope: bytesPerSide, encodeAt },
      { value, pass: await encodeAt(value) },
      window,
    );
  };
  const isOver = ({ bytes }: Pass): boolean => bytes.length > window.max;

  let pass = await (plan.scale < 1
    ? seekSize(plan.scale, plan.colours)
    : passAt(whole, plan.colours));
  if (longestSide(pass.size) === side) {
    const least = Math.ceil(plan.colours ** leastOfPlan);
    pass = await seekColours(pass, Math.max(plan.fewest, least));
    if (isOver(pass) && leastSide < side) {
      const excess = pass.bytes.length / window.max;
      pass = await seekSize(fittingScale(excess, pass.quality), pass.quality);
    }
  }
  if (isOver(pass)) pass = await seekColours(pass, plan.fewest);

  const { bytes, size } = pass;
  const notes = exact.has(bytes) ? [] : (['fewColours'] as const);
  return { bytes, size, format: 'png', notes: [...notes] };
};
