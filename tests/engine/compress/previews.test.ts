import sharp from 'sharp';
import { expect, test } from 'vitest';
import { orderedImages } from '@/engine/model/lookups';
import { defaultPrefs } from '@/engine/model/prefs';
import { builtInPresets } from '@/engine/model/presets';
import { settingsFor } from '@/engine/model/settingsForm';
import { openJobManager, select, settingsOf } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';
import { eachKindOfPicture } from '../../support/previewKinds';
import { testDevice } from '../../support/testDevice';

const pictures = await eachKindOfPicture();
const photo = await photoJpeg({ width: 640, height: 480 });

const selectionOf = async (sources, action = 'compress') => {
  const device = testDevice();
  const jobManager = await openJobManager(device);
  const draft = await select(jobManager, sources, action);
  const { namePattern } = defaultPrefs;
  const preview = (settings, index = 0) =>
    jobManager.previews.make(
      jobManager.recipesFor(draft, settings, namePattern)(draft.items[index]),
    );
  const process = async (settings) => {
    device.calls.encode.length = 0;
    const id = await jobManager.process(settings, namePattern);
    await jobManager.settled();
    return orderedImages(jobManager.recordOf(id));
  };
  const previewFiles = () =>
    device.storedFiles().filter((path) => path.startsWith('previews/'));
  return { device, jobManager, draft, preview, process, previewFiles };
};

test.each(
  builtInPresets.flatMap(({ id, fields }) =>
    Object.keys(pictures).map((kind) => [id, kind, fields]),
  ),
)('%s on a %s saves the previewed bytes', async (_, kind, changedFields) => {
  const one = await selectionOf([[kind, pictures[kind]]]);
  const settings = settingsFor({ ...one.draft, changedFields }, defaultPrefs);
  const shown = await one.device.files.read((await one.preview(settings)).uri);

  const [image] = await one.process(settings);
  expect(Buffer.from(await one.device.files.read(image.uri))).toEqual(
    Buffer.from(shown),
  );
  expect(one.device.calls.encode).toEqual([]);
  expect(one.previewFiles()).toEqual([]);
});

test('a change just before Process is not lost to an older preview', async () => {
  const { preview, process } = await selectionOf([['a.jpg', photo]]);
  await preview(settingsOf({ targetKB: 40 }));
  const overtaken = preview(settingsOf({ targetKB: 30 })).catch(() => null);

  const [{ bytes }] = await process(settingsOf({ targetKB: 15 }));
  await overtaken;
  expect(bytes).toBeGreaterThan(13_800);
  expect(bytes).toBeLessThanOrEqual(15_000);
});

test('a preview that is overtaken encodes nothing, and leaves no file', async () => {
  const { device, preview, previewFiles } = await selectionOf([['a', photo]]);
  device.calls.encode.length = 0;
  const first = preview(settingsOf({ quality: 61 })).catch(({ code }) => code);
  const { uri } = await preview(settingsOf({ quality: 62 }));

  expect(await first).toBe('cancelled');
  expect(device.calls.encode.map(({ quality }) => quality)).toEqual([62]);
  expect(previewFiles()).toEqual([uri]);
});

test('an earlier job that is still at work leaves the next selection’s preview alone', async () => {
  const { device, jobManager, process } = await selectionOf([['a', photo]]);
  const [{ jobId, uri }] = await process(settingsOf());
  await device.files.remove(uri);
  const draft = await select(jobManager, [['b', photo]]);
  const { decode } = device.codec;
  let resume;
  const retried = new Promise((resolve) => (resume = resolve));
  device.codec.decode = async (path, request) => {
    if (path === draft.items[0].uri) await retried;
    return decode(path, request);
  };

  const preview = jobManager.previews.make(
    jobManager.recipesFor(draft, settingsOf(), '{name}')(draft.items[0]),
  );
  await jobManager.retry(jobId);
  await jobManager.settled();
  resume();
  expect((await preview).size).toEqual({ width: 640, height: 480 });
});

test('a preview that the system removed is made again, for the screen and for the job', async () => {
  const { device, preview, process } = await selectionOf([['a.jpg', photo]]);
  const settings = settingsOf({ targetKB: 20 });
  await device.files.remove((await preview(settings)).uri);
  const again = await preview(settings);
  expect(await device.files.size(again.uri)).toBe(again.bytes);

  await device.files.remove(again.uri);
  expect(await process(settings)).toMatchObject([{ bytes: again.bytes }]);
});

test('a previewed file is still checked once it is saved', async () => {
  const { device, jobManager, preview, process } = await selectionOf([
    ['a.jpg', photo],
  ]);
  const settings = settingsOf({ targetKB: 20 });
  const { uri, bytes } = await preview(settings);
  const tagged = await sharp(photo)
    .resize(64)
    .withExif({ IFD0: { Make: 'Camera' } })
    .toBuffer();
  await device.files.write(uri, Buffer.concat([tagged], bytes));

  expect(await process(settings)).toEqual([]);
  expect(jobManager.seen.jobs[0].job.status).toBe('failed');
});

test('previews are bounded, and go with Clear', async () => {
  const small = await photoJpeg({ width: 48, height: 32 });
  const { device, jobManager, preview, previewFiles } = await selectionOf([
    ['a.jpg', small],
  ]);
  for (let quality = 50; quality < 90; quality++) {
    await preview(settingsOf({ quality }));
  }
  expect(previewFiles()).toHaveLength(24);

  const running = preview(settingsOf({ quality: 95 })).catch(() => null);
  await jobManager.clear();
  await running;
  expect(device.storedFiles()).toEqual([]);
  expect(device.held.size).toBe(0);
});

test('the next pictures are made beside the shown one, and a change drops them', async () => {
  const device = testDevice({ lanes: 4 });
  const jobManager = await openJobManager(device);
  const sources = ['a', 'b', 'c'].map((name) => [name, photo]);
  const draft = await select(jobManager, sources);
  const show = (targetKB) => {
    const recipeOf = jobManager.recipesFor(
      draft,
      settingsOf({ targetKB }),
      '{name}',
    );
    const [shown, ...following] = draft.items.map(recipeOf);
    const { previews } = jobManager;
    return Promise.allSettled([
      previews.make(shown),
      previews.prepare(following),
    ]);
  };
  await Promise.all([show(40), show(20)]);
  const stored = device.storedFiles();
  expect(stored.filter((path) => path.startsWith('previews/'))).toHaveLength(3);

  device.calls.encode.length = 0;
  const id = await jobManager.process(settingsOf({ targetKB: 20 }), '{name}');
  await jobManager.settled();
  const { images } = jobManager.recordOf(id);
  expect(images.map(({ bytes }) => bytes <= 20_000)).toEqual([
    true,
    true,
    true,
  ]);
  expect(device.calls.encode).toEqual([]);
});
