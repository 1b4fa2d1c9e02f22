import { bufferOf } from '../bytes';

// Past this, XMP is embedded pictures or an editor's history.
const longestXmp = 256_000;

const entities = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }),
);

export const xmpText = (blocks: Uint8Array[]): string =>
  blocks
    .slice(0, 4)
    .map((block) => bufferOf(block).toString('utf8', 0, longestXmp))
    .join('');

const entityText = (whole: string, entity: string): string => {
  const code = Number(entity.replace('#', '0'));
  return code > 0 && code <= 0x10ffff
    ? String.fromCodePoint(code)
    : (entities.get(entity) ?? whole);
};

/**
 * A property's first value, be it an attribute, an element or a list. A name
 * without a prefix is looked for under any.
 */
export const xmpValue = (xmp: string, name: string): string | undefined => {
  const property = /^[\w-]+:/.test(name) ? name : `[\\w-]{1,20}:(?:${name})`;
  const attribute = `\\s?=\\s?(?:"([^"<]+)"|'([^'<]+)')`;
  const element = `(?:\\s[^<>]*)?>(?:\\s*<rdf:[^<>]*>){0,2}\\s*([^<\\s][^<]*)`;
  const match = new RegExp(
    `[<\\s]${property}(?:${attribute}|${element})`,
    'i',
  ).exec(xmp);
  return (match?.[1] ?? match?.[2] ?? match?.[3])?.replace(
    /&(#?\w+);/g,
    entityText,
  );
};
