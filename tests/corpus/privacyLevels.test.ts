import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { pdfRenderer } from '@/device/pdfRenderer.web';
import { corpusFolder } from '../support/corpus';
import { privateNames, readTags } from '../support/exiftool';
import { runOn } from '../support/jobs';
import { assertSoundPdf, pdfPictures, pdfTags } from '../support/pdfReaders';
import { taggedKinds } from '../support/taggedKinds';
import { testDevice } from '../support/testDevice';
import { extractZip, listZip } from '../support/zipReaders';

const files = ['reports', 'metadata', 'orientation', 'dates']
  .flatMap(corpusFolder)
  .filter((file) => !path.basename(file).startsWith('cut-'));
const picked = files.map((file) => [path.basename(file), readFileSync(file)]);

const inventedWords = ['Imogen', 'Canaryfield', 'Invented Lane', 'Nowhere'];
const blockNames = ['ns.adobe.com', 'Photoshop 3.0', '8BIM', 'ftyp', 'c2pa'];

const dateTags = [
  'ExifIFD:DateTimeOriginal',
  'XMP-exif:DateTimeOriginal',
  'XMP-photoshop:DateCreated',
  'ExifIFD:CreateDate',
  'XMP-xmp:CreateDate',
];

// From the corpus's own notes, as these lie in unusual places or spellings.
const knownDates = {
  'date-in-first-ifd.jpg': '2019:02:03 04:05:06',
  'date-with-pm.jpg': '2019:02:03 16:05:06',
  'date-in-iptc.jpg': '2018:04:05 06:07:08',
  'date-png-creation-time.png': '2022:05:06 07:08:09',
};

/** What exiftool says of each source. */
const sources = readTags(files).map((tags, index) => ({
  name: picked[index][0],
  tags,
  taken:
    knownDates[picked[index][0]] ??
    dateTags
      .map((name) => String(tags[name]).slice(0, 19))
      .find((date) => /^[12]\d{3}:(?!00)/.test(date))
      ?.padEnd(19, ' 00:00:00'),
  // Every text in the source's metadata that is too long to occur by chance.
  texts: privateNames(tags)
    .map((name) => tags[name])
    .filter(
      (value) =>
        typeof value === 'string' &&
        /[^\0 0]{6}|\d:\d/.test(value) &&
        value.length > 6,
    ),
}));

const foundIn = (bytes, texts) =>
  texts.filter((text) =>
    ['utf8', 'utf16le'].some((code) => bytes.includes(text, 0, code)),
  );

const expectLevel = {
  full(source, bytes, tags) {
    expect(privateNames(tags)).toEqual([]);
    expect(foundIn(bytes, [...source.texts, ...inventedWords])).toEqual([]);
    return [];
  },
  keepDate(source, bytes, tags) {
    const { taken } = source;
    if (!taken) return expectLevel.full(source, bytes, tags);
    expect(privateNames(tags)).toEqual([dateTags[0]]);
    expect(tags[dateTags[0]]).toBe(taken);
    const at = bytes.indexOf(taken);
    const rest = Buffer.from(bytes).fill(0, at, at + taken.length);
    expect(foundIn(rest, [...source.texts, ...inventedWords])).toEqual([]);
    return ['date'];
  },
  off(source, bytes, tags) {
    const exif = /^(IFD0|ExifIFD|GPS|Composite):/;
    expect(privateNames(tags).filter((name) => !exif.test(name))).toEqual([]);
    if (source.name.startsWith('text-after'))
      expect(foundIn(bytes, inventedWords)).toEqual([]);
    if (source.taken) expect(tags[dateTags[0]]).toBe(source.taken);
    for (const side of ['GPSLatitude', 'GPSLongitude']) {
      const was =
        source.tags[`Composite:${side}`] || source.tags[`XMP-exif:${side}`];
      expect(Number(tags[`Composite:${side}`]) || 0).toBeCloseTo(was || 0, 6);
    }
    expect(tags['IFD0:Model'] || undefined).toBe(
      source.tags['IFD0:Model'] || undefined,
    );
    return taggedKinds(tags);
  },
};

/** Gives the kinds that each output really holds. */
const expectAll = (privacy, outputs) => {
  expect(outputs).toHaveLength(sources.length);
  return readTags(outputs).map((tags, index) => {
    const source = sources[index];
    try {
      expect(foundIn(outputs[index], blockNames)).toEqual([]);
      return expectLevel[privacy](source, outputs[index], tags).sort();
    } catch (error) {
      error.message = `${source.name}: ${error.message}`;
      throw error;
    }
  });
};

const zipDate = (taken) => {
  const parts = taken?.split(/\D/).map(Number) ?? [1980, 1, 1, 0, 0, 0];
  return parts.with(5, parts[5] - (parts[5] % 2));
};

// At this target some originals are kept, and the rest are encoded again.
const compress = { targetKB: 100, format: 'auto' };
const clean = { action: 'clean' };
const exactPixels = { action: 'clean', keepPixels: true };

describe.each([
  ['Compress', 'full', compress],
  ['Compress', 'keepDate', compress],
  ['Compress', 'off', compress],
  ['Clean', 'full', clean],
  ['Clean', 'keepDate', clean],
  ['Clean with exact pixels', 'full', exactPixels],
  ['Clean with exact pixels', 'keepDate', exactPixels],
])('%s at %s holds exactly what the level allows', (_, privacy, settings) => {
  const run = async (output) => {
    const job = await runOn(
      picked,
      { ...settings, privacy, output },
      { ...testDevice(), pdfRenderer },
    );
    expect(job.record.items.flatMap(({ error }) => error ?? [])).toEqual([]);
    const { bundle } = job.record;
    return { ...job, packed: bundle && job.device.files.at(bundle.uri) };
  };

  test('as files', async () => {
    const { saved, images } = await run('files');
    expect(
      images.map(({ carried }) =>
        carried.filter((kind) => kind !== 'other').sort(),
      ),
    ).toEqual(expectAll(privacy, saved));
  });

  test('in a ZIP', async () => {
    const { packed } = await run('zip');
    const [{ entries, comment }, contents] = [
      listZip(packed),
      extractZip(packed),
    ];
    expectAll(
      privacy,
      entries.map(({ name }) => contents.get(name)),
    );
    expect(comment).toBe('');
    for (const [index, { taken }] of sources.entries()) {
      expect(entries[index]).toMatchObject({ extra: '', comment: '' });
      if (privacy === 'off' && !taken) continue;
      expect(entries[index].date).toEqual(
        zipDate(privacy === 'full' ? undefined : taken),
      );
    }
  });

  test('in a PDF, which holds nothing at any level', async () => {
    const { packed } = await run('pdf');
    assertSoundPdf(packed);
    expect(pdfTags(packed)).toEqual([]);
    expectAll('full', pdfPictures(packed));
    const texts = sources.flatMap((source) => source.texts);
    expect(
      foundIn(readFileSync(packed), [...new Set(texts), ...inventedWords]),
    ).toEqual([]);
  });
});
