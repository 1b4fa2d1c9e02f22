import { affordableSide } from '../compress/autoSize';
import { passEncoder } from '../compress/passEncoder';
import { search } from '../compress/search';
import type { ByteWindow } from '../compress/window';
import { compressGraphic } from '../graphics';
import { boundSize, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import type { Recipe } from '../recipe/recipe';
import { bilevelEncoder } from './bilevelEncoder';
import type { RenderHooks, Search } from './task';

// A page of text at about 150 dpi down A4, and what it weighs in one bit.
const bilevelPage = { side: 1700, bytes: 50_000 };

const firstBilevelSide = ({ max }: ByteWindow): number =>
  bilevelPage.side * Math.sqrt(Math.max(1, max / bilevelPage.bytes));

/** A reduced decode rounds its own way, and resizing by one pixel would only blur it. */
const largestFrom = ({ width, height }: Size, size: Size): Size => {
  const fitting = boundSize(size, Math.max(width, height));
  const apart =
    Math.abs(fitting.width - width) + Math.abs(fitting.height - height);
  return apart <= 1 && !sameSize(fitting, size) ? { width, height } : fitting;
};

/** The search with the recipe's coder, over the loaded pixels. */
export const searchFor = (
  device: Device,
  recipe: Recipe,
  { raster, size }: { raster: Raster; size: Size },
  { onPass }: RenderHooks,
): Search => {
  const { kind, format, enhance, picture } = recipe;
  if (kind.coder === 'graphic') {
    const formats = recipe.orJpeg ? [format, 'jpeg' as const] : [format];
    return (goal) =>
      compressGraphic(device, raster, { formats, goal, enhance, onPass });
  }
  const isBilevel = kind.coder === 'bilevel';
  const content = kind.holdsText ? 'any' : 'photo';
  const hasQuality = format !== 'png';
  return async (goal) => {
    const encoder = isBilevel
      ? bilevelEncoder(device, raster)
      : passEncoder(device, raster, { format, enhance, content });
    const { quality, ...pass } = await search(encoder, goal, {
      picture: size,
      largest: largestFrom(raster, size),
      affordableSide: (window) =>
        isBilevel
          ? firstBilevelSide(window)
          : affordableSide(picture.probe, format, window),
      splitsAmple: kind.splitsAmple,
      hasQuality,
      autoQuality: kind.autoQuality ?? undefined,
      onPass,
    });
    return { ...pass, format, notes: [], ...(hasQuality && { quality }) };
  };
};
