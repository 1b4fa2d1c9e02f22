import { expect, test, vi } from 'vitest';
import { runOn } from '../../support/jobs';
import { namedFiles } from '../../support/namedFiles';
import { rowsOf } from '../metadata/codedFixtures';
import * as f from '../metadata/fixtures';

// A cleaner that forgets to cut.
vi.mock('@/engine/metadata/cleanOriginal', async () => {
  const { keepOnlyPicture } = await import('@/engine/metadata/keepOnlyPicture');
  return { cleanOriginal: async (bytes) => keepOnlyPicture(bytes) };
});

test('text that the cleaner leaves after the pixels fails the job and is not kept', async () => {
  const jpeg = await f.plain('jpeg');
  const { packed, replaced } = rowsOf(await f.plain('png'));
  const { record, images, device } = await runOn(
    [
      ['a.jpg', f.spliced(jpeg, jpeg.length - 2, f.secret)],
      ['b.png', replaced(packed, f.secret)],
    ],
    { action: 'clean', keepPixels: true },
  );
  expect(record.items.map(({ error }) => error)).toEqual([
    expect.stringMatching(/after the picture's last block/),
    expect.stringMatching(/after the picture's last row/),
  ]);
  expect(images).toEqual([]);
  expect(device.storedFiles()).toEqual(namedFiles(record));
});
