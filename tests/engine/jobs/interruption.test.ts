import sharp from 'sharp';
import { expect, test } from 'vitest';
import { diskFull } from '@/engine/failure';
import { outputsOf } from '@/engine/model/lookups';
import { noEdit } from '@/engine/model/edit';
import { dyingAt } from '../../support/dyingDevice';
import { format1, storeSample } from '../../support/storedSamples';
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
import { extractZip } from '../../support/zipReaders';
import { revisionOf } from '../../support/retries';

const photo = await photoJpeg({ width: 320, height: 240 });
const copies = (count) => Array.from({ length: count }, () => ['a.jpg', photo]);

/** Kills `work` at its first write, then its second, and so on. Gives the count of kills. */
const killAtEveryWrite = async ({
  prepare = async (_device) => {},
  work,
  check,
}) => {
  for (let nth = 1; ; nth++) {
    const device = testDevice();
    const prepared = await prepare(device);
    const { dying, died } = dyingAt(device, nth);
    const life = openJobManager(dying).then(async (doomed) => {
      await work(doomed, prepared);
      await doomed.settled();
    });
    if (!(await Promise.race([died, life]))) return nth - 1;

    const jobManager = await openJobManager(device);
    const stored = [...jobManager.seen.jobs, jobManager.draft.current];
    expect(device.storedFiles()).toEqual(namedFiles(...stored));
    await check(jobManager, prepared, device);
  }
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
    const kills = await killAtEveryWrite({
      prepare: async (device) =>
        select(await openJobManager(device), copies(3)),
      work: (doomed) => processDraft(doomed, settings),
      async check(jobManager, draft, device) {
        const [found] = jobManager.seen.jobs;
        if (!found) return expect(jobManager.draft.current).toEqual(draft);
        expect(found.job.status).toBe('failed');

        await jobManager.retry(draft.id);
        await jobManager.settled();
        const [record] = (await openJobManager(device)).seen.jobs;
        const names = ['a_small.jpg', 'a_small_2.jpg', 'a_small_3.jpg'];
        expect(record.job.status).toBe('done');
        expect(record.images).toEqual(expect.arrayContaining(found.images));
        expect(record.images.map(({ name }) => name).sort()).toEqual(names);
        expect(device.storedFiles()).toEqual(namedFiles(record));
        if (!settings.output) return;
        expect([
          ...extractZip(device.files.at(record.bundle.uri)).keys(),
        ]).toEqual(names);
      },
    });
    expect(kills).toBeGreaterThanOrEqual(7);
  },
);

test('killed at every write of a selection, each page that was counted is there', async () => {
  const kills = await killAtEveryWrite({
    prepare: async () => ({ scans: [] }),
    async work({ device, draft }, { scans }) {
      await draft.open('pdf');
      for (let page = 0; page < 2; page++) {
        await draft.addScan(device.picked(null, photo), noEdit);
        scans.push(draft.current.items.at(-1).id);
      }
      await draft.add([device.picked('a.jpg', photo)]);
      await draft.edit(scans[0], { ...noEdit, rotation: 90 });
      await draft.reorder([scans[1], scans[0]]);
      await draft.remove(draft.current.items[2].id);
      await draft.finaliseRemoval();
    },
    check({ draft }, { scans }) {
      const ids = draft.current?.items.map(({ id }) => id) ?? [];
      expect(ids).toEqual(expect.arrayContaining(scans));
    },
  });
  expect(kills).toBeGreaterThanOrEqual(12);
});

test('killed at every write after a migration, the jobs of format 1 stay whole', async () => {
  const kills = await killAtEveryWrite({
    prepare: (device) => storeSample(device, format1),
    async work(doomed, records) {
      keepExports(doomed.device);
      for (const { job } of records) await doomed.save(job.id, 'files');
    },
    check({ seen }, records, device) {
      expect(seen.jobs).toMatchObject(records.map(({ job }) => ({ job })));
      expect(device.storedFiles()).toEqual(namedFiles(format1));
    },
  });
  expect(kills).toBeGreaterThanOrEqual(2);
});

test('killed at every write of Retry with Auto, there is always a result to save', async () => {
  const png = await sharp(photo).png().toBuffer();
  const exact = { resize: 'exact', width: 400, height: 300, lockRatio: false };
  const kills = await killAtEveryWrite({
    prepare: (device) =>
      runOn(
        [['a.png', png]],
        { ...exact, targetKB: 10, output: 'zip' },
        device,
      ),
    work: (doomed, { id, record }) =>
      doomed.retry(id, revisionOf({ resize: 'auto' }, record.job.itemIds)),
    async check(jobManager, { id, images }, device) {
      expect(images).toMatchObject([{ targetMet: false }]);
      const found = jobManager.recordOf(id);
      expect(found.images).toHaveLength(1);
      expect(extractZip(device.files.at(outputsOf(found)[0].uri)).size).toBe(1);
    },
  });
  expect(kills).toBeGreaterThanOrEqual(7);
});

test('Cancel sets the status at once, keeps what was done and leaves nothing else', async () => {
  const device = testDevice();
  let atCancel;
  const jobManager = await openJobManager(device, ([record]) => {
    if (record?.images.length !== 10 || record.job.status !== 'running') return;
    void jobManager.cancel(record.job.id);
    atCancel = jobManager.seen.jobs[0];
  });
  await select(jobManager, copies(30));
  await processDraft(jobManager, { output: 'zip' });
  await jobManager.settled();

  expect(atCancel.job.status).toBe('cancelled');
  expect(atCancel.job.outputIds).toHaveLength(10);
  expect(device.storedFiles()).toEqual(namedFiles(atCancel));
  expect(device.held.size).toBe(0);
  expect((await openJobManager(device)).seen.jobs).toEqual([atCancel]);
});

test('too little free space blocks the job, says how much it needs and keeps the selection', async () => {
  const device = testDevice();
  device.files.freeBytes = async () => 39_000;
  await expect(runOn(copies(2), { targetKB: 10 }, device)).rejects.toThrow(
    'needs 40 KB free, and there is 39 KB',
  );
  const { seen, draft } = await openJobManager(device);
  expect(seen.jobs).toEqual([]);
  expect(draft.current.items).toHaveLength(2);
});

test('a PDF of more than 200 pages is refused at once', async () => {
  const empty = Array(201).fill(['a.jpg', new Uint8Array()]);
  await expect(runOn(empty, { action: 'pdf' })).rejects.toThrow(
    'at most 200 pages',
  );
});

test('a disk that fills midway stops the job and keeps what was finished', async () => {
  const device = testDevice({ lanes: 1 });
  const jobManager = await openJobManager(device);
  await select(jobManager, copies(5));
  const { write } = device.files;
  let outputs = 0;
  device.files.write = async (path, bytes) => {
    await write(path, bytes);
    if (++outputs > 2) throw diskFull();
  };
  await processDraft(jobManager);
  await jobManager.settled();
  const [record] = jobManager.seen.jobs;
  expect(record.job).toMatchObject({
    status: 'failed',
    error: diskFull().message,
  });
  expect(record.images).toHaveLength(2);
  expect(outputs).toBeLessThan(5);
  expect(device.storedFiles()).toEqual(namedFiles(record));
});
