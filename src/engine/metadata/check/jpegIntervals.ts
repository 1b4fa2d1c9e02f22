import { walkInterval } from '../coding/jpegWalk';
import type { SkipUnits } from '../coding/layer';
import { unstuff, unstuffBuffer } from '../coding/unstuff';
import type { Steps } from '../steps';
import { Cursor } from './cursor';

export interface Coded {
  bytes: Uint8Array;
  /** Where each restart marker lies. */
  restarts: number[];
}

/** Each interval must end with its last block, padded with ones to a whole byte. */
export function* checkIntervals(
  { bytes, restarts }: Coded,
  skip: SkipUnits,
  units: number,
  interval: number,
): Steps {
  const coded = new Cursor(bytes, "hidden data after the picture's last block");
  const buffer = unstuffBuffer(bytes);
  for (let index = 0; index * interval < units; index++) {
    if (index > 0) coded.demand(coded.number(2) === 0xffd0 + ((index - 1) % 8));
    const stuffed = coded.take((restarts[index] ?? bytes.length) - coded.at);
    const { data, end } = yield* unstuff(stuffed, buffer);
    const until = Math.min(units, (index + 1) * interval);
    const { bit, unit, emptyBlocks } = yield* walkInterval(
      skip,
      data,
      index * interval,
      until,
    );
    const padding = (1 << (-bit & 7)) - 1;
    coded.demand(unit === until && emptyBlocks === 0);
    coded.demand(end === stuffed.length && Math.ceil(bit / 8) === data.length);
    coded.demand(((data[data.length - 1] ?? 0) & padding) === padding);
  }
  coded.finish();
}

/** In coded data, 0xFF is followed only by 0, a restart marker or more 0xFF. */
export const takeCoded = (file: Cursor): Coded => {
  const rest = file.bytes.subarray(file.at);
  const restarts: number[] = [];
  let at = rest.indexOf(0xff);
  for (; at >= 0; at = rest.indexOf(0xff, at + 1)) {
    const code = rest[at + 1] ?? 0;
    if (code === 0 || code === 0xff) continue;
    if (code < 0xd0 || code > 0xd7) break;
    restarts.push(at);
  }
  return { bytes: file.take(at), restarts };
};
