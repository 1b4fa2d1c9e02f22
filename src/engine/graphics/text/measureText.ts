'worklet';

import type { TextMeasure } from '../../ports/pixelRoutines';
import type { Pixels } from '../pixels';

const edgeContrast = 48;
// Half of the width is looked at.
const strips = 4;
const lineHeights = { min: 5, max: 150 };
// Letters cross a row this often in a stretch as long as their line is high.
const edgesPerHeight = 1.2;
const fewestLines = 4;

/** For each row of a strip, how often it turns from rising to falling or back. */
const edgesByRow = (
  { data, width, height }: Pixels,
  left: number,
  right: number,
): Uint16Array => {
  const edges = new Uint16Array(height);
  for (let y = 0; y < height; y++) {
    const stop = (y * width + right) * 4;
    let at = (y * width + left) * 4 + 1;
    let low = data[at] ?? 0;
    let high = low;
    let rising = 0;
    for (let count = 0; at < stop; at += 4) {
      const green = data[at] ?? 0;
      if (green > high) high = green;
      else if (green < low) low = green;
      else continue;
      if (high - low < edgeContrast) continue;
      const direction = green === high ? 1 : -1;
      if (direction !== rising) edges[y] = ++count;
      rising = direction;
      low = high = green;
    }
  }
  return edges;
};

/**
 * Finds lines of text as bands of many edges between nearly empty rows. Narrow
 * strips keep columns, pictures and a slight skew from joining the bands.
 */
export const measureText = (pixels: Pixels): TextMeasure => {
  const stripWidth = Math.floor(pixels.width / strips / 2);
  const lines: { height: number; edges: number }[] = [];
  let allEdges = 0;
  for (let strip = 0; strip < strips; strip++) {
    const left = Math.floor((2 * strip + 0.5) * stripWidth);
    const rows = edgesByRow(pixels, left, left + stripWidth);
    let height = 0;
    let edges = 0;
    let busiest = 0;
    for (let y = 0; y <= rows.length; y++) {
      const count = rows[y] ?? 0;
      allEdges += count;
      if (count >= 2 && count * 8 > busiest) {
        height++;
        edges += count;
        busiest = Math.max(busiest, count);
        continue;
      }
      const isLine =
        height >= lineHeights.min &&
        height <= lineHeights.max &&
        busiest >= Math.max(6, (edgesPerHeight * stripWidth) / height);
      if (isLine) lines.push({ height, edges });
      height = edges = busiest = 0;
    }
  }
  if (lines.length < fewestLines) return { lineHeight: 0, share: 0 };

  const textEdges = lines.reduce((sum, { edges }) => sum + edges, 0);
  let passed = 0;
  const usual = lines
    .sort((a, b) => a.height - b.height)
    .find(({ edges }) => (passed += edges) * 2 >= textEdges);
  return { lineHeight: usual?.height ?? 0, share: textEdges / allEdges };
};
