import { hasText } from '../bytes';

// Buffer's own search is a loop in JavaScript on a phone; this one skips natively.
export const find = (bytes: Uint8Array, text: string): number => {
  const [first, second] = [text.charCodeAt(0), text.charCodeAt(1)];
  let at = bytes.indexOf(first);
  while (at >= 0 && !(bytes[at + 1] === second && hasText(bytes, text, at))) {
    at = bytes.indexOf(first, at + 1);
  }
  return at;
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
