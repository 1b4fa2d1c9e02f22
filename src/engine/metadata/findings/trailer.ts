import { find, holdsJpeg } from '../blocks/search';
import { textAt } from '../bytes';
import type { Position } from './position';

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
    hasPicture: holdsJpeg(before),
    hasVideo,
    position: hasVideo ? videoPosition(bytes.subarray(video)) : undefined,
  };
};
