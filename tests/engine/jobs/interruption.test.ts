import { expect, test } from 'vitest';
import { diskFull } from '@/engine/failure';
import { draftJob, openJobManager, runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';
import { extractZip } from '../../support/zipReaders';

const photo = await photoJpeg({ width: 320, height: 240 });
const copies = (count) => Array.from({ length: count }, () => ['a.jpg', photo]);

/** The same storage, seen by an app that dies at its nth write, leaving that one torn. */
const dyingAt = (device, nth: number) => {
  let writes = 0;
  const pending = [];
  let die;
  const died = new Promise((resolve) => (die = resolve));
  const mortal =
    (write, torn = async (..._args) => {}) =>
    (...args) => {
      if (++writes < nth) {
        pending.push(write(...args));
        return pending.at(-1);
      }
      if (writes === nth) die(Promise.all([...pending, torn(...args)]));
      return new Promise(() => {});
    };
  const { files, store } = device;
  const dying = {
    ...device,
    store: { ...store, setItem: mortal(store.setItem) },
    files: {
      ...files,
      write: mortal(files.write, (path, bytes) =>
        files.write(path, bytes.subarray(0, 100)),
      ),
      move: mortal(files.move),
      remove: mortal(files.remove),
      async openWriter(path) {
        const writer = await mortal(files.openWriter)(path);
        return { ...writer, write: mortal(writer.write, writer.close) };
      },
    },
  };
  return { dying, died: died.then(() => true) };
};

test.each([
  ['separate files', {}],
  [
    'a ZIP under a limit',
    { output: 'zip', targetScope: 'whole', targetKB: 40 },
  ],
])(
  'killed at every write of %s, a retry loses and doubles nothing',
  async (_, settings) => {
    let kills = 0;
    for (let nth = 1; ; nth++) {
      const device = testDevice();
      const { dying, died } = dyingAt(device, nth);
      const doomed = await openJobManager(dying);
      const draft = await draftJob(device, copies(3), settings);
      const { id } = draft.job;
      await doomed.start(draft);
      if (!(await Promise.race([died, doomed.settled(id)]))) break;
      kills++;

      const jobManager = await openJobManager(device);
      const [found] = jobManager.seen.jobs;
      expect(device.storedFiles()).toEqual(namedFiles(...jobManager.seen.jobs));
      if (!found) continue;
      expect(found.job.status).toBe('failed');

      await jobManager.retry(id);
      await jobManager.settled(id);
      const [record] = (await openJobManager(device)).seen.jobs;
      const names = ['a_small.jpg', 'a_small_2.jpg', 'a_small_3.jpg'];
      expect(record.job.status).toBe('done');
      expect(record.images).toEqual(expect.arrayContaining(found.images));
      expect(record.images.map(({ name }) => name).sort()).toEqual(names);
      expect(device.storedFiles()).toEqual(namedFiles(record));
      if (settings.output) {
        expect([
          ...extractZip(device.files.at(record.bundle.uri)).keys(),
        ]).toEqual(names);
      }
    }
    expect(kills).toBeGreaterThanOrEqual(7);
  },
);

test('Cancel sets the status at once, keeps what was done and leaves nothing else', async () => {
  const device = testDevice();
  let atCancel;
  const jobManager = await openJobManager(device, ([record]) => {
    if (record?.images.length !== 10 || record.job.status !== 'running') return;
    void jobManager.cancel(record.job.id);
    atCancel = jobManager.seen.jobs[0];
  });
  const draft = await draftJob(device, copies(30), { output: 'zip' });
  await jobManager.start(draft);
  await jobManager.settled(draft.job.id);

  expect(atCancel.job.status).toBe('cancelled');
  expect(atCancel.job.outputIds).toHaveLength(10);
  expect(device.storedFiles()).toEqual(namedFiles(atCancel));
  expect(device.held.size).toBe(0);
  expect((await openJobManager(device)).seen.jobs).toEqual([atCancel]);
});

test('a double tap starts one job', async () => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const draft = await draftJob(device, copies(2));
  const started = await Promise.all([
    jobManager.start(draft),
    jobManager.start(draft),
  ]);
  await jobManager.settled(draft.job.id);
  expect(started).toEqual([true, false]);
  expect(device.storedFiles()).toHaveLength(6);
});

test('too little free space blocks the job and says how much it needs', async () => {
  const device = testDevice();
  device.files.freeBytes = async () => 39_000;
  await expect(runOn(copies(2), { targetKB: 10 }, device)).rejects.toThrow(
    'needs 40 KB free, and there is 39 KB',
  );
  expect(device.store.values.size).toBe(0);
});

test('a PDF of more than 200 pages is refused at once', async () => {
  const device = testDevice();
  const draft = await draftJob(device, copies(1), { action: 'pdf' });
  const items = Array(201).fill(draft.items[0]);
  await expect(
    (await openJobManager(device)).start({ ...draft, items }),
  ).rejects.toThrow('at most 200 pages');
});

test('a disk that fills midway stops the job and keeps what was finished', async () => {
  const device = testDevice({ lanes: 1 });
  const { write } = device.files;
  let outputs = 0;
  device.files.write = async (path, bytes) => {
    await write(path, bytes);
    if (!/picked|thumb/.test(path) && ++outputs > 2) throw diskFull();
  };
  const { record } = await runOn(copies(5), {}, device);
  expect(record.job).toMatchObject({
    status: 'failed',
    error: diskFull().message,
  });
  expect(record.images).toHaveLength(2);
  expect(outputs).toBeLessThan(5);
  expect(device.storedFiles()).toEqual(namedFiles(record));
});
