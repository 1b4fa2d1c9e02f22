import type { Picture } from '../model/sourceItem';
import { keepOnlyPicture } from '../metadata';
import { orientSize, scaleSize } from '../picture';
import type { DecodeRequest, Device, Raster } from '../ports';
import { consume } from './consume';

const decodeUpright = async (
  device: Device,
  path: string,
  request: DecodeRequest,
): Promise<Raster> => {
  const { codec, files } = device;
  const { facts, atLeast } = request;
  const { format, orientation } = facts;
  if (orientation === 1 || format === 'jpeg' || format === 'heic') {
    return codec.decode(path, request);
  }
  // Only some decoders turn a PNG or WebP, so none is given the chance.
  const untagged = `${path}.${device.newId()}.${format}`;
  try {
    await files.write(untagged, keepOnlyPicture(await files.read(path)));
    const stored = await codec.decode(untagged, {
      ...request,
      facts: { ...facts, ...orientSize(facts, orientation), orientation: 1 },
      atLeast: orientSize(atLeast, orientation),
    });
    return await consume(stored, (raster) => codec.orient(raster, orientation));
  } finally {
    await files.remove(untagged);
  }
};

/** The photo upright, or the scan straightened, at `scale` of its size or more. */
export const loadPicture = async (
  device: Device,
  { uri, facts, corners, rotation }: Picture,
  { scale, wideGamut }: { scale: number; wideGamut: boolean },
): Promise<Raster> => {
  const atLeast = scaleSize(facts, Math.min(1, scale));
  const upright = await decodeUpright(device, uri, {
    facts,
    atLeast,
    wideGamut,
  });
  if (!corners) return upright;
  return consume(upright, (raster) =>
    device.vision.straighten(raster, corners, rotation),
  );
};
