import { bufferOf, u16 } from '../bytes';

export const datasets = {
  date: 55,
  author: 80,
  city: 90,
  country: 101,
  copyright: 116,
} as const;

export const iptcValue = (
  blocks: Uint8Array[],
  dataset: number,
): string | undefined => {
  const [block] = blocks;
  if (!block) return undefined;
  const buffer = bufferOf(block);
  // Photoshop wraps the records in its resource 0x0404.
  const resource = buffer.indexOf('8BIM\x04\x04', 0, 'latin1');
  let at = block.indexOf(0x1c, resource < 0 ? 0 : resource + 12);
  for (; block[at] === 0x1c; at += 5 + u16(block, at + 3)) {
    if (block[at + 1] === 2 && block[at + 2] === dataset) {
      const value = buffer.subarray(at + 5, at + 5 + u16(block, at + 3));
      const text = bufferOf(value).toString('utf8');
      return text.includes('\ufffd')
        ? bufferOf(value).toString('latin1')
        : text;
    }
  }
  return undefined;
};
