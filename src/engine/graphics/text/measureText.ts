'worklet';

import type { TextMeasure } from '../../ports/pixelRoutines';
import type { Pixels } from '../pixels';
import { quantilesOf, readTile, strokeGaps, tileSide } from './tile';

// Of 255. Light pencil has a little more.
const leastContrast = 24;
// How far the ground may vary, against the contrast. Light marks on a dark
// ground are common in photos, so those need one as flat as a screen's.
const mostUneven = { underDark: 0.17, underLight: 0.06 };
// A rule or a fence has strokes that run one way only.
const fewestEachWay = 3;
// About three words; a signature or a face has fewer.
const fewestStrokes = 150;
// The closest strokes are the first to run together, and handwriting has many.
const closestPart = 0.2;

const pitchOf = (gaps: number[]): number => {
  const narrow = gaps.sort((a, b) => a - b).slice(0, gaps.length * closestPart);
  return narrow.reduce((sum, gap) => sum + gap, 0) / narrow.length;
};

/**
 * Finds text as strokes on a plain ground, square by square. It looks for no
 * lines, so handwriting counts, and so does text at any angle.
 */
export const measureText = (pixels: Pixels): TextMeasure => {
  const text = { across: [] as number[], down: [] as number[], contrast: 0 };
  // Strokes count by their strength, or a table's grain would drown a receipt.
  const strength = { text: 0, other: 0 };
  for (let top = 0; top + tileSide <= pixels.height; top += tileSide) {
    for (let left = 0; left + tileSide <= pixels.width; left += tileSide) {
      const levels = readTile(pixels, left, top);
      const { darkest, dark, middle, light, lightest } = quantilesOf(levels);
      const contrast = lightest - darkest;
      if (contrast < leastContrast) continue;
      const [across, down] = strokeGaps(
        levels,
        Math.max(leastContrast / 2, 0.3 * contrast),
      );
      const strokes = across.length + down.length;
      const isPlain =
        light - middle <= contrast * mostUneven.underDark ||
        middle - dark <= contrast * mostUneven.underLight;
      if (!isPlain) {
        strength.other += strokes * contrast ** 2;
      } else if (Math.min(across.length, down.length) >= fewestEachWay) {
        strength.text += strokes * contrast ** 2;
        text.contrast += strokes * contrast;
        text.across.push(...across);
        text.down.push(...down);
      }
    }
  }
  const strokes = text.across.length + text.down.length;
  if (strokes < fewestStrokes) return { pitch: 0, contrast: 0, share: 0 };
  return {
    pitch: Math.min(pitchOf(text.across), pitchOf(text.down)),
    contrast: text.contrast / strokes,
    share: strength.text / (strength.text + strength.other),
  };
};
