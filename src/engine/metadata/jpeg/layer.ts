import { u16, u8 } from '../bytes';
import type { BlockTables, LayerCoding } from '../coding/layer';
import { cutOff, damaged } from '../refusals';
import type { Frame } from './frame';
import { layerComponents, unitCount } from './frame';
import type { Band, Progress } from './progress';
import type { Segment } from './segments';
import { isRestart, markers } from './segments';
import type { TableSlots } from './tables';

export interface Layer {
  /** Null where it cannot be walked: arithmetic, or with no tables of its own. */
  coding: LayerCoding | null;
  /** The place in the frame of its first channel. */
  channel: number;
  units: number;
  /** Units between restart markers; all of them where there are none. */
  interval: number;
  coded: Uint8Array;
  /** Where in `coded` each restart marker lies. */
  restarts: number[];
}

/** How many units a usable picture may lack: a fleck at the end of its last row. */
export const sparableUnits = (units: number): number =>
  Math.min(units / 8, Math.max(8, units / 500));

const findCoded = (rest: Uint8Array): Pick<Layer, 'coded' | 'restarts'> => {
  const restarts: number[] = [];
  let at = rest.indexOf(0xff);
  for (; at >= 0; at = rest.indexOf(0xff, at + 1)) {
    const code = rest[at + 1];
    if (code === 0 || code === 0xff) continue;
    if (code === undefined || !isRestart(code)) break;
    restarts.push(at);
  }
  let end = at < 0 ? rest.length : at;
  while (rest[end - 1] === 0xff) end--;
  return { coded: rest.subarray(0, end), restarts };
};

const wholeBlocks: Band = { first: 0, last: 63, fromBit: 0, toBit: 0 };

const bandOf = (header: Uint8Array, channels: number): Band => {
  const [first = 0, last = 0, bits = 0] = header.subarray(1 + 2 * channels);
  const sound =
    first === 0 ? last === 0 : channels === 1 && first <= last && last < 64;
  if (!sound) throw damaged('its picture data does not match its header');
  return { first, last, fromBit: bits >> 4, toBit: bits & 15 };
};

export const readLayer = (
  bytes: Uint8Array,
  { body, end }: Segment,
  frame: Frame,
  tables: TableSlots,
  progress: Progress,
): Layer => {
  const components = layerComponents(frame, body);
  const band = frame.progressive
    ? bandOf(body, components.length)
    : wholeBlocks;
  const { first, last } = band;
  const refines = band.fromBit > 0;
  let walkable = !frame.arithmetic;
  const huffman = (slot: number): Uint8Array | undefined => {
    const table = tables.use(markers.huffman, slot);
    walkable &&= table !== undefined;
    return table;
  };

  const blocks = components.flatMap((component, index) => {
    const quantised =
      progress.hasBegun(component) ||
      tables.use(markers.quantisation, component.quantisation);
    if (!quantised) throw damaged('its header is missing');
    progress.add(component, band);
    const slots = u8(body, 2 + 2 * index);
    const block: BlockTables = {
      dc: first === 0 && !refines ? huffman(slots >> 4) : undefined,
      ac: last > 0 ? huffman(0x10 | (slots & 15)) : undefined,
    };
    const count = components.length > 1 ? component.across * component.down : 1;
    return Array.from({ length: count }, () => block);
  });

  const units = unitCount(frame, components);
  const stated = tables.use(markers.restartInterval, 0);
  const interval = (stated && u16(stated, 0)) || units;
  const { coded, restarts } = findCoded(bytes.subarray(end));
  if (units - (restarts.length + 1) * interval > sparableUnits(units))
    throw cutOff();
  return {
    coding: walkable ? { blocks, first, last, refines } : null,
    channel: frame.components.findIndex((each) => each === components[0]),
    units,
    interval,
    coded,
    restarts,
  };
};
