import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import * as metadata from '@/engine/metadata';
import { privateTags, readTags } from '../../support/exiftool';
import { runOn, runOne } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { lookDifference } from '../../support/photos';
import { invented, taggedImage } from '../../support/taggedImages';
import { testDevice } from '../../support/testDevice';

vi.mock('@/engine/metadata', { spy: true });
afterEach(() => vi.resetAllMocks());

const size = { width: 800, height: 600, orientation: 6 };
const sources = {
  jpeg: await taggedImage('jpeg', size),
  png: await taggedImage('png', size),
  webp: await taggedImage('webp', size),
};

const waysOut = {
  'Clean only': { action: 'clean' },
  'exact pixels': { action: 'clean', keepPixels: true },
  quality: { quality: 60 },
  'already optimal': { targetKB: 9000 },
  'a missed target': {
    targetKB: 10,
    resize: 'exact',
    format: 'jpeg',
    width: 1500,
    height: 2000,
  },
  'a ZIP': { output: 'zip' },
};

describe.each(Object.entries(waysOut))('through %s', (_, settings) => {
  test('nothing private is left, and the picture is upright', async () => {
    const { saved, images, device } = await runOn(
      Object.entries(sources),
      settings,
    );
    expect(privateTags(saved)).toEqual([[], [], []]);
    expect(images.every(({ privacy }) => privacy === 'full')).toBe(true);
    for (const output of saved) {
      expect(await lookDifference(output, sources.png)).toBeLessThan(4);
    }
    expect([...device.store.values.values()].join()).not.toContain(
      invented.make,
    );
  });
});

describe.each(Object.entries({ ...waysOut, 'a PDF': { output: 'pdf' } }))(
  'a leak on the way to %s fails the item and deletes the file',
  (_, settings) => {
    const expectRefusal = async (device) => {
      const { record, item } = await runOne(sources.jpeg, settings, device);
      expect(item.error).toMatch(/check/i);
      expect(record).toMatchObject({
        job: { status: 'failed' },
        images: [],
        bundle: null,
      });
      expect(device.storedFiles()).toEqual(namedFiles(record));
    };

    test('from an encoder and a filter that both leak', async () => {
      metadata.keepOnlyPicture.mockImplementation((bytes) => bytes);
      metadata.cleanOriginal.mockImplementation(async (bytes) => bytes);
      await expectRefusal(testDevice());
    });

    test('from a storage that leaks', async () => {
      const device = testDevice();
      const { write } = device.files;
      device.files.write = (path, bytes) =>
        write(path, /\.(picked|thumb)/.test(path) ? bytes : sources.jpeg);
      await expectRefusal(device);
    });
  },
);

describe.each(Object.entries(waysOut))(
  'Keep the date taken, through %s',
  (_, way) => {
    const settings = { ...way, privacy: 'keepDate' };

    test('keeps that and nothing else', async () => {
      const { saved, images } = await runOn(Object.entries(sources), settings);
      const date = 'ExifIFD:DateTimeOriginal';
      expect(privateTags(saved)).toEqual([[date], [date], [date]]);
      expect(readTags(saved)).toMatchObject(
        Array(3).fill({ [date]: invented.date }),
      );
      expect(images).toMatchObject(
        Array(3).fill({ privacy: 'keepDate', carried: ['date'] }),
      );
      for (const output of saved) {
        expect(await lookDifference(output, sources.png)).toBeLessThan(4);
      }
    });

    test('fails the item if more than the date is carried', async () => {
      const everything = await metadata.carriedMetadata(sources.jpeg, 'off');
      metadata.carriedMetadata.mockResolvedValue(everything);
      const { record, item, device } = await runOne(sources.jpeg, settings);
      expect(item.error).toMatch('The privacy check found Exif data');
      expect(record.images).toEqual([]);
      expect(device.storedFiles()).toEqual(namedFiles(record));
    });
  },
);

test('a date that slips into a file at full privacy fails the item', async () => {
  const dated = await runOne(sources.jpeg, { privacy: 'keepDate' });
  const device = testDevice();
  const { write } = device.files;
  device.files.write = (path, bytes) =>
    write(path, /\.(picked|thumb)/.test(path) ? bytes : dated.output);
  const { item, images } = await runOne(sources.jpeg, {}, device);
  expect(item.error).toMatch('The privacy check found Exif data');
  expect(images).toEqual([]);
});

test.each([
  ['full', 'roll_small.jpg'],
  ['keepDate', 'roll 190807_small.jpg'],
  ['off', 'roll 190807 23.4567S 45.6789E_small.jpg'],
])(
  "a name tells its photo's date and place as far as %s allows",
  async (privacy, name) => {
    const named = [['roll 190807 23.4567S 45.6789E.jpg', sources.jpeg]];
    expect((await runOn(named, { privacy })).images[0].name).toBe(name);
  },
);

test('a capture date in the name goes only in privacy mode', async () => {
  const named = [['IMG-20240131-WA0007.jpg', sources.jpeg]];
  expect((await runOn(named)).images[0].name).not.toContain('2024');
  expect((await runOn(named, { privacy: 'off' })).images[0].name).toContain(
    '20240131',
  );
});

test.each([
  ['jpeg', { targetKB: 20 }],
  ['jpeg', { targetKB: 20, format: 'webp' }],
  ['png', { targetKB: 200 }],
])(
  'with privacy off, a %s keeps its Exif inside the target %j',
  async (format, settings) => {
    const { output, image } = await runOne(sources[format], {
      ...settings,
      privacy: 'off',
    });
    const [tags] = readTags([output]);
    expect(tags).toMatchObject({
      'IFD0:Make': invented.make,
      'ExifIFD:DateTimeOriginal': invented.date,
      'GPS:GPSLongitude': invented.longitude,
    });
    expect((await sharp(output).metadata()).orientation ?? 1).toBe(1);
    expect(image).toMatchObject({ privacy: 'off', targetMet: true });
    expect(image.carried).toEqual(['location', 'camera', 'date', 'author']);
    expect(output.length).toBeLessThanOrEqual(settings.targetKB * 1000);
    expect(output.length).toBeGreaterThanOrEqual(settings.targetKB * 921.6);
  },
);

test('with privacy off, an untouched picture keeps its orientation', async () => {
  const { output } = await runOne(sources.jpeg, {
    targetKB: 9000,
    privacy: 'off',
  });
  expect(readTags([output])[0]).toMatchObject({
    'IFD0:Orientation': 6,
    'IFD0:Make': invented.make,
  });
});
