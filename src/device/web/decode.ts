import { orientSize, pixelCount, sameSize } from '@/engine/picture';
import type { ImageFacts, Size } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';
import { colorSpaceFor } from './canvas';
import { keptSize, shareDecoded, shareOf } from './decodedSize';
import { pixelsIn, redrawn, replaced, surfaceOf } from './drawing';
import type { Surface } from './drawing';
import { halfwayTo, resized } from './resize';

// Up to a screenshot's size, a second resampling costs more than the memory.
const fewPixels = 4_000_000;

const decodeShare = async (
  file: File,
  facts: ImageFacts,
  share: number,
): Promise<ImageBitmap> => {
  const { width, height } = shareOf(
    orientSize(facts, facts.orientation),
    share,
  );
  const data = await file.arrayBuffer();
  const decoder = new ImageDecoder({
    data,
    transfer: [data],
    type: 'image/jpeg',
    desiredWidth: width,
    desiredHeight: height,
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
};

export const decodeBitmap = async (
  file: File,
  request: DecodeRequest,
): Promise<ImageBitmap> => {
  const { facts, atLeast } = request;
  const share = shareDecoded(request);
  if (share < 1) {
    const bitmap = await decodeShare(file, facts, share);
    if (bitmap.width >= atLeast.width && bitmap.height >= atLeast.height) {
      return bitmap;
    }
    bitmap.close();
  }
  return createImageBitmap(file);
};

/** A decoded bitmap upright, and no larger than its caller counts on. */
export const settled = async (
  image: ImageBitmap,
  request: DecodeRequest,
): Promise<Surface> => {
  const { facts, wideGamut } = request;
  const { width, height } = image;
  const isLargeWhole = sameSize(image, facts) && pixelCount(image) > fewPixels;
  const size: Size = isLargeWhole ? keptSize(request) : { width, height };

  let surface: Surface = {
    image,
    colorSpace: colorSpaceFor(wideGamut),
    alpha: facts.hasAlpha,
  };
  // A bitmap holds its orientation as a flag, which only drawing honours.
  if (facts.orientation !== 1) {
    surface = await replaced(surface, (flagged) =>
      redrawn(flagged, halfwayTo(image, size)),
    );
  }
  if (!sameSize(surface.image, size)) {
    surface = await replaced(surface, (whole) => resized(whole, size));
  }
  // Reading the pixels applies a PNG's gamma, and tells if its alpha is used.
  return facts.format === 'jpeg'
    ? surface
    : replaced(surface, (unread) => surfaceOf(pixelsIn(unread)));
};
