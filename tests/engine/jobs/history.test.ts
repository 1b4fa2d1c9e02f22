import { expect, test } from 'vitest';
import { copiesToFree, hasUnsavedScans } from '@/engine/jobs/retention';
import { freeableBytes } from '@/engine/jobs/storageUse';
import {
  openJobManager,
  processDraft,
  runOn,
  select,
} from '../../support/jobs';
import { keepExports } from '../../support/keepingExporter';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const photo = await photoJpeg({ width: 64, height: 48 });
const sources = [['a.jpg', photo]];
const scan = [[null, photo, { kind: 'scan' }]];

const doJob = async (jobManager, files = sources) => {
  await select(jobManager, files);
  const id = await processDraft(jobManager);
  await jobManager.settled();
  return id;
};

const idsIn = ({ seen }) => seen.jobs.map(({ job }) => job.id);

test('the oldest jobs past 20 go with their files, but for scans that exist nowhere else', async () => {
  const device = testDevice();
  keepExports(device);
  const jobManager = await openJobManager(device);
  const [unsaved, saved, shared] = [
    await doJob(jobManager, scan),
    await doJob(jobManager, scan),
    await doJob(jobManager, scan),
  ];
  await jobManager.save(saved, 'files');
  await jobManager.share(shared);
  const ids = [];
  for (let count = 0; count < 21; count++) ids.unshift(await doJob(jobManager));

  expect(idsIn(jobManager)).toEqual([...ids.slice(0, 20), unsaved]);
  expect(jobManager.seen.jobs.filter(hasUnsavedScans)).toHaveLength(1);
  expect(idsIn(await openJobManager(device))).toEqual(idsIn(jobManager));
  expect(device.storedFiles()).toEqual(namedFiles(...jobManager.seen.jobs));

  await jobManager.save(unsaved, 'files');
  await jobManager.settled();
  expect(idsIn(jobManager)).toEqual(ids.slice(0, 20));
});

test('Clear during a slow save takes the job for good, and the open selection too', async () => {
  const { device, jobManager, id } = await runOn([...sources, ...sources]);
  await select(jobManager, sources);
  await device.store.setItem('prefs', '{}');
  const slow = { added: 0, finish: () => {} };
  const reached = new Promise((resolve) => {
    const add = () => {
      resolve(slow.added++);
      return new Promise((finish) => (slow.finish = finish));
    };
    device.exporter = {
      chooseFolder: async () => ({ takenNames: async () => [], add }),
    };
  });
  const saving = jobManager.save(id, 'files').catch(({ code }) => code);
  await reached;

  await jobManager.clear();
  slow.finish();
  expect(await saving).toBe('cancelled');
  const relaunched = await openJobManager(device);
  expect(slow.added).toBe(1);
  expect(relaunched.seen.jobs).toEqual([]);
  expect(jobManager.draft.current).toBeNull();
  expect([...device.store.values.keys()]).toEqual(['prefs']);
  expect(device.storedFiles()).toEqual([]);
});

test('Clear stops a reading of text, and leaves none of it', async () => {
  const { device, jobManager, id } = await runOn([...sources, ...sources]);
  let cleared;
  let reads = 0;
  device.textReader = {
    async read() {
      reads++;
      cleared = jobManager.clear();
      return [];
    },
  };
  await expect(jobManager.extractText(id, () => {})).rejects.toThrow(
    'Cancelled',
  );
  await cleared;
  expect(reads).toBe(1);
  expect(device.storedFiles()).toEqual([]);
  expect(device.store.values.size).toBe(0);
});

test('copies past 200 MB are freed oldest first, never a scan or those of the newest unsaved job', async () => {
  const device = testDevice();
  keepExports(device);
  const setUp = await openJobManager(device);
  const ids = [
    await doJob(setUp, scan),
    await doJob(setUp, [...sources, ...sources]),
    await doJob(setUp),
  ];
  for (const [key, text] of device.store.values) {
    const record = JSON.parse(text);
    for (const item of record.items) item.bytes = 90_000_000;
    await device.store.setItem(key, JSON.stringify(record));
  }
  const jobManager = await openJobManager(device);
  const gone = () =>
    ids.flatMap((id) => jobManager.recordOf(id).items.map((item) => item.gone));
  expect(gone()).toEqual([false, true, false, false]);
  expect(freeableBytes(jobManager.seen.jobs)).toBe(90_000_000);

  await jobManager.freeCopies();
  expect(gone()).toEqual([false, true, true, false]);
  await jobManager.save(ids[2], 'files');
  await jobManager.freeCopies();
  expect(gone()).toEqual([false, true, true, true]);
  expect(device.storedFiles()).toEqual(namedFiles(...jobManager.seen.jobs));
  expect(jobManager.seen.jobs.flatMap(({ images }) => images)).toHaveLength(4);

  const reasons = [];
  await jobManager.extractText(ids[2], (_, reason) => reasons.push(reason));
  expect(reasons).toEqual([expect.stringMatching(/no longer has its copy/)]);
});

test('the copies of a job with work in hand are not freed', async () => {
  const { device, record: older } = await runOn(sources);
  const { record: newer } = await runOn(sources, {}, device);
  expect(copiesToFree([newer, older], () => false, 0)).toEqual(older.items);
  expect(copiesToFree([newer, older], () => true, 0)).toEqual([]);
});
