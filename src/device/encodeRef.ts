import type { Buffer } from 'buffer';
import { File } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { diskFull } from '@/engine/failure';
import { bufferOf } from '@/engine/metadata/bytes';
import type { ImageFormat } from '@/engine/picture';
import { deleteIfPresent } from './cacheFolders';
import { onDisk } from './onDisk';

interface Encoder {
  format: SaveFormat;
  topQuality: number;
  isWhole(bytes: Buffer): boolean;
}

const encoders: Record<ImageFormat, Encoder> = {
  jpeg: {
    format: SaveFormat.JPEG,
    topQuality: 100,
    isWhole: (bytes) => bytes.readUInt16BE(bytes.length - 2) === 0xffd9,
  },
  png: {
    format: SaveFormat.PNG,
    topQuality: 100,
    isWhole: (bytes) => bytes.includes('IEND', -8),
  },
  webp: {
    format: SaveFormat.WEBP,
    // At 100 Android turns lossless.
    topQuality: 99,
    isWhole: (bytes) => bytes.readUInt32LE(4) + 8 === bytes.length,
  },
};

const shortestImage = 12;

export const encodeRef = (
  ref: ImageRef,
  imageFormat: ImageFormat,
  quality: number,
): Promise<Uint8Array> =>
  onDisk(async () => {
    const { format, topQuality, isWhole } = encoders[imageFormat];
    // Android truncates, and 0.29 * 100 is just under 29.
    const compress = Math.min(1, Math.min(quality, topQuality) / 100 + 0.001);
    const file = new File((await ref.saveAsync({ format, compress })).uri);
    const bytes = await file.bytes().finally(() => deleteIfPresent(file));

    // Android hides its encoder's failures, and leaves what it had written.
    if (bytes.length < shortestImage) {
      throw new Error('This device could not encode the picture.');
    }
    if (!isWhole(bufferOf(bytes))) throw diskFull();
    return bytes;
  });
