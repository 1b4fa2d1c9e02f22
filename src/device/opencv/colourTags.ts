import { Buffer } from 'buffer';

const pngHeaderEnd = 33;
const pngColourChunks = ['iCCP', 'cICP', 'sRGB', 'gAMA', 'cHRM'];
const startOfScan = 0xda;

const viewOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length);

const jpegTags = (file: Buffer) => {
  const tags = [];
  for (let at = 2; file[at + 1] !== startOfScan;) {
    const end = at + 2 + file.readUInt16BE(at + 2);
    if (file.toString('latin1', at + 4, at + 16) === 'ICC_PROFILE\0') {
      tags.push(file.subarray(at, end));
    }
    at = end;
  }
  return tags;
};

const pngTags = (file: Buffer) => {
  // OpenCV widens grey with alpha to colour, which a grey profile does not fit.
  if (file[25] === 4) return [];
  const tags = [];
  for (let at = pngHeaderEnd; ;) {
    const type = file.toString('latin1', at + 4, at + 8);
    if (type === 'IDAT') return tags;
    const end = at + 12 + file.readUInt32BE(at);
    if (pngColourChunks.includes(type)) tags.push(file.subarray(at, end));
    at = end;
  }
};

/** The segments or chunks that say what a file's colours mean. */
export const colourTagsOf = (
  file: Uint8Array,
  format: 'jpeg' | 'png',
): Uint8Array[] => (format === 'png' ? pngTags : jpegTags)(viewOf(file));

/** Puts them behind the first segment or chunk of a file that OpenCV wrote. */
export const withColourTags = (
  file: Uint8Array,
  format: 'jpeg' | 'png',
  tags: Uint8Array[],
): Uint8Array => {
  const at = format === 'png' ? pngHeaderEnd : 4 + viewOf(file).readUInt16BE(4);
  return Buffer.concat([file.subarray(0, at), ...tags, file.subarray(at)]);
};
