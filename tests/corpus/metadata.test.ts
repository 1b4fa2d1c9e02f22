import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import * as metadata from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { corpusFile, corpusFolder } from '../support/corpus';
import { privateTags, readTags } from '../support/exiftool';
import { paintedPicture } from '../support/taggedImages';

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

const tagNamed = (tags, name: string) =>
  Object.entries(tags).find(([key]) => key.endsWith(`:${name}`))?.[1];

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
    expect(metadata.jpegScanIsComplete(source)).toBe(true);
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

test('findings agree with exiftool', async () => {
  for (const [index, tags] of readTags(readable).entries()) {
    const file = readable[index];
    const bytes = readFileSync(file);
    const kinds = (await metadata.describeMetadata(bytes)).map(
      ({ kind }) => kind,
    );
    const located = Boolean(
      tags['GPS:GPSLatitude'] ?? tags['XMP-exif:GPSLatitude'],
    );
    expect(await metadata.hasLocation(bytes), file).toBe(located);
    const telltales = {
      location: 'GPSLatitude',
      camera: 'Model',
      date: 'DateTimeOriginal',
      author: 'Artist',
      preview: 'ThumbnailImage',
    };
    for (const [kind, name] of Object.entries(telltales)) {
      if (String(tagNamed(tags, name) ?? '').trim())
        expect(kinds, file).toContain(kind);
    }
    expect(kinds.includes('video'), file).toBe(/motion|samsung/.test(file));
  }
});

describe.each(imageFormats)('with privacy off, %s', (format) => {
  test('carries date, place and camera with no new warning', async () => {
    const clean = metadata.keepOnlyPicture(
      await paintedPicture().toFormat(format).toBuffer(),
    );
    const sources = readable.filter((file) =>
      metadata.portableExif(readFileSync(file)),
    );
    const outputs = sources.map((file) =>
      metadata.withExif(clean, metadata.portableExif(readFileSync(file)), {
        width: 96,
        height: 64,
        orientation: 1,
      }),
    );
    const options = ['-validate', '-warning', '-EXIF:all', '-G4:1'];
    const [before, after] = [sources, outputs].map((files) =>
      readTags(files, ...options),
    );
    const warningsIn = (tags) =>
      Object.entries(tags).flatMap(([key, text]) =>
        key.endsWith(':Warning') ? text : [],
      );
    expect(sources.length).toBeGreaterThan(30);
    for (const [index, file] of sources.entries()) {
      for (const name of [
        'Model',
        'DateTimeOriginal',
        'GPSLatitude',
        'GPSLongitudeRef',
      ]) {
        expect(tagNamed(after[index], name), file).toBe(
          tagNamed(before[index], name),
        );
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
