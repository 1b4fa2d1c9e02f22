import { wholePicture } from '../crop/rects';
import type { Picture } from '../model/sourceItem';
import { orientSize, sameSize, scaleSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from './consume';
import { decodeCovered } from './decodeCovered';
import { rectInPixels } from './rectInPixels';

export interface LoadOptions {
  /** The least share of its own size that the picture is needed at. */
  scale: number;
  wideGamut: boolean;
  /** Exactly this size, so that cropping and resizing are one resampling. */
  size?: Size;
}

const orientationOf = { 0: 1, 90: 6, 180: 3, 270: 8 } as const;

/** The picture upright and edited, from one decode. */
export const loadPicture = async (
  device: Device,
  picture: Picture & { transparent?: boolean },
  { scale, wideGamut, size }: LoadOptions,
): Promise<Raster> => {
  const { codec, vision } = device;
  const { uri, facts, edit, transparent = true } = picture;
  const { covers, corners, crop, rotation } = edit;
  const request = {
    facts: { ...facts, hasAlpha: facts.hasAlpha && transparent },
    atLeast: scaleSize(facts, Math.min(1, scale)),
    wideGamut,
  };
  let raster = await decodeCovered(device, uri, request, covers);
  if (corners) {
    raster = await consume(raster, (page) =>
      vision.straighten(page, corners, crop ? 0 : rotation),
    );
  }

  // Turning comes last, when the picture is at its smallest.
  const turn = orientationOf[corners && !crop ? 0 : rotation];
  const part = rectInPixels(crop ?? wholePicture, raster);
  const wanted = size ? orientSize(size, turn) : orientSize(part, 1);
  if (!sameSize(part, raster) || !sameSize(wanted, raster)) {
    raster = await consume(raster, (whole) =>
      codec.resize(whole, wanted, sameSize(part, whole) ? undefined : part),
    );
  }
  return turn === 1
    ? raster
    : consume(raster, (unturned) => codec.orient(unturned, turn));
};
