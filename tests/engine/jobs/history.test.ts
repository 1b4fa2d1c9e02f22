import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { defaultPrefs, loadPrefs } from '@/engine/model/prefs';
import { draftJob, openJobManager, runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const sources = [['a.jpg', await photoJpeg({ width: 64, height: 48 })]];

test('what format 1 stored opens whole', async () => {
  const stored = JSON.parse(
    readFileSync(new URL('format1.json', import.meta.url), 'utf8'),
  );
  const device = testDevice();
  for (const [key, value] of Object.entries(stored)) {
    await device.store.setItem(key, JSON.stringify(value));
  }
  const { prefs, ...jobs } = stored;
  const { seen } = await openJobManager(device);
  expect(await loadPrefs(device.store)).toEqual(prefs);
  expect(seen.jobs).toHaveLength(Object.keys(jobs).length);
  expect(seen.jobs.map(({ job }) => job)).toMatchObject(
    Object.values(jobs).map(({ job }) => job),
  );
});

test('the oldest jobs past 20 go with their files, and Clear takes the rest', async () => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const ids = [];
  for (let count = 0; count < 22; count++) {
    const draft = await draftJob(device, sources);
    ids.unshift(draft.job.id);
    await jobManager.start(draft);
    await jobManager.settled(draft.job.id);
  }
  expect(jobManager.seen.jobs.map(({ job }) => job.id)).toEqual(
    ids.slice(0, 20),
  );
  expect(device.store.values.size).toBe(20);
  expect(device.storedFiles()).toEqual(namedFiles(...jobManager.seen.jobs));

  await device.store.setItem('prefs', '{}');
  await jobManager.clear();
  expect(jobManager.seen.jobs).toEqual([]);
  expect([...device.store.values.keys()]).toEqual(['prefs']);
  expect(device.storedFiles()).toEqual([]);
});

test.each([
  ['cut off', (text) => text.slice(0, 100)],
  ['of another shape', () => '{"version":1}'],
  [
    'pointing outside the cache',
    (text) => text.replace('"jobs/', '"jobs/../../'),
  ],
])(
  'a record that is %s does not take the others with it',
  async (_, damage) => {
    const { device, record: sound } = await runOn(sources);
    const key = `job:${(await runOn(sources, {}, device)).record.job.id}`;
    await device.store.setItem(key, damage(await device.store.getItem(key)));
    expect((await openJobManager(device)).seen.jobs).toEqual([sound]);
    expect(device.storedFiles()).toEqual(namedFiles(sound));
  },
);

test('a source that the system purged fails alone', async () => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const draft = await draftJob(device, [...sources, ...sources]);
  await device.files.remove(draft.items[0].uri);
  await jobManager.start(draft);
  await jobManager.settled(draft.job.id);
  const [{ items, images }] = jobManager.seen.jobs;
  expect(items[0].error).toMatch(/system removed/);
  expect(images).toHaveLength(1);
});

test('one bad preference does not cost the others', async () => {
  const { store } = testDevice();
  await store.setItem('prefs', '{"adFree":true,"defaultQuality":"high"}');
  expect(await loadPrefs(store)).toEqual({ ...defaultPrefs, adFree: true });
});
