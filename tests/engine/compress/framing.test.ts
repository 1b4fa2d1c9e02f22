import { assert, constantFrom, integer, property, record } from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { frameFor, frameOf, shownSize } from '@/engine/compress/frame';
import { runOn, runOne } from '../../support/jobs';
import { colourAt, lookDifference, photoJpeg } from '../../support/photos';
import { withTags } from '../../support/taggedImages';

const photo = await photoJpeg({ width: 400, height: 300 });
const exact = (width, height, more = {}) => ({
  resize: 'exact',
  width,
  height,
  ...more,
});
const drawn = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#ddd"/>${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
const person = (x, y) =>
  `<circle cx="${x}" cy="${y}" r="90" fill="#c96" stroke="#210" stroke-width="16"/><circle cx="${x - 30}" cy="${y}" r="12"/><circle cx="${x + 30}" cy="${y}" r="12"/>`;

test('any frame has the exact size, and shows only what the picture has', () => {
  const size = record({
    width: integer({ min: 1, max: 8000 }),
    height: integer({ min: 1, max: 8000 }),
  });
  assert(
    property(
      size,
      size,
      constantFrom('crop', 'pad', 'stretch'),
      constantFrom('any', 'portrait'),
      (picture, box, fit, subject) => {
        const framing = frameFor(
          picture,
          frameOf({
            ...exact(box.width, box.height),
            fit,
            subject,
          }),
        );
        const { x, y, width, height } = framing.shown;
        const inner = shownSize(framing, box);
        expect(framing.size).toEqual(box);
        expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(
          -1e-9,
        );
        expect(
          Math.min(box.width - inner.width, box.height - inner.height),
        ).toBe(0);
      },
    ),
  );
});

describe('a crop and a turn', () => {
  const crop = { x: 0.5, y: 0.1, width: 0.4, height: 0.6 };

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'are right in orientation %i, from one decode',
    async (orientation) => {
      const source = withTags(photo, `-Orientation#=${orientation}`);
      const upright = await sharp(source).autoOrient().toBuffer();
      const { width, height } = await sharp(upright).metadata();
      const part = await sharp(upright)
        .extract({
          left: width * 0.5,
          top: height * 0.1,
          width: width * 0.4,
          height: height * 0.6,
        })
        .toBuffer();
      const rotation = (orientation % 4) * 90;
      const { saved, device } = await runOn(
        [['a.jpg', source, { corners: null, crop, rotation }]],
        { quality: 90 },
      );
      const wanted = await sharp(part).rotate(rotation).toBuffer();
      const [made, expected] = await Promise.all(
        [saved[0], wanted].map((image) => sharp(image).metadata()),
      );
      expect([made.width, made.height]).toEqual([
        expected.width,
        expected.height,
      ]);
      expect(await lookDifference(saved[0], wanted)).toBeLessThan(2);
      expect(device.calls.decode).toEqual([{ width, height }]);
      expect(device.held.size).toBe(0);
    },
  );

  test.each([90, 180, 270])('by %i join with the frame', async (rotation) => {
    const { saved, images } = await runOn(
      [['a.jpg', photo, { corners: null, crop, rotation }]],
      exact(120, 60, { subject: 'portrait' }),
    );
    const part = await sharp(photo)
      .extract({ left: 200, top: 30, width: 160, height: 180 })
      .toBuffer();
    const turned = await sharp(part).rotate(rotation).toBuffer();
    const { width, height } = await sharp(turned).metadata();
    const top = Math.round(images[0].region.y * height);
    const wanted = await sharp(turned)
      .extract({ left: 0, top, width, height: width / 2 })
      .toBuffer();
    expect(top).toBeLessThan(6);
    expect(await lookDifference(saved[0], wanted)).toBeLessThan(3);
  });

  test('are never dropped for the original, even with Keep exact pixels', async () => {
    const edit = { corners: null, crop: null, rotation: 180 };
    const { saved } = await runOn([['a.jpg', photo, edit]], {
      action: 'clean',
      keepPixels: true,
    });
    expect(
      await lookDifference(saved[0], await sharp(photo).rotate(180).toBuffer()),
    ).toBeLessThan(2);
  });
});

test('Fit on white keeps the whole picture, and records the white', async () => {
  const { output, image, device } = await runOne(
    photo,
    exact(200, 300, { fit: 'pad' }),
  );
  const wanted = await sharp(photo)
    .resize(200, 300, { fit: 'contain', background: 'white' })
    .toBuffer();
  expect(await lookDifference(output, wanted)).toBeLessThan(2);
  expect(image.region).toEqual({ x: 0, y: -0.5, width: 1, height: 2 });
  expect(device.held.size).toBe(0);
});

test('millimetres become pixels, and the density is in the file', async () => {
  const { output } = await runOne(
    photo,
    exact(35, 45, { unit: 'mm', dpi: 300, targetKB: 30 }),
  );
  expect(await sharp(output).metadata()).toMatchObject({
    width: 413,
    height: 531,
    density: 300,
  });
  expect(output.length).toBeLessThanOrEqual(30_000);
});

test.each([
  ['at the top', 400, 900, 200, 130],
  ['to one side', 1000, 500, 820, 200],
])('a portrait keeps a head that is %s', async (_, width, height, x, y) => {
  const { image } = await runOne(
    await drawn(width, height, person(x, y)),
    exact(200, 230, { subject: 'portrait' }),
  );
  const { region } = image;
  expect(region.x * width).toBeLessThan(x - 100);
  expect((region.x + region.width) * width).toBeGreaterThan(x + 100);
  expect(region.y * height).toBeLessThan(y - 100);
});

test('a signature is framed around its ink, on white', async () => {
  const page = await drawn(
    900,
    1200,
    '<path d="M100 200l40-50 30 60 40-60 30 60 60-40" fill="none" stroke="navy" stroke-width="6"/>',
  );
  const { output, image } = await runOne(
    page,
    exact(140, 60, { subject: 'signature', fit: 'pad', paper: 'white' }),
  );
  expect(image.region.width * 900).toBeGreaterThan(200);
  expect(image.region.width * 900).toBeLessThan(260);
  expect(Math.min(...(await colourAt(output, 138, 58)))).toBeGreaterThan(245);
  expect((await sharp(output).stats()).channels[0].min).toBeLessThan(80);
});
