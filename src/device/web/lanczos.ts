import pica from 'pica/pica_main';
import { pixelCount } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import type { Content } from '@/engine/ports';
import { penFor } from './canvas';
import { hasImageFrames } from './decodedSize';
import type { Surface } from './drawing';

// A small result is seen enlarged, where the browser's bilinear filter shows.
// Lanczos costs about four times as much, so larger ones go without.
const mostPixels = 1_300_000;
const mostInResult = { any: mostPixels, photo: 400_000 };

const resizer = pica({ features: ['js', 'wasm'] });

// Left to the collector, hundreds of megabytes pile up. So pica's buffers are
// emptied after use, and those that the browser holds on to are reused.
const spareBuffers: ArrayBuffer[] = [];

export const suitsLanczos = (
  { alpha }: Surface,
  from: Size,
  to: Size,
  content: Content,
): boolean =>
  hasImageFrames &&
  !alpha &&
  pixelCount(from) <= mostPixels &&
  pixelCount(to) <= mostInResult[content];

const readInto = async (
  pixels: Uint8Array,
  surface: Surface,
  part: Rect,
): Promise<void> => {
  const pen = penFor(part, surface);
  pen.drawImage(surface.image, -part.x, -part.y);
  const frame = new VideoFrame(pen.canvas, { timestamp: 0 });
  pen.canvas.width = 0;
  await frame
    .copyTo(pixels, { format: 'RGBA', colorSpace: surface.colorSpace })
    .finally(() => frame.close());
};

export const byLanczos = async (
  surface: Surface,
  from: Rect,
  { width, height }: Size,
): Promise<Surface> => {
  const buffer = spareBuffers.pop() ?? new ArrayBuffer(mostPixels * 4);
  const source = new Uint8Array(buffer, 0, pixelCount(from) * 4);
  await readInto(source, surface, from);
  // pica reads a view's whole buffer.
  const src = source.slice();
  const dest = new Uint8Array(width * height * 4);
  await resizer.resizeBuffer({
    src,
    dest,
    width: from.width,
    height: from.height,
    toWidth: width,
    toHeight: height,
    filter: 'lanczos3',
  });
  const pixels = new Uint8ClampedArray(buffer, 0, dest.length);
  pixels.set(dest);
  for (const used of [src, dest]) used.buffer.transfer(0);

  const pen = penFor({ width, height }, surface);
  const { colorSpace } = surface;
  pen.putImageData(new ImageData(pixels, width, height, { colorSpace }), 0, 0);
  spareBuffers.push(buffer);
  return { ...surface, image: pen.canvas };
};
