import type { Size } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';

// Older frames lack a JPEG's orientation, and cannot be copied out as RGBA.
export const hasImageFrames =
  typeof ImageDecoder !== 'undefined' && 'rotation' in VideoFrame.prototype;

const shareNeeded = ({ facts, atLeast }: DecodeRequest): number =>
  Math.max(atLeast.width / facts.width, atLeast.height / facts.height);

export const shareOf = ({ width, height }: Size, share: number): Size => ({
  width: Math.ceil(width * share),
  height: Math.ceil(height * share),
});

/** libjpeg can decode at n/8 of the size, which skips most of the work. Safari cannot ask it to. */
export const shareDecoded = (request: DecodeRequest): number =>
  hasImageFrames && request.facts.format === 'jpeg'
    ? Math.ceil(8 * shareNeeded(request)) / 8
    : 1;

/** The pixels that a decode holds on its way, whatever it hands back. */
export const decodedSize = (request: DecodeRequest): Size =>
  shareOf(request.facts, shareDecoded(request));

/** A small result is filtered down later, from an eighth as everywhere else. */
export const keptSize = ({ facts, atLeast }: DecodeRequest): Size => {
  const eighth = shareOf(facts, 1 / 8);
  return {
    width: Math.max(atLeast.width, eighth.width),
    height: Math.max(atLeast.height, eighth.height),
  };
};
