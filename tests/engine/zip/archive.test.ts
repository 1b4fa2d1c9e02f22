import { readFileSync, statSync } from 'node:fs';
import { array, assert, asyncProperty, nat } from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { nameOutputs } from '@/engine/names';
import { zipOverheadBytes } from '@/engine/zip';
import { extractZip, listZip, zipReaders } from '../../support/zipReaders';
import { awkwardSources } from '../names/awkwardNames';
import { prepare, spoiling } from './packing';

const namesFor = (sources) =>
  nameOutputs(sources, { pattern: '{name}', privacy: 'off' }).map(
    ({ name }) => name,
  );

const expectSameFiles = (zip, entries, reader) => {
  const found = extractZip(zip, reader);
  expect([...found.keys()].sort()).toEqual(
    entries.map(({ name }) => name).sort(),
  );
  for (const { name, content } of entries)
    expect(found.get(name).equals(content), name).toBe(true);
};

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('a ZIP', () => {
  it('holds ten images of one name as ten files', async () => {
    const same = Array(10).fill({ name: 'image.jpg', extension: 'jpg' });
    const { pack, zip, files } = await prepare(namesFor(same));
    await pack();
    expect(extractZip(zip).size).toBe(10);
    expect(await files.list('out')).toEqual(['all.zip']);
  });

  it.each(zipReaders)('gives %s the same names and bytes', async (reader) => {
    const { pack, zip, entries } = await prepare(
      ['a.jpg', 'été.jpg', '写真 👨‍👩‍👧.png', 'صورة.webp', 'e.jpg', 'f.jpg'],
      [0, 1, 2 ** 16, 2 ** 22, 2 ** 22 + 1, 9_500_000],
    );
    await pack();
    expectSameFiles(zip, entries, reader);
  });

  it('opens in every reader, at its foretold size, whatever the names', () =>
    assert(
      asyncProperty(
        awkwardSources,
        array(nat(70_000)),
        async (sources, sizes) => {
          const names = namesFor(sources);
          const { pack, zip, entries } = await prepare(names, sizes);
          const bytes = await pack();
          const contents = entries.reduce(
            (sum, e) => sum + e.content.length,
            0,
          );
          expect(statSync(zip).size).toBe(bytes);
          expect(bytes).toBe(contents + zipOverheadBytes(names));
          for (const reader of zipReaders)
            expectSameFiles(zip, entries, reader);
        },
      ),
      { numRuns: 25, endOnFailure: true },
    ));

  it('keeps the order of names that look like numbers', async () => {
    const names = ['b.jpg', '10', '2', '__proto__', 'a.jpg'];
    const { pack, zip } = await prepare(names);
    await pack();
    expect(listZip(zip).entries.map(({ name }) => name)).toEqual(names);
  });

  it('tells nothing but names and sizes in privacy mode', async () => {
    const { pack, zip } = await prepare(['a.jpg', 'été.jpg'], [5, 6]);
    await pack();
    const bare = {
      method: 0,
      flags: 0x0800,
      date: [1980, 1, 1, 0, 0, 0],
      extra: '',
      comment: '',
    };
    expect(listZip(zip)).toEqual({
      comment: '',
      entries: [
        { name: 'a.jpg', bytes: 5, ...bare },
        { name: 'été.jpg', bytes: 6, ...bare },
      ],
    });

    const first = readFileSync(zip);
    vi.stubEnv('TZ', 'Asia/Tokyo');
    vi.useFakeTimers({ toFake: ['Date'], now: 2e12 });
    await pack();
    expect(readFileSync(zip)).toEqual(first);
  });

  it.each([
    ['full', [1980, 1, 1, 0, 0, 0]],
    ['keepDate', [2019, 8, 7, 23, 5, 4]],
    ['off', [2019, 8, 7, 23, 5, 4]],
  ])('dates a photo by its level, in any zone: %s', async (privacy, date) => {
    const { pack, zip, entries } = await prepare(['a.jpg']);
    entries[0].takenAt = '2019-08-07T23:05:05';
    vi.stubEnv('TZ', 'Asia/Tokyo');
    await pack({ privacy });
    expect(listZip(zip).entries).toMatchObject([{ date, extra: '' }]);
  });

  it.each([null, '1975-06-01T12:00:00', '2200-06-01T12:00:00'])(
    'tells no other date in place of %s, which it cannot hold',
    async (takenAt) => {
      const { pack, zip, entries } = await prepare(['a.jpg']);
      entries[0].takenAt = takenAt;
      await pack({ privacy: 'keepDate' });
      expect(listZip(zip).entries[0].date).toEqual([1980, 1, 1, 0, 0, 0]);
    },
  );

  it('fails its check if both headers tell another date', async () => {
    const { pack, files } = await prepare(['a.jpg'], [5]);
    const redate = (bytes) => bytes.fill(7, 10, 11).fill(7, 52, 53);
    await expect(pack({}, spoiling(files, redate))).rejects.toThrow(
      'has the wrong date',
    );
  });

  it('gives an undated photo the local time of packing with privacy off', async () => {
    const { pack, zip } = await prepare(['a.jpg']);
    vi.stubEnv('TZ', 'Asia/Tokyo');
    vi.useFakeTimers({
      toFake: ['Date'],
      now: Date.UTC(2026, 4, 6, 20, 8, 10),
    });
    await pack({ privacy: 'off' });
    expect(listZip(zip).entries[0].date).toEqual([2026, 5, 7, 5, 8, 10]);
  });

  it('writes each entry before it reads the next, and reports progress', async () => {
    const { pack, files } = await prepare(['a', 'b', 'c'], Array(3).fill(2e6));
    const writtenAtFirstRead = [];
    const read = async (path, range) => {
      if (path.startsWith('in/') && range.start === 0)
        writtenAtFirstRead.push(await files.size('out/all.zip.part'));
      expect(await files.size('out/all.zip')).toBeNull();
      return files.read(path, range);
    };
    const fractions = [];
    await pack({ onProgress: (done) => fractions.push(done) }, { read });
    expect(writtenAtFirstRead).toEqual([0, 2_000_031, 4_000_062]);
    expect(fractions.length).toBeGreaterThan(6);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});
