import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  nat,
  oneof,
  record,
  uint8Array,
} from 'fast-check';
import { expect, test } from 'vitest';
import * as metadata from '@/engine/metadata';
import { taggedImage, withTags } from '../../support/taggedImages';
import * as c from './codedFixtures';
import * as f from './fixtures';

const small = { width: 24, height: 16, orientation: 6 };

const samples = {
  'tagged JPEG': async () =>
    withTags(
      await taggedImage('jpeg', small),
      `-XMP:Creator=${f.secret}`,
      `-IPTC:City=${f.secret}`,
    ),
  'progressive JPEG': () => f.plain('jpeg', { progressive: true }, small),
  'JPEG with restart markers': f.restartJpeg,
  'JPEG with a profile': () => f.profiled('jpeg'),
  'tagged PNG': () => taggedImage('png', small),
  'PNG with a profile': () => f.profiled('png'),
  'animated PNG': f.animatedPng,
  'tagged WebP': () => taggedImage('webp', { ...small, alpha: true }),
  'WebP with a profile': () => f.profiled('webp'),
  'animated WebP': () => f.animatedWebp(f.riffChunk('note', f.secret)),
  HEIC: async () =>
    f.heic(await f.bareExifOf(await taggedImage('jpeg')), ['irot', 1]),
};

const edit = record({
  // Most structure lies in the first kilobyte.
  at: oneof(nat(200), nat(1000), nat(100_000)),
  added: oneof(
    uint8Array({ maxLength: 4 }),
    constantFrom(
      [0],
      [0xff],
      [0xff, 0xff, 0xff, 0xff],
      [0xff, 0xd9],
      [0, 0, 0, 0],
    ),
  ),
  kind: constantFrom(
    'overwrite',
    'overwrite',
    'overwrite',
    'insert',
    'delete',
    'cut',
  ),
});

const applied = (bytes, { at, added, kind }) => {
  const place = at % (bytes.length + 1);
  if (kind === 'cut') return bytes.subarray(0, place);
  return f.spliced(
    bytes,
    place,
    kind === 'delete' ? [] : added,
    kind === 'insert' ? 0 : added.length,
  );
};

test.each(Object.keys(samples))(
  'a mutated %s is refused or comes out clean',
  async (name) => {
    const sample = await samples[name]();
    const outcomes = new Set();
    const property = asyncProperty(
      array(edit, { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const bytes = edits.reduce(applied, sample);
        await metadata.readCapture(bytes);
        expect([null, 'leak']).toContain(
          f.failureOf(() => metadata.assertNothingPrivate(bytes)),
        );
        await c.foundIn(bytes);
        const refusal = f.failureOf(() => metadata.inspectImage(bytes));
        outcomes.add(refusal === null);
        if (refusal) return;

        const facts = metadata.inspectImage(bytes);
        const exif = (await metadata.carriedMetadata(bytes, 'off'))?.exif;
        await metadata.describeMetadata(bytes);
        if (facts.format === 'heic') return;

        const cut = await c.cleanedOriginal(bytes);
        if (cut) expect(await c.foundIn(cut)).toBeNull();

        const clean = metadata.keepOnlyPicture(bytes, facts);
        metadata.assertNothingPrivate(clean);
        expect(metadata.inspectImage(clean)).toEqual(facts);
        expect(
          Buffer.from(clean).equals(metadata.keepOnlyPicture(clean, facts)),
        ).toBe(true);
        expect(Buffer.from(clean).includes(f.secret)).toBe(false);
        if (exif)
          expect(
            metadata.inspectImage(metadata.withExif(clean, exif, facts)),
          ).toEqual(facts);
      },
    );
    await assert(property, { numRuns: 400 });
    expect(outcomes).toEqual(new Set([true, false]));
  },
);
