import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { missingFile, undecodable } from '@/engine/failure';
import { applyRoutine } from '@/engine/graphics/routines';
import type { Device, PickedFile } from '@/engine/ports';
import { diskFiles } from './diskFiles';
import { nodeVision, rasterFromSharp, sharpOf } from './nodeVision';

const turns = {
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flip().rotate(90),
  6: (image) => image.rotate(90),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(270),
};

const memoryStore = () => {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
};

/** A device for the engine, over sharp, opencv.js and a real folder. */
export const testDevice = ({ lanes = 2, sparePixels = 0 } = {}) => {
  const files = diskFiles();
  const held = new Set();
  const calls = { decode: [], encode: [], routines: [], sharpen: 0 };
  const tracked = (raster, mayBeTransparent = raster.mayBeTransparent) => {
    const one = {
      ...raster,
      mayBeTransparent,
      release: () => held.delete(one),
    };
    held.add(one);
    return one;
  };
  const live = (raster) => {
    if (!held.has(raster)) throw new Error('The raster was released.');
    return sharpOf(raster);
  };
  const derived = async (raster, image) =>
    tracked(await rasterFromSharp(image, raster.mayBeTransparent));
  const vision = nodeVision({ rasterOf: tracked });

  const device = {
    files,
    store: memoryStore(),
    newId: randomUUID,
    vision: {
      ...vision,
      sharpen: (raster) => (calls.sharpen++, vision.sharpen(raster)),
    },
    pixelWorker: {
      async apply(raster, name, request) {
        live(raster);
        calls.routines.push(name);
        const data = new Uint8Array(raster.data);
        return applyRoutine({ ...raster, data }, name, request);
      },
      profileChunks: async () => [],
    },
    codec: {
      lanes,
      sparePixels,
      decodesHeic: false,
      encodesWebp: true,
      // Gives no more than was asked for, and forgives damage as libjpeg does.
      async decode(name, { facts, atLeast }) {
        calls.decode.push(atLeast);
        if ((await files.size(name)) === null) throw missingFile();
        const image = sharp(await files.read(name), {
          failOn: 'none',
          autoOrient: facts.format === 'jpeg',
        }).resize({ ...atLeast, fit: 'fill' });
        const raster = await rasterFromSharp(image).catch(() => {
          throw undecodable();
        });
        return tracked(raster, facts.hasAlpha);
      },
      orient: (raster, orientation) =>
        derived(raster, turns[orientation](live(raster))),
      resize(raster, { width, height }, crop) {
        const { x: left = 0, y: top = 0 } = crop ?? {};
        const part = crop ?? raster;
        const image = live(raster)
          .extract({ left, top, width: part.width, height: part.height })
          .resize({ width, height, fit: 'fill' });
        return derived(raster, image);
      },
      // Like a phone's encoders, it adds blocks of its own.
      async encode(raster, format, quality) {
        const { width, height } = raster;
        calls.encode.push({ width, height, format, quality });
        const image = live(raster).withExif({ IFD0: { Software: 'Encoder' } });
        if (!raster.mayBeTransparent) image.removeAlpha();
        return image
          .toFormat(format, format === 'png' ? {} : { quality })
          .toBuffer();
      },
    },
  } as Device;

  const storedFiles = () =>
    readdirSync(files.at(''), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) =>
        path.relative(files.at(''), path.join(entry.parentPath, entry.name)),
      )
      .sort();

  const picked = (name: string | null, bytes: Uint8Array): PickedFile => ({
    name,
    bytes: bytes.length,
    read: async () => new Uint8Array(bytes),
    async discard() {},
  });

  return Object.assign(device, { calls, held, storedFiles, picked });
};
