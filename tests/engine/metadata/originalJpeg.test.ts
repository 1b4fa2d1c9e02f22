import { execFileSync } from 'node:child_process';
import {
  assert,
  asyncProperty,
  constantFrom,
  integer,
  record,
} from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanOriginal, fitsInPdf, keepOnlyPicture } from '@/engine/metadata';
import { photoJpeg } from '../../support/photos';
import { paintedPicture } from '../../support/taggedImages';
import * as c from './codedFixtures';
import * as f from './fixtures';

const { secret } = f;
const picture = await f.plain(
  'jpeg',
  { quality: 95 },
  { width: 50, height: 35 },
);

/** The check refuses the source, and cleaning gives back the honest file. */
const expectCutTo = async (honest, source, found: RegExp) => {
  expect(await c.foundIn(source)).toMatch(found);
  expect((await c.cleanedOriginal(source)).equals(honest)).toBe(true);
};

describe.each(Object.entries(c.codings))('%s', (_, options) => {
  const jpeg = c.recoded(picture, options);

  test('loses text after the last block of any interval', async () => {
    for (const at of c.intervalEnds(jpeg)) {
      for (const hidden of [secret, [0], [0xff, 0]]) {
        await expectCutTo(jpeg, f.spliced(jpeg, at, hidden), /last block/);
      }
      await expectCutTo(jpeg, f.spliced(jpeg, at, [0xff, 0xff]), /privacy/);
    }
  });

  test('loses an interval or a layer too many', async () => {
    const at = jpeg.length - 2;
    const lastLayer = jpeg.subarray(
      jpeg.lastIndexOf('\xff\xda', at, 'latin1'),
      at,
    );
    await expectCutTo(
      jpeg,
      f.spliced(jpeg, at, `\xff\xd3${secret}`),
      /last block/,
    );
    await expectCutTo(jpeg, f.spliced(jpeg, at, lastLayer), /cannot account/);
  });

  test('loses a table that no layer uses', async () => {
    const table = (slot) => f.segment(0xdb, [slot], secret.padEnd(64));
    const huffman = f.segment(
      0xc4,
      [0x13],
      Buffer.alloc(15),
      [secret.length],
      secret,
    );
    for (const idle of [table(0), table(3), huffman]) {
      await expectCutTo(jpeg, f.spliced(jpeg, 20, idle), /draws nothing/);
    }
  });
});

test('padding bits are set to ones', async () => {
  const jpeg = c.recoded(picture, '-restart 1B');
  const pixels = await f.shownPixels(jpeg);
  let padded = 0;
  for (const end of c.intervalEnds(jpeg)) {
    if (jpeg[end - 1] % 2 === 0) continue;
    const source = f.spliced(jpeg, end - 1, [jpeg[end - 1] - 1], 1);
    // Only libjpeg can say whether that bit was padding.
    if (c.warningsOn(source) || !pixels.equals(await f.shownPixels(source)))
      continue;
    await expectCutTo(jpeg, source, /last block/);
    padded++;
  }
  expect(padded).toBeGreaterThan(5);
});

test('the walk ends where libjpeg ended, for any shape and coding', async () => {
  const shape = record({
    width: integer({ min: 1, max: 70 }),
    height: integer({ min: 1, max: 70 }),
    quality: constantFrom(25, 75, 100),
    sampling: constantFrom('1x1', '2x1', '1x2', '2x2', '4x1', '2x2,2x1,1x1'),
    colour: constantFrom('', '-grayscale'),
    coding: constantFrom(...Object.values(c.codings)),
  });
  const property = asyncProperty(shape, async ({ width, height, ...how }) => {
    const pixels = await paintedPicture({ width, height }).raw().toBuffer();
    const options = `-quality ${how.quality} -sample ${how.sampling} ${how.colour} ${how.coding}`;
    const jpeg = execFileSync('cjpeg', options.split(' ').filter(Boolean), {
      input: f.bytesOf(`P6 ${width} ${height} 255\n`, pixels),
    });
    expect(await c.foundIn(jpeg)).toBeNull();
    await expectCutTo(
      jpeg,
      f.spliced(jpeg, jpeg.length - 2, 'x'),
      /last block/,
    );
  });
  await assert(property, { numRuns: 80 });
});

test('arithmetic coding is neither cut, passed as original, nor put in a PDF', async () => {
  const jpeg = c.recoded(picture, '-arithmetic');
  expect(await c.cleanedOriginal(jpeg)).toBeNull();
  expect(await c.foundIn(keepOnlyPicture(jpeg))).toMatch(/cannot account/);
  const others = [
    picture,
    c.recoded(picture, '-progressive'),
    await f.plain('png'),
  ];
  expect([jpeg, ...others].map(fitsInPdf)).toEqual([false, true, true, false]);
});

test('cleaning pauses for the screen, and stops when told to', async () => {
  const jpeg = await photoJpeg();
  let pauses = 0;
  const yieldToUi = async () => {
    if (++pauses === 10) throw new Error('Cancelled.');
  };
  await expect(cleanOriginal(jpeg, { yieldToUi })).rejects.toThrow('Cancelled');
});
