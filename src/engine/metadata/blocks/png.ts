import { Buffer } from 'buffer';
import { bufferOf, textAt, u16 } from '../bytes';
import { bareExif } from '../exif/tiff';
import { inflate } from '../inflate';
import type { Chunk } from '../png/chunks';
import { readChunks } from '../png/chunks';
import type { Blocks } from './blocks';
import { blocksWith } from './blocks';
import type { Extra } from './extras';
import { credentialExtras, photoshopExtras } from './extras';

const plainKeywords =
  `author,comment,copyright,creation time,description,software,source,title,create-date,modify-date,date:create,date:modify`.split(
    ',',
  );

const extraOf = ({ type, data }: Chunk): Extra[] => {
  if (type === 'caBX') return credentialExtras(data);
  if (type === 'pHYs') return ['density'];
  if (type === 'paDd') return ['padding'];
  // A small second letter marks a chunk as some program's own.
  return /^.[a-z]/.test(type) && !/^(acTL|fcTL|fdAT)$/.test(type)
    ? ['unknown']
    : [];
};

const isText = ({ type }: Chunk): boolean => /^(tE|zT|iT)Xt$/.test(type);

const keywordOf = ({ data }: Chunk): string =>
  textAt(data, 0, 80).toLowerCase().split('\0')[0] ?? '';

const isUnread = (chunk: Chunk): boolean =>
  !plainKeywords.includes(keywordOf(chunk)) &&
  !/^(xml:|raw profile type )/.test(keywordOf(chunk));

const contentOf = ({ type, data }: Chunk): Uint8Array | null => {
  const rest = data.subarray(data.indexOf(0) + 1);
  if (type === 'tEXt') return rest;
  if (type === 'zTXt') return inflate(rest.subarray(1));
  const content = rest.subarray(rest.indexOf(0, rest.indexOf(0, 2) + 1) + 1);
  return rest[0] === 1 ? inflate(content) : content;
};

/** ImageMagick and GIMP store blocks as text: a name, a length, then hex. */
const fromHex = (text: Uint8Array): Uint8Array => {
  const lines = bufferOf(text).toString('latin1').trim().split('\n');
  return Buffer.from(lines.slice(2).join(''), 'hex');
};

const timeOf = (data: Uint8Array): string =>
  [u16(data, 0), ...data.subarray(2, 7)]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

export const pngBlocks = (bytes: Uint8Array): Blocks => {
  const { chunks, trailer } = readChunks(bytes);
  const texts = chunks.filter(isText);
  const named = (keyword: string): Chunk | undefined =>
    texts.find((chunk) => keywordOf(chunk) === keyword.toLowerCase());
  const content = (keyword: string): Uint8Array[] => {
    const chunk = named(keyword);
    const found = chunk && contentOf(chunk);
    return found ? [found] : [];
  };
  const raw = (kind: string): Uint8Array[] =>
    content(`Raw profile type ${kind}`).map(fromHex);
  const ofType = (wanted: string): Uint8Array[] =>
    chunks.filter(({ type }) => type === wanted).map(({ data }) => data);

  const text = new Map<string, string>();
  for (const keyword of plainKeywords) {
    const encoding = named(keyword)?.type === 'iTXt' ? 'utf8' : 'latin1';
    for (const value of content(keyword)) {
      text.set(keyword, bufferOf(value).toString(encoding, 0, 1000));
    }
  }
  for (const time of ofType('tIME')) text.set('tIME', timeOf(time));

  const photoshop = [...raw('iptc'), ...raw('8bim')];
  return blocksWith({
    exif: [...ofType('eXIf'), ...raw('exif'), ...raw('APP1')].map(bareExif),
    xmp: [...content('XML:com.adobe.xmp'), ...raw('xmp')],
    iptc: photoshop,
    text,
    extras: [
      ...(texts.some(isUnread) ? (['text'] as const) : []),
      ...chunks.flatMap(extraOf),
      ...photoshop.flatMap(photoshopExtras),
    ],
    trailer,
  });
};
