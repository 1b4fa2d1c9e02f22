import { array, assert, constant, integer, property, record } from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { shareBudget } from '@/engine/compress/shareBudget';
import { diskFull } from '@/engine/failure';
import { outputsOf } from '@/engine/model/lookups';
import { runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';
import { extractZip } from '../../support/zipReaders';

const large = await Promise.all([1, 2, 3].map((seed) => photoJpeg({ seed })));
const tiny = await photoJpeg({ width: 80, height: 60 });
const wholeZip = { output: 'zip', targetScope: 'whole' };
const named = (photos) => photos.map((bytes) => ['a.jpg', bytes]);

const expectInWindow = async ({ record, device }, targetKB) => {
  const bytes = await device.files.size(record.bundle.uri);
  expect(bytes).toBeLessThanOrEqual(targetKB * 1000);
  expect(bytes).toBeGreaterThanOrEqual(targetKB * 921.6);
  expect(record.bundle).toMatchObject({ bytes, targetMet: true });
  expect(device.storedFiles()).toEqual(namedFiles(record));
};

test('shares never pass the budget, and leave little unused', () => {
  const need = record({
    weight: integer({ min: 1, max: 5000 }),
    least: constant(0),
    most: integer({ min: 1, max: 50_000 }),
  });
  assert(
    property(
      array(need, { minLength: 1 }),
      integer({ min: 0, max: 200_000 }),
      (needs, budget) => {
        const total = (values) => values.reduce((a, b) => a + b);
        const shared = total(needs.map(shareBudget(budget, needs)));
        const usable = Math.min(budget, total(needs.map(({ most }) => most)));
        return shared <= usable && shared >= usable - needs.length;
      },
    ),
  );
});

test('the archive is the one output, and leaves a failed item out', async () => {
  const { record, saved, device } = await runOn(
    named([tiny, new Uint8Array(), large[0]]),
    {
      output: 'zip',
    },
  );
  expect(record.job.outputIds).toEqual([record.bundle.id]);
  expect([...extractZip(device.files.at(record.bundle.uri))]).toEqual([
    ['a_small.jpg', saved[0]],
    ['a_small_2.jpg', saved[1]],
  ]);
});

test('what small files leave of a whole-ZIP limit goes to the rest', async () => {
  const run = await runOn(named([tiny, ...large, tiny]), {
    ...wholeZip,
    targetKB: 200,
  });
  await expectInWindow(run, 200);
  expect(run.images[0].notes).toEqual(['alreadyOptimal']);
  expect(run.images[1].bytes).toBeGreaterThan(55_000);
  expect(run.device.calls.decode).toHaveLength(3);
});

test('a share that a converted file cannot use is handed on', async () => {
  const plain = await sharp({
    create: { width: 300, height: 200, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  const run = await runOn(named([plain, large[0], plain, large[1]]), {
    ...wholeZip,
    targetKB: 150,
    format: 'jpeg',
  });
  await expectInWindow(run, 150);
});

test('a file that cannot shrink to its share takes from the others', async () => {
  const wide = await photoJpeg({ width: 2400, height: 1800, grain: 0.6 });
  const small = await photoJpeg({ width: 960, height: 720, grain: 0.6 });
  const settings = { resize: 'none', targetKB: 10 };
  const [least] = (await runOn(named([wide]), settings)).images;
  const targetKB = Math.round((least.bytes * 1.3) / 1000);
  const run = await runOn(named([wide, small]), {
    ...settings,
    ...wholeZip,
    targetKB,
  });
  await expectInWindow(run, targetKB);
  expect(run.images[0].bytes).toBe(least.bytes);
});

test('a limit that cannot be met is reported on the archive', async () => {
  const { record } = await runOn(named(large), {
    ...wholeZip,
    targetKB: 10,
    resize: 'exact',
    width: 1200,
    height: 900,
  });
  expect(record.bundle.targetMet).toBe(false);
});

test('a disk that fills while packing keeps the images and no partial archive', async () => {
  const device = testDevice();
  const { openWriter } = device.files;
  device.files.openWriter = async (path) => ({
    ...(await openWriter(path)),
    write: () => Promise.reject(diskFull()),
  });
  const { record, jobManager, id } = await runOn(
    named(large),
    { output: 'zip' },
    device,
  );
  expect(record.job).toMatchObject({
    status: 'failed',
    error: diskFull().message,
  });
  expect(outputsOf(record)).toHaveLength(3);
  expect(device.storedFiles()).toEqual(namedFiles(record));

  device.files.openWriter = openWriter;
  await jobManager.retry(id);
  await jobManager.settled();
  expect(jobManager.recordOf(id).images).toEqual(record.images);
  expect(
    extractZip(device.files.at(jobManager.recordOf(id).bundle.uri)).size,
  ).toBe(3);
});
