import type { Piece } from '../bytes';
import { u8 } from '../bytes';
import { walkInterval } from '../coding/jpegWalk';
import type { LayerCoding, SkipUnits } from '../coding/layer';
import { unstuff, unstuffBuffer } from '../coding/unstuff';
import { cutOff, damaged } from '../refusals';
import type { Steps } from '../steps';
import { tookZerosForBlocks, withoutLastZeros } from './blankStretch';
import { blankFiller } from './blankUnits';
import type { Layer } from './layer';
import { sparableUnits } from './layer';

export interface TrimmedLayer {
  pieces: Piece[];
  /** How much of the layer's coded data was picture. */
  usedBytes: number;
}

const restartMarker = (index: number): number[] => [0xff, 0xd0 + (index % 8)];

const stuffedLength = (data: Uint8Array): number => {
  let { length } = data;
  for (let at = data.indexOf(0xff); at >= 0; at = data.indexOf(0xff, at + 1))
    length++;
  return length;
};

/** So many bits, padded with ones and stuffed, as an encoder ends its data. */
const ending = (data: Uint8Array, bits: number): number[] =>
  Array.from(data.subarray(0, Math.ceil(bits / 8)), (byte, index) =>
    index === bits >> 3 ? byte | (0xff >> (bits & 7)) : byte,
  ).flatMap((byte) => (byte === 0xff ? [byte, 0] : byte));

/** Where a restart interval's data lies. One that is missing is empty, at the end. */
const intervalAt = (
  { coded, restarts }: Layer,
  index: number,
): { start: number; end: number } => {
  const marker = restarts[index - 1];
  if (marker === undefined && index > 0)
    return { start: coded.length, end: coded.length };
  if (marker !== undefined && u8(coded, marker + 1) % 8 !== (index - 1) % 8) {
    throw damaged('its picture data is out of order');
  }
  return {
    start: marker === undefined ? 0 : marker + 2,
    end: restarts[index] ?? coded.length,
  };
};

const endsAtBit = (data: Uint8Array, bit: number): boolean =>
  Math.ceil(bit / 8) === data.length &&
  (u8(data, data.length - 1) + 1) % (1 << (-bit & 7)) === 0;

/**
 * Ends each restart interval at its last block, and fills in the few blocks that
 * may be missing. Throws `truncated` or `corrupt` where more is wrong.
 */
export function* trimLayer(
  layer: Layer,
  coding: LayerCoding,
  skip: SkipUnits,
  closed: boolean,
): Steps<TrimmedLayer> {
  const { units, interval, coded, restarts } = layer;
  const fill = blankFiller(coding, skip);
  const buffer = unstuffBuffer(coded);
  const pieces: Piece[] = [];
  let copied = 0;
  let usedBytes = 0;
  let missing = 0;
  for (let index = 0; index * interval < units; index++) {
    const until = Math.min(units, (index + 1) * interval);
    const { start, end } = intervalAt(layer, index);
    const unstuffed = yield* unstuff(coded.subarray(start, end), buffer);
    const runsOut = !closed && index >= restarts.length;
    const data = runsOut ? withoutLastZeros(unstuffed.data) : unstuffed.data;
    const position = yield* walkInterval(skip, data, index * interval, until);

    const endsEarly = position.unit < until;
    const whole = position.bit >> 3;
    missing += until - position.unit;
    if (
      missing > sparableUnits(units) ||
      tookZerosForBlocks(layer, data, whole, endsEarly)
    ) {
      throw cutOff();
    }
    const dataEnd = start + unstuffed.end;
    const isTidy =
      !endsEarly && dataEnd === end && endsAtBit(unstuffed.data, position.bit);
    if (isTidy && until < units) continue;

    const kept = dataEnd - stuffedLength(unstuffed.data.subarray(whole));
    usedBytes = kept + Math.sign(position.bit & 7);
    pieces.push(
      coded.subarray(copied, kept),
      index > restarts.length ? restartMarker(index - 1) : [],
      endsEarly
        ? ending(fill(data, position, until), position.bit)
        : ending(data.subarray(whole), position.bit & 7),
    );
    copied = end;
  }
  return { pieces, usedBytes };
}
