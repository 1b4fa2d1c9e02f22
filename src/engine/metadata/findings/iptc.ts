import { u16 } from '../bytes';
import { find } from '../blocks/search';
import { storedText } from './fieldText';

const valueIn = (block: Uint8Array, dataset: number): string | undefined => {
  // Photoshop wraps the records in its resource 0x0404.
  const resource = find(block, '8BIM\x04\x04');
  let at = block.indexOf(0x1c, resource < 0 ? 0 : resource + 12);
  for (; block[at] === 0x1c; at += 5 + u16(block, at + 3)) {
    if (block[at + 1] === 2 && block[at + 2] === dataset)
      return storedText(block.subarray(at + 5, at + 5 + u16(block, at + 3)));
  }
  return undefined;
};

export const iptcValue = (
  blocks: Uint8Array[],
  dataset: number,
): string | undefined =>
  blocks
    .slice(0, 4)
    .map((block) => valueIn(block, dataset))
    .find(Boolean);
