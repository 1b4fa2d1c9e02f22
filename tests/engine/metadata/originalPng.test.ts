import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import {
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  record,
} from 'fast-check';
import { expect, test } from 'vitest';
import { keepOnlyPicture } from '@/engine/metadata';
import { photoLike } from '../../support/photos';
import { paintedPicture } from '../../support/taggedImages';
import * as c from './codedFixtures';
import * as f from './fixtures';

const { secret } = f;
const bare = (png) => Buffer.from(keepOnlyPicture(png));

const expectCut = async (source, rows) => {
  expect(await c.foundIn(source)).toMatch(/last row/);
  const clean = await c.cleanedOriginal(source);
  expect(await c.foundIn(clean)).toBeNull();
  expect(clean.includes(secret)).toBe(false);
  expect(c.rowsOf(clean).rows.equals(rows)).toBe(true);
  return clean;
};

test('loses text after the stream, in its last chunk or in another', async () => {
  const { packed, rows, replaced } = c.rowsOf(bare(await f.plain('png')));
  for (const source of [
    replaced(f.bytesOf(packed, secret)),
    replaced(packed, secret),
  ]) {
    expect((await expectCut(source, rows)).equals(replaced(packed))).toBe(true);
  }
});

test('loses text that is packed after the rows of a large picture', async () => {
  const png = await (
    await photoLike({ width: 500, height: 400 })
  )
    .png()
    .toBuffer();
  const { rows, replaced } = c.rowsOf(bare(png));
  await expectCut(replaced(deflateSync(f.bytesOf(rows, secret))), rows);
});

test('loses padding bits that are set', async () => {
  const { packed, rows, replaced } = c.rowsOf(bare(await f.plain('png')));
  const open = deflateRawSync(rows, { finishFlush: constants.Z_SYNC_FLUSH });
  const endingWith = (block) =>
    replaced(
      f.bytesOf(packed.subarray(0, 2), open, block, packed.subarray(-4)),
    );
  expect(await c.foundIn(endingWith([0x03, 0]))).toBeNull();
  await expectCut(endingWith([0x03, 0xa8]), rows);
  await expectCut(endingWith([0xa9, 0, 0, 0xff, 0xff]), rows);
});

test("loses text after an animation's frame, and numbers the chunks again", async () => {
  const png = await f.animatedPng();
  const hidden = f.pngChunk('fdAT', f.be32(3), secret);
  const source = f.spliced(png, png.length - 12, hidden);
  expect(await c.foundIn(source)).toMatch(/last row/);
  expect((await c.cleanedOriginal(source)).equals(png)).toBe(true);
});

test('the rows end where libpng and zlib ended them, for any shape and packing', async () => {
  const shape = record({
    width: integer({ min: 1, max: 90 }),
    height: integer({ min: 1, max: 90 }),
    alpha: boolean(),
    progressive: boolean(),
    space: constantFrom('srgb', 'b-w', 'rgb16'),
    colours: constantFrom(undefined, undefined, 2, 4, 16),
    level: constantFrom(0, 1, 9),
    strategy: constantFrom(0, constants.Z_FIXED, constants.Z_HUFFMAN_ONLY),
    memLevel: constantFrom(1, 8),
  });
  const property = asyncProperty(shape, async (how) => {
    const { progressive, colours } = how;
    const png = await paintedPicture(how)
      .toColourspace(how.space)
      .png({ progressive, colours })
      .toBuffer();
    const { rows, replaced } = c.rowsOf(bare(png));
    const honest = replaced(deflateSync(rows, how));
    expect(await c.foundIn(honest)).toBeNull();
    expect((await c.cleanedOriginal(honest)).equals(honest)).toBe(true);
    await expectCut(replaced(deflateSync(f.bytesOf(rows, [0]), how)), rows);
    expect(
      await c.cleanedOriginal(replaced(deflateSync(rows.subarray(0, -1), how))),
    ).toBeNull();
  });
  await assert(property, { numRuns: 80 });
});
