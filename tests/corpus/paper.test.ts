import sharp from 'sharp';
import { expect, test } from 'vitest';
import { corpusFile, corpusFolder } from '../support/corpus';
import { corpusPages } from '../support/corpusPages';
import { nodeVision, rasterFromSharp } from '../support/nodeVision';

const vision = nodeVision();
const pictures = [
  ...corpusFolder('photos').filter((file) => !file.includes('pen-drawing')),
  corpusFile('forms/portrait-tall.jpg'),
  corpusFile('forms/portrait-off-centre.jpg'),
];

test.each(pictures)('White paper leaves %s alone', async (file) => {
  for (const side of [800, 1700]) {
    const source = await rasterFromSharp(
      sharp(file).rotate().resize(side, side, { fit: 'inside' }),
    );
    const { data } = await vision.cleanPaper(source, 'white');
    expect(source.data.equals(data)).toBe(true);
  }
});

test.each(await corpusPages())(
  '$name has white paper once straightened',
  async ({ raster, corners }) => {
    const page = await vision.straighten(raster, corners, 0);
    const { data } = await vision.cleanPaper(page, 'white');
    const white = data.filter((level, at) => at % 4 === 1 && level > 250);
    expect(white.length / (data.length / 4)).toBeGreaterThan(0.4);
  },
);
