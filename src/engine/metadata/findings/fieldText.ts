import { bufferOf, hasText, u16, u16le } from '../bytes';
import type { Field } from '../exif/tiff';
import { tags } from '../exif/tiff';

const longestRead = 1000;

/** UTF-8, or Latin-1 where it is not that, up to the end of the text. */
export const storedText = (bytes: Uint8Array): string => {
  const end = bytes.indexOf(0);
  const stored = bufferOf(end < 0 ? bytes : bytes.subarray(0, end));
  const text = stored.toString('utf8', 0, longestRead);
  // The last character may have been cut in two.
  return text.slice(0, -1).includes('\ufffd')
    ? stored.toString('latin1', 0, longestRead)
    : text;
};

const wideText = (bytes: Uint8Array, little: boolean): string =>
  String.fromCharCode(
    ...Array.from(
      { length: Math.min(bytes.length, longestRead) >> 1 },
      (_, n) => (little ? u16le : u16)(bytes, 2 * n),
    ),
  ).replace(/^\ufeff|\0[^]*/g, '');

const isWindowsTag = (tag: number): boolean => tag >= 0x9c9b && tag <= 0x9c9f;

export const fieldText = ({
  tag,
  value,
  little,
}: Field & { little: boolean }): string => {
  if (isWindowsTag(tag)) return wideText(value, true);
  if (tag !== tags.userComment) return storedText(value);
  // Eight bytes name the encoding, though some phones leave them out.
  const comment = value.subarray(8);
  if (!hasText(value, 'UNICODE')) {
    const isNamed = value[0] === 0 || /^(ASCII|JIS)/.test(storedText(value));
    return storedText(isNamed ? comment : value);
  }
  // Windows writes little-endian text into any block.
  const startsLatin = (comment[0] === 0) !== (comment[1] === 0);
  return wideText(comment, startsLatin ? comment[1] === 0 : little);
};
