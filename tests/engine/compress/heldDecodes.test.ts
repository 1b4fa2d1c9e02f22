import { expect, test } from 'vitest';
import { defaultPrefs } from '@/engine/model/prefs';
import { openJobManager, runOn, select, settingsOf } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const photo = await photoJpeg({ width: 2200, height: 1100 });
const sources = ['a', 'b', 'c'].map((name) => [name, photo]);
const withRoomFor = (photos: number) =>
  testDevice({ sparePixels: photos * 1100 * 550 });

test('a job decodes again only what there was no room to hold, and gives the same files', async () => {
  const small = { resize: 'exact', width: 400, height: 200, targetKB: 20 };
  const run = await runOn(sources, small, withRoomFor(2));

  expect(run.device.calls.decode).toHaveLength(1);
  expect(run.saved).toEqual(Array(3).fill(run.saved[0]));
  expect(run.device.held.size).toBe(0);
});

test('a changed setting decodes nothing, within the room that there is', async () => {
  const device = testDevice({ sparePixels: 2200 * 1100 });
  const jobManager = await openJobManager(device);
  const draft = await select(jobManager, sources);
  const preview = (quality) =>
    jobManager.previews.make(
      jobManager.recipesFor(
        draft,
        settingsOf({ quality }),
        defaultPrefs.namePattern,
      )(draft.items[2]),
    );
  device.calls.decode.length = 0;
  for (const quality of [60, 70, 80]) await preview(quality);

  expect(device.calls.decode).toEqual([{ width: 2200, height: 1100 }]);
  expect(device.held.size).toBe(1);
});

test('a discarded selection leaves no pixels in memory', async () => {
  const device = withRoomFor(3);
  const jobManager = await openJobManager(device);
  await select(jobManager, sources);
  expect(device.held.size).toBe(3);

  await jobManager.draft.discard();
  expect(device.held.size).toBe(0);
});

test('a lower limit returns to the pick’s decode after a larger one', async () => {
  const device = testDevice({ sparePixels: 2 * 2200 * 1100 });
  const jobManager = await openJobManager(device);
  const draft = await select(jobManager, sources);
  device.calls.decode.length = 0;
  for (const settings of [{ quality: 80 }, { targetKB: 60 }]) {
    const recipeOf = jobManager.recipesFor(
      draft,
      settingsOf(settings),
      '{name}',
    );
    await jobManager.previews.make(recipeOf(draft.items[0]));
  }
  expect(device.calls.decode).toEqual([{ width: 2200, height: 1100 }]);
});
