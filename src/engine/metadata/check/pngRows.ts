import { join, u32 } from '../bytes';
import { measureZlib } from '../coding/measureZlib';
import type { Steps } from '../steps';
import { demand } from './cursor';

/** The packed rows of the picture, or of one frame. */
export interface Rows {
  /** Starts with the width and the height. */
  size: Uint8Array;
  parts: Uint8Array[];
}

const samples: Record<number, number | undefined> = {
  0: 1,
  2: 3,
  3: 1,
  4: 2,
  6: 4,
};

const inflatedSize = (header: Uint8Array, { size }: Rows): number => {
  const [depth = 0, colourType = 0, , , interlaced] = header.subarray(8);
  const grid = (columns: number, rows: number): number =>
    columns &&
    rows * (1 + Math.ceil((columns * depth * (samples[colourType] ?? 0)) / 8));
  let [width, height] = [u32(size, 0), u32(size, 4)];
  let total = 0;
  // Interlacing splits off the odd rows, then the odd columns, three times over.
  for (let round = 0; interlaced && round < 3; round++) {
    total += grid(width, height >> 1);
    height -= height >> 1;
    total += grid(width >> 1, height);
    width -= width >> 1;
  }
  return total + grid(width, height);
};

/** The stream must inflate to exactly the rows, and end where its chunks do. */
export function* checkRows(header: Uint8Array, rows: Rows): Steps {
  const packed = join(rows.parts);
  const measure = yield* measureZlib(packed);
  demand(
    measure?.end === packed.length &&
      measure.size === inflatedSize(header, rows) &&
      measure.tidy,
    "hidden data after the picture's last row",
  );
}
