import sharp from 'sharp';
import { expect, test } from 'vitest';
import { corpusFile, corpusFolder } from '../support/corpus';
import { corpusPages, pageVariants } from '../support/corpusPages';
import { nodeVision, rasterFromSharp } from '../support/nodeVision';
import { cornerError } from '../support/pageScenes';

const vision = nodeVision();
const pages = await corpusPages();

test.each(Object.keys(pageVariants))(
  'corners are within 3%% of the diagonal on pages %s',
  async (variant) => {
    const missed = [];
    for (const page of pages) {
      const { raster, corners } = await pageVariants[variant](page);
      const found = await vision.detectPage(raster);
      if (cornerError(found, corners, raster) > 0.03) missed.push(page.name);
    }
    expect(pages).toHaveLength(11);
    expect(missed.slice(variant === 'as photographed' ? 0 : 1)).toEqual([]);
  },
);

test.each([
  ...corpusFolder('photos'),
  corpusFile('documents/text-simple.png'),
  corpusFile('documents/text-magazine.png'),
])('there are no page edges in %s', async (file) => {
  const raster = await rasterFromSharp(sharp(file).rotate().resize(800));
  expect(await vision.detectPage(raster)).toBeNull();
});

test('a receipt with both ends out of the picture is found by its sides', async () => {
  const file = sharp(corpusFile('reports/receipt-off-both-ends.jpg'));
  const raster = await rasterFromSharp(file);
  const corners = [
    { x: 0.24, y: 0 },
    { x: 0.745, y: 0 },
    { x: 0.83, y: 1 },
    { x: 0.18, y: 1 },
  ];
  const found = await vision.detectPage(raster);
  expect(cornerError(found, corners, raster)).toBeLessThan(0.01);
});
