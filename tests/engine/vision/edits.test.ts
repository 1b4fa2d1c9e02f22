import { assert, asyncProperty, integer, uint8Array } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plainFilters } from '@/device/web/plainFilters';
import { frameCorners, straightenedSize } from '@/engine/scan';
import { sharpenOpaque } from '@/engine/vision/sharpen';
import { nodeVision, plainRaster } from '../../support/nodeVision';

const vision = nodeVision();

const painted = (width, height, colourAt, mayBeTransparent = false) => {
  const data = Uint8Array.from(
    Array.from({ length: width * height }, (_, at) =>
      colourAt(at % width, Math.floor(at / width)),
    ).flat(),
  );
  return plainRaster({ data, width, height }, mayBeTransparent);
};

const pixelAt = ({ data, width }, x, y) => [
  ...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 4),
];

const grey = (level) => [level, level, level, 255];

test('flatten lays any pixel over white and leaves its input alone', () =>
  assert(
    asyncProperty(uint8Array({ minLength: 4, maxLength: 4 }), async (rgba) => {
      const source = painted(2, 2, () => [...rgba], true);
      const flat = await vision.flatten(source);
      const cover = rgba[3] / 255;
      const over = (level) => Math.round(level * cover + 255 * (1 - cover));
      expect(pixelAt(flat, 1, 1)).toEqual([...rgba.slice(0, 3).map(over), 255]);
      expect(flat.mayBeTransparent).toBe(false);
      expect(pixelAt(source, 1, 1)).toEqual([...rgba]);
    }),
  ));

describe('sharpen', () => {
  test.each([false, true])(
    'steepens an edge lightly and keeps flat areas (alpha: %s)',
    async (alpha) => {
      const step = painted(8, 4, (x) => grey(x < 4 ? 100 : 200), alpha);
      const sharp = await vision.sharpen(step);
      expect([0, 3, 4, 7].map((x) => pixelAt(sharp, x, 1))).toEqual(
        [100, 90, 210, 200].map(grey),
      );
    },
  );

  test('keeps transparency and draws no fringe along it', async () => {
    const colour = [120, 60, 180, 255];
    const logo = painted(8, 4, (x) => (x < 4 ? colour : [0, 0, 0, 0]), true);
    const sharp = await vision.sharpen(logo);
    expect(pixelAt(sharp, 3, 1)).toEqual(colour);
    expect(pixelAt(sharp, 4, 1)[3]).toBe(0);
    expect(sharp.mayBeTransparent).toBe(true);
  });
});

test("a browser's own filters sharpen as OpenCV does", () =>
  assert(
    asyncProperty(
      integer({ min: 1, max: 7 }),
      integer({ min: 1, max: 7 }),
      uint8Array({ minLength: 196, maxLength: 196 }),
      async (width, height, noise) => {
        const source = painted(width, height, (x, y) => [
          ...noise.slice(4 * (7 * y + x)).slice(0, 3),
          255,
        ]);
        const data = Uint8ClampedArray.from(source.data);
        sharpenOpaque(plainFilters, { data, width, height });
        expect([...data]).toEqual([...(await vision.sharpen(source)).data]);
      },
    ),
  ));

test('pad centres a picture on opaque white', async () => {
  const dots = painted(2, 1, (x) => (x ? [0, 0, 0, 0] : grey(9)), true);
  const padded = await vision.pad(dots, { width: 4, height: 3 });
  expect(padded).toMatchObject({
    width: 4,
    height: 3,
    mayBeTransparent: false,
  });
  expect([...padded.data]).toEqual(
    Array(12).fill(255).with(5, 9).flatMap(grey),
  );
});

describe('straighten', () => {
  const ramp = painted(60, 40, (x, y) => [4 * x, 6 * y, 0, 255]);

  test('leaves the whole frame as it is', async () => {
    const page = await vision.straighten(ramp, frameCorners, 0);
    expect(page.data).toEqual(ramp.data);
  });

  test.each([
    [90, [40, 60], [0, 39]],
    [180, [60, 40], [59, 39]],
    [270, [40, 60], [59, 0]],
  ])('turns clockwise by %i', async (rotation, size, [x, y]) => {
    const page = await vision.straighten(ramp, frameCorners, rotation);
    expect([page.width, page.height]).toEqual(size);
    expect(pixelAt(page, 0, 0)).toEqual(pixelAt(ramp, x, y));
  });

  test('brings each corner to a corner, at the promised size', async () => {
    const corners = [
      { x: 0.2, y: 0.1 },
      { x: 0.8, y: 0.2 },
      { x: 0.9, y: 0.9 },
      { x: 0.1, y: 0.8 },
    ];
    const page = await vision.straighten(ramp, corners, 0);
    expect(page).toMatchObject(straightenedSize(ramp, corners, 0));
    frameCorners.forEach(({ x, y }, at) => {
      const [red, green] = pixelAt(
        page,
        x * (page.width - 1),
        y * (page.height - 1),
      );
      expect(red / 240).toBeCloseTo(corners[at].x, 1);
      expect(green / 240).toBeCloseTo(corners[at].y, 1);
    });
  });
});
