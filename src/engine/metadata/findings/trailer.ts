import { hasText, textAt } from '../bytes';
import type { Position } from './position';

// Buffer's own search is a loop in JavaScript on a phone; this one skips natively.
const find = (bytes: Uint8Array, text: string): number => {
  const [first, second] = [text.charCodeAt(0), text.charCodeAt(1)];
  let at = bytes.indexOf(first);
  while (at >= 0 && !(bytes[at + 1] === second && hasText(bytes, text, at))) {
    at = bytes.indexOf(first, at + 1);
  }
  return at;
};

/** Phones write where a video was taken as ISO 6709 text. */
const videoPosition = (video: Uint8Array): Position | undefined => {
  const box = find(video, '\xa9xyz');
  const place = /([+-]\d+\.\d+)([+-]\d+\.\d+)/.exec(textAt(video, box, 40));
  if (box < 0 || !place) return undefined;
  return { latitude: Number(place[1]), longitude: Number(place[2]) };
};

export interface Trailer {
  hasPicture: boolean;
  hasVideo: boolean;
  position: Position | undefined;
}

/** What is stored after a picture's end. */
export const readTrailer = (bytes: Uint8Array): Trailer => {
  const video = find(bytes, 'ftyp');
  const hasVideo = video >= 0;
  const before = hasVideo ? bytes.subarray(0, video) : bytes;
  return {
    hasPicture: find(before, '\xff\xd8\xff') >= 0,
    hasVideo,
    position: hasVideo ? videoPosition(bytes.subarray(video)) : undefined,
  };
};
