import { execFileSync, spawnSync } from 'node:child_process';
import { inflateSync } from 'node:zlib';
import { checkStored, cleanOriginal } from '@/engine/metadata';
import * as f from './fixtures';

const yieldToUi = async () => {};

export const endMarker = [0xff, 0xd9];

/** The same blocks, coded again by libjpeg. */
export const recoded = (jpeg, options = '') =>
  execFileSync('jpegtran', options.split(' ').filter(Boolean), { input: jpeg });

export const codings = {
  sequential: '',
  'sequential with restarts': '-optimize -restart 2B',
  progressive: '-progressive',
  'progressive with restarts': '-progressive -restart 5B',
};

/** What libjpeg has to say of a file. */
export const warningsOn = (jpeg) =>
  String(spawnSync('djpeg', ['-outfile', '/dev/null'], { input: jpeg }).stderr);

/** The offset of the marker that ends each run of coded data. */
export const intervalEnds = (jpeg) =>
  [
    ...jpeg
      .toString('latin1')
      .matchAll(/\xff[\xda\xd0-\xd7](?:[^\xff]|\xff\0)*/g),
  ].map((match) => match.index + match[0].length);

/** A PNG's packed rows, and the file with others in their place. */
export const rowsOf = (png) => {
  const first = f.indexOf(png, 'IDAT') - 4;
  const parts = [];
  for (let at = first; at < png.length - 12; at += 12 + png.readUInt32BE(at)) {
    parts.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
  }
  const packed = f.bytesOf(...parts);
  return {
    packed,
    rows: inflateSync(packed),
    replaced: (...data) =>
      f.bytesOf(
        png.subarray(0, first),
        ...data.map((part) => f.pngChunk('IDAT', part)),
        f.pngChunk('IEND'),
      ),
  };
};

export const cleanedOriginal = async (bytes) => {
  const clean = await cleanOriginal(bytes, { yieldToUi });
  return clean && Buffer.from(clean);
};

/** What the check says that it found; null for a pass. */
export const foundIn = (bytes, allowed = {}) =>
  checkStored(bytes, {
    privacy: 'full',
    dpi: null,
    padded: false,
    original: true,
    yieldToUi,
    ...allowed,
  }).then(
    () => null,
    (error) => {
      if (error.code !== 'leak') throw error;
      return error.message;
    },
  );
