import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { PixelWorker, Raster } from '@/engine/ports';
import { deleteIfPresent } from './cacheFolders';
import { codec } from './codec';
import { onDisk } from './onDisk';
import { colourTagsOf } from './opencv/colourTags';
import { runWithOpenCv } from './opencv/thread';
import { applyToPng, type PngText } from './pixelRoutine';

interface Exported {
  png: PngText;
  profileChunks: Uint8Array[];
}

const depthAt = 24;
const colourTypeAt = 25;

// The system's PNG is the only way to a raster's pixels, and takes a while.
const exported = new WeakMap<Raster, Exported>();

/** The file system turns bytes into base64 in native code. */
const base64Of = (bytes: Uint8Array): Promise<string> => {
  // Encoding has made this folder, and start-up sweeps it.
  const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.png`);
  return onDisk(() => {
    file.write(bytes);
    return file.base64();
  }).finally(() => deleteIfPresent(file));
};

const exportOnce = async (raster: Raster): Promise<Exported> => {
  const known = exported.get(raster);
  if (known) return known;
  const bytes = await codec.encode(raster, 'png', 100);
  const grey = bytes[colourTypeAt] === 0;
  const fresh = {
    png: {
      base64: await base64Of(bytes),
      width: raster.width,
      height: raster.height,
      sixteenBits: bytes[depthAt] === 16,
      grey,
    },
    // A grey profile does not fit a palette.
    profileChunks: grey
      ? []
      : colourTagsOf(bytes, 'png').map((chunk) => chunk.slice()),
  };
  exported.set(raster, fresh);
  return fresh;
};

export const pixelWorker: PixelWorker = {
  async apply(raster, name, request) {
    const { png } = await exportOnce(raster);
    return runWithOpenCv(applyToPng<typeof name>, png, name, request);
  },
  profileChunks: async (raster) => (await exportOnce(raster)).profileChunks,
};
