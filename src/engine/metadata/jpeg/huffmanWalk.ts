import { u8 } from '../bytes';
import { hasBlankStretch } from './blankStretch';
import { unitCount } from './frame';
import type { Jpeg, Scan } from './read';
import { isRestart, markers } from './segments';
import { huffmanTables } from './tables';

/** From the next 16 bits to a code's length (high byte) and symbol; 0 if none. */
const lookupOf = (table: Uint8Array): Uint16Array => {
  const lookup = new Uint16Array(0x10000);
  let code = 0;
  let symbol = 17;
  for (let length = 1; length <= 16; length++) {
    for (let left = u8(table, length); left > 0; left--) {
      const next = code + (0x10000 >> length);
      lookup.fill((length << 8) | u8(table, symbol++), code, next);
      code = next;
    }
  }
  return lookup;
};

const paddingBytes = 16;

interface BlockTables {
  dc: Uint16Array;
  /** Absent where the scan codes only each block's average. */
  ac: Uint16Array | undefined;
}

const walkUnits = (
  { coded, interval }: Scan,
  unit: BlockTables[],
  units: number,
): boolean => {
  let at = 0;
  let bits = 0;
  let held = 0;
  // Zeros fed in past the data, to look ahead with; using one means a cut.
  let borrowed = 0;

  const refill = (): void => {
    for (; held < 16; held += 8) {
      let byte = coded[at];
      if (byte === undefined || (byte === 0xff && coded[at + 1] !== 0)) {
        byte = 0;
        borrowed += 8;
      } else {
        at += byte === 0xff ? 2 : 1;
      }
      bits = (bits << 8) | byte;
    }
  };

  /** Passes over a code and the value after it; -1 for no such code. */
  const nextSymbol = (lookup: Uint16Array): number => {
    if (held < 16) refill();
    const entry = lookup[(bits >>> (held - 16)) & 0xffff] ?? 0;
    held -= entry >> 8;
    if (held < (entry & 15)) refill();
    held -= entry & 15;
    return entry === 0 ? -1 : entry & 0xff;
  };

  for (let done = 0; done < units; done++) {
    if (interval > 0 && done > 0 && done % interval === 0) {
      while (coded[at] !== 0xff || !isRestart(u8(coded, at + 1))) {
        if (++at >= coded.length) return false;
      }
      at += 2;
      held = borrowed = 0;
    }
    for (const { dc, ac } of unit) {
      if (nextSymbol(dc) < 0) return false;
      for (let place = 1; ac && place < 64;) {
        const symbol = nextSymbol(ac);
        if (symbol < 0) return false;
        if ((symbol & 15) === 0 && symbol !== 0xf0) break;
        place += (symbol >> 4) + 1;
      }
    }
    if (held < borrowed) return false;
  }
  // Zeros written over the picture can also make it end before its data does.
  const unread = coded.subarray(at + paddingBytes);
  return !(hasBlankStretch(coded.subarray(0, at)) && unread.some(Boolean));
};

const scanHoldsAllBlocks = (
  { frame }: Jpeg,
  header: Uint8Array,
  scan: Scan,
  tables: Map<number, Uint8Array>,
): boolean => {
  const { components } = scan;
  const sequential = frame.coding === 'sequential';
  const range = header.subarray(1 + 2 * components.length);
  // Of a progressive file's scans, only the first averages leave grey if cut.
  if (!sequential && (range[0] !== 0 || u8(range, 2) >> 4 !== 0)) return true;
  const unit: BlockTables[] = [];
  for (const [index, { across, down }] of components.entries()) {
    const slots = u8(header, 2 + 2 * index);
    const dc = tables.get(slots >> 4);
    const ac = sequential ? tables.get(0x10 | (slots & 15)) : undefined;
    // Motion JPEG frames leave their tables to the decoder.
    if (!dc || (sequential && !ac)) return true;
    const block = { dc: lookupOf(dc), ac: ac && lookupOf(ac) };
    const blocks = components.length > 1 ? across * down : 1;
    unit.push(...Array.from({ length: blocks }, () => block));
  }
  return walkUnits(scan, unit, unitCount(frame, components));
};

export const holdsAllBlocks = (jpeg: Jpeg): boolean => {
  if (jpeg.frame.coding === 'arithmetic') return true;
  const tables = new Map<number, Uint8Array>();
  return jpeg.segments.every(({ marker, body, scan }) => {
    if (marker === markers.huffman) {
      huffmanTables(body).forEach((table) => tables.set(u8(table, 0), table));
    }
    return !scan || scanHoldsAllBlocks(jpeg, body, scan, tables);
  });
};
