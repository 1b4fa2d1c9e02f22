import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import * as metadata from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { corpusFile, corpusFolder } from '../support/corpus';
import { privateTags, readTags, tagNamed } from '../support/exiftool';
import { paintedPicture } from '../support/taggedImages';
import { taggedKinds } from '../support/taggedKinds';

const refusals = {
  'empty.jpg': 'empty',
  'truncated.jpg': 'truncated',
  'unsupported.gif': 'unsupported',
};
const heic = corpusFile('formats/unsupported.heic');
const readable = ['metadata', 'photos', 'orientation', 'formats']
  .flatMap(corpusFolder)
  .filter((file) => !(path.basename(file) in refusals));
const writable = readable.filter((file) => file !== heic);
const inventedWords =
  /Imogen|Canaryfield|Invented Lane|Nowhereton|Fictocam|FC-100|2021.03.04|12\.3456/;

const cleaned = (bytes: Uint8Array) =>
  Buffer.from(metadata.keepOnlyPicture(bytes, metadata.inspectImage(bytes)));

const pixels = (bytes, ignoreIcc: boolean) =>
  sharp(bytes, { animated: true, ignoreIcc }).raw().toBuffer();

test.each(Object.entries(refusals))('%s is refused', (name, code) => {
  const bytes = readFileSync(corpusFile(`formats/${name}`));
  expect(() => metadata.inspectImage(bytes)).toThrow(
    expect.objectContaining({ code }),
  );
});

test("an iPhone's HEIC is read", () => {
  expect(metadata.inspectImage(readFileSync(heic))).toMatchObject({
    format: 'heic',
    width: 4032,
    height: 3024,
    colour: 'profiled',
  });
});

test.each(writable.map((file) => [path.basename(file), file]))(
  '%s keeps its picture and nothing else',
  async (_, file) => {
    const source = readFileSync(file);
    const facts = metadata.inspectImage(source);
    const clean = cleaned(source);
    metadata.assertNothingPrivate(clean);
    expect(clean.toString('latin1')).not.toMatch(inventedWords);
    expect(clean.length).toBeLessThanOrEqual(source.length);
    expect(cleaned(clean).equals(clean)).toBe(true);
    expect(await metadata.describeMetadata(clean)).toEqual([]);

    const [was, is] = await Promise.all(
      [source, clean].map((bytes) => sharp(bytes).metadata()),
    );
    expect(facts).toMatchObject({ ...was.autoOrient, hasAlpha: was.hasAlpha });
    expect(is.orientation ?? 1).toBe(was.orientation ?? 1);
    for (const ignoreIcc of was.icc ? [true, false] : [true]) {
      const [before, after] = await Promise.all(
        [source, clean].map((bytes) => pixels(bytes, ignoreIcc)),
      );
      expect(after.equals(before)).toBe(true);
    }
  },
);

test('exiftool finds nothing, and the check refuses all in which it finds something', () => {
  const outputs = writable.map((file) => cleaned(readFileSync(file)));
  expect(privateTags(outputs).flat()).toEqual([]);
  const found = privateTags(readable);
  const leaking = readable.filter((_, index) => found[index].length > 0);
  expect(leaking.length).toBeGreaterThan(35);
  for (const file of leaking) {
    expect(
      () => metadata.assertNothingPrivate(readFileSync(file)),
      file,
    ).toThrow('privacy check');
  }
});

test("the sheet's kinds are those of exiftool's tags, in the whole corpus", async () => {
  const folders = [
    'dates',
    'documents',
    'forms',
    'reports',
    'screenshots',
    'text',
  ];
  const files = [...readable, ...folders.flatMap(corpusFolder)].filter(
    (file) =>
      /\.(jpg|png|webp|heic)$/.test(file) && !/no-(end|iend)/.test(file),
  );
  // exiftool reads neither a HEIC's thumbnail nor the clip in Samsung's trailer.
  const unread = {
    'unsupported.heic': ['preview'],
    'made-samsung-trailer.jpg': ['location'],
  };
  expect(files.length).toBeGreaterThan(80);
  for (const [index, tags] of readTags(files).entries()) {
    const file = files[index];
    const bytes = readFileSync(file);
    const kinds = (await metadata.describeMetadata(bytes)).map(
      ({ kind }) => kind,
    );
    expect(
      kinds.filter((kind) => !/other|video/.test(kind)).sort(),
      file,
    ).toEqual(
      [...taggedKinds(tags), ...(unread[path.basename(file)] ?? [])].sort(),
    );
    expect(kinds.includes('video'), file).toBe(
      /motion|made-samsung/.test(file),
    );
    expect((await metadata.readCapture(bytes)).hadGps, file).toBe(
      Boolean(tags['GPS:GPSLatitude'] ?? tags['XMP-exif:GPSLatitude']),
    );
  }
});

describe.each(imageFormats)('with privacy off, %s', (format) => {
  test('carries date, place and camera with no new warning', async () => {
    const clean = metadata.keepOnlyPicture(
      await paintedPicture().toFormat(format).toBuffer(),
    );
    const [sources, outputs] = [[], []];
    for (const file of readable) {
      const carried = await metadata.carriedMetadata(readFileSync(file), 'off');
      if (!carried) continue;
      sources.push(file);
      const picture = { width: 96, height: 64, orientation: 1 };
      outputs.push(metadata.withExif(clean, carried.exif, picture));
    }
    const options = ['-validate', '-warning', '-EXIF:all', '-G4:1'];
    const [before, after] = [sources, outputs].map((files) =>
      readTags(files, ...options),
    );
    const warningsIn = (tags) =>
      Object.entries(tags).flatMap(([key, text]) =>
        key.endsWith(':Warning') ? text : [],
      );
    expect(sources.length).toBeGreaterThan(20);
    for (const [index, file] of sources.entries()) {
      for (const name of [
        'Model',
        'DateTimeOriginal',
        'GPSLatitude',
        'GPSLongitudeRef',
      ]) {
        const value = tagNamed(before[index], name);
        if (value) expect(tagNamed(after[index], name), file).toBe(value);
      }
      expect(tagNamed(after[index], 'ExifImageWidth')).toBe(96);
      expect(tagNamed(after[index], 'ThumbnailImage')).toBeUndefined();
      expect(outputs[index].length - clean.length).toBeLessThan(1500);
      expect(warningsIn(before[index]), file).toEqual(
        expect.arrayContaining(warningsIn(after[index])),
      );
    }
  });
});
