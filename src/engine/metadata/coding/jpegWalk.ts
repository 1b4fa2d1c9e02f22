import type { Steps } from '../steps';
import { lookupOf } from './huffman';
import type { LayerCoding, Position, SkipUnits } from './layer';
import { bandSkipper } from './skipBand';
import { blockSkipper } from './skipBlocks';

const unitsPerStep = 256;

/** Refining the DC coefficients takes one bare bit a block. */
const bitSkipper =
  (bitsPerUnit: number): SkipUnits =>
  (data, position, until) => {
    const held = Math.floor((data.length * 8 - position.bit) / bitsPerUnit);
    const units = Math.min(held, until - position.unit);
    position.unit += units;
    position.bit += units * bitsPerUnit;
  };

/** Gives a skipper for each layer of one picture, asked for in the file's order. */
export const layerSkippers = (): ((
  coding: LayerCoding,
  channel: number,
  units: number,
) => SkipUnits) => {
  const nonZero: Uint8Array[] = [];
  return (coding, channel, units) => {
    const { blocks, first, refines } = coding;
    const ac = blocks[0]?.ac;
    if (first === 0 || !ac) {
      return refines ? bitSkipper(blocks.length) : blockSkipper(blocks);
    }
    return bandSkipper(
      coding,
      lookupOf(ac),
      (nonZero[channel] ??= new Uint8Array(64 * units)),
    );
  };
};

/** Walks one restart interval from its start, as far as its data goes. */
export function* walkInterval(
  skip: SkipUnits,
  data: Uint8Array,
  from: number,
  until: number,
): Steps<Position> {
  const position = { bit: 0, unit: from, emptyBlocks: 0 };
  while (position.unit < until) {
    const pause = position.unit - (position.unit % unitsPerStep) + unitsPerStep;
    const goal = Math.min(until, pause);
    skip(data, position, goal);
    if (position.unit < goal) break;
    if (goal === pause) yield;
  }
  return position;
}
