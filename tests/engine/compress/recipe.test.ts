import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inspectImage } from '@/engine/metadata';
import { noEdit } from '@/engine/model/edit';
import { orderedImages } from '@/engine/model/lookups';
import { recipeFor } from '@/engine/recipe/recipeFor';
import {
  openJobManager,
  processDraft,
  runOn,
  runOne,
  select,
  settingsOf,
} from '../../support/jobs';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';
import { textScreen } from '../graphics/screens';

const photo = await photoJpeg({ width: 800, height: 600 });
const exact = { resize: 'exact', width: 200, height: 230 };

const withOwn = async (owns, settings) => {
  const jobManager = await openJobManager(testDevice());
  const { items } = await select(
    jobManager,
    owns.map((_, index) => [`${index}.jpg`, photo]),
  );
  const own = new Map(items.map(({ id }, index) => [id, owns[index]]));
  const id = await processDraft(jobManager, settings, own);
  await jobManager.settled();
  return orderedImages(jobManager.recordOf(id));
};

test('a recipe is plain data, and its picture’s place and name of thumbnail are no part of it', async () => {
  const { item } = await runOne(photo);
  const settings = settingsOf({ targetKB: 30 });
  const recipe = recipeFor(item, 'compress', settings);
  const moved = { ...item, order: 7, thumbnail: 'jobs/other.jpg' };

  expect(JSON.parse(JSON.stringify(recipe))).toEqual(recipe);
  expect(recipeFor(moved, 'compress', settings)).toEqual(recipe);
});

describe('a picture’s own settings', () => {
  const own = { ...exact, mode: 'target', targetKB: 10, targetScope: 'each' };

  test('reach no other picture', async () => {
    const [mine, other] = await withOwn([own, {}], { quality: 60 });
    expect(mine).toMatchObject({ width: 200, height: 230, targetMet: true });
    expect(other).toMatchObject({ width: 800, height: 600, targetMet: null });
  });

  test('stand apart from a limit on the whole, which still holds', async () => {
    const whole = { targetKB: 50, targetScope: 'whole' };
    const [mine, ...others] = await withOwn([own, {}, {}], whole);
    const total = others.reduce((sum, { bytes }) => sum + bytes, mine.bytes);
    expect(mine.bytes).toBeLessThanOrEqual(10_000);
    expect(total).toBeGreaterThanOrEqual(46_080);
    expect(total).toBeLessThanOrEqual(50_000);
  });
});

describe('the format', () => {
  test('is judged on what a crop leaves', async () => {
    const rounded = await sharp(photo)
      .composite([
        {
          input: Buffer.from(
            '<svg width="800" height="600"><rect width="800" height="600" rx="60"/></svg>',
          ),
          blend: 'dest-in',
        },
      ])
      .png()
      .toBuffer();
    const crop = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 };
    const jobManager = await openJobManager(testDevice());
    const { draft } = jobManager;
    const { items } = await select(jobManager, [
      ['cropped.png', rounded],
      ['uncropped again.png', rounded],
    ]);
    for (const { id } of items) await draft.edit(id, { ...noEdit, crop });
    await draft.edit(items[1].id, { ...noEdit, rotation: 90 });
    const id = await processDraft(jobManager, { format: 'auto', targetKB: 30 });
    await jobManager.settled();

    expect(orderedImages(jobManager.recordOf(id))).toMatchObject([
      { mime: 'image/jpeg', notes: ['pngToJpeg'] },
      { mime: 'image/png' },
    ]);
  });

  test('of an exact size is plain sRGB, also at the source’s own size', async () => {
    const p3 = await sharp(photo)
      .resize(200, 230)
      .withIccProfile('p3')
      .toBuffer();
    const { item, output } = await runOne(p3, { ...exact, targetKB: 500 });
    const isWide = (settings) =>
      recipeFor(item, 'compress', settingsOf(settings)).wideGamut;

    expect(inspectImage(output).colour).toBe('srgb');
    expect([isWide(exact), isWide({})]).toEqual([false, true]);
  });

  test('under Auto can hold the DPI', async () => {
    const webp = await sharp(photo).webp().toBuffer();
    const { output } = await runOne(webp, {
      ...exact,
      format: 'auto',
      dpi: 300,
    });
    expect(await sharp(output).metadata()).toMatchObject({
      format: 'jpeg',
      density: 300,
    });
  });

  test('is JPEG, or PNG if transparent, where WebP cannot be written', async () => {
    const device = testDevice();
    device.codec.encodesWebp = false;
    const small = sharp(photo).resize(400);
    const { images } = await runOn(
      [
        ['opaque', await small.clone().webp({ quality: 95 }).toBuffer()],
        [
          'clear',
          await small.ensureAlpha(0.5).webp({ quality: 95 }).toBuffer(),
        ],
      ],
      { targetKB: 10 },
      device,
    );
    expect(images.map(({ mime }) => mime)).toEqual(['image/jpeg', 'image/png']);
    for (const { notes } of images) expect(notes).toContain('fromWebp');
  });
});

describe('Clean says what it could not keep', () => {
  const turned = { rotation: 90 };
  const clean = async (source, settings) =>
    (await runOn([['a', source, turned]], { action: 'clean', ...settings }))
      .images[0].notes;

  test('exact pixels', async () => {
    expect(await clean(photo, { keepPixels: true })).toEqual(['pixelsNotKept']);
    expect(await clean(photo, {})).toEqual([]);
  });

  test('a lossless coding', async () => {
    const webp = await sharp(photo)
      .resize(100)
      .webp({ lossless: true })
      .toBuffer();
    expect(await clean(webp, {})).toEqual(['nowLossy']);
  });
});

describe('advice on small text', async () => {
  const page = await textScreen({ height: 1000, lineHeight: 12 })
    .jpeg()
    .toBuffer();

  test('needs no decode of its own', async () => {
    const { image, device } = await runOne(page, { targetKB: 10 });
    expect(image.notes).toEqual(['textTooSmall']);
    expect(device.calls.decode).toHaveLength(1);
  });

  test('never fails a good result', async () => {
    const device = testDevice();
    device.pixelWorker.apply = () => Promise.reject(new Error('No worker.'));
    const { image } = await runOne(page, { targetKB: 10 }, device);
    expect(image).toMatchObject({ targetMet: true, notes: [] });
  });
});
