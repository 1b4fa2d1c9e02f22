import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { retryOffers } from '@/engine/jobs/retryOffers';
import { runOne } from '../../support/jobs';
import { colourAt } from '../../support/photos';
import { photoPng, pixelsOf, textScreen } from './screens';

const screen = await textScreen().png().toBuffer();
const longScreen = await textScreen({ height: 5000 }).png().toBuffer();
const photo = await photoPng();

const coloursIn = async (image) =>
  new Set(new Uint32Array((await pixelsOf(sharp(image))).data.buffer)).size;

describe('Auto', () => {
  const onAuto = (png, settings) =>
    runOne(png, { format: 'auto', ...settings });

  test('gives text fewer colours, and keeps every pixel', async () => {
    const { image, device } = await onAuto(screen, { targetKB: 45 });
    expect(image).toMatchObject({
      mime: 'image/png',
      width: 540,
      targetMet: true,
      notes: ['fewColours'],
    });
    expect(device.held.size).toBe(0);
  });

  test('keeps shrunk text from taking the colour of a bar', async () => {
    const { output } = await onAuto(longScreen, { targetKB: 25 });
    const { data } = await pixelsOf(
      sharp(output).extract({ left: 0, top: 200, width: 100, height: 200 }),
    );
    const tints = data.filter(
      (blue, at) => at % 4 === 2 && blue > data[at - 2] + 20,
    );
    expect(tints.length).toBe(0);
  });

  test.each([{ targetKB: 40 }, { mode: 'quality', quality: 75 }])(
    'turns a photo into a JPEG: %o',
    async (settings) => {
      const { image } = await onAuto(photo, settings);
      expect(image).toMatchObject({ mime: 'image/jpeg', notes: ['pngToJpeg'] });
    },
  );

  test('never loses transparency', async () => {
    const disc =
      '<svg width="600" height="450"><circle cx="300" cy="225" r="200"/></svg>';
    const cutOut = await sharp(photo)
      .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
      .toBuffer();
    const { image, output } = await onAuto(cutOut, { targetKB: 20 });
    expect(image).toMatchObject({ mime: 'image/png', targetMet: true });
    expect((await colourAt(output, 2, 2))[3]).toBe(0);
    const [x, y] = [image.width >> 1, image.height >> 1];
    expect((await colourAt(output, x, y))[3]).toBe(255);
  });
});

describe('Keep', () => {
  test('misses the target rather than reduce a photo to a few colours', async () => {
    const { image, output } = await runOne(photo, {
      format: 'keep',
      targetKB: 10,
      resize: 'exact',
      width: 400,
      height: 300,
    });
    expect(image.targetMet).toBe(false);
    // Twelve for its tones, and one for each further hue.
    expect(await coloursIn(output)).toBe(26);
  });

  test('leaves a resized photo all its colours where they fit', async () => {
    const { image, output } = await runOne(photo, {
      format: 'keep',
      targetKB: 400,
      resize: 'longest',
      longestPx: 200,
    });
    expect(image.notes).toEqual([]);
    expect(await coloursIn(output)).toBeGreaterThan(256);
  });
});

test('as a JPEG, text gives up quality before pixels', async () => {
  const { device } = await runOne(screen, { format: 'jpeg', targetKB: 30 });
  expect(device.calls.encode.at(-1).quality).toBeLessThan(50);
  expect(device.calls.sharpen).toBe(0);
});

describe('small text', () => {
  test('is noted as a JPEG, and the first remedy cures it', async () => {
    const settings = { format: 'jpeg', targetKB: 25 };
    const { record, jobManager, id } = await runOne(longScreen, settings);
    const remedies = retryOffers(record, 'textTooSmall');
    expect(remedies.map(({ remedy }) => remedy)).toEqual(['png']);

    await jobManager.retry(id, remedies[0]);
    await jobManager.settled();
    expect(jobManager.recordOf(id).images).toMatchObject([
      { mime: 'image/png', targetMet: true, notes: ['fewColours'] },
    ]);
  });
});
