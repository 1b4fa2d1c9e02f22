import { expect, test } from 'vitest';
import { canRetry } from '@/engine/jobs/retry';
import { retryOffers } from '@/engine/jobs/retryOffers';
import { outputsOf } from '@/engine/model/lookups';
import { runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { extractZip } from '../../support/zipReaders';
import { retried } from '../../support/retries';
import sharp from 'sharp';

const photo = await photoJpeg({ width: 320, height: 240 });
const two = [
  ['a.jpg', photo],
  ['b.jpg', photo],
];
const png = await sharp(await photoJpeg({ width: 600, height: 450 }))
  .png()
  .toBuffer();
const tooTight = {
  targetKB: 10,
  resize: 'exact',
  width: 400,
  height: 300,
  lockRatio: false,
};

const remedies = (record) => retryOffers(record, 'overTarget');

test('an exact-size PNG that misses is offered JPEG, which meets it under the typed names', async () => {
  const run = await runOn([['a.png', png]], { ...tooTight, output: 'zip' });
  await run.jobManager.rename(run.id, run.record.bundle.id, 'For the bank');
  const [first] = remedies(run.record);
  expect(first.remedy).toBe('jpeg');

  const record = await retried(run, first);
  expect(record.images).toMatchObject([
    { mime: 'image/jpeg', targetMet: true, width: 400 },
  ]);
  expect(record.bundle.name).toBe('For the bank.zip');
  expect([
    ...extractZip(run.device.files.at(record.bundle.uri)).keys(),
  ]).toEqual(['a_small.jpg']);
  expect(run.device.storedFiles()).toEqual(namedFiles(record));
});

test('a cancelled retry leaves the earlier result, and can be taken up again', async () => {
  const run = await runOn([['a.png', png]], tooTight);
  const { device, jobManager, id } = run;
  await jobManager.retry(id, remedies(run.record)[0]);
  await jobManager.cancel(id);
  await jobManager.settled();

  const [kept] = outputsOf(jobManager.recordOf(id));
  expect(Buffer.from(await device.files.read(kept.uri))).toEqual(run.saved[0]);
  expect((await retried(run)).images).toMatchObject([
    { targetMet: true, outdated: false },
  ]);
});

test.each([
  ['an image', {}, ({ images }) => [images[0].uri]],
  ['the ZIP', { output: 'zip' }, ({ bundle }) => [bundle.uri]],
  [
    'the ZIP and an image',
    { output: 'zip' },
    ({ bundle, images }) => [bundle.uri, images[1].uri],
  ],
])(
  'when the system removes %s, the totals show it and Retry makes it again',
  async (_, settings, removed) => {
    const run = await runOn(two, settings);
    const { device, jobManager, id, record: before } = run;
    expect(canRetry(before)).toBe(false);
    for (const path of removed(before)) await device.files.remove(path);
    await jobManager.checkFiles(id);
    const damaged = jobManager.recordOf(id);
    expect(canRetry(damaged)).toBe(true);
    expect(outputsOf(damaged).length).toBeGreaterThan(0);
    expect(damaged.job.totalOutBytes).toBeLessThan(before.job.totalOutBytes);

    const record = await retried(run);
    expect(record.job).toMatchObject({
      status: 'done',
      totalOutBytes: before.job.totalOutBytes,
    });
    expect(device.storedFiles()).toEqual(namedFiles(record));
  },
);

test('a ZIP is never replaced by one that lacks a picture', async () => {
  const run = await runOn(two, { output: 'zip' });
  const { device, record: before, images } = run;
  for (const { uri } of [images[0], images[1], before.items[0]])
    await device.files.remove(uri);
  const record = await retried(run);
  expect(outputsOf(record)).toMatchObject([{ uri: before.bundle.uri }]);
  expect(extractZip(device.files.at(before.bundle.uri)).size).toBe(2);
});
