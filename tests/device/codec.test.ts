import { waitFor } from '@testing-library/react-native';
import { asyncProperty, assert, constantFrom, integer } from 'fast-check';
import sharp from 'sharp';
import { codec } from '@/device/codec';
import { files } from '@/device/files';
import { inLane } from '@/device/lanes';
import { inspectImage } from '@/engine/metadata';
import { boundSize, imageFormats } from '@/engine/picture';
import { cacheFiles, leaveFree } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture, noisyPicture } from '../phone/pictures';

const decode = async (picture, side = Infinity) => {
  const bytes = await picture.toBuffer();
  const facts = inspectImage(bytes);
  await files.write('photo', bytes);
  const atLeast = boundSize(facts, side);
  return codec.decode('photo', { facts, atLeast, wideGamut: false });
};

describe('decoding', () => {
  // First, so that no earlier decode's clean-up can do it instead.
  test('the image cache is emptied after it has copied the photo', async () => {
    const copied = jest.spyOn(phone.imageCache, 'set');
    await decode(flatPicture(400, 300).jpeg(), 50);
    await waitFor(() => {
      expect(copied).toHaveBeenCalled();
      expect(phone.imageCache.size).toBe(0);
    });
  });

  test('a thumbnail never needs the whole photo in memory', async () => {
    phone.memoryPixels = 200_000;
    const raster = await decode(flatPicture(4000, 3000).jpeg(), 300);
    expect([raster.width, raster.height]).toEqual([500, 375]);
  });

  test('a picture wanted at 8000 px is decoded no larger', async () => {
    await decode(flatPicture(12_000, 30).jpeg(), 8000);
    expect(phone.decodes).toEqual([{ width: 8000, height: 20 }]);
  });

  test('a panorama wanted whole keeps its size', async () => {
    expect((await decode(flatPicture(12_000, 30).jpeg())).width).toBe(12_000);
  });

  test('any shape comes out at least as large as asked', () =>
    assert(
      asyncProperty(
        integer({ min: 1, max: 700 }),
        integer({ min: 1, max: 700 }),
        integer({ min: 1, max: 700 }),
        constantFrom('jpeg', 'png'),
        async (width, height, side, format) => {
          const raster = await decode(
            flatPicture(width, height)[format](),
            side,
          );
          const asked = boundSize({ width, height }, side);
          return raster.width >= asked.width && raster.height >= asked.height;
        },
      ),
      { numRuns: 40 },
    ));

  test('a PNG is decoded small even where it does not fit whole', async () => {
    phone.memoryPixels = 100_000;
    expect((await decode(flatPicture(800, 600).png(), 200)).width).toBe(200);
  });

  test('one clear pixel makes a screenshot transparent', async () => {
    const raw = { width: 1080, height: 2400, channels: 4 };
    const pixels = Buffer.alloc(1080 * 2400 * 4, 255);
    const isTransparent = async () =>
      (await decode(sharp(pixels, { raw }).png(), 400)).mayBeTransparent;

    expect(await isTransparent()).toBe(false);
    pixels[(1001 * 1080 + 333) * 4 + 3] = 0;
    expect(await isTransparent()).toBe(true);
  });

  test('an animation gives its first frame', async () => {
    const frames = await Promise.all(
      [flatPicture, noisyPicture].map((draw) => draw(80, 60).png().toBuffer()),
    );
    const animation = sharp(frames, { join: { animated: true } }).webp();
    const raster = await decode(animation, 20);
    expect(raster.width / raster.height).toBe(80 / 60);
  });

  test('a lack of memory is not reported as damage', async () => {
    phone.memoryPixels = 100_000;
    await expect(decode(flatPicture(800, 600).jpeg())).rejects.toMatchObject({
      code: 'outOfMemory',
    });
    expect(phone.unreleased.size).toBe(0);
  });
});

test.each([
  [4000, 3000, 2],
  [8000, 6000, 1],
])(
  'of %i × %i pixels, %i are worked on at once',
  async (width, height, most) => {
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    const work = jest.fn(() => finished);
    const all = [1, 2, 3].map(() => inLane({ width, height }, work));
    await new Promise(setImmediate);

    expect(work).toHaveBeenCalledTimes(most);
    finish();
    await Promise.all(all);
    expect(work).toHaveBeenCalledTimes(3);
  },
);

describe('encoding', () => {
  test('every quality reaches the encoder as asked', async () => {
    const raster = await decode(flatPicture(8, 8).jpeg());
    const qualities = Array.from({ length: 100 }, (_, at) => at + 1);
    for (const quality of qualities)
      await codec.encode(raster, 'jpeg', quality);

    expect(phone.encodes.map(({ quality }) => quality)).toEqual(qualities);
    expect(cacheFiles()).toEqual(['Stored/photo']);
  });

  test.each(imageFormats)(
    'a full disk never gives half a %s',
    async (format) => {
      const raster = await decode(noisyPicture(200, 200).png());
      for (const room of [0, 2000]) {
        leaveFree(room);
        await expect(codec.encode(raster, format, 90)).rejects.toMatchObject({
          code: 'diskFull',
        });
      }
      expect(cacheFiles()).toEqual(['Stored/photo']);
    },
  );

  test('a picture too wide for WebP is refused, not saved empty', async () => {
    const raster = await decode(flatPicture(17_000, 4).png());
    await expect(codec.encode(raster, 'webp', 80)).rejects.toThrow(
      isAndroid ? 'could not encode' : 'Cannot create image data',
    );
  });

  test('a released raster is refused, and may be released again', async () => {
    const raster = await decode(flatPicture(8, 8).jpeg());
    raster.release();
    raster.release();
    await expect(codec.encode(raster, 'jpeg', 80)).rejects.toThrow('released');
  });
});
