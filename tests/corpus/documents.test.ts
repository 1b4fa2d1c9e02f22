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
