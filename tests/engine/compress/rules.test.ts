import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { outOfMemory } from '@/engine/failure';
import { runOne } from '../../support/jobs';
import {
  colourAt,
  lookDifference,
  photoJpeg,
  photoLike,
  transparentPng,
} from '../../support/photos';
import { taggedImage } from '../../support/taggedImages';
import { testDevice } from '../../support/testDevice';
import { revisionOf } from '../../support/retries';

const photo = await photoJpeg();
const sizeOf = async (bytes) => {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
};
const pixelsOf = (bytes) => sharp(bytes).raw().toBuffer();

describe('target size', () => {
  test.each(['keep', 'webp'])(
    'Auto lands in the window as %s, decoding once',
    async (format) => {
      const { output, image, device } = await runOne(photo, {
        targetKB: 100,
        format,
      });
      expect(output.length).toBeGreaterThanOrEqual(92_160);
      expect(output.length).toBeLessThanOrEqual(100_000);
      expect(image).toMatchObject({ targetMet: true, bytes: output.length });
      expect(await sizeOf(output)).toEqual([image.width, image.height]);
      expect(device.calls.decode).toHaveLength(1);
      expect(device.held.size).toBe(0);
    },
  );

  test('a PNG that stays PNG is fitted by its dimensions', async () => {
    const png = await (
      await photoLike({ width: 600, height: 400 })
    )
      .png()
      .toBuffer();
    const { output, image } = await runOne(png, { targetKB: 100 });
    expect(image.mime).toBe('image/png');
    expect(output.length).toBeGreaterThanOrEqual(92_160);
    expect(output.length).toBeLessThanOrEqual(100_000);
  });

  test('exact dimensions are never shrunk: the miss is reported', async () => {
    const { output, image } = await runOne(photo, {
      targetKB: 10,
      resize: 'exact',
      width: 1200,
      height: 900,
    });
    expect(await sizeOf(output)).toEqual([1200, 900]);
    expect(image.targetMet).toBe(false);
  });

  test('a retry with Auto meets a target that None missed', async () => {
    const large = await photoJpeg({ width: 2400, height: 1800, grain: 0.6 });
    const run = await runOne(large, { targetKB: 10, resize: 'none' });
    expect(run.image.targetMet).toBe(false);
    await run.jobManager.retry(
      run.id,
      revisionOf({ resize: 'auto' }, [run.item.id]),
    );
    await run.jobManager.settled();
    expect(run.jobManager.recordOf(run.id).images).toMatchObject([
      { targetMet: true },
    ]);
    expect(await run.device.files.size(run.image.uri)).toBeNull();
  });
});

describe('resize', () => {
  test.each([
    [{ resize: 'longest', longestPx: 600 }, [600, 450]],
    [{ resize: 'longest', longestPx: 5000 }, [1200, 900]],
    [{ resize: 'exact', width: 300, height: 300, lockRatio: true }, [300, 225]],
    [
      { resize: 'exact', width: 1600, height: 1600, lockRatio: true },
      [1600, 1200],
    ],
    [{ resize: 'exact', width: 1, height: 700 }, [1, 700]],
  ])('%j gives %j', async (settings, size) => {
    expect(await sizeOf((await runOne(photo, settings)).output)).toEqual(size);
  });

  test.each([
    [false, 'cover'],
    [true, 'fill'],
  ])('unlocked, with stretch %s, looks like %s', async (stretch, fit) => {
    const box = { width: 200, height: 400 };
    const { output } = await runOne(photo, {
      ...box,
      resize: 'exact',
      lockRatio: false,
      fit: stretch ? 'stretch' : 'crop',
    });
    const wanted = await sharp(photo)
      .resize({ ...box, fit })
      .toBuffer();
    expect(await lookDifference(output, wanted)).toBeLessThan(2);
  });
});

describe('already optimal', () => {
  test.each([
    ['would grow', { quality: 100 }],
    ['is under the target', { targetKB: 5000 }],
  ])('a file that %s keeps its pixels', async (_, settings) => {
    const { output, image } = await runOne(photo, settings);
    expect(image.notes).toEqual(['alreadyOptimal']);
    expect((await pixelsOf(output)).equals(await pixelsOf(photo))).toBe(true);
  });

  test('does not apply when another format was asked for', async () => {
    const { output } = await runOne(photo, { targetKB: 5000, format: 'webp' });
    expect((await sharp(output).metadata()).format).toBe('webp');
  });
});

describe('pixels', () => {
  test.each([
    [{ quality: 49 }, 1],
    [{ quality: 50 }, 0],
    [{ quality: 20, enhance: false }, 0],
  ])('%j sharpens %i times', async (settings, times) => {
    const { device } = await runOne(photo, settings);
    expect(device.calls.sharpen).toBe(times);
    expect(device.held.size).toBe(0);
  });

  test('transparency survives in WebP and turns white in JPEG', async () => {
    const png = await transparentPng();
    const webp = await runOne(png, { format: 'webp' });
    const jpeg = await runOne(png, { format: 'jpeg' });
    expect((await colourAt(webp.output, 2, 2))[3]).toBe(0);
    expect(await colourAt(jpeg.output, 2, 2)).toEqual([255, 255, 255, 255]);
    expect(jpeg.image.notes).toEqual(['whiteBackground']);
    expect(jpeg.device.held.size).toBe(0);
  });

  describe.each(['jpeg', 'png', 'webp'])('a %s', (format) => {
    test.each([2, 3, 4, 5, 6, 7, 8])(
      'in orientation %i comes out upright',
      async (orientation) => {
        const source = await taggedImage(format, { orientation });
        const other = format === 'jpeg' ? 'webp' : 'jpeg';
        const { output } = await runOne(source, { format: other });
        expect((await sharp(output).metadata()).orientation).toBeUndefined();
        expect(await lookDifference(output, source)).toBeLessThan(4);
      },
    );
  });
});

describe('large pictures', () => {
  const plain = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

  test('a huge one is bounded by its pixel count, but Clean only keeps it whole', async () => {
    const huge = await plain(22_000, 3000);
    const { image, device } = await runOne(huge, { quality: 60 });
    expect(device.calls.decode).toEqual([{ width: 21_664, height: 2954 }]);
    expect(image).toMatchObject({ width: 21_664, notes: ['reduced'] });
    const cleaned = await runOne(huge, { action: 'clean' });
    expect(await sizeOf(cleaned.output)).toEqual([22_000, 3000]);
  });

  test('a panorama keeps its size, unless memory runs out', async () => {
    const panorama = await plain(12_000, 400);
    expect((await runOne(panorama)).image).toMatchObject({
      width: 12_000,
      notes: [],
    });

    const device = testDevice();
    const { decode } = device.codec;
    device.codec.decode = (path, request) =>
      request.atLeast.width > 8000
        ? Promise.reject(outOfMemory())
        : decode(path, request);
    const { image } = await runOne(panorama, {}, device);
    expect(image).toMatchObject({ width: 8000, notes: ['reduced'] });
  });
});
