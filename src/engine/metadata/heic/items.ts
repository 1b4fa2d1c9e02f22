import { hasText, u16, u32, u8 } from '../bytes';
import { cutOff, damaged } from '../refusals';
import type { Box } from './boxes';
import { findBox, numberReader, splitBoxes } from './boxes';

/** Each item's first run of bytes. Throws if any run lies past the file's end. */
export const itemData = (
  bytes: Uint8Array,
  meta: Box[],
): Map<number, Uint8Array> => {
  const next = numberReader(findBox(meta, 'iloc'));
  const version = next(4) >>> 24;
  const sizes = next(2);
  const size = (place: number): number => (sizes >> (4 * place)) & 15;
  const idSize = version < 2 ? 2 : 4;
  const items = new Map<number, Uint8Array>();
  for (let left = next(idSize); left > 0; left--) {
    const id = next(idSize);
    const inline = version > 0 && (next(2) & 15) === 1;
    const source = (inline ? findBox(meta, 'idat') : undefined) ?? bytes;
    next(2);
    const base = next(size(1));
    const runs = next(2);
    if (runs > 1 && size(2) === 0) throw damaged('its index is broken');
    for (let run = 0; run < runs; run++) {
      next(version > 0 ? size(0) : 0);
      const start = base + next(size(3));
      const end = start + next(size(2));
      if (end > source.length) throw cutOff();
      if (run === 0) items.set(id, source.subarray(start, end));
    }
  }
  return items;
};

export const itemsOfType = (meta: Box[], type: string): number[] => {
  const list = findBox(meta, 'iinf');
  if (!list) return [];
  return splitBoxes(list.subarray(u8(list, 0) === 0 ? 6 : 8))
    .filter(({ data }) => hasText(data, type, u8(data, 0) === 2 ? 8 : 10))
    .map(({ data }) => (u8(data, 0) === 2 ? u16 : u32)(data, 4));
};

const propertyGroup = (meta: Box[]): Box[] =>
  splitBoxes(findBox(meta, 'iprp') ?? new Uint8Array());

export const allProperties = (meta: Box[]): Box[] =>
  splitBoxes(findBox(propertyGroup(meta), 'ipco') ?? new Uint8Array());

/** The properties of the primary picture, in the order in which they apply. */
export const primaryProperties = (meta: Box[]): Box[] => {
  const primary = numberReader(findBox(meta, 'pitm'));
  const primaryId = primary(primary(4) >>> 24 === 0 ? 2 : 4);
  const properties = allProperties(meta);
  const next = numberReader(findBox(propertyGroup(meta), 'ipma'));
  const version = next(1);
  const wide = next(3) & 1;
  for (let left = next(4); left > 0; left--) {
    const id = next(version === 0 ? 2 : 4);
    const indices = Array.from({ length: next(1) }, () =>
      wide ? next(2) & 0x7fff : next(1) & 0x7f,
    );
    if (id === primaryId)
      return indices.flatMap((n) => properties[n - 1] ?? []);
  }
  return [];
};
