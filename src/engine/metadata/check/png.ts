import { zlibSync } from 'fflate';
import type { Size } from '../../picture';
import { bufferOf, isZero, u32, u8 } from '../bytes';
import { checksumOf } from '../coding/checksum';
import { inflate } from '../inflate';
import type { Steps } from '../steps';
import type { Allowed } from './allowed';
import { densityFound, paddingFound } from './allowed';
import { Cursor, demand, leak } from './cursor';
import type { Rows } from './pngRows';
import { checkRows } from './pngRows';
import { checkProfile, profileFound } from './profile';

const exactLengths = new Map([
  ['IHDR', 13],
  ['gAMA', 4],
  ['cHRM', 32],
  ['cICP', 4],
  ['mDCV', 24],
  ['cLLI', 8],
  ['acTL', 8],
  ['fcTL', 26],
  ['IEND', 0],
]);

const repeatable = ['IDAT', 'fcTL', 'fdAT'];

const nameOf = (type: string): string => {
  if (/^(tE|zT|iT)Xt$/.test(type)) return 'text or XMP data';
  if (type === 'caBX') return 'content credentials';
  return type === 'tIME' ? 'a date' : 'an unknown block';
};

const checkPackedProfile = (data: Uint8Array): void => {
  const chunk = new Cursor(data, profileFound);
  chunk.literal('icc\0\0');
  const packed = chunk.rest();
  const icc = inflate(packed) ?? new Uint8Array();
  checkProfile(icc);
  // Packing it again shows that nothing hides in or after the packed stream.
  chunk.demand(bufferOf(zlibSync(icc, { level: 9 })).equals(bufferOf(packed)));
};

const checkDensity = (data: Uint8Array, { dpi }: Allowed): void => {
  const chunk = new Cursor(data, densityFound);
  const perMetre = dpi && Math.round(dpi / 0.0254);
  chunk.demand(chunk.number(4) === perMetre && chunk.number(4) === perMetre);
  chunk.literal('\x01');
  chunk.finish();
};

const checkChunk = (
  type: string,
  data: Uint8Array,
  earlier: Map<string, Uint8Array>,
  allowed: Allowed,
): void => {
  const { length } = data;
  const colourType = u8(earlier.get('IHDR') ?? data, 9);
  const fits = (holds: boolean): void =>
    demand(holds, "extra bytes in the picture's header");
  if (exactLengths.has(type)) fits(length === exactLengths.get(type));
  else if (type === 'eXIf') allowed.checkExif(data);
  else if (type === 'pHYs') checkDensity(data, allowed);
  else if (type === 'paDd' && allowed.padded)
    demand(isZero(data), paddingFound);
  else if (type === 'iCCP') checkPackedProfile(data);
  else if (type === 'PLTE') {
    fits(colourType === 3 && length <= 768 && length % 3 === 0);
  } else if (type === 'tRNS') {
    fits(
      colourType === 3
        ? length * 3 <= (earlier.get('PLTE')?.length ?? 0)
        : length === [2, -1, 6][colourType],
    );
  } else if (type !== 'IDAT' && type !== 'fdAT') throw leak(nameOf(type));
  if (type === 'fcTL' || type === 'fdAT') {
    demand(earlier.has('acTL'), 'hidden frames');
  }
};

export function* checkPng(file: Cursor, allowed: Allowed): Steps<Size> {
  file.literal('\x89PNG\r\n\x1a\n');
  const header = file.bytes.subarray(file.at + 8, file.at + 21);
  const earlier = new Map<string, Uint8Array>();
  const picture: Rows = { size: header, parts: [] };
  const frames: Rows[] = [];
  while (!earlier.has('IEND')) {
    const length = file.number(4);
    const start = file.at;
    const type = file.text(4);
    const data = file.take(length);
    checkChunk(type, data, earlier, allowed);
    const checksum = yield* checksumOf(file.bytes.subarray(start, file.at));
    file.demand(checksum === file.number(4));
    file.demand(earlier.has('IHDR') || type === 'IHDR');
    file.demand(!earlier.has(type) || repeatable.includes(type));
    earlier.set(type, data);
    if (type === 'IDAT') picture.parts.push(data);
    else if (type === 'fcTL' && earlier.has('IDAT'))
      frames.push({ size: data.subarray(4), parts: [] });
    else if (type === 'fdAT')
      (frames[frames.length - 1] ?? picture).parts.push(data.subarray(4));
  }
  file.demand(earlier.has('IDAT'));
  demand(allowed.dpi === null || earlier.has('pHYs'), 'no print density');
  if (allowed.original)
    for (const rows of [picture, ...frames]) yield* checkRows(header, rows);
  return { width: u32(header, 0), height: u32(header, 4) };
}
