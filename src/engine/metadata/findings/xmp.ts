import { bufferOf } from '../bytes';

// Past this, XMP is embedded pictures or an editor's history.
const longestXmp = 256_000;

const entities: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  '#39': "'",
};

export const xmpText = (blocks: Uint8Array[]): string =>
  blocks
    .slice(0, 4)
    .map((block) => bufferOf(block).toString('utf8', 0, longestXmp))
    .join('');

/** A property's first value, be it an attribute, an element or a list. */
export const xmpValue = (xmp: string, name: string): string | undefined => {
  const attribute = `\\s?=\\s?(?:"([^"<]*)"|'([^'<]*)')`;
  const element = `(?: [^<>]*)?>(?:\\s*<rdf:[^<>]*>){0,2}([^<]*)`;
  const match = new RegExp(
    `[<\\s][\\w-]{1,20}:(?:${name})(?:${attribute}|${element})`,
    'i',
  ).exec(xmp);
  return (match?.[1] ?? match?.[2] ?? match?.[3])?.replace(
    /&(#?\w+);/g,
    (whole, entity: string) => entities[entity] ?? whole,
  );
};
