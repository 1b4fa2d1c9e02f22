'worklet';

import type { Rect } from '@/engine/picture';

export const outlinePath = ({ x, y, width, height }: Rect): string =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

export const thirdsPath = ({ x, y, width, height }: Rect): string =>
  [1 / 3, 2 / 3]
    .map(
      (share) =>
        `M${x + share * width} ${y}v${height}M${x} ${y + share * height}h${width}`,
    )
    .join('');

/** Brackets just outside the corners, and a tick at the middle of each long enough side. */
export const gripsPath = (crop: Rect, offset: number): string => {
  const left = crop.x - offset;
  const top = crop.y - offset;
  const right = crop.x + crop.width + offset;
  const bottom = crop.y + crop.height + offset;
  const arm = Math.min(20, (right - left) / 2, (bottom - top) / 2);
  const x = (left + right - arm) / 2;
  const y = (top + bottom - arm) / 2;
  return [
    `M${left} ${top + arm}V${top}h${arm}`,
    `M${right - arm} ${top}H${right}v${arm}`,
    `M${right} ${bottom - arm}V${bottom}h${-arm}`,
    `M${left + arm} ${bottom}H${left}v${-arm}`,
    crop.width > 5 * arm ? `M${x} ${top}h${arm}M${x} ${bottom}h${arm}` : '',
    crop.height > 5 * arm ? `M${left} ${y}v${arm}M${right} ${y}v${arm}` : '',
  ].join('');
};
