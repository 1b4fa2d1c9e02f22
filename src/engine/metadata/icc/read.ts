import { hasText, textAt, u32, u8 } from '../bytes';
import { isSrgb } from './isSrgb';
import { tagData } from './tagData';

export interface Profile {
  major: number;
  /** Device class, colour space and connection space, as in the header. */
  kind: string;
  intent: number;
  tags: Map<string, Uint8Array>;
}

type Channels = 'grey' | 'rgb' | 'cmyk';

// Browsers apply an RGB profile to a grey picture, and ignore other mismatches.
const spaces: Record<Channels, string[]> = {
  grey: ['GRAY', 'RGB '],
  rgb: ['RGB '],
  cmyk: ['CMYK'],
};

/** A tag's name followed by its type. */
const colourTag =
  /^(([rgb]XYZ|wtpt)XYZ |[rgbk]TRC(curv|para)|chadsf32|cicpcicp|A2B[012](mft[12]|mAB )|B2A[012](mft[12]|mBA ))$/;

const matrixTags = ['rXYZ', 'gXYZ', 'bXYZ', 'rTRC', 'gTRC', 'bTRC'];

// Colour libraries refuse a profile with more.
const maxTags = 100;

const readTags = (icc: Uint8Array): Profile['tags'] => {
  const tags: Profile['tags'] = new Map();
  for (let index = 0; index < Math.min(u32(icc, 128), maxTags); index++) {
    const entry = 132 + 12 * index;
    const name = textAt(icc, entry, 4);
    const from = u32(icc, entry + 4);
    const tag = icc.subarray(from, from + u32(icc, entry + 8));
    if (tags.has(name) || !colourTag.test(name + textAt(tag, 0, 4))) continue;
    const data = tagData(tag);
    if (data) tags.set(name, data);
  }
  return tags;
};

/**
 * The colour tags of a profile, or null where the picture looks the same
 * without it: it is sRGB in effect, or decoders would ignore it.
 */
export const neededProfile = (
  icc: Uint8Array | null | undefined,
  channels: Channels,
): Profile | null => {
  if (!icc || !hasText(icc, 'acsp', 36)) return null;
  const kind = textAt(icc, 12, 12);
  const space = kind.slice(4, 8);
  if (!/^(mntr|scnr|prtr|spac).{4}(XYZ|Lab) $/.test(kind)) return null;
  if (!spaces[channels].includes(space)) return null;
  const tags = readTags(icc);
  const usable =
    tags.has('A2B0') ||
    (space === 'GRAY' && tags.has('kTRC')) ||
    (space === 'RGB ' && matrixTags.every((name) => tags.has(name)));
  if (!usable || isSrgb(space, tags)) return null;
  return { major: u8(icc, 8), kind, intent: u8(icc, 67) & 3, tags };
};
