import type { ImageManipulatorContext } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { Failure, outOfMemory, reasonOf, undecodable } from '@/engine/failure';
import type { Codec, Raster } from '@/engine/ports';
import { existing, fileAt } from './cacheFolders';
import { decodeFile } from './decodeFile';
import { encodeRef } from './encodeRef';
import { cropTo, scaleTo, turnUpright } from './imageEdits';
import { rasterOf, refOf, renderRef } from './rasters';

const androidWithHeic = 28;

// Android would run calls side by side, each with a photo's worth of memory.
const lane = pLimit(1);

const inLane = <T>(work: () => Promise<T>): Promise<T> =>
  lane(work).catch((error: unknown) => {
    throw /OutOfMemory|Failed to allocate/.test(reasonOf(error))
      ? outOfMemory()
      : error;
  });

const edited = (
  raster: Raster,
  edit: (context: ImageManipulatorContext) => void,
): Promise<Raster> =>
  inLane(async () =>
    rasterOf(await renderRef(refOf(raster), edit), raster.mayBeTransparent),
  );

export const codec: Codec = {
  lanes: 1,
  encodesWebp: true,
  decodesHeic: Platform.OS !== 'android' || Platform.Version >= androidWithHeic,

  decode: (path, request) =>
    inLane(async () => {
      const ref = await decodeFile(existing(fileAt(path)).uri, request);
      return rasterOf(ref, request.facts.hasAlpha);
    }).catch((error: unknown) => {
      throw error instanceof Failure ? error : undecodable();
    }),

  orient: (raster, orientation) =>
    edited(raster, (context) => turnUpright(context, orientation)),

  resize: (raster, size, crop) =>
    edited(raster, (context) =>
      scaleTo(context, crop ? cropTo(context, raster, crop) : raster, size),
    ),

  encode: (raster, format, quality) =>
    inLane(() => encodeRef(refOf(raster), format, quality)),
};
