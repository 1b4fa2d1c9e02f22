import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { canRetry } from '@/engine/jobs/retry';
import { hasResult, isReadable } from '@/engine/model/lookups';
import { noEdit } from '@/engine/model/edit';
import { openJobManager, processDraft, select } from '../../support/jobs';
import { keepExports } from '../../support/keepingExporter';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';
import { revisionOf } from '../../support/retries';

const photo = await photoJpeg({ width: 48, height: 32 });

const nth = (list, n) => list[n % list.length];

/** Each may leave work in hand, so that the next step meets it halfway. */
const steps = {
  pick: ({ app }, n) => select(app, Array((n % 3) + 1).fill(['a.jpg', photo])),
  async scan({ app, device }) {
    await app.draft.open('compress');
    await app.draft.addScan(device.picked(null, photo), noEdit);
  },
  process: ({ app }, n) =>
    processDraft(app, { output: nth(['files', 'zip'], n) }),
  cancel: ({ app, job }) => job && app.cancel(job.job.id),
  retry: ({ app, job }, n) =>
    job &&
    app.retry(
      job.job.id,
      n % 2 ? revisionOf({ quality: 40 }, job.job.itemIds) : undefined,
    ),
  save: ({ app, job }) =>
    job &&
    app
      .save(job.job.id, 'files')
      .catch((error) => expect(error.code).toBe('missing')),
  wait: ({ app }) => app.settled(),
  async clear(world) {
    await world.app.clear();
    world.scans.clear();
    world.results.clear();
  },
  async purge({ app, device, purged }, n) {
    await app.settled();
    const path = nth(device.storedFiles(), n);
    if (!path) return;
    purged.add(path);
    await device.files.remove(path);
  },
  async relaunch(world) {
    await world.app.settled();
    world.app = await openJobManager(world.device);
  },
};

const itemsIn = ({ seen, draft }) =>
  [...seen.jobs, draft.current ?? { items: [] }].flatMap(({ items }) => items);

/** Notes every scan and result that the app has shown, with the files that hold it. */
const remember = ({ app, scans, results }) => {
  for (const item of itemsIn(app).filter(isReadable)) {
    if (item.kind === 'scan') scans.set(item.id, item.uri);
  }
  for (const { images } of app.seen.jobs) {
    for (const { sourceId, uri } of images) results.set(sourceId, uri);
  }
};

const expectNothingLost = async ({ app, device, scans, results, purged }) => {
  await app.settled();
  for (const { job } of app.seen.jobs) await app.checkFiles(job.id);
  remember({ app, scans, results });
  const stored = device.storedFiles();
  const named = namedFiles(...app.seen.jobs, app.draft.current);
  for (const path of [...scans.values(), ...results.values()]) {
    if (!purged.has(path)) expect(stored).toContain(path);
  }
  expect(stored).toEqual(named.filter((path) => !purged.has(path)));
};

test('no sequence of steps loses a result or a scan, or leaves a stray file', async () => {
  const names = [
    ...Object.keys(steps),
    'pick',
    'scan',
    'process',
    'process',
    'retry',
  ];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(50));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 24, size: 'max' }),
      async (sequence) => {
        let ids = 0;
        const device = Object.assign(testDevice(), {
          newId: () => `id${ids++}`,
        });
        keepExports(device);
        const app = await openJobManager(device);
        const world = {
          device,
          app,
          scans: new Map(),
          results: new Map(),
          purged: new Set(),
        };
        for (const [name, n] of sequence) {
          world.job = nth(world.app.seen.jobs, n);
          await steps[name](world, n);
          remember(world);
          if (['wait', 'clear', 'relaunch'].includes(name))
            await expectNothingLost(world);
        }
        await steps.relaunch(world);
        await expectNothingLost(world);

        for (const record of world.app.seen.jobs.filter(canRetry)) {
          await world.app.retry(record.job.id);
        }
        await expectNothingLost(world);
        for (const record of world.app.seen.jobs) {
          const remakable = record.items.filter(
            (item) => item.facts && !item.gone,
          );
          expect(remakable.filter((item) => !hasResult(record, item))).toEqual(
            [],
          );
        }
      },
    ),
    { numRuns: 80 },
  );
});
