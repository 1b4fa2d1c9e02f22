import { writeFileSync } from 'node:fs';
import { files } from '@/device/files';
import { exporter } from '@/device/exporter';
import { cacheFiles, leaveFree, temporaryPlace } from '../phone/disk';
import { phone } from '../phone/phone';

const bytes = (length) => new Uint8Array(length).fill(7);

test('timers run during a large write', async () => {
  const sizesSeen = [];
  const watching = setInterval(async () => {
    sizesSeen.push(await files.size('large'));
  });
  await files.write('large', bytes(9_000_000));
  clearInterval(watching);

  expect(sizesSeen.some((size) => size > 0 && size < 9_000_000)).toBe(true);
  expect(await files.size('large')).toBe(9_000_000);
});

test('a full disk is named, and leaves no partial file or open handle', async () => {
  leaveFree(3_000_000);

  await expect(files.write('large', bytes(5_000_000))).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(cacheFiles()).toEqual([]);
  expect(phone.openHandles.size).toBe(0);
  expect(await files.freeBytes()).toBe(3_000_000);
});

test('a writer that met a full disk can be closed, even twice', async () => {
  leaveFree(10);
  const writer = await files.openWriter('archive');

  await expect(writer.write(bytes(20))).rejects.toMatchObject({
    code: 'diskFull',
  });
  await writer.close();
  await writer.close();
  expect(phone.openHandles.size).toBe(0);
});

test('moving a file onto itself keeps it', async () => {
  await files.write('a', bytes(3));
  await files.move('a', 'a');
  expect(await files.size('a')).toBe(3);
});

test('a sweep spares what is stored, and a later one is as thorough', async () => {
  await files.write('jobs/1/out', bytes(3));
  await exporter.share([
    { path: 'jobs/1/out', name: 'a.jpg', mime: 'image/jpeg' },
  ]);
  for (const folder of ['ImagePicker', 'ImageManipulator', 'Camera', 'Print']) {
    writeFileSync(temporaryPlace(folder, '.jpg'), 'private');
  }
  phone.imageCache.set('file:///photo', Buffer.from('private'));

  await files.sweepTemporaries();

  expect(cacheFiles()).toEqual(['Stored/jobs/1/out']);
  expect(phone.imageCache.size).toBe(0);

  writeFileSync(temporaryPlace('ImagePicker', '.jpg'), 'picked since');
  await files.sweepTemporaries();
  expect(cacheFiles()).toEqual(['Stored/jobs/1/out']);
});

test('a large write ends while the app is in the background', async () => {
  phone.inBackground = true;
  await files.write('large', new Uint8Array(5_000_000));
  expect(await files.size('large')).toBe(5_000_000);
}, 10_000);
