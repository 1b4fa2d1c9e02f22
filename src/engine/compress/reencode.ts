import { isFailure } from '../failure';
import { limits } from '../limits';
import { boundSize, longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device } from '../ports';
import { guessAutoSize } from './autoSize';
import { fitByAuto, fitBySteps } from './fitTarget';
import type { Target } from './fitTarget';
import { croppedFurther } from '../raster/croppedFurther';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { passEncoder } from './passEncoder';
import { isHuge } from './plan';
import type { CompressRequest } from './plan';
import type { Encode, Pass } from './seek';

export interface CompressTask extends CompressRequest {
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
}

const maxSteps = 5;
const longestWritable = { jpeg: 65_500, webp: 16_383, png: Infinity };
// Room for Auto's first guess to have been too small.
const autoHeadroom = 1.1;

/** Decodes enough pixels to fill `needed`, and lends an encoder for them. */
const withEncoder = async (
  device: Device,
  { item: source, plan, onPass }: CompressTask,
  needed: Size,
  search: (encode: Encode, decoded: Size) => Promise<Pass>,
): Promise<Pass> => {
  const item = croppedFurther(source, plan.shown);
  // The slack keeps a rounded short side from enlarging a panorama's long one.
  const scaleFor = (side: keyof Size): number =>
    (needed[side] - 0.49) / item[side];
  const scale = Math.min(
    Math.max(scaleFor('width'), scaleFor('height')),
    isHuge(item) ? limits.side / longestSide(item) : 1,
  );
  const picture = await loadPicture(device, item, {
    wideGamut: plan.wideGamut,
    scale,
  });
  return consume(picture, (decoded) => {
    const { encode, release } = passEncoder(device, decoded, plan);
    return search((...pass) => {
      onPass();
      return encode(...pass);
    }, decoded).finally(release);
  });
};

const render = async (
  device: Device,
  task: CompressTask,
  size: Size,
): Promise<Pass> => {
  const { item, plan, window } = task;
  if (!window) {
    return withEncoder(device, task, size, (encode) =>
      encode(size, plan.quality),
    );
  }
  const target = (encode: Encode): Target => ({
    window,
    encode,
    hasQuality: plan.format !== 'png',
  });
  if (plan.sizing !== 'auto') {
    const steps = plan.sizing === 'steps' ? maxSteps : 0;
    return withEncoder(device, task, size, (encode) =>
      fitBySteps(target(encode), size, steps),
    );
  }

  const guess = guessAutoSize(size, item.probe, plan.format, window);
  let largest = size;
  const fitFrom = (needed: Size): Promise<Pass> =>
    withEncoder(device, task, needed, (encode, decoded) => {
      largest = boundSize(size, longestSide(decoded));
      return fitByAuto(target(encode), { guess, largest, picture: size });
    });
  // A PNG's weight is too hard to guess for a partial decode to be enough.
  const pass = await fitFrom(
    plan.format === 'png'
      ? size
      : boundSize(size, longestSide(guess) * autoHeadroom),
  );
  const ranOutOfPixels =
    pass.bytes.length < window.min &&
    sameSize(pass.size, largest) &&
    !sameSize(largest, size);
  return ranOutOfPixels ? fitFrom(size) : pass;
};

/** `reduced` says that memory or the format, not the user, capped the size. */
export const reencode = async (
  device: Device,
  task: CompressTask,
): Promise<Pass & { reduced: boolean }> => {
  const { item, plan } = task;
  const within = async (side: number): Promise<Pass & { reduced: boolean }> => {
    const size = boundSize(plan.size, side);
    const pass = await render(device, task, size);
    return { ...pass, reduced: !sameSize(size, plan.size) };
  };
  try {
    return await within(
      isHuge(item) ? limits.side : longestWritable[plan.format],
    );
  } catch (error) {
    // Its thumbnail decoded, and Android reports a lack of memory as corruption.
    if (!isFailure(error, 'outOfMemory', 'corrupt')) throw error;
    return within(limits.side);
  }
};
