import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { jobChips } from '@/components/Home/jobChips';
import { bytesInUse } from '@/engine/jobs/storageUse';
import { wholeTargetMet } from '@/engine/jobs/verdict';
import {
  openJobManager,
  processDraft,
  runOn,
  select,
} from '../../support/jobs';
import { keepExports } from '../../support/keepingExporter';
import { photoJpeg } from '../../support/photos';
import { retried } from '../../support/retries';
import { testDevice } from '../../support/testDevice';

const photo = await photoJpeg({ width: 64, height: 48 });
const photos = (count) =>
  Array.from({ length: count }, (_, at) => [`${at}.jpg`, photo]);

const cancelledAfterOne = async (settings = {}) => {
  const device = testDevice({ lanes: 1 });
  let cancelled = false;
  const jobManager = await openJobManager(device, ([record]) => {
    if (cancelled || record?.images.length !== 1) return;
    cancelled = true;
    void jobManager.cancel(record.job.id);
  });
  await select(jobManager, photos(4));
  const id = await processDraft(jobManager, settings);
  await jobManager.settled();
  return { device, jobManager, id, record: jobManager.recordOf(id) };
};

const chipsOf = (record) => jobChips(record).map(({ label }) => label);

test('the copies that a cancelled job still waits for outlast any freeing', async () => {
  const run = await cancelledAfterOne();
  const { jobManager, id } = run;
  await select(jobManager, photos(1));
  await processDraft(jobManager);
  await jobManager.settled();
  await jobManager.freeCopies();

  const { items, images } = jobManager.recordOf(id);
  expect(items.filter(({ gone }) => gone).map((item) => item.id)).toEqual(
    images.map(({ sourceId }) => sourceId),
  );
  const record = await retried(run);
  expect(record.images).toHaveLength(4);
  expect(record.items.map(({ error }) => error)).toEqual(Array(4).fill(null));
});

test('a cancelled job has not met its limit on the whole', async () => {
  const run = await cancelledAfterOne({ targetKB: 100, targetScope: 'whole' });
  expect(wholeTargetMet(run.record)).toBeNull();
  expect(wholeTargetMet(await retried(run))).toBe(true);
});

test('Home marks failed files, and results until they are saved', async () => {
  const broken = ['broken.jpg', photo.subarray(0, 200)];
  const { device, jobManager, id, record } = await runOn([
    ...photos(2),
    broken,
  ]);
  expect(chipsOf(record)).toEqual(['1 file failed', 'Not saved yet']);

  keepExports(device);
  await jobManager.save(id, 'files');
  expect(chipsOf(jobManager.recordOf(id))).toEqual(['1 file failed']);

  await device.files.remove(record.images[0].uri);
  expect(chipsOf(await retried({ jobManager, id }))).toContain(
    '1 not saved yet',
  );
});

test("the space in use counts a shared ZIP and a damaged record's files", async () => {
  const { device, id: damaged } = await runOn(photos(1));
  await device.store.setItem(`job:${damaged}`, '{');
  const { jobManager, id } = await runOn(photos(2), {}, device);
  keepExports(device);
  await jobManager.shareAsZip(id);

  const paths = device.storedFiles();
  expect(paths.join()).toContain('shared.zip');
  expect(paths.join()).toContain(damaged);
  const sizes = paths.map((path) => statSync(device.files.at(path)).size);
  expect(await bytesInUse(device.files)).toBe(sizes.reduce((a, b) => a + b));
});
