import { expose, transfer } from 'comlink';
import { Failure, isFailure, outOfMemory, undecodable } from '@/engine/failure';
import type { ImageFormat, Orientation, Rect, Size } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';
import { decodeBitmap } from './decode';
import {
  discard,
  hasTransparentPixel,
  oriented,
  penFor,
  penOf,
  pixelsIn,
} from './drawing';
import type { Surface } from './drawing';
import './failureTransfer';
import { fileAt } from './opfs';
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
  async decode(path: string, request: DecodeRequest): Promise<SurfaceHandle> {
    const image = await fileAt(path)
      .then((file) => decodeBitmap(file, request))
      .catch((error: unknown) => {
        if (isFailure(error, 'missing')) throw error;
        throw error instanceof RangeError ? outOfMemory() : undecodable();
      });
    const surface: Surface = {
      image,
      colorSpace: request.wideGamut ? 'display-p3' : 'srgb',
      alpha: request.facts.hasAlpha,
    };
    surface.alpha &&= hasTransparentPixel(surface);
    return hold(surface);
  },

  orient: (id: number, orientation: Orientation): SurfaceHandle =>
    hold(oriented(held(id), orientation)),

  resize: (id: number, size: Size, crop?: Rect): Promise<SurfaceHandle> =>
    resized(held(id), size, crop).then(hold),

  async encode(
    id: number,
    format: ImageFormat,
    quality: number,
  ): Promise<Uint8Array> {
    const type = `image/${format}`;
    // At exactly 1, WebP turns lossless.
    const blob = await penOf(held(id))
      .canvas.convertToBlob({ type, quality: Math.min(quality / 100, 0.999) })
      .catch(() => Promise.reject(outOfMemory()));
    if (blob.type !== type) {
      throw new Failure(
        'unsupported',
        'This browser cannot write that format. Choose JPEG.',
      );
    }
    const buffer = await blob.arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  },

  readPixels(id: number): ImageData {
    const pixels = pixelsIn(held(id));
    return transfer(pixels, [pixels.data.buffer]);
  },

  adoptPixels(pixels: ImageData): SurfaceHandle {
    const look = { colorSpace: pixels.colorSpace, alpha: true };
    const pen = penFor(pixels, look);
    pen.putImageData(pixels, 0, 0);
    const surface = { ...look, image: pen.canvas };
    return hold({ ...surface, alpha: hasTransparentPixel(surface) });
  },

  release(id: number): void {
    const surface = surfaces.get(id);
    if (surface) discard(surface);
    surfaces.delete(id);
  },
};

export type CodecWorker = typeof api;

expose(api);
