import { expect, test } from 'vitest';
import { pickAgain } from '@/engine/intake/pickAgain';
import { noEdit } from '@/engine/model/edit';
import {
  openJobManager,
  processDraft,
  runOn,
  select,
} from '../../support/jobs';
import { colourAt, photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const edit = {
  ...noEdit,
  covers: [{ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }],
};
const source = ['a.jpg', await photoJpeg({ width: 400, height: 300 }), edit];

test('a cover lasts through a restart, Retry and Use again', async () => {
  const device = testDevice();
  await select(await openJobManager(device), [source]);
  const jobs = await openJobManager(device);
  const results = [];
  const finished = async (id) => {
    await jobs.settled();
    results.push(jobs.recordOf(id).images[0]);
    return jobs.recordOf(id);
  };

  const id = await processDraft(jobs);
  await finished(id);
  await device.files.remove(results[0].uri);
  await jobs.checkFiles(id);
  await jobs.retry(id);
  const [item] = (await finished(id)).items;
  await jobs.draft.open('compress');
  await jobs.draft.add([pickAgain(device.files, item)]);
  await finished(await processDraft(jobs));

  expect(new Set(results.map(({ uri }) => uri)).size).toBe(3);
  expect(results.map(({ covered }) => covered)).toEqual([1, 1, 1]);
});

test('the text reader is given the covered page', async () => {
  const { device, jobManager, id } = await runOn([source]);
  const seen = [];
  device.textReader = {
    async read(path) {
      // The page may be read on its side too; this spot is covered either way.
      seen.push(
        String(await colourAt(await device.files.read(path), 170, 170)),
      );
      return 'text';
    },
  };

  await jobManager.extractText(id, () => {});
  await jobManager.settled();

  expect([...new Set(seen)]).toEqual(['0,0,0,255']);
});
