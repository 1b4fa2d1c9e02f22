import { keepOnlyPicture } from '../metadata';
import { orientSize } from '../picture';
import type { DecodeRequest, Device, Raster } from '../ports';
import { consume } from './consume';
import { heldDecodesOf } from './heldDecodes';

const decodeTurned = async (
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

/** The raster may be shared, so it is released exactly once and never changed. */
export const decodeUpright = (
  device: Device,
  path: string,
  request: DecodeRequest,
): Promise<Raster> =>
  heldDecodesOf(device.codec).decode(path, request, (rounded) =>
    decodeTurned(device, path, rounded),
  );
