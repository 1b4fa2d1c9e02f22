import { affordableSide } from '../compress/autoSize';
import { ampleSide, fitAmple } from '../compress/fitAmple';
import { fitByAuto } from '../compress/fitByAuto';
import { fitBySteps } from '../compress/fitBySteps';
import { passEncoder } from '../compress/passEncoder';
import { qualities } from '../compress/qualities';
import type { Encode, Pass } from '../compress/seek';
import { compressGraphic } from '../graphics';
import { boundSize, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { bilevelEncoder } from './bilevelEncoder';
import type { Goal, RenderTask, Search } from './task';

const maxSteps = 5;
// About 150 dpi down an A4 page.
const firstBilevelSide = 1700;

const fit = async (
  { item, plan }: RenderTask,
  encode: Encode,
  goal: Goal,
  sizes: Record<'picture' | 'largest', Size>,
): Promise<Pass> => {
  const { picture } = sizes;
  if ('quality' in goal) return encode(picture, goal.quality);
  const { window, sizing } = goal;
  const target = { window, encode, hasQuality: plan.format !== 'png' };
  const affordable = affordableSide(item.probe, plan.format, window);
  if (sizing !== 'auto') {
    const steps = sizing === 'steps' ? maxSteps : 0;
    return fitBySteps(target, picture, steps, affordable);
  }
  if (plan.kind === 'photo' && target.hasQuality) {
    const side = ampleSide(picture, affordable);
    const pass =
      side && (await fitAmple(target, sizes.largest, { side, affordable }));
    if (pass) return pass;
  }
  const guess = boundSize(
    picture,
    plan.kind === 'bilevel' ? firstBilevelSide : affordable,
  );
  const autoQuality = plan.kind === 'page' ? qualities.autoForPages : undefined;
  return fitByAuto({ ...target, autoQuality }, { ...sizes, guess });
};

/** A reduced decode rounds its own way, and resizing by one pixel would only blur it. */
const largestFrom = ({ width, height }: Size, size: Size): Size => {
  const fitting = boundSize(size, Math.max(width, height));
  const apart =
    Math.abs(fitting.width - width) + Math.abs(fitting.height - height);
  return apart <= 1 && !sameSize(fitting, size) ? { width, height } : fitting;
};

/** The search that suits this kind of picture, over its loaded pixels. */
export const searchFor = (
  device: Device,
  task: RenderTask,
  raster: Raster,
  size: Size,
): Search => {
  const { plan, onPass } = task;
  const { kind, format, enhance } = plan;
  if (kind === 'graphic') {
    return (goal) =>
      compressGraphic(device, raster, {
        formats: plan.orJpeg ? [format, 'jpeg'] : [format],
        window: null,
        sizing: 'fixed',
        quality: plan.quality,
        ...goal,
        enhance,
        onPass,
      });
  }
  return async (goal) => {
    const encoder =
      kind === 'bilevel'
        ? bilevelEncoder(device, raster)
        : passEncoder(device, raster, plan);
    const encode: Encode = (...pass) => {
      onPass();
      return encoder.encode(...pass);
    };
    const largest = largestFrom(raster, size);
    const { quality, ...pass } = await fit(task, encode, goal, {
      picture: size,
      largest,
    }).finally(encoder.release);
    return { ...pass, format, notes: [], ...(format !== 'png' && { quality }) };
  };
};
