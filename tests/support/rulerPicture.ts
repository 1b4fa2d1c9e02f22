import sharp from 'sharp';

const size = { width: 600, height: 400 };

/** The turn that, with a mirror first where it says so, undoes each orientation. */
const stored = {
  1: [0, false],
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [270, true],
  6: [270, false],
  7: [90, true],
  8: [90, false],
};

/** An upright picture as a file with this orientation holds it. */
export const asStoredIn = (upright, orientation: number) => {
  const [degrees, mirrored] = stored[orientation];
  return upright.flop(mirrored).rotate(degrees).withMetadata({ orientation });
};

/**
 * A picture whose red rises across it and whose green rises down it once it is
 * upright, so that any pixel of a result tells where it came from.
 */
export const rulerPicture = async (format = 'jpeg', orientation = 1) => {
  const { width, height } = size;
  const pixels = Buffer.alloc(width * height * 3, 128);
  for (let at = 0; at < width * height; at++) {
    pixels[at * 3] = Math.round((255 * ((at % width) + 0.5)) / width);
    pixels[at * 3 + 1] = Math.round(
      (255 * (Math.floor(at / width) + 0.5)) / height,
    );
  }
  return asStoredIn(
    sharp(pixels, { raw: { ...size, channels: 3 } }),
    orientation,
  )
    .toFormat(format, format === 'png' ? {} : { quality: 98 })
    .toBuffer();
};

/**
 * Which part of a ruler picture a result shows, as `[x, y, width, height]`, and
 * how far it is turned. Throws if it is mirrored.
 */
export const partShownBy = async (result) => {
  const { data, info } = await sharp(result, { autoOrient: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // The mean of each quarter, clockwise from the top left.
  const quarters = Array.from({ length: 4 }, () => ({ x: 0, y: 0, count: 0 }));
  for (let at = 0; at < info.width * info.height; at++) {
    const right = at % info.width >= info.width / 2;
    const low = Math.floor(at / info.width) >= info.height / 2;
    const quarter = quarters[low ? (right ? 2 : 3) : Number(right)];
    quarter.x += data[at * 3];
    quarter.y += data[at * 3 + 1];
    quarter.count += 255;
  }
  const places = quarters.map(({ x, y, count }) => [x / count, y / count]);
  const sums = places.map(([x, y]) => x + y);
  const turns = sums.indexOf(Math.min(...sums));
  const [[left, top], next, [right, bottom]] = [0, 1, 2].map(
    (step) => places[(turns + step) % 4],
  );
  if (next[0] - left < next[1] - top) throw new Error('It is mirrored.');
  const [width, height] = [2 * (right - left), 2 * (bottom - top)];
  return {
    crop: [left - width / 4, top - height / 4, width, height],
    rotation: 90 * turns,
  };
};
