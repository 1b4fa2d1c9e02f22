import { strToU8 } from 'fflate';
import { trimEdges } from './safeText';

const maxBytes = 255;

// What a reader sees as one character: a flag, or a letter or emoji with its
// marks and joined parts. The bound keeps a heap of marks from filling a name.
const character =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200d[^]){0,16}/gu;

// Windows reads these as devices, whatever follows the first dot.
const deviceName =
  /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³])\s*(\.|$)/i;

/** The length of a name on disk and in an archive. */
export const nameBytes = (name: string): number => strToU8(name).length;

const shorten = (stem: string, maxBytes: number): string => {
  if (nameBytes(stem) <= maxBytes) return stem;
  let kept = '';
  let used = 0;
  for (const next of stem.match(character) ?? []) {
    used += nameBytes(next);
    if (used > maxBytes) break;
    kept += next;
  }
  return trimEdges(kept);
};

/** Joins a safe stem to its ending, which is never cut. */
export const fitName = (stem: string, ending: string): string => {
  const name = shorten(stem, maxBytes - nameBytes(ending)) + ending;
  return deviceName.test(name) ? fitName(`_${stem}`, ending) : name;
};
