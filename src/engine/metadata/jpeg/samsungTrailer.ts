import { hasText, u32le } from '../bytes';

/** Samsung ends its trailer with an index that counts back to each block. */
export const samsungTrailerStart = (bytes: Uint8Array): number | undefined => {
  const end = bytes.length - 8;
  if (!hasText(bytes, 'SEFT', end + 4)) return undefined;
  const index = end - u32le(bytes, end);
  if (index < 0 || !hasText(bytes, 'SEFH', index)) return undefined;
  let start = index;
  for (let entry = index + 12; entry + 12 <= end; entry += 12) {
    start = Math.min(start, index - u32le(bytes, entry + 4));
  }
  return start > 0 ? start : undefined;
};
