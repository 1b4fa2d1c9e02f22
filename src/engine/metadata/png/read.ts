import type { Size } from '../../picture';
import { u32, u8 } from '../bytes';
import type { Profile } from '../icc/read';
import { neededProfile } from '../icc/read';
import { inflate } from '../inflate';
import { cutOff, damaged, unsupported } from '../refusals';
import type { Chunk, ChunkList } from './chunks';
import { isIntact, readChunks } from './chunks';

export interface Png extends Size, ChunkList {
  header: Chunk;
  colourType: number;
  palette: Chunk | undefined;
  /** The tRNS chunk's data, unless decoders would ignore it. */
  transparency: Uint8Array | undefined;
  /** Only with frames to play. */
  animation: Chunk | undefined;
  /** The pixel data and the frame controls, in order. */
  frames: Chunk[];
  /** As decoders see it: the first intact one before the pixels. */
  setting(type: string, length?: number): Chunk | undefined;
}

const depthsByColourType: Record<number, number[] | undefined> = {
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16],
};

const keyLengths: Record<number, number | undefined> = { 0: 2, 2: 6 };

const isSoundHeader = ({ type, data }: Chunk): boolean =>
  type === 'IHDR' &&
  data.length === 13 &&
  u32(data, 0) * u32(data, 4) > 0 &&
  (depthsByColourType[u8(data, 9)] ?? []).includes(u8(data, 8)) &&
  u32(data, 9) % 0x1000000 <= 1;

const isSoundPalette = ({ data: { length } }: Chunk): boolean =>
  length > 0 && length <= 768 && length % 3 === 0;

const isFrameChunk = ({ type, data }: Chunk): boolean =>
  type === 'fdAT' || (type === 'fcTL' && data.length === 26);

export const readPng = (bytes: Uint8Array): Png => {
  const list = readChunks(bytes);
  const { chunks, closed } = list;
  const firstPixels = chunks.findIndex(({ type }) => type === 'IDAT');
  if (firstPixels < 0 && !closed) throw cutOff();
  const [header] = chunks;
  if (header?.type === 'CgBI') throw unsupported('App-bundle PNG');
  if (!header || !isSoundHeader(header) || !isIntact(header)) {
    throw damaged('its header makes no sense');
  }
  if (firstPixels < 0) throw damaged('it holds no picture');
  const leading = chunks.slice(0, firstPixels);
  const setting: Png['setting'] = (type, length) =>
    leading.find(
      (chunk) =>
        chunk.type === type &&
        chunk.data.length === (length ?? chunk.data.length) &&
        isIntact(chunk),
    );

  const colourType = u8(header.data, 9);
  const palette = colourType === 3 ? setting('PLTE') : undefined;
  if (colourType === 3 && !(palette && isSoundPalette(palette))) {
    throw damaged('its palette is missing');
  }
  const key = setting('tRNS')?.data;
  const keyLength = key?.length ?? 0;
  const keyApplies = palette
    ? keyLength > 0 && keyLength * 3 <= palette.data.length
    : keyLength === keyLengths[colourType];

  const control = setting('acTL', 8);
  const frameCount = chunks.filter(({ type }) => type === 'fcTL').length;
  const animation = frameCount > 0 ? control : undefined;
  if (animation && frameCount < u32(animation.data, 0)) throw cutOff();
  return {
    width: u32(header.data, 0),
    height: u32(header.data, 4),
    ...list,
    header,
    colourType,
    palette,
    transparency: keyApplies ? key : undefined,
    animation,
    frames: chunks.filter(
      (chunk) => chunk.type === 'IDAT' || (animation && isFrameChunk(chunk)),
    ),
    setting,
  };
};

export const embeddedProfile = (png: Png): Uint8Array | null => {
  const data = png.setting('iCCP')?.data;
  return data ? inflate(data.subarray(data.indexOf(0) + 2)) : null;
};

export const pngProfile = (png: Png): Profile | null =>
  neededProfile(embeddedProfile(png), png.colourType & 2 ? 'rgb' : 'grey');
