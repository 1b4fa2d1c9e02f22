'worklet';

import type { Tones } from './barePaper';

/** A patch is darker than this share of the paper, in some colour. */
const patchLevel = 0.9;
/** White print lightens a panel's tone, but not its ground. */
const darkGround = 180;

/** 255 on all that is wider than a stroke and is not paper. */
export const patchesOf = (
  { samples }: Tones,
  light: Uint8Array,
  ground: Uint8Array,
): Uint8Array => {
  const patches = ground.map((level) => (level < darkGround ? 255 : 0));
  samples.forEach((level, at) => {
    if (level < patchLevel * (light[at] ?? 0))
      patches[Math.floor(at / 3)] = 255;
  });
  return patches;
};
