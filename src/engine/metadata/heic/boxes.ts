import { textAt, u32, u8 } from '../bytes';
import { cutOff, damaged } from '../refusals';

export interface Box {
  type: string;
  data: Uint8Array;
}

/** The whole boxes at the start of a list; a trailer or a cut ends the walk. */
export const splitBoxes = (list: Uint8Array): Box[] => {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= list.length;) {
    const stated = u32(list, at);
    const head = stated === 1 ? 16 : 8;
    const size =
      stated === 1
        ? u32(list, at + 8) * 2 ** 32 + u32(list, at + 12)
        : stated || list.length - at;
    if (size < head || at + size > list.length) break;
    boxes.push({
      type: textAt(list, at + 4, 4),
      data: list.subarray(at + head, at + size),
    });
    at += size;
  }
  return boxes;
};

export const findBox = (boxes: Box[], type: string): Uint8Array | undefined =>
  boxes.find((box) => box.type === type)?.data;

export const metaBoxes = (bytes: Uint8Array): Box[] => {
  const meta = findBox(splitBoxes(bytes), 'meta');
  if (!meta) throw cutOff();
  return splitBoxes(meta.subarray(4));
};

/** Reads big-endian numbers of the given byte sizes, one after another. */
export const numberReader = (
  data: Uint8Array | undefined,
): ((size: number) => number) => {
  let at = 0;
  return (size) => {
    if (!data || at + size > data.length) throw damaged('its index is broken');
    let value = 0;
    for (const end = at + size; at < end; at++) {
      value = value * 256 + u8(data, at);
    }
    return value;
  };
};
