import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cornersOf } from '@/engine/crop/perspective';
import { noEdit } from '@/engine/model/edit';
import { runOn } from '../../support/jobs';
import { colourAt, photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const drawn = (ground, shapes = '') =>
  sharp(
    Buffer.from(
      `<svg width="800" height="600"><rect width="800" height="600" fill="${ground}"/>${shapes}</svg>`,
    ),
  );
const photo = await photoJpeg({ width: 800, height: 600 });
const left = { x: 0.1, y: 0.2, width: 0.2, height: 0.1 };
const right = { x: 0.6, y: 0.5, width: 0.3, height: 0.3 };
const cover = (source, edit, settings = {}, device = testDevice()) =>
  runOn(
    [['a', source, { ...noEdit, covers: [left, right], ...edit }]],
    settings,
    device,
  );

test('each box that the result holds is counted, and none that was cropped off', async () => {
  const crop = { x: 0.5, y: 0, width: 0.5, height: 1 };
  const whole = await cover(photo, {});
  const cropped = await cover(photo, { crop, rotation: 90 });

  expect([whole.images[0].covered, cropped.images[0].covered]).toEqual([2, 1]);
  expect(
    Math.max(...(await colourAt(cropped.saved[0], 210, 200)).slice(0, 3)),
  ).toBeLessThan(4);
  expect(whole.device.held.size).toBe(0);
});

test('a box stays on its subject through straightening, a crop and a turn', async () => {
  const red = '<rect x="480" y="300" width="240" height="180" fill="red"/>';
  const corners = cornersOf({ x: 0.05, y: 0.05, width: 0.9, height: 0.9 }).with(
    1,
    { x: 0.8, y: 0.2 },
  );
  const { saved, images } = await cover(
    await drawn('white', red).png().toBuffer(),
    {
      corners,
      crop: { x: 0.02, y: 0.05, width: 0.98, height: 0.9 },
      rotation: 270,
    },
  );

  const pixels = await sharp(saved[0])
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  expect(
    pixels.some((level, at) => at % 3 === 0 && level > pixels[at + 1]),
  ).toBe(false);
  expect(images[0].covered).toBe(2);
});

test.each([100, 250, 500, 800])(
  'a JPEG reduced to %i px keeps no tint of what was covered',
  async (longestPx) => {
    const box = {
      x: 101 / 800,
      y: 203 / 600,
      width: 150 / 800,
      height: 45 / 600,
    };
    const red = '<rect x="101" y="203" width="150" height="45" fill="red"/>';
    const source = await drawn('#ccc', red).jpeg({ quality: 95 }).toBuffer();
    const { saved } = await cover(
      source,
      { covers: [box] },
      { resize: 'longest', longestPx, format: 'png' },
    );

    const pixels = await sharp(saved[0])
      .removeAlpha()
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    expect(
      pixels.some((level, at) => at % 3 === 0 && level > pixels[at + 1] + 10),
    ).toBe(false);
  },
);

test('an animation keeps no other frame, even with Keep exact pixels', async () => {
  const frames = await Promise.all(
    ['white', 'red'].map((ground) => drawn(ground).png().toBuffer()),
  );
  const animation = await sharp(frames, { join: { animated: true } })
    .webp()
    .toBuffer();
  const { saved, images } = await cover(
    animation,
    {},
    { action: 'clean', keepPixels: true },
  );

  expect((await sharp(saved[0]).metadata()).pages ?? 1).toBe(1);
  expect(images[0].covered).toBe(2);
});

const lightText =
  '<path d="M520 380h150M520 400h120" stroke="#777" stroke-width="4"/>';

test.each([
  ['paints nothing', photo, () => []],
  [
    'paints beside the place',
    photo,
    (boxes) => boxes.map((box) => ({ ...box, x: box.x + 10 })),
  ],
  [
    'leaves dim text on black',
    await drawn('black', lightText).png().toBuffer(),
    (boxes) => boxes.slice(0, 1),
  ],
])('no file is kept from a device that %s', async (_, source, spoil) => {
  const device = testDevice();
  const paint = device.vision.cover;
  device.vision.cover = (raster, boxes) => paint(raster, spoil(boxes));
  const { record, images } = await cover(source, {}, {}, device);

  expect(record.items[0].error).toMatch(/covered part was not solid black/);
  expect(images).toEqual([]);
  expect(device.storedFiles()).toHaveLength(2);
});
