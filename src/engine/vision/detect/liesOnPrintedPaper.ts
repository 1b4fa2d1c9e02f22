'worklet';

import type { Corners } from '../../picture';
import type { Tones } from './edgeEvidence';

const gridStep = 7;
/** Of the paper's lightness, what still counts as paper, and what as ink. */
const paperLevel = 0.9;
const inkLevel = 0.8;
const minPaperShare = 0.5;
const minInkShare = 0.08;

const encloses = (quad: Corners, x: number, y: number) =>
  quad.every((from, at) => {
    const to = quad[(at + 1) % 4] ?? from;
    return (to.x - from.x) * (y - from.y) > (to.y - from.y) * (x - from.x);
  });

/**
 * When a page fills the picture, the best quad is a table or a photo printed on
 * it, and cropping to that would cut off the text around it.
 */
export const liesOnPrintedPaper = (
  quad: Corners,
  { width, height, samples }: Tones,
  original: Uint8Array,
): boolean => {
  const planes = original.length / (width * height);
  const lightnessAt = (at: number) => {
    const [first = 0, green = first, last = first] = original.subarray(
      planes * at,
      planes * (at + 1),
    );
    return (first + 2 * green + last) / 4;
  };
  const inside = [];
  const outside = [];
  for (let y = 0; y < height; y += gridStep) {
    for (let x = 0; x < width; x += gridStep) {
      const at = y * width + x;
      const wiped = samples[3 * at] ?? 0;
      if (encloses(quad, x, y)) inside.push(wiped);
      else outside.push({ wiped, at });
    }
  }
  const middle = inside.sort((a, b) => a - b)[inside.length >> 1] ?? 0;
  const paper = outside.filter(({ wiped }) => wiped > paperLevel * middle);
  const ink = paper.filter(
    ({ wiped, at }) => lightnessAt(at) < inkLevel * wiped,
  );
  return (
    paper.length > minPaperShare * outside.length &&
    ink.length > minInkShare * paper.length
  );
};
