import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  straightenAll,
  undoStraightening,
} from '@/engine/jobs/draft/straightenAll';
import { noEdit } from '@/engine/model/edit';
import { openJobManager, processDraft, select } from '../../support/jobs';
import { testDevice } from '../../support/testDevice';

const desk = (shapes) =>
  sharp(
    Buffer.from(
      `<svg width="300" height="400"><rect width="300" height="400" fill="#432"/>${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
const page = [
  'page.jpg',
  await desk('<polygon points="60,40 240,60 255,360 30,340" fill="#eee"/>'),
];
const bare = ['bare.jpg', await desk('')];
const turned = { ...noEdit, rotation: 90 };
const straight = {
  ...noEdit,
  corners: [
    [0.2, 0.1],
    [0.8, 0.15],
    [0.85, 0.9],
    [0.1, 0.85],
  ].map(([x, y]) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
};

const start = async (sources) => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const { items } = await select(jobManager, sources);
  const { draft } = jobManager;
  const [made, fractions] = [{}, []];
  const done = straightenAll(device, draft, (fraction, more) => {
    fractions.push(fraction);
    Object.assign(made, more);
  });
  const edits = () => draft.current.items.map(({ edit }) => edit);
  return { device, jobManager, draft, items, made, fractions, done, edits };
};

test('only unedited pictures with a page change, and Undo spares later edits', async () => {
  const run = await start([page, bare, [...page, turned], page, page]);
  await run.done;
  expect(run.edits()).toEqual([straight, noEdit, turned, straight, straight]);
  expect(run.fractions).toEqual([0.25, 0.5, 0.75, 1]);

  await run.draft.edit(run.items[3].id, turned);
  await undoStraightening(run.draft, run.made);
  expect(run.edits()).toEqual([noEdit, noEdit, turned, turned, noEdit]);
  expect(run.device.held.size).toBe(0);
});

test('a screenshot is not cropped to a card in it', async () => {
  const png = await sharp(page[1]).png().toBuffer();
  const { done, edits } = await start([
    ['Screenshot 1.png', png],
    ['page.png', png],
  ]);
  await done;
  expect(edits()).toEqual([noEdit, straight]);
});

test('an edit made while it runs is kept', async () => {
  const { draft, items, done, edits } = await start([page, page, page]);
  await Promise.all([draft.edit(items[2].id, turned), done]);
  expect(edits()).toEqual([straight, straight, turned]);
});

test('Process waits for it', async () => {
  const { jobManager } = await start([page, page]);
  const id = await processDraft(jobManager);
  await jobManager.settled();
  const { items } = jobManager.recordOf(id);
  expect(items.map(({ edit }) => edit)).toEqual([straight, straight]);
});

test('a picture that fails is reported after the rest are done', async () => {
  const { device, items, done, edits } = await start([page, page, page]);
  await device.files.remove(items[1].uri);
  await expect(done).rejects.toMatchObject({ code: 'missing' });
  expect(edits()).toEqual([straight, noEdit, straight]);
});

test('Clear stops it, and leaves no file', async () => {
  const { device, jobManager, done } = await start([page, page]);
  let cleared;
  const { detectPage } = device.vision;
  device.vision.detectPage = (raster) => {
    cleared = jobManager.clear();
    return detectPage(raster);
  };
  await expect(done).rejects.toThrow('Cancelled');
  await cleared;
  expect(device.storedFiles()).toEqual([]);
});
