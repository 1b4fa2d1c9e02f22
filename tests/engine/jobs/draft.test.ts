import { expect, test } from 'vitest';
import { diskFull } from '@/engine/failure';
import { noEdit } from '@/engine/model/edit';
import { openJobManager, processDraft, select } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const photo = await photoJpeg({ width: 64, height: 48 });

const withSelection = async () => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const { items } = await select(
    jobManager,
    ['a', 'b', 'c'].map((name) => [name, photo]),
    'pdf',
  );
  const names = () => jobManager.draft.current?.items.map(({ name }) => name);
  return {
    device,
    jobManager,
    draft: jobManager.draft,
    ids: items.map(({ id }) => id),
    names,
  };
};

test('a selection outlives a restart with its order, edits, scans and changed settings', async () => {
  const { device, draft, ids } = await withSelection();
  const crop = { x: 0, y: 0, width: 0.5, height: 1 };
  await draft.addScan(device.picked(null, photo), noEdit);
  await draft.reorder([ids[2], ids[0], ids[1]]);
  await draft.edit(ids[0], { ...noEdit, crop, rotation: 90 });
  await draft.keepFields({ pageSize: 'letter' });

  const resumed = (await openJobManager(device)).draft.current;
  expect(resumed).toEqual(draft.current);
  expect(resumed).toMatchObject({
    action: 'pdf',
    changedFields: { pageSize: 'letter' },
    items: [
      { name: 'c' },
      { name: 'a', edit: { crop, rotation: 90 }, width: 48, height: 32 },
      { name: 'b' },
      { kind: 'scan' },
    ],
  });
  expect(device.storedFiles()).toEqual(namedFiles(resumed));
  expect(Buffer.from(await device.files.read(resumed.items[1].uri))).toEqual(
    photo,
  );
});

test('a removed picture comes back in its place, until the removal is final', async () => {
  const { device, draft, ids, names } = await withSelection();
  await draft.remove(ids[1]);
  expect(names()).toEqual(['a', 'c']);
  await draft.undoRemoval();
  expect(names()).toEqual(['a', 'b', 'c']);
  expect(device.storedFiles()).toEqual(namedFiles(draft.current));

  await draft.remove(ids[0]);
  await draft.finaliseRemoval();
  await draft.undoRemoval();
  expect(names()).toEqual(['b', 'c']);
  expect(device.storedFiles()).toEqual(namedFiles(draft.current));
});

test('Discard can be undone, and once final leaves nothing', async () => {
  const { device, draft, names } = await withSelection();
  await draft.discard();
  expect(draft.current).toBeNull();
  await draft.undoRemoval();
  expect(names()).toEqual(['a', 'b', 'c']);
  expect((await openJobManager(device)).draft.current).toEqual(draft.current);

  await draft.discard();
  await draft.finaliseRemoval();
  expect(device.storedFiles()).toEqual([]);
  expect(device.store.values.size).toBe(0);
});

test.each([
  ['its file', (device) => [device.files, 'write']],
  ['its record', (device) => [device.store, 'setItem']],
])(
  'a scan is not counted when the storage cannot take %s, and can be kept again',
  async (_, part) => {
    const { device, draft, names } = await withSelection();
    let discarded = false;
    const shot = {
      ...device.picked(null, photo),
      discard: async () => (discarded = true),
    };
    const [port, call] = part(device);
    const working = port[call];
    port[call] = () => Promise.reject(diskFull());
    await expect(draft.addScan(shot, noEdit)).rejects.toThrow(
      /Free some space/,
    );
    expect(draft.current.arriving).toBe(0);
    expect(names()).toEqual(['a', 'b', 'c']);
    expect(discarded).toBe(false);
    expect(device.storedFiles()).toEqual(namedFiles(draft.current));

    port[call] = working;
    await draft.addScan(shot, noEdit);
    expect((await openJobManager(device)).draft.current.items).toHaveLength(4);
  },
);

test('a picture that the system removed fails alone, before or after a restart', async () => {
  const { device, draft } = await withSelection();
  await device.files.remove(draft.current.items[0].uri);
  const jobManager = await openJobManager(device);
  await device.files.remove(draft.current.items[1].uri);
  const id = await processDraft(jobManager);
  await jobManager.settled();
  const { items, images } = jobManager.recordOf(id);
  const removed = expect.stringMatching(/system removed/);
  expect(items.map(({ error }) => error)).toEqual([removed, removed, null]);
  expect(images).toHaveLength(1);
});

test('a double tap starts one job', async () => {
  const { device, jobManager, draft } = await withSelection();
  const { id } = draft.current;
  expect(
    await Promise.all([processDraft(jobManager), processDraft(jobManager)]),
  ).toEqual([id, null]);
  await jobManager.settled();
  expect(device.storedFiles()).toHaveLength(9);
});
