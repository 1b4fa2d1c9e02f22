import { hasText } from '../bytes';

// Buffer's own search is a loop in JavaScript on a phone; this one skips natively.
export const find = (bytes: Uint8Array, text: string): number => {
  // It skips to the second byte, as a JPEG's first is also what cameras pad with.
  const [first, second] = [text.charCodeAt(0), text.charCodeAt(1)];
  let at = bytes.indexOf(second, 1);
  for (; at > 0; at = bytes.indexOf(second, at + 1)) {
    if (bytes[at - 1] === first && hasText(bytes, text, at - 1)) return at - 1;
  }
  return -1;
};

// A JPEG begins with a header or with its tables.
const firstMarkers = [0xe0, 0xe1, 0xe2, 0xee, 0xfe, 0xdb, 0xc4, 0xc0];

export const holdsJpeg = (bytes: Uint8Array): boolean => {
  for (let rest = bytes, at; (at = find(rest, '\xff\xd8\xff')) >= 0;) {
    if (firstMarkers.includes(rest[at + 3] ?? 0)) return true;
    rest = rest.subarray(at + 2);
  }
  return false;
};
