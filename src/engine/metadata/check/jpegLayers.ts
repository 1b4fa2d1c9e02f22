import { layerSkippers } from '../coding/jpegWalk';
import type { BlockTables } from '../coding/layer';
import type { Steps } from '../steps';
import { Cursor, leak } from './cursor';
import type { Coded } from './jpegIntervals';
import { checkIntervals } from './jpegIntervals';
import type { Tables } from './jpegTables';

const strayLayer = 'picture data that it cannot account for';

export type CheckLayer = (header: Uint8Array, coded: Coded) => Steps;

const readChannels = (frame: Cursor) =>
  Array.from({ length: frame.number(1) }, (_, place) => {
    const [id, sampling = 0, quantisation = 0] = frame.take(3);
    // Per coefficient, the lowest bit that a layer has held so far.
    const sent = new Array<number | null>(64).fill(null);
    return {
      place,
      id,
      across: sampling >> 4,
      down: sampling & 15,
      quantisation,
      sent,
    };
  });

/** Proves of each layer in turn that it adds to the picture, and holds no more. */
export const layerChecker = (
  marker: number,
  frameHeader: Uint8Array,
  tables: Tables,
): CheckLayer => {
  const frame = new Cursor(frameHeader, strayLayer);
  frame.demand(marker <= 0xc2 && frame.number(1) === 8);
  const [height, width] = [frame.number(2), frame.number(2)];
  const channels = readChannels(frame);
  const unitWidth = 8 * Math.max(...channels.map(({ across }) => across));
  const unitHeight = 8 * Math.max(...channels.map(({ down }) => down));
  const skipperFor = layerSkippers();

  const huffman = (slot: number): Uint8Array => {
    const table = tables.use(0xc400 + slot);
    if (!table) throw leak(strayLayer);
    return table;
  };

  return (header, coded) => {
    const layer = new Cursor(header, strayLayer);
    const count = layer.number(1);
    const [first = 0, last = 0, bits = 0] =
      marker === 0xc2 ? header.subarray(-3) : [0, 63, 0];
    const [before, after] = [bits >> 4, bits & 15];
    layer.demand(first <= last && last < 64 && (first === 0 || count === 1));
    layer.demand(before === 0 || after === before - 1);

    const waiting = new Set(channels);
    const blocks: BlockTables[] = [];
    let lone = { place: 0, across: 1, down: 1 };
    for (let left = count; left > 0; left--) {
      const [id, slots = 0] = layer.take(2);
      const channel = [...waiting].find((each) => each.id === id);
      if (!channel) throw leak(strayLayer);
      waiting.delete(channel);
      if (channel.sent[0] === null) tables.use(0xdb00 + channel.quantisation);
      layer.demand(
        channel.sent
          .slice(first, last + 1)
          .every((bit) => bit === (before || null)),
      );
      channel.sent.fill(after, first, last + 1);
      const block = {
        dc: first + before === 0 ? huffman(slots >> 4) : undefined,
        ac: last > 0 ? huffman(0x10 + (slots & 15)) : undefined,
      };
      if (count === 1) lone = channel;
      const repeats = count === 1 ? 1 : channel.across * channel.down;
      blocks.push(...new Array<BlockTables>(repeats).fill(block));
    }

    const units =
      Math.ceil((width * lone.across) / unitWidth) *
      Math.ceil((height * lone.down) / unitHeight);
    const [high = 0, low = 0] = tables.use(0xdd00) ?? [];
    const skip = skipperFor(
      { blocks, first, last, refines: before > 0 },
      lone.place,
      units,
    );
    return checkIntervals(coded, skip, units, high * 256 + low || units);
  };
};
