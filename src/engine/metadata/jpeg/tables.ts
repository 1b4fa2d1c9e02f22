import { sum, u8 } from '../bytes';
import type { Segment } from './segments';
import { markers } from './segments';

type LengthAt = (body: Uint8Array, at: number) => number;

const slotted =
  (lengthAt: LengthAt): LengthAt =>
  (body, at) =>
    u8(body, at) & ~0x13 ? Infinity : lengthAt(body, at);

const lengths: Record<number, LengthAt | undefined> = {
  [markers.quantisation]: slotted((body, at) =>
    u8(body, at) & 0x10 ? 129 : 65,
  ),
  [markers.huffman]: slotted((body, at) => {
    const symbols = sum(body.subarray(at + 1, at + 17));
    return symbols > 256 ? Infinity : 17 + symbols;
  }),
  [markers.arithmetic]: slotted(() => 2),
  [markers.restartInterval]: (_, at) => (at === 0 ? 2 : Infinity),
};

const slotOf = (marker: number, table: Uint8Array): number => {
  if (marker === markers.restartInterval) return 0;
  return u8(table, 0) & (marker === markers.quantisation ? 0x03 : 0x13);
};

/** The tables in force, as a decoder holds them. The restart interval is one too. */
export class TableSlots {
  /** Any other table draws nothing, so it could hold anything. */
  readonly used = new Set<Uint8Array>();
  private readonly slots = new Map<number, Uint8Array>();

  /** Takes in the whole tables at the start of a segment, and not what follows. */
  define({ marker, body }: Segment): Uint8Array[] {
    const tables: Uint8Array[] = [];
    for (let at = 0; ;) {
      const end = at + (lengths[marker]?.(body, at) ?? Infinity);
      if (end > body.length) return tables;
      const table = body.subarray(at, end);
      tables.push(table);
      this.slots.set((marker << 8) | slotOf(marker, table), table);
      at = end;
    }
  }

  use(marker: number, slot: number): Uint8Array | undefined {
    const table = this.slots.get((marker << 8) | slot);
    if (table) this.used.add(table);
    return table;
  }
}
