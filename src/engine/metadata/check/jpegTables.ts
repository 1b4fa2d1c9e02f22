import { sum } from '../bytes';
import type { Cursor } from './cursor';
import { demand } from './cursor';

const idleTable = 'a table that draws nothing';

/** A JPEG's tables and restart interval, by marker and slot. */
export class Tables {
  private readonly defined = new Map<number, Uint8Array>();
  private readonly unused = new Set<Uint8Array>();

  read(marker: number, body: Cursor): void {
    if (marker === 0xdd) return this.define(0xdd00, body.take(2));
    do {
      const start = body.at;
      const slot = body.number(1);
      body.demand(slot >> 4 <= 1 && (slot & 15) <= 3);
      if (marker === 0xdb) {
        body.take(slot >> 4 ? 128 : 64);
      } else if (marker === 0xcc) {
        body.take(1);
      } else {
        const symbols = sum(body.take(16));
        body.demand(symbols <= 256);
        body.take(symbols);
      }
      const key = marker * 256 + (marker === 0xdb ? slot & 15 : slot);
      this.define(key, body.bytes.subarray(start, body.at));
    } while (!body.done);
  }

  use(key: number): Uint8Array | undefined {
    const table = this.defined.get(key);
    if (table) this.unused.delete(table);
    return table;
  }

  demandAllUsed(): void {
    demand(this.unused.size === 0, idleTable);
  }

  private define(key: number, table: Uint8Array): void {
    this.defined.set(key, table);
    this.unused.add(table);
  }
}
