import type { FileWriter } from '../ports';
import { utf8Flag, type ZipLayout } from './layout';
import type { YieldToUi } from '../pacer';
import { blockBytes } from './readSlices';

const follows = (first: Uint8Array, second: Uint8Array): boolean =>
  first.buffer === second.buffer &&
  first.byteOffset + first.length === second.byteOffset;

/** Holds what jszip emits until storage takes it, and flags names as UTF-8. */
export class Outbox {
  private readonly blocks: Uint8Array[] = [];
  private position = 0;
  /** Where the high byte of each header's flags lies, the nearest last. */
  private readonly flagPlaces: number[];

  constructor(
    private readonly writer: FileWriter,
    { entries }: ZipLayout,
  ) {
    this.flagPlaces = [
      ...entries.map(({ headerAt }) => headerAt + 7),
      ...entries.map(({ recordAt }) => recordAt + 9),
    ].reverse();
  }

  add(chunk: Uint8Array): void {
    const end = this.position + chunk.length;
    let place: number | undefined;
    while ((place = this.flagPlaces.at(-1)) !== undefined && place < end) {
      chunk[place - this.position] = utf8Flag >> 8;
      this.flagPlaces.pop();
    }
    this.position = end;

    // Slices of one block are put together again, for fewer writes.
    const last = this.blocks.at(-1);
    if (last && last.length < blockBytes && follows(last, chunk))
      this.blocks[this.blocks.length - 1] = new Uint8Array(
        last.buffer,
        last.byteOffset,
        last.length + chunk.length,
      );
    else this.blocks.push(chunk);
  }

  async drain(yieldToUi: YieldToUi): Promise<void> {
    for (const block of this.blocks.splice(0)) {
      await yieldToUi();
      await this.writer.write(block);
    }
  }
}
