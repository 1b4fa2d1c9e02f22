import sharp from 'sharp';

const noise = (seed: number, length: number) => {
  let state = seed * 2654435761 + 1;
  return Uint8Array.from({ length }, () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state >>> 24;
  });
};

/** Detail at every scale, so that its size responds to quality as a photo's does. */
export const photoLike = async ({
  width = 1200,
  height = 900,
  seed = 1,
  grain = 0.25,
} = {}) => {
  const sum = new Float32Array(width * height * 3).fill(128);
  for (const [cell, weight] of [
    [160, 0.55],
    [32, 0.3],
    [7, grain],
    [2, grain / 2],
  ]) {
    const raw = {
      width: Math.ceil(width / cell),
      height: Math.ceil(height / cell),
      channels: 3,
    } as const;
    const layer = await sharp(noise(seed + cell, raw.width * raw.height * 3), {
      raw,
    })
      .resize(width, height, { fit: 'fill' })
      .raw()
      .toBuffer();
    for (let at = 0; at < sum.length; at++) {
      sum[at] += (layer[at] - 128) * weight;
    }
  }
  return sharp(Uint8ClampedArray.from(sum), {
    raw: { width, height, channels: 3 },
  });
};

export const photoJpeg = async ({ quality = 92, ...options } = {}) =>
  (await photoLike(options)).jpeg({ quality }).toBuffer();

/** A red disc on a clear ground. */
export const transparentPng = () =>
  sharp(
    Buffer.from(
      '<svg width="400" height="300"><circle cx="200" cy="150" r="100" fill="#d02020"/></svg>',
    ),
  )
    .png()
    .toBuffer();

export const colourAt = async (image, left: number, top: number) => [
  ...(await sharp(image)
    .ensureAlpha()
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer()),
];

// Decoded whole first, as sharp's reduced decodes shift the picture a little.
const asSeen = async (image) => {
  const { data, info } = await sharp(image, { autoOrient: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info })
    .resize(16, 16, { fit: 'fill', kernel: 'linear' })
    .toBuffer();
};

/** The mean difference, out of 255, between two pictures as a viewer shows them. */
export const lookDifference = async (first, second) => {
  const [a, b] = [await asSeen(first), await asSeen(second)];
  return (
    a.reduce((all, value, at) => all + Math.abs(value - b[at]), 0) / a.length
  );
};
