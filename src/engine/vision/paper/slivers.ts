'worklet';

import type { Size } from '../../picture';

/** As shares of the longer side: the deepest that one reaches, and its least length. */
const deepest = 0.025;
const shortest = 0.04;
const paper = 235;

/**
 * 255 on the strips of desk that straightening leaves along a page's edges.
 * They are unbroken, as no line of print is.
 */
export const sliversIn = (
  grey: Uint8Array,
  { width, height }: Size,
): Uint8Array => {
  const mask = new Uint8Array(grey.length);
  const longest = Math.max(width, height);
  const edges = [
    { first: 0, along: 1, inwards: width, length: width },
    { first: width * (height - 1), along: 1, inwards: -width, length: width },
    { first: 0, along: width, inwards: 1, length: height },
    { first: width - 1, along: width, inwards: -1, length: height },
  ];
  for (const { first, along, inwards, length } of edges) {
    let strip: number[][] = [];
    for (let step = 0; step <= length; step++) {
      const run: number[] = [];
      let at = first + step * along;
      while (
        step < length &&
        (grey[at] ?? paper) < paper &&
        run.length <= deepest * longest
      ) {
        run.push(at);
        at += inwards;
      }
      if (run.length > 0) {
        strip.push(run);
        continue;
      }
      const shallow = strip.filter((each) => each.length <= deepest * longest);
      if (shallow.length > shortest * longest) {
        for (const pixel of shallow.flat()) mask[pixel] = 255;
      }
      strip = [];
    }
  }
  return mask;
};
