import { expect, test } from 'vitest';
import { runOn } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';
import { textScreen } from '../graphics/screens';
import { pdfDevice } from './pdfDevice';

const pageOf = (lineHeight: number, height: number) =>
  textScreen({ lineHeight, height }).jpeg({ quality: 95 }).toBuffer();
const [fine, large, photo] = await Promise.all([
  pageOf(12, 800),
  pageOf(30, 1200),
  photoJpeg({ width: 640, height: 480 }),
]);

const pdfOf = async (pages, targetKB: number) => {
  const settings = { output: 'pdf', targetScope: 'whole', targetKB };
  const run = await runOn(Object.entries(pages), settings, pdfDevice());
  expect(run.record.bundle.bytes).toBeLessThanOrEqual(targetKB * 1000);
  expect(run.record.bundle.bytes).toBeGreaterThanOrEqual(targetKB * 921.6);
  return run;
};
const lineIn = ({ width }, lineHeight: number) => (lineHeight * width) / 540;

test('fine and large print come out about as tall, and both can be read', async () => {
  const { images } = await pdfOf({ fine, large }, 55);
  expect(images.flatMap(({ notes }) => notes)).toEqual([]);
  // In the sources, one is 2.5 times the other.
  const ratio = lineIn(images[0], 12) / lineIn(images[1], 30);
  expect(Math.abs(Math.log(ratio))).toBeLessThan(Math.log(1.4));
});

test('a page that can be read is not given up for one that cannot', async () => {
  const { images } = await pdfOf({ fine, large }, 25);
  expect(images.map(({ notes }) => notes)).toEqual([['textTooSmall'], []]);
});

test('a photo gives a page that is hard to read some of its bytes, not all', async () => {
  const roomy = await pdfOf({ fine, photo, again: photo }, 150);
  const tight = await pdfOf({ fine, photo, again: photo }, 35);
  const partOf = ({ images }) => images[1].bytes / images[0].bytes;
  expect(partOf(tight)).toBeLessThan(0.7 * partOf(roomy));
  expect(partOf(tight)).toBeGreaterThan(0.4 * partOf(roomy));
});

test('pages that all read well are made once', async () => {
  const { device } = await pdfOf({ fine, large }, 150);
  expect(device.calls.decode).toHaveLength(2);
});
