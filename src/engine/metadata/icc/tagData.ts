import type { Piece } from '../bytes';
import { alignedTo, bigEndian, join, textAt, u16, u32, u8 } from '../bytes';

const parameterCounts = [1, 3, 4, 5, 7];

const tableEntries = (tag: Uint8Array, input: number, output: number): number =>
  u8(tag, 8) * input + u8(tag, 9) * (u8(tag, 10) ** u8(tag, 8) + output);

/** What the type's own fields call for; the length in the tag table may be more. */
const neededLength = (tag: Uint8Array): number => {
  switch (textAt(tag, 0, 4)) {
    case 'XYZ ':
      return 20;
    case 'sf32':
      return 44;
    case 'cicp':
      return 12;
    case 'curv':
      return 12 + 2 * u32(tag, 8);
    case 'para':
      return 12 + 4 * (parameterCounts[u16(tag, 8)] ?? Infinity);
    case 'mft1':
      return 48 + tableEntries(tag, 256, 256);
    case 'mft2':
      return 52 + 2 * tableEntries(tag, u16(tag, 48), u16(tag, 50));
    default:
      return Infinity;
  }
};

const padded = (pieces: Piece[], length: number): Uint8Array =>
  join([...pieces, bigEndian(0, alignedTo(4, length) - length)]);

const plainTag = (tag: Uint8Array): Uint8Array | null => {
  const length = neededLength(tag);
  if (length > tag.length) return null;
  const copy = padded([tag.subarray(0, length)], length).fill(0, 4, 8);
  const type = textAt(tag, 0, 4);
  if (type === 'para') copy.fill(0, 10, 12);
  if (type.startsWith('mft')) copy.fill(0, 11, 12);
  return copy;
};

const curveSet = (data: Uint8Array, count: number): Uint8Array | null => {
  const curves: Uint8Array[] = [];
  for (let at = 0; curves.length < count;) {
    const curve =
      /^(curv|para)$/.test(textAt(data, at, 4)) && plainTag(data.subarray(at));
    if (!curve) return null;
    curves.push(curve);
    at += curve.length;
  }
  return join(curves);
};

const grid = (
  data: Uint8Array,
  inputs: number,
  outputs: number,
): Uint8Array | null => {
  const points = data.subarray(0, inputs);
  const length =
    20 + points.reduce((cells, side) => cells * side, outputs * u8(data, 16));
  if (length > data.length) return null;
  return padded([data.subarray(0, length)], length)
    .fill(0, inputs, 16)
    .fill(0, 17, 20);
};

/** A table of up to five stages at free offsets, packed without gaps. */
const stagedTag = (tag: Uint8Array): Uint8Array | null => {
  const [inputs, outputs] = [u8(tag, 8), u8(tag, 9)];
  if (tag.length < 32 || inputs > 4 || outputs > 4) return null;
  const [a, b] =
    textAt(tag, 0, 4) === 'mAB ' ? [inputs, outputs] : [outputs, inputs];
  const readers: ((data: Uint8Array) => Uint8Array | null)[] = [
    (data) => curveSet(data, b),
    (data) => (data.length >= 48 ? data.subarray(0, 48) : null),
    (data) => curveSet(data, b),
    (data) => grid(data, inputs, outputs),
    (data) => curveSet(data, a),
  ];
  const offsets: Piece[] = [];
  const stages: Piece[] = [];
  let next = 32;
  for (const [index, read] of readers.entries()) {
    const from = u32(tag, 12 + 4 * index);
    const stage = from === 0 ? [] : read(tag.subarray(from));
    if (!stage) return null;
    offsets.push(bigEndian(from === 0 ? 0 : next, 4));
    stages.push(stage);
    next += stage.length;
  }
  const head = [0, 0, 0, 0, inputs, outputs, 0, 0];
  return join([tag.subarray(0, 4), head, ...offsets, ...stages]);
};

/** A copy with only the numbers of a tag, padded to four bytes; null if unsound. */
export const tagData = (tag: Uint8Array): Uint8Array | null =>
  /^m(AB|BA) $/.test(textAt(tag, 0, 4)) ? stagedTag(tag) : plainTag(tag);
