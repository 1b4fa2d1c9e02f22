import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readTags } from '../../support/exiftool';
import { runOn, runOne } from '../../support/jobs';
import {
  colourAt,
  lookDifference,
  photoJpeg,
  photoLike,
  transparentPng,
} from '../../support/photos';
import { taggedImage } from '../../support/taggedImages';
import { pdfDevice } from './pdfDevice';

const size = { width: 400, height: 300 };
const photo = await photoJpeg(size);
const png = await (await photoLike(size)).png().toBuffer();
const pixelsOf = (bytes) => sharp(bytes).raw().toBuffer();
const small = { resize: 'exact', width: 200, height: 150 };

describe('a minimum', () => {
  const bytesAt = async (quality) =>
    (await runOne(photo, { ...small, quality })).output.length;

  test('is reached with quality past 95 before any padding', async () => {
    const minKB = Math.ceil((await bytesAt(95)) / 1024) + 1;
    const { output, image } = await runOne(photo, {
      ...small,
      minKB,
      targetKB: 60,
    });
    expect(output.length).toBeGreaterThanOrEqual(minKB * 1024);
    expect(image).toMatchObject({ notes: [], targetMet: true });
  });

  test.each(['jpeg', 'webp'])('pads a %s at quality 100', async (format) => {
    const settings = { ...small, format };
    const { output, image } = await runOne(photo, {
      ...settings,
      minKB: 100,
      targetKB: 103,
    });
    const best = await runOne(photo, { ...settings, quality: 100 });
    expect(output.length - 102_400).toBeOneOf([0, 1]);
    expect(image).toMatchObject({ notes: ['padded'], targetMet: true });
    expect((await pixelsOf(output)).equals(await pixelsOf(best.output))).toBe(
      true,
    );
  });

  test('pads an original that is already optimal', async () => {
    const { output, image } = await runOne(photo, {
      minKB: 200,
      targetKB: 300,
      privacy: 'keepDate',
    });
    expect(output).toHaveLength(204_800);
    expect(image.notes).toEqual(['alreadyOptimal', 'padded']);
    expect((await pixelsOf(output)).equals(await pixelsOf(photo))).toBe(true);
  });
});

describe('nothing grows unasked', () => {
  test('another format under a generous target', async () => {
    const webp = await sharp(photo).webp({ quality: 90 }).toBuffer();
    const { output, image } = await runOne(webp, {
      format: 'jpeg',
      targetKB: 2000,
    });
    expect(output.length).toBeLessThanOrEqual(webp.length);
    expect(image).toMatchObject(size);
  });

  test('a slightly smaller picture at a higher quality than its source', async () => {
    const source = await photoJpeg({ ...size, quality: 60 });
    const { output } = await runOne(source, {
      resize: 'longest',
      longestPx: 380,
      quality: 95,
    });
    expect(output.length).toBeLessThanOrEqual(source.length);
  });

  test('a format that must grow keeps every pixel', async () => {
    const { image } = await runOne(await transparentPng(), {
      format: 'jpeg',
      targetKB: 200,
    });
    expect(image).toMatchObject(size);
  });

  test('the offer to convert takes only PNGs that it makes smaller', async () => {
    const flat = await sharp({
      create: { ...size, channels: 3, background: 'teal' },
    })
      .png({ palette: true })
      .toBuffer();
    const webp = await sharp(photo).webp().toBuffer();
    const { images } = await runOn(Object.entries({ png, flat, webp }), {
      convertPng: 'jpeg',
      targetKB: 2000,
    });
    expect(images.map(({ name }) => name)).toEqual([
      'png_small.jpg',
      'flat_small.png',
      'webp_small.webp',
    ]);
  });
});

describe('Format Auto', () => {
  test('leaves a PNG that fits', async () => {
    const { image } = await runOne(png, { format: 'auto', targetKB: 2000 });
    expect(image).toMatchObject({
      mime: 'image/png',
      notes: ['alreadyOptimal'],
    });
  });

  test('names a PNG that became a JPEG apart from a JPEG of its name', async () => {
    const { images } = await runOn(
      [
        ['a.png', png],
        ['a.jpg', photo],
      ],
      { format: 'auto', targetKB: 15 },
    );
    expect(images).toMatchObject([
      { name: 'a_small_2.jpg', mime: 'image/jpeg', notes: ['pngToJpeg'] },
      { name: 'a_small.jpg' },
    ]);
  });

  test('never loses transparency', async () => {
    const source = await sharp(png)
      .extend({ top: 40, background: '#0000' })
      .png()
      .toBuffer();
    const { output } = await runOne(source, { format: 'auto', targetKB: 30 });
    expect(output.length).toBeLessThanOrEqual(30_000);
    expect((await colourAt(output, 1, 1))[3]).toBe(0);
  });
});

describe('original pixels', () => {
  test.each(['png', 'webp'])(
    'of a turned %s stay only with Keep exact pixels',
    async (format) => {
      const source = await taggedImage(format, { orientation: 6 });
      const orientationAfter = async (settings) => {
        const { output } = await runOne(source, settings);
        expect(await lookDifference(output, source)).toBeLessThan(4);
        return (await sharp(output).metadata()).orientation;
      };
      expect(await orientationAfter({ action: 'clean' })).toBeUndefined();
      expect(await orientationAfter({ targetKB: 5000 })).toBeUndefined();
      expect(
        await orientationAfter({ action: 'clean', keepPixels: true }),
      ).toBe(6);
    },
  );

  test('in arithmetic coding are encoded again for a PDF', async () => {
    const source = execFileSync('jpegtran', ['-arithmetic'], { input: photo });
    const device = pdfDevice();
    const { decode } = device.codec;
    // sharp is built without this coding.
    device.codec.decode = async (_, request) => {
      await device.files.write('plain.jpg', photo);
      return decode('plain.jpg', request);
    };
    const { output, record } = await runOne(
      source,
      { output: 'pdf', targetKB: 2000 },
      device,
    );
    expect(record.bundle).not.toBeNull();
    expect(readTags([output])[0]['File:EncodingProcess']).toBe(0);
  });
});
