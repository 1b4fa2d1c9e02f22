import { zlibSync } from 'fflate';
import type { Piece } from '../bytes';
import { writeProfile } from '../icc/write';
import { pngSignature, writeChunk } from './chunks';
import type { Png } from './read';
import { embeddedProfile, pngProfile } from './read';

const colourChunks = (png: Png): Piece[] => {
  const copy = (type: string, length: number): Piece =>
    png.setting(type, length)?.whole ?? [];
  const codePoints = png.setting('cICP', 4)
    ? [copy('cICP', 4), copy('mDCV', 24), copy('cLLI', 8)]
    : [];
  const profile = pngProfile(png);
  if (profile) {
    const packed = zlibSync(writeProfile(profile), { level: 9 });
    return [...codePoints, writeChunk('iCCP', 'icc\0\0', packed)];
  }
  // sRGB overrides gamma and primaries, which must not wake up when it goes.
  if (png.setting('sRGB', 1) ?? embeddedProfile(png)) return codePoints;
  return [...codePoints, copy('gAMA', 4), copy('cHRM', 32)];
};

export const filterPng = (
  png: Png,
  exif: Uint8Array | null,
  frames: Piece[] = png.frames.map(({ whole }) => whole),
): Piece[] => [
  pngSignature,
  png.header.whole,
  exif ? writeChunk('eXIf', exif) : [],
  ...colourChunks(png),
  png.palette?.whole ?? [],
  png.transparency ? writeChunk('tRNS', png.transparency) : [],
  png.animation?.whole ?? [],
  ...frames,
  writeChunk('IEND'),
];
