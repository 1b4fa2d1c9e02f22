import { orientSize, pixelCount, sameSize, scaleSize } from '@/engine/picture';
import type { ImageFacts, Size } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';
import { colorSpaceFor } from './canvas';
import { keptSize, shareDecoded, shareOf } from './decodedSize';
import { pixelsIn, redrawn, replaced, surfaceOf } from './drawing';
import type { Surface } from './drawing';
import { halfwayTo, resized } from './resize';

type Encoded = Blob | Uint8Array<ArrayBuffer>;

// Up to a screenshot's size, a second resampling costs more than the memory.
const fewPixels = 4_000_000;

/** The decoder rounds a size up, and a last row that is mostly padding would stretch the picture. */
const trimmed = (frame: VideoFrame, decoded: Size, exact: Size): VideoFrame => {
  const coded = { width: frame.codedWidth, height: frame.codedHeight };
  if (!sameSize(coded, decoded) || sameSize(coded, exact)) return frame;
  try {
    return new VideoFrame(frame, { visibleRect: { x: 0, y: 0, ...exact } });
  } finally {
    frame.close();
  }
};

const decodeShare = async (
  file: Encoded,
  facts: ImageFacts,
  share: number,
): Promise<ImageBitmap> => {
  const stored = orientSize(facts, facts.orientation);
  const { width, height } = shareOf(stored, share);
  const data = file instanceof Blob ? await file.arrayBuffer() : file.buffer;
  const decoder = new ImageDecoder({
    data,
    // Bytes that were handed in may be needed again for a whole decode.
    transfer: file instanceof Blob ? [data] : [],
    type: 'image/jpeg',
    desiredWidth: width,
    desiredHeight: height,
  });
  try {
    const { image } = await decoder.decode();
    const frame = trimmed(image, { width, height }, scaleSize(stored, share));
    return await createImageBitmap(frame).finally(() => frame.close());
  } finally {
    decoder.close();
  }
};

export const decodeBitmap = async (
  file: Encoded,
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
  return createImageBitmap(new Blob([file]));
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
