import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Failure, undecodable } from '@/engine/failure';
import type { Codec, DecodeRequest, Raster } from '@/engine/ports';
import { existing, fileAt } from './cacheFolders';
import { decodedSize, decodeFile } from './decodeFile';
import { encodeRef } from './encodeRef';
import { cropTo, scaleTo, turnUpright } from './imageEdits';
import { inLane } from './lanes';
import { phoneLanes, phonePixels } from './pixelBudget';
import { rasterOf, refOf, renderRef } from './rasters';
import { isTransparent } from './transparency';

const androidWithHeic = 28;

const decode = async (
  path: string,
  request: DecodeRequest,
): Promise<Raster> => {
  const ref = await decodeFile(existing(fileAt(path)).uri, request);
  try {
    return rasterOf(ref, request.facts.hasAlpha && (await isTransparent(ref)));
  } catch (error) {
    ref.release();
    throw error;
  }
};

const edited = (
  raster: Raster,
  edit: (context: ImageManipulatorContext) => void,
): Promise<Raster> =>
  inLane(raster, async () =>
    rasterOf(await renderRef(refOf(raster), edit), raster.mayBeTransparent),
  );

export const codec: Codec = {
  lanes: phoneLanes,
  pixelsAtOnce: phonePixels,
  sparePixels: phonePixels / 2,
  encodesWebp: true,
  decodesHeic: Platform.OS !== 'android' || Platform.Version >= androidWithHeic,

  decode: (path, request) =>
    inLane(decodedSize(request), () => decode(path, request)).catch(
      (error: unknown) => {
        throw error instanceof Failure ? error : undecodable();
      },
    ),

  orient: (raster, orientation) =>
    edited(raster, (context) => turnUpright(context, orientation)),

  resize: (raster, size, crop) =>
    edited(raster, (context) =>
      scaleTo(context, crop ? cropTo(context, raster, crop) : raster, size),
    ),

  encode: (raster, format, quality) =>
    inLane(raster, () => encodeRef(refOf(raster), format, quality)),
};
