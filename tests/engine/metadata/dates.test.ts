import { expect, test } from 'vitest';
import { describeMetadata } from '@/engine/metadata';
import { momentIn } from '@/engine/metadata/findings/dates';
import { readTags } from '../../support/exiftool';
import { runOn } from '../../support/jobs';
import { withTags } from '../../support/taggedImages';
import { extractZip, listZip } from '../../support/zipReaders';
import * as f from './fixtures';

test.each([
  ['2019:02:03 04:05:06 PM', '16:05:06'],
  ['2019-02-03 4:05 p.m.', '16:05:00'],
  ['2019:02:03 12:05:06 AM', '00:05:06'],
  ['2019:02:03 12:05:06.25pm', '12:05:06'],
  ['2019:02:03 16:05:06 PM', '16:05:06'],
  ['2019:02:03 04:05:06下午', '16:05:06'],
  ['20190203 160506+0200', '16:05:06'],
  ['Sun, 03 Feb 2019 16:05:06 GMT', '16:05:06'],
  ['3 Feb 2019 16:05 -0500', '16:05:00'],
  ['Sun 03 Feb 2019 04:05:06 PM CET', '16:05:06'],
  ['3 February 2019', undefined],
  ['2019:02:03 25:05:06', undefined],
])('%s is at %s on its own clock', (text, time) => {
  expect(momentIn(text)).toEqual({ day: '2019-02-03', time });
});

test.each(['3 Foo 2019', '30 Feb 2019', '03/02/2019'])(
  '%s is no date',
  (text) => {
    expect(momentIn(text)).toBeUndefined();
  },
);

const [jpeg, png] = [await f.plain('jpeg'), await f.plain('png')];
const pngCreated = (text) =>
  f.spliced(png, 33, f.pngChunk('tEXt', `Creation Time\0${text}`));
const sources = Object.entries({
  iptc: withTags(
    jpeg,
    '-IPTC:DateCreated=2019:02:03',
    '-IPTC:TimeCreated=16:05:06+02:00',
  ),
  first: withTags(jpeg, '-IFD0:DateTimeOriginal=2019:02:03 16:05:06'),
  pm: withTags(jpeg, '-n', '-EXIF:DateTimeOriginal=2019:02:03 04:05:06 PM'),
  likeExif: pngCreated('2019:02:03 16:05:06'),
  rfc1123: pngCreated('Sun, 03 Feb 2019 16:05:06 +0100'),
});

test.each(sources)('Details reads the date in %s', async (_, bytes) => {
  expect(await describeMetadata(bytes)).toContainEqual({
    kind: 'date',
    value: '3 February 2019, 16:05',
  });
});

test('Details says so when it cannot read a date', async () => {
  expect(await describeMetadata(pngCreated('03/02/2019'))).toEqual([
    {
      kind: 'date',
      value: '“03/02/2019”, which the app cannot read as a date',
    },
  ]);
});

test.each(['keepDate', 'off'])(
  'at %s the files and their ZIP have that date',
  async (privacy) => {
    const { device, record } = await runOn(sources, { privacy, output: 'zip' });
    const zip = device.files.at(record.bundle.uri);
    expect(listZip(zip).entries.map(({ date }) => date)).toEqual(
      sources.map(() => [2019, 2, 3, 16, 5, 6]),
    );
    expect(
      readTags([...extractZip(zip).values()], '-validate', '-all'),
    ).toMatchObject(
      sources.map(() => ({
        'ExifTool:Validate': '0 0 0',
        'ExifIFD:DateTimeOriginal': '2019:02:03 16:05:06',
      })),
    );
  },
);
