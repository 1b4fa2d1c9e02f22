import sharp from 'sharp';
import { expect, test } from 'vitest';
import { remediesFor } from '@/engine/jobs/remedies';
import { retryOffers } from '@/engine/jobs/retryOffers';
import { presentResults } from '@/engine/jobs/verdict';
import { orderedImages } from '@/engine/model/lookups';
import { keepEarlier } from '@/engine/processing/keepEarlier';
import { remedyWords } from '@/helpers/remedyWords';
import { overLimitWords, vainRetryWords } from '@/helpers/verdictWords';
import { runOn, settingsOf } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg, transparentPng } from '../../support/photos';
import { retried, revisionOf } from '../../support/retries';

const busy = [
  'busy.jpg',
  await photoJpeg({ width: 800, height: 600, grain: 1 }),
];
const plain = [
  'plain.jpg',
  await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer(),
];
const square = {
  targetKB: 10,
  resize: 'exact',
  width: 600,
  height: 600,
  lockRatio: false,
  fit: 'crop',
};

test('a JPEG that misses is offered only what it says: a smaller size of the same shape', async () => {
  const run = await runOn([busy], square);
  const [offer, ...others] = retryOffers(run.record, 'overTarget');
  expect(others).toEqual([]);
  expect(remedyWords(offer.remedy, offer.sizes)).toBe('Shrink below 600×600');

  const { images } = await retried(run, offer);
  const saved = await run.device.files.read(images[0].uri);
  const { width, height } = await sharp(saved).metadata();
  expect(saved.length).toBeLessThanOrEqual(10_000);
  expect(width).toBe(height);
  expect(width).toBeLessThan(600);
});

test('a retry changes its own pictures, and neither the others nor the job', async () => {
  const run = await runOn([busy, plain], square);
  const record = await retried(run, retryOffers(run.record, 'overTarget')[0]);
  expect(record.settings).toEqual(run.record.settings);
  expect(record.items.map(({ own }) => own)).toEqual([{}, {}]);
  expect(record.items[1].revised).toEqual({});
  expect(orderedImages(record)[1]).toEqual(run.images[1]);

  await run.device.files.remove(run.images[1].uri);
  expect(orderedImages(await retried(run))).toMatchObject([
    { width: record.items[0].revised.width },
    { width: 600 },
  ]);
});

test('a limit on the whole is met by shrinking every picture', async () => {
  const whole = {
    ...square,
    targetKB: 20,
    targetScope: 'whole',
    output: 'zip',
  };
  const run = await runOn([busy, busy], whole);
  expect(run.record.bundle.targetMet).toBe(false);
  const { bundle } = await retried(
    run,
    retryOffers(run.record, 'overTarget')[0],
  );
  expect(await run.device.files.size(bundle.uri)).toBeLessThanOrEqual(20_000);
});

test('a retry that comes out heavier keeps the earlier result, says so, and is not offered again', async () => {
  const run = await runOn([busy], { ...square, output: 'zip' });
  const larger = revisionOf(
    { width: 800, height: 800 },
    run.record.job.itemIds,
  );
  const record = await retried(run, larger);

  expect(record.images).toMatchObject([{ ...run.images[0], outdated: false }]);
  expect(record.bundle).toEqual(run.record.bundle);
  expect(record.items).toEqual(run.record.items);
  expect(run.device.storedFiles()).toEqual(namedFiles(record));
  expect(vainRetryWords(record)).toMatch(/did not help/);
  expect(retryOffers(record, 'overTarget')).toEqual([]);
});

test('until a retry has replaced it, a result keeps the settings that made it', async () => {
  const run = await runOn([busy], square);
  const { jobManager, id } = run;
  await jobManager.retry(
    id,
    revisionOf({ paper: 'bw' }, run.record.job.itemIds),
  );
  await jobManager.cancel(id);
  await jobManager.settled();
  const cancelled = jobManager.recordOf(id);
  expect(presentResults(cancelled)[0].item.revised).toEqual({});
  expect(vainRetryWords(cancelled)).toBeNull();

  const { items } = await retried(run, retryOffers(cancelled, 'overTarget')[0]);
  expect(Object.keys(items[0].revised).sort()).toEqual([
    'height',
    'unit',
    'width',
  ]);
});

test.each([
  ['it became readable', { height: 100, notes: [] }, true],
  ['it grew by a fifth', { height: 120 }, true],
  [
    'it grew by a fifth but lost its greys',
    { height: 120, remedy: 'bw' },
    false,
  ],
  ['it hardly grew', { height: 105 }, false],
  ['it now misses the target', { height: 200, notes: [], fits: false }, false],
])('small text is replaced or not, where %s', (_, attempt, replaced) => {
  const item = { id: 'a' };
  const retries = [
    { problem: 'textTooSmall', remedy: attempt.remedy, earlier: {} },
  ];
  const image = {
    sourceId: 'a',
    bytes: 9,
    height: 100,
    outdated: true,
    retries,
  };
  const kept = keepEarlier({ items: [item], images: [image] }, item, {
    bytes: 10,
    fits: true,
    notes: ['textTooSmall'],
    size: attempt,
    ...attempt,
  });
  expect(kept === null).toBe(replaced);
});

test("a miss names the picture's own limit", async () => {
  const run = await runOn([busy, plain], { ...square, targetKB: 500 });
  const [id] = run.record.job.itemIds;
  const record = await retried(run, revisionOf({ targetKB: 10 }, [id]));
  expect(overLimitWords(record)).toBe('1 of 2 is over 10 KB');
});

test('lost transparency and a capped size each have a remedy before any job', async () => {
  const png = ['logo.png', await transparentPng()];
  const { record, images } = await runOn([png], { format: 'jpeg' });
  const remedies = (problem, settings) =>
    remediesFor(problem, record.items[0], settingsOf(settings), {
      ...images[0],
      limit: null,
    }).map(({ change }) => change);

  expect(remedies('lostTransparency', { format: 'jpeg' })).toEqual([
    { format: 'auto' },
  ]);
  expect(remedies('lostTransparency', { output: 'pdf' })).toEqual([]);
  const longestPx = Math.max(images[0].width, images[0].height);
  expect(remedies('textTooSmall', { resize: 'longest', longestPx })).toEqual([
    { resize: 'none' },
  ]);
});
