import sharp from 'sharp';
import { expect, test } from 'vitest';
import { nodeVision, rasterFromSharp } from '../../support/nodeVision';
import { cornerError } from '../../support/pageScenes';
import { longReceiptScene } from '../../support/receiptScenes';

const vision = nodeVision();
const frame = { width: 600, height: 800 };

const detect = async (picture) =>
  vision.detectPage(await rasterFromSharp(sharp(picture)));

/** The least upright rectangle of the strip that holds all that shows of it. */
const shownPart = ({ width, degrees }) => {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const [across, down] = [width / 2, (400 + (width / 2) * Math.abs(sin)) / cos];
  return [
    [-across, -down],
    [across, -down],
    [across, down],
    [-across, down],
  ].map(([x, y]) => ({
    x: 0.5 + (x * cos - y * sin) / frame.width,
    y: 0.5 + (x * sin + y * cos) / frame.height,
  }));
};

test.each(Array.from({ length: 20 }, (_, seed) => seed))(
  'receipt %i, with both ends out of the picture, is kept whole and square',
  async (seed) => {
    const scene = await longReceiptScene(seed);
    expect(
      cornerError(await detect(scene.jpeg), shownPart(scene), frame),
    ).toBeLessThan(0.015);
  },
);

test('a bare band across the picture is no page', async () => {
  const svg = `<svg width="600" height="800"><rect width="600" height="800" fill="#432"/>
    <rect x="200" width="200" height="800" fill="#eee"/></svg>`;
  expect(await detect(Buffer.from(svg))).toBeNull();
});
