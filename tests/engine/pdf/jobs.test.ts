import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runOn } from '../../support/jobs';
import { pdfPageSizes, pdfPicturePlaces } from '../../support/pdfReaders';
import { pdfDevice } from '../compress/pdfDevice';

const noisy = await sharp({
  create: {
    width: 640,
    height: 480,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', mean: 128, sigma: 20 },
  },
})
  .jpeg({ quality: 95 })
  .toBuffer();
const sources = (count) => Array(count).fill(['a.jpg', noisy]);

test('a size in mm is the size on the page', async () => {
  const { device, record } = await runOn(
    sources(1),
    {
      output: 'pdf',
      resize: 'exact',
      width: 35,
      height: 45,
      unit: 'mm',
      dpi: 300,
      lockRatio: false,
    },
    pdfDevice(),
  );
  const [{ width, height }] = pdfPicturePlaces(
    device.files.at(record.bundle.uri),
  );
  expect([width, height]).toEqual([
    expect.closeTo(35, 0),
    expect.closeTo(45, 0),
  ]);
});

test('five pictures, four a page, fill a limit on two pages', async () => {
  const { device, record } = await runOn(
    sources(5),
    { output: 'pdf', perPage: 4, targetKB: 100, targetScope: 'whole' },
    pdfDevice(),
  );
  const pdf = device.files.at(record.bundle.uri);
  expect(pdfPageSizes(pdf)).toHaveLength(2);
  expect(pdfPicturePlaces(pdf).map(({ page }) => page)).toEqual([
    1, 1, 1, 1, 2,
  ]);
  expect(record.bundle.bytes).toBeLessThanOrEqual(100_000);
  expect(record.bundle.bytes).toBeGreaterThan(90_000);
});
