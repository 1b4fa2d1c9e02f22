import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { withInspection, type Inspection } from './inspection';

// Below this, Tesseract misses more than one word in ten, and people squint.
const leastLineHeight = 6.5;
// Text that has barely shrunk is as readable as it came.
const harmlessScale = 0.8;
// A photo's fences and windows can pass for a few lines of text.
const leastTextShare = 0.25;

export const hasText = async (inspection: Inspection): Promise<boolean> =>
  (await inspection.text()).share >= leastTextShare;

export const isTooSmallAt = async (
  inspection: Inspection,
  scale: number,
): Promise<boolean> =>
  scale < harmlessScale &&
  (await hasText(inspection)) &&
  (await inspection.text()).lineHeight * scale < leastLineHeight;

/** Whether the raster holds text that cannot be read at this size. */
export const isTextTooSmall = (
  device: Device,
  raster: Raster,
  size: Size,
): Promise<boolean> =>
  withInspection(device, raster, (inspection) =>
    isTooSmallAt(inspection, size.height / raster.height),
  );
