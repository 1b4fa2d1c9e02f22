import { describe, expect, test } from 'vitest';
import { checkExif } from '@/engine/metadata/check/exif';
import { exifForPicture } from '@/engine/metadata/exif/forPicture';
import { takenField, textField } from '@/engine/metadata/exif/newFields';
import { withRequiredTags } from '@/engine/metadata/exif/required';
import { writeExif } from '@/engine/metadata/exif/write';
import * as f from './fixtures';

const taken = takenField('2019-08-07T06:05:04');
const utc = textField(0x9011, '+00:00');

describe.each([1, 6])(
  'Exif with the date and orientation %i',
  (orientation) => {
    const blockOf = (directories) =>
      exifForPicture(
        writeExif(
          withRequiredTags({
            little: false,
            main: [],
            photo: [taken, utc],
            gps: [],
            ...directories,
          }),
        ),
        { width: 1, height: 1, orientation },
      );
    const verdict = (block, date = true) =>
      f.failureOf(() => checkExif(block, { date, dpi: null }));

    test('passes only where the date may stay', () => {
      expect(verdict(blockOf({}))).toBeNull();
      expect(verdict(blockOf({}), false)).toBe('leak');
    });

    test.each(
      Object.entries({
        'a zone': { photo: [taken, textField(0x9011, '+13:00')] },
        'a zone in the date': {
          photo: [takenField('2019-08-07T06:05:04Z'), utc],
        },
        'a second date': { main: [textField(0x132, '2020:01:01 00:00:00')] },
        'another date in its place': {
          photo: [{ ...taken, tag: 0x9004 }, utc],
        },
        'text in its place': {
          photo: [textField(0x9003, '12 Invented Lane, N'), utc],
        },
        'no offset': { photo: [taken] },
        'a camera': { main: [textField(0x10f, 'A')] },
        'a place': { gps: [textField(1, 'N')] },
      }),
    )('fails with %s', (_, directories) => {
      expect(verdict(blockOf(directories))).toBe('leak');
    });

    test('has no byte to spare', () => {
      const block = blockOf({});
      expect(verdict(f.bytesOf(block, [0]))).toBe('leak');
      for (let at = 0; at < block.length; at++) {
        const changed = f.spliced(block, at, 'x', 1);
        // The size is handed on, to be held against the picture's.
        if (verdict(changed) === 'leak') continue;
        expect(
          checkExif(changed, { date: true, dpi: null }),
          `${at}`,
        ).not.toEqual({ width: 1, height: 1 });
      }
    });
  },
);
