import type { Size } from '../../picture';
import { sameSize } from '../../picture';
import { hasText, u16le, u24le, u32le, u8 } from '../bytes';
import { bareExif } from '../exif/tiff';
import { cutOff, damaged } from '../refusals';
import type { Chunk } from './chunks';
import { readChunks, splitChunks } from './chunks';

export const flags = { animation: 2, exif: 8, alpha: 16, profile: 32 } as const;

export interface Bitmap extends Size {
  coded: Chunk;
  alphaPlane: Chunk | undefined;
  /** The lossless coding says so in its own header. */
  codesAlpha: boolean;
  /** An animation frame's place, size, duration and blending. */
  placement?: Uint8Array;
}

export interface Webp extends Size {
  hasAlpha: boolean;
  /** Background colour and loop count; only for an animation. */
  playback: Uint8Array | undefined;
  bitmaps: Bitmap[];
  icc: Uint8Array | undefined;
  exif: Uint8Array | undefined;
}

const codedSize = ({ type, data }: Chunk): Size => {
  if (type === 'VP8L' && data[0] === 0x2f && data.length > 5) {
    const bits = u32le(data, 1);
    return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1 };
  }
  const [width, height] = [u16le(data, 6) & 0x3fff, u16le(data, 8) & 0x3fff];
  if (
    type !== 'VP8 ' ||
    !hasText(data, '\x9d\x01\x2a', 3) ||
    !width ||
    !height
  ) {
    throw damaged('its picture data has no header');
  }
  if (10 + (u24le(data, 0) >> 5) > data.length) throw cutOff();
  return { width, height };
};

const readBitmap = (chunks: Chunk[], withAlpha: boolean): Bitmap => {
  const coded = chunks.find(({ type }) => type === 'VP8 ' || type === 'VP8L');
  if (!coded) throw damaged('it holds no picture');
  const lossy = coded.type === 'VP8 ';
  const leading = chunks.slice(0, chunks.indexOf(coded));
  return {
    ...codedSize(coded),
    coded,
    alphaPlane: leading.find(
      ({ type }) => withAlpha && lossy && type === 'ALPH',
    ),
    codesAlpha: !lossy && (u8(coded.data, 4) & 0x10) !== 0,
  };
};

const readFrames = (chunks: Chunk[]): Bitmap[] =>
  chunks
    .filter(({ type }) => type === 'ANMF')
    .map(({ data }) => ({
      ...readBitmap(splitChunks(data.subarray(16)), true),
      placement: data.subarray(0, 16),
    }));

export const readWebp = (bytes: Uint8Array): Webp => {
  const { chunks } = readChunks(bytes);
  const find = (type: string): Uint8Array | undefined =>
    chunks.find((chunk) => chunk.type === type)?.data;
  const header = chunks[0]?.type === 'VP8X' ? chunks[0].data : undefined;
  const has = (flag: number): boolean => ((header?.[0] ?? 0) & flag) !== 0;

  const animated = has(flags.animation);
  const playback = animated ? find('ANIM')?.subarray(0, 6) : undefined;
  const bitmaps = animated
    ? readFrames(chunks)
    : [readBitmap(chunks, has(flags.alpha))];
  const [first] = bitmaps;
  if (!first || (animated && playback?.length !== 6)) {
    throw damaged('its animation is incomplete');
  }
  const { width, height } = header
    ? { width: u24le(header, 4) + 1, height: u24le(header, 7) + 1 }
    : first;
  if (!animated && !sameSize({ width, height }, first)) {
    throw damaged('its picture data does not match its header');
  }
  const exif = find('EXIF');
  return {
    width,
    height,
    hasAlpha: header ? has(flags.alpha) : first.codesAlpha,
    playback,
    bitmaps,
    icc: has(flags.profile) ? find('ICCP') : undefined,
    exif: exif && bareExif(exif),
  };
};
