import sharp from 'sharp';

const tintOf = ([red, green, blue]: number[]) => {
  const x = red - (green + blue) / 2;
  const y = (Math.sqrt(3) / 2) * (green - blue);
  return { hue: (Math.atan2(y, x) * 180) / Math.PI, chroma: Math.hypot(x, y) };
};

/**
 * How many degrees the result's hue is off, where the source has this colour.
 * A JPEG spreads the colour of a thin stroke and still shows it; with under a
 * fifth of its strength left it reads as grey, which counts as 180.
 */
export const hueShift = async (source, result, colour: string) => {
  const wanted = Buffer.from(colour.slice(1), 'hex');
  const rgb = (image) =>
    image.toColourspace('srgb').removeAlpha().raw().toBuffer();
  const { width, height } = await sharp(source).metadata();
  const before = await rgb(sharp(source));
  const after = await rgb(sharp(result).resize(width, height, { fit: 'fill' }));
  const sums = [0, 0, 0];
  let count = 0;
  for (let at = 0; at < before.length; at += 3) {
    if (before[at] !== wanted[0] || wanted.compare(before, at, at + 3))
      continue;
    sums.forEach((_, channel) => (sums[channel] += after[at + channel]));
    count++;
  }
  if (count === 0) throw new Error(`The source has no ${colour}.`);
  const was = tintOf([...wanted]);
  const is = tintOf(sums.map((sum) => sum / count));
  const apart = Math.abs(is.hue - was.hue);
  return is.chroma < was.chroma / 5 ? 180 : Math.min(apart, 360 - apart);
};
