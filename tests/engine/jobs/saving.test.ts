import { expect, test } from 'vitest';
import { diskFull } from '@/engine/failure';
import { orderedImages } from '@/engine/model/lookups';
import { runOn } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';

const photo = await photoJpeg({ width: 64, height: 48 });

const saveWith = async (place, exporter, outcome = 'offered') => {
  const { device, jobManager, id } = await runOn([
    ['a.jpg', photo],
    ['b.jpg', photo],
  ]);
  const shared = [];
  const share = async (files) => {
    shared.push(...files.map(({ name }) => name));
    return outcome;
  };
  device.exporter = { ...exporter, share };
  const report = await jobManager.save(id, place).catch((error) => error);
  const places = orderedImages(jobManager.recordOf(id)).map(
    ({ savedTo }) => savedTo,
  );
  const marked = jobManager.recordOf(id).job.shared;
  return { report, places, shared, marked };
};

test('a folder keeps what it holds, whatever its letter case', async () => {
  const added = [];
  const folder = {
    takenNames: async () => ['A_SMALL.JPG'],
    add: async ({ name }) => added.push(name),
  };
  const { places } = await saveWith('files', {
    chooseFolder: async () => folder,
  });
  expect(added).toEqual(['a_small_2.jpg', 'b_small.jpg']);
  expect(places).toEqual(['files', 'files']);
});

test('only what really reached the folder counts as saved', async () => {
  const folder = {
    takenNames: async () => [],
    add: async ({ name }) =>
      name === 'b_small.jpg' && Promise.reject(diskFull()),
  };
  expect(
    await saveWith('files', { chooseFolder: async () => folder }),
  ).toMatchObject({
    report: { code: 'diskFull' },
    places: ['files', 'none'],
  });
  const dismissed = await saveWith('files', {
    chooseFolder: async () => null,
  });
  expect(dismissed.places).toEqual(['none', 'none']);
});

test('a denied gallery falls back to Share, and counts as shared', async () => {
  const gallery = { requestAccess: async () => false };
  expect(await saveWith('gallery', { gallery })).toEqual({
    report: { saved: 0, shared: 2 },
    places: ['none', 'none'],
    shared: ['a_small.jpg', 'b_small.jpg'],
    marked: true,
  });
});

test.each([
  ['offered', true],
  ['dismissed', false],
])(
  'where a folder keeps one file of several, they are %s through Share',
  async (outcome, marked) => {
    expect(
      await saveWith('files', { savesOneAtMost: true }, outcome),
    ).toMatchObject({
      places: ['none', 'none'],
      shared: ['a_small.jpg', 'b_small.jpg'],
      marked,
    });
  },
);

test('a save skips only what went to the same place', async () => {
  const { device, jobManager, id } = await runOn([
    ['a.jpg', photo],
    ['b.jpg', photo],
  ]);
  const [inGallery, inFolder] = [[], []];
  let room = 1;
  device.exporter = {
    gallery: {
      requestAccess: async () => true,
      add: async ({ name }) =>
        room-- > 0 ? inGallery.push(name) : Promise.reject(diskFull()),
    },
    chooseFolder: async () => ({
      takenNames: async () => [],
      add: async ({ name }) => inFolder.push(name),
    }),
  };
  await expect(jobManager.save(id, 'gallery')).rejects.toThrow();
  await jobManager.save(id, 'files');
  room = 2;
  await jobManager.save(id, 'gallery');

  expect(inFolder).toEqual(['a_small.jpg', 'b_small.jpg']);
  expect(inGallery).toEqual(['a_small.jpg', 'b_small.jpg']);
});

test('a file that the gallery refuses is shared, and the rest are saved', async () => {
  const gallery = {
    requestAccess: async () => true,
    add: async ({ name }) =>
      name === 'a_small.jpg' && Promise.reject(new Error('3302')),
  };
  expect(await saveWith('gallery', { gallery })).toMatchObject({
    places: ['none', 'gallery'],
    shared: ['a_small.jpg'],
  });
});

test('a result takes a typed name, made safe and distinct from the others', async () => {
  const { jobManager, id, images } = await runOn([
    ['a.jpg', photo],
    ['b.jpg', photo],
  ]);
  const names = () =>
    orderedImages(jobManager.recordOf(id)).map(({ name }) => name);
  await jobManager.rename(id, images[0].id, 'Passport');
  await jobManager.rename(id, images[1].id, 'passport.JPG');
  expect(names()).toEqual(['Passport.jpg', 'passport_2.jpg']);
  await jobManager.rename(id, images[1].id, '../up');
  expect(names()[1]).toMatch(/^[^/.]*up\.jpg$/);
});
