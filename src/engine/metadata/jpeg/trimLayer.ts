import type { Piece } from '../bytes';
import { u8 } from '../bytes';
import { walkInterval } from '../coding/jpegWalk';
import type { LayerCoding, SkipUnits } from '../coding/layer';
import { unstuff } from '../coding/unstuff';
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

/** One restart interval's bytes, up to any fill or stray marker. */
const intervalAt = (
  { coded, restarts }: Layer,
  index: number,
): { start: number; bytes: Uint8Array } => {
  const marker = index === 0 ? -2 : (restarts[index - 1] ?? coded.length);
  if (
    index > 0 &&
    marker < coded.length &&
    u8(coded, marker + 1) % 8 !== (index - 1) % 8
  ) {
    throw damaged('its picture data is out of order');
  }
  return {
    start: marker + 2,
    bytes: coded.subarray(marker + 2, restarts[index]),
  };
};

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
  const { units, interval } = layer;
  const fill = blankFiller(coding, skip);
  const pieces: Piece[] = [];
  let usedBytes = 0;
  let missing = 0;
  for (let index = 0; index * interval < units; index++) {
    const until = Math.min(units, (index + 1) * interval);
    const { start, bytes } = intervalAt(layer, index);
    const unstuffed = yield* unstuff(bytes);
    const runsOut = !closed && index >= layer.restarts.length;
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
    const kept = unstuffed.end - stuffedLength(unstuffed.data.subarray(whole));
    usedBytes = start + kept + Math.sign(position.bit & 7);
    const tail = endsEarly
      ? ending(fill(data, position, until), position.bit)
      : ending(data.subarray(whole), position.bit & 7);
    if (index > 0) pieces.push(restartMarker(index - 1));
    pieces.push(bytes.subarray(0, kept), tail);
  }
  return { pieces, usedBytes };
}
