import { orientSize } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';

/** libjpeg can decode at n/8 of the size, which skips most of the work. */
const decodeEighths = async (
  file: File,
  { facts }: DecodeRequest,
  eighths: number,
): Promise<ImageBitmap> => {
  const stored = orientSize(facts, facts.orientation);
  const data = await file.arrayBuffer();
  const decoder = new ImageDecoder({
    data,
    transfer: [data],
    type: 'image/jpeg',
    desiredWidth: Math.ceil((stored.width * eighths) / 8),
    desiredHeight: Math.ceil((stored.height * eighths) / 8),
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
};

// Older frames lack a JPEG's orientation, and cannot be copied out as RGBA.
export const hasImageFrames =
  typeof ImageDecoder !== 'undefined' && 'rotation' in VideoFrame.prototype;

export const decodeBitmap = async (
  file: File,
  request: DecodeRequest,
): Promise<ImageBitmap> => {
  const { facts, atLeast } = request;
  const eighths = Math.ceil(
    8 * Math.max(atLeast.width / facts.width, atLeast.height / facts.height),
  );
  if (hasImageFrames && facts.format === 'jpeg' && eighths < 8) {
    const bitmap = await decodeEighths(file, request, eighths);
    if (bitmap.width >= atLeast.width && bitmap.height >= atLeast.height) {
      return bitmap;
    }
    bitmap.close();
  }
  return createImageBitmap(file);
};
