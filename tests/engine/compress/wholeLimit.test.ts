import { describe, expect, test } from 'vitest';
import { totalBytes } from '@/engine/model/lookups';
import { runOn } from '../../support/jobs';
import { assertSoundPdf } from '../../support/pdfReaders';
import { photoJpeg } from '../../support/photos';
import { revisionOf } from '../../support/retries';
import { pdfDevice } from './pdfDevice';

const size = { width: 640, height: 480 };
const photos = await Promise.all(
  [1, 2, 3].map((seed) => photoJpeg({ ...size, seed })),
);
const sources = (count) =>
  Array.from({ length: count }, (_, index) => [
    `${index}.jpg`,
    photos[index % 3],
  ]);
const whole = { targetScope: 'whole' };
const weightOf = async ({ record, device }) =>
  record.bundle
    ? device.files.size(record.bundle.uri)
    : totalBytes(record.images);

test.each([
  [1, 50],
  [5, 150],
  [50, 300],
])('a PDF of %i pages lands under %i KB', async (pages, targetKB) => {
  const run = await runOn(
    sources(pages),
    {
      ...whole,
      output: 'pdf',
      targetKB,
    },
    pdfDevice(),
  );
  expect(await weightOf(run)).toBeLessThanOrEqual(targetKB * 1000);
  expect(await weightOf(run)).toBeGreaterThanOrEqual(targetKB * 921.6);
  expect(run.record.bundle).toMatchObject({ targetMet: true, notes: [] });
  assertSoundPdf(run.device.files.at(run.record.bundle.uri));
});

test('separate files share a limit, and a busy one gets more', async () => {
  const [plain, busy] = await Promise.all(
    [0.05, 0.7].map((grain) => photoJpeg({ ...size, grain })),
  );
  const run = await runOn(Object.entries({ plain, busy }), {
    ...whole,
    targetKB: 40,
  });
  expect(await weightOf(run)).toBeLessThanOrEqual(40_000);
  expect(await weightOf(run)).toBeGreaterThanOrEqual(36_864);
  expect(run.images[1].bytes).toBeGreaterThan(1.5 * run.images[0].bytes);
  expect(run.images.map(({ targetMet }) => targetMet)).toEqual([null, null]);
});

test.each(['files', 'zip', 'pdf'])(
  'a minimum holds for %s as a whole',
  async (output) => {
    const run = await runOn(
      sources(2),
      {
        ...whole,
        output,
        minKB: 900,
        targetKB: 930,
      },
      pdfDevice(),
    );
    expect(await weightOf(run)).toBeGreaterThanOrEqual(921_600);
    expect(await weightOf(run)).toBeLessThanOrEqual(930_000);
    expect((run.record.bundle ?? run.images[0]).notes).toContain('padded');
  },
);

describe('a retry', () => {
  const retried = async (run, revision) => {
    await run.jobManager.retry(run.id, revision);
    await run.jobManager.settled();
    return { ...run, record: run.jobManager.recordOf(run.id) };
  };

  test('counts the result of a source that is gone as fixed', async () => {
    const first = await runOn(sources(3), {
      ...whole,
      output: 'zip',
      targetKB: 120,
    });
    const { items } = first.record;
    await first.device.files.remove(items[0].uri);
    const run = await retried(
      first,
      revisionOf({ format: 'webp' }, first.record.job.itemIds),
    );
    expect(run.record.images).toContainEqual(first.images[0]);
    expect(run.record.job.status).toBe('done');
    expect(await weightOf(run)).toBeLessThanOrEqual(120_000);
    expect(await weightOf(run)).toBeGreaterThanOrEqual(110_592);
  });

  test('makes only the image that was removed', async () => {
    const first = await runOn(sources(3), { ...whole, targetKB: 120 });
    await first.device.files.remove(first.images[1].uri);
    const { record } = await retried(first);
    expect(record.images).toMatchObject([
      first.images[0],
      first.images[2],
      { name: first.images[1].name, gone: false },
    ]);
  });
});
