import { integer, sample } from 'fast-check';
import sharp from 'sharp';
import { frameCorners } from '@/engine/scan';

/** The furthest miss of any corner, in diagonals, wherever the list starts. */
export const cornerError = (found, truth, { width, height }) =>
  found === null
    ? Infinity
    : Math.min(
        ...[0, 1, 2, 3].map((shift) =>
          Math.max(
            ...truth.map(({ x, y }, at) => {
              const corner = found[(at + shift) % 4];
              return Math.hypot(
                (corner.x - x) * width,
                (corner.y - y) * height,
              );
            }),
          ),
        ),
      ) / Math.hypot(width, height);

export const dice = (seed: number) => {
  const throws = sample(integer({ min: 0, max: 1e6 }), {
    seed,
    numRuns: 500,
    unbiased: true,
  });
  return (min: number, max: number) => min + ((max - min) * throws.pop()) / 1e6;
};

const times = (count, draw) =>
  Array.from({ length: Math.floor(count) }, (_, at) => draw(at)).join('');

/**
 * A photo of a desk with grain, clutter and a shadow, and unless `empty` a
 * printed sheet at a tilt, at times under a thumb.
 */
export const deskScene = async (
  seed: number,
  { empty = false, pale = false } = {},
) => {
  const roll = dice(seed);
  const [width, height] = [600, 800];
  const colour = (min, max, saturation) =>
    `hsl(${roll(0, 360)},${roll(0, saturation)}%,${roll(min, max)}%)`;

  const [tall, shape] = [roll(300, 600), roll(0.4, 0.8)];
  const [turn, tilt] = [roll(-0.5, 0.5), roll(-0.1, 0.3)];
  const shrink = Math.min(1, 480 / (tall * (shape + Math.abs(turn))));
  const centre = { x: roll(285, 315), y: roll(370, 410) };
  const onSheet = (u, v) => {
    const [across, down] = [(u - 0.5) * shape, v - 0.5];
    const x = across * Math.cos(turn) - down * Math.sin(turn);
    const y = across * Math.sin(turn) + down * Math.cos(turn);
    const zoom = (tall * shrink) / (1 - y * tilt);
    return { x: centre.x + x * zoom, y: centre.y + y * zoom };
  };
  const patch = (left, top, right, bottom, fill) =>
    `<polygon fill="${fill}" points="${frameCorners
      .map(({ x, y }) => onSheet(x ? right : left, y ? bottom : top))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ')}"/>`;

  const thumb = onSheet(0, roll(0.1, 0.9));
  const sheet = () =>
    `<g filter="url(#lifted)">${patch(0, 0, 1, 1, colour(86, 97, 40))}</g>` +
    times(24, (row) =>
      patch(0.1, 0.1 + row / 30, roll(0.6, 0.9), 0.108 + row / 30, '#333'),
    ) +
    times(roll(0, 2), () =>
      patch(0.08, roll(0.1, 0.3), 0.92, roll(0.35, 0.6), colour(15, 70, 80)),
    ) +
    times(
      roll(0, 2),
      () =>
        `<ellipse cx="${thumb.x - 20}" cy="${thumb.y}" rx="50" ry="22" fill="#c98f6b"/>`,
    );
  const pen = () => {
    const [x, y] = [roll(0, width), roll(0, height)];
    return `<path d="M${x} ${y}l${roll(-200, 200)} ${roll(-200, 200)}" stroke="${colour(5, 90, 80)}" stroke-width="${roll(4, 14)}"/>`;
  };
  const plank = () =>
    `<path d="M0 ${roll(0, height)}l${width} ${roll(-20, 20)}" stroke="#0005" stroke-width="${roll(2, 8)}"/>`;
  const cup = () =>
    `<circle cx="${roll(0, width)}" cy="${roll(0, height)}" r="${roll(20, 80)}" fill="${colour(10, 95, 60)}"/>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="grain"><feTurbulence type="fractalNoise" seed="${seed}" numOctaves="2" baseFrequency="${roll(0.005, 0.2)} ${roll(0.02, 0.3)}"/><feColorMatrix type="saturate" values="0.1"/></filter>
    <filter id="soft"><feGaussianBlur stdDeviation="${roll(4, 30)}"/></filter>
    <filter id="lifted"><feDropShadow dx="${roll(-2, 2)}" dy="${roll(-2, 2)}" stdDeviation="${roll(1, 3)}" flood-opacity="${roll(0.1, 0.5)}"/></filter>
    <rect width="100%" height="100%" fill="${pale ? colour(84, 95, 20) : colour(8, 76, 50)}"/>
    <rect width="100%" height="100%" filter="url(#grain)" opacity="${roll(0.1, 0.8) / (pale ? 6 : 1)}"/>
    ${times(roll(0, 4), plank)}${times(roll(0, 5), pen)}${times(roll(0, 3), cup)}
    ${empty ? '' : sheet()}
    <ellipse cx="${roll(0, width)}" cy="${roll(500, height)}" rx="${roll(100, 300)}" ry="250" opacity="${roll(0, 0.45)}" filter="url(#soft)"/>
  </svg>`;
  return {
    jpeg: await sharp(Buffer.from(svg)).blur(roll(0.3, 1.5)).jpeg().toBuffer(),
    corners: frameCorners
      .map(({ x, y }) => onSheet(x, y))
      .map(({ x, y }) => ({ x: x / width, y: y / height })),
  };
};
