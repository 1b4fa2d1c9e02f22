import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { corpusFile } from './corpus';
import { rasterFromSharp, sharpOf } from './nodeVision';

/** The corpus's photographed pages, with their corners as fractions. */
export const corpusPages = () =>
  Promise.all(
    Object.entries(
      JSON.parse(readFileSync(corpusFile('documents/corners.json'), 'utf8')),
    ).map(async ([name, points]) => {
      const file = sharp(corpusFile(`documents/${name}`));
      const raster = await rasterFromSharp(file);
      const corners = points.map(([x, y]) => ({
        x: x / raster.width,
        y: y / raster.height,
      }));
      return { name, raster, corners };
    }),
  );

const variant =
  (change, move = (corners) => corners) =>
  async ({ raster, corners }) => ({
    raster: await rasterFromSharp(change(sharpOf(raster).removeAlpha())),
    corners: move(corners),
  });

const tilted = (degrees) => async (page) => {
  const { width, height } = page.raster;
  const pad = Math.round(Math.max(width, height) / 4);
  const padded = await rasterFromSharp(
    sharpOf(page.raster).extend({
      ...{ top: pad, bottom: pad, left: pad, right: pad },
      extendWith: 'copy',
    }),
  );
  const turned = await rasterFromSharp(sharpOf(padded).rotate(degrees));
  const size = { width: width + pad, height: height + pad };
  const left = Math.round((turned.width - size.width) / 2);
  const top = Math.round((turned.height - size.height) / 2);
  const [cos, sin] = [Math.cos, Math.sin].map((of) =>
    of((degrees * Math.PI) / 180),
  );
  return {
    raster: await rasterFromSharp(
      sharpOf(turned).extract({ left, top, ...size }),
    ),
    corners: page.corners.map((corner) => {
      const [x, y] = [(corner.x - 0.5) * width, (corner.y - 0.5) * height];
      return {
        x: 0.5 + (x * cos - y * sin) / size.width,
        y: 0.5 + (x * sin + y * cos) / size.height,
      };
    }),
  };
};

const cropped = async ({ raster, corners }) => {
  const span = (axis) => {
    const values = corners.map((corner) => corner[axis]);
    const from = Math.max(0, Math.min(...values) - 0.02);
    return [from, Math.min(1, Math.max(...values) + 0.02) - from];
  };
  const [[x, across], [y, down]] = [span('x'), span('y')];
  const region = {
    left: Math.floor(x * raster.width),
    top: Math.floor(y * raster.height),
    width: Math.floor(across * raster.width),
    height: Math.floor(down * raster.height),
  };
  return {
    raster: await rasterFromSharp(sharpOf(raster).extract(region)),
    corners: corners.map((corner) => ({
      x: (corner.x - x) / across,
      y: (corner.y - y) / down,
    })),
  };
};

export const pageVariants = {
  'as photographed': variant((image) => image),
  'turned 90°': variant(
    (image) => image.rotate(90),
    (corners) => corners.map(({ x, y }) => ({ x: 1 - y, y: x })),
  ),
  'turned 12°': tilted(12),
  'turned -25°': tilted(-25),
  mirrored: variant(
    (image) => image.flop(),
    (corners) => corners.map(({ x, y }) => ({ x: 1 - x, y })).reverse(),
  ),
  dimmed: variant((image) => image.linear(0.4, 0)),
  'washed out': variant((image) => image.linear(0.6, 100)),
  'out of focus': variant((image) => image.resize(300).blur(1.5)),
  'tightly cropped': cropped,
};
