import { expose, transfer } from 'comlink';
import { Failure, outOfMemory, undecodable } from '@/engine/failure';
import type { ImageFormat, Orientation, Rect, Size } from '@/engine/picture';
import type { Content, DecodeRequest } from '@/engine/ports';
import { sharpenOpaque } from '@/engine/vision/sharpen';
import { covered } from './covered';
import { decodeBitmap, settled } from './decode';
import {
  discard,
  encoded,
  surfaceOf,
  oriented,
  pixelsIn,
  repainted,
} from './drawing';
import type { Surface } from './drawing';
import './failureTransfer';
import { fileAt } from './opfs';
import { handOver, type Pixels } from './pixels';
import { plainFilters } from './plainFilters';
import { resized } from './resize';

export interface SurfaceHandle extends Size {
  id: number;
  alpha: boolean;
}

const surfaces = new Map<number, Surface>();
let lastId = 0;

const hold = (surface: Surface): SurfaceHandle => {
  surfaces.set(++lastId, surface);
  const { width, height } = surface.image;
  return { id: lastId, width, height, alpha: surface.alpha };
};

const held = (id: number): Surface => {
  const surface = surfaces.get(id);
  if (!surface) throw new Error('The raster was released.');
  return surface;
};

const api = {
  async decode(
    source: string | Uint8Array<ArrayBuffer>,
    request: DecodeRequest,
  ): Promise<SurfaceHandle> {
    const file = typeof source === 'string' ? await fileAt(source) : source;
    const image = await decodeBitmap(file, request).catch((error: unknown) => {
      throw error instanceof RangeError ? outOfMemory() : undecodable();
    });
    return hold(await settled(image, request));
  },

  orient: (id: number, orientation: Orientation): SurfaceHandle =>
    hold(oriented(held(id), orientation)),

  cover: (id: number, boxes: Rect[]): SurfaceHandle =>
    hold(covered(held(id), boxes)),

  resize: (
    id: number,
    size: Size,
    crop?: Rect,
    content?: Content,
  ): Promise<SurfaceHandle> =>
    resized(held(id), size, crop, content).then(hold),

  async encode(
    id: number,
    format: ImageFormat,
    quality: number,
  ): Promise<Uint8Array> {
    const type = `image/${format}`;
    // At exactly 1, WebP turns lossless.
    const blob = await encoded(held(id), {
      type,
      quality: Math.min(quality / 100, 0.999),
    }).catch(() => Promise.reject(outOfMemory()));
    if (blob.type !== type) {
      throw new Failure(
        'unsupported',
        'This browser cannot write that format. Choose JPEG.',
      );
    }
    const buffer = await blob.arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  },

  sharpenOpaque(id: number): SurfaceHandle {
    return hold(
      repainted(held(id), (pixels) => sharpenOpaque(plainFilters, pixels)),
    );
  },

  readPixels(id: number): Pixels {
    const surface = held(id);
    const { data, width, height } = pixelsIn(surface);
    return handOver({
      data: new Uint8Array(data.buffer),
      width,
      height,
      colorSpace: surface.colorSpace,
      mayBeTransparent: surface.alpha,
    });
  },

  adoptPixels({
    data,
    width,
    height,
    colorSpace,
  }: Pixels | ImageData): SurfaceHandle {
    const clamped = new Uint8ClampedArray(data.buffer);
    return hold(
      surfaceOf(new ImageData(clamped, width, height, { colorSpace })),
    );
  },

  release(id: number): void {
    const surface = surfaces.get(id);
    if (surface) discard(surface);
    surfaces.delete(id);
  },
};

export type CodecWorker = typeof api;

expose(api);
