import { isFailure } from '../failure';
import type { YieldToUi } from '../pacer';
import type { ImageFormat, Orientation } from '../picture';
import type { Piece } from './bytes';
import { join } from './bytes';
import { filterJpeg } from './jpeg/filter';
import { readJpeg } from './jpeg/read';
import { trimLayers } from './jpeg/trim';
import { exifFor } from './keepOnlyPicture';
import { filterPng } from './png/filter';
import { readPng } from './png/read';
import { trimFrames } from './png/trim';
import { writableFormatOf } from './sniff';
import type { Steps } from './steps';
import { runPaced } from './steps';
import { filterWebp } from './webp/filter';
import { readWebp } from './webp/read';

type Cleaner = (
  bytes: Uint8Array,
  exif: Uint8Array | null,
) => Steps<Piece[] | null>;

const cleaners: Record<ImageFormat, Cleaner> = {
  *jpeg(bytes, exif) {
    const jpeg = readJpeg(bytes);
    yield;
    const trimmed = yield* trimLayers(jpeg);
    return (
      trimmed &&
      filterJpeg(jpeg, exif, (layer) => trimmed.get(layer)?.pieces ?? [])
    );
  },
  *png(bytes, exif) {
    const png = readPng(bytes);
    return filterPng(png, exif, yield* trimFrames(png));
  },
  // Only a full decoder can tell where WebP's coded data ends.
  *webp(bytes, exif) {
    return [filterWebp(readWebp(bytes), exif)];
  },
};

/**
 * Like `keepOnlyPicture`, and also ends the coded data at its last block or row.
 * Null where that cannot be found, and the picture has to be encoded again.
 */
export const cleanOriginal = async (
  bytes: Uint8Array,
  {
    orientation = 1,
    yieldToUi,
  }: { orientation?: Orientation; yieldToUi: YieldToUi },
): Promise<Uint8Array | null> => {
  const steps = cleaners[writableFormatOf(bytes)](bytes, exifFor(orientation));
  try {
    const pieces = await runPaced(steps, yieldToUi);
    return pieces && join(pieces);
  } catch (error) {
    if (isFailure(error, 'truncated', 'corrupt')) return null;
    throw error;
  }
};
