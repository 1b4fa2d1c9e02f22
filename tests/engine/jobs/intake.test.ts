import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { diskFull } from '@/engine/failure';
import { importPhoto } from '@/engine/intake/importPhoto';
import { runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const photo = await photoJpeg({ width: 640, height: 480 });
const take = (device, bytes) =>
  importPhoto(device, 'job', device.picked('a.jpg', bytes));

test('bad files fail alone with their reasons, and other types are skipped', async () => {
  const { record, images, device } = await runOn([
    ['empty.jpg', new Uint8Array()],
    ['cut.jpg', photo.subarray(0, 9000)],
    ['good.png', photo],
    ['gif.jpg', await sharp(photo).gif().toBuffer()],
  ]);
  expect(record.items.map(({ name, error }) => [name, error])).toEqual([
    ['empty.jpg', expect.stringMatching(/empty/)],
    ['cut.jpg', expect.stringMatching(/cut off/)],
    ['good.png', null],
  ]);
  expect(images.map(({ name }) => name)).toEqual(['good_small.jpg']);
  expect(record.job.status).toBe('done');
  expect(device.storedFiles()).toEqual(namedFiles(record));
});

test.each([30, 60, 90, 100])(
  'a JPEG of quality %i with zeros written over its picture is refused',
  async (quality) => {
    const sound = await sharp(photo).jpeg({ quality }).toBuffer();
    const item = await take(testDevice(), sound.fill(0, 4096, 8192));
    expect(item.error).toMatch(/missing|damaged/);
  },
);

test.each(['#808080', '#000000', '#ffffff'])(
  'a picture that really is all %s is accepted',
  async (background) => {
    const plain = sharp({
      create: { width: 3000, height: 2000, channels: 3, background },
    });
    const item = await take(testDevice(), await plain.jpeg().toBuffer());
    expect(item.error).toBeNull();
  },
);

test('a source past a limit is refused before it is decoded', async () => {
  const device = testDevice();
  const heavy = { ...device.picked('a.jpg', photo), bytes: 200_000_001 };
  const wide = Buffer.from(photo);
  const frame = wide.indexOf(Buffer.from([0xff, 0xc0]));
  wide.writeUInt16BE(16_000, frame + 5);
  wide.writeUInt16BE(16_000, frame + 7);

  expect((await importPhoto(device, 'job', heavy)).error).toMatch(
    /limit of 200 MB/,
  );
  expect((await take(device, wide)).error).toMatch(/limit of 250 megapixels/);
  expect(device.calls.decode).toEqual([]);
  expect(device.storedFiles()).toEqual([]);
});

test('a photo is read once, and a full storage is named as the reason', async () => {
  const device = testDevice();
  const read = vi.spyOn(device.files, 'read');
  const picked = device.picked('a.jpg', photo);
  const readPicked = vi.spyOn(picked, 'read');
  await importPhoto(device, 'job', picked);
  expect(readPicked).toHaveBeenCalledTimes(1);
  // That is the decoder's own.
  expect(read).toHaveBeenCalledTimes(1);

  vi.spyOn(device.files, 'write').mockRejectedValue(diskFull());
  expect((await take(device, photo)).error).toMatch(/storage is full/);
});
