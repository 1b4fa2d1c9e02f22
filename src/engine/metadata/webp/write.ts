import type { Piece } from '../bytes';
import { join, littleEndian, u8 } from '../bytes';
import { writeChunk } from './chunks';
import type { Bitmap, Webp } from './read';
import { flags } from './read';

const bitmapChunks = ({ coded, alphaPlane, placement }: Bitmap): Piece[] => {
  const chunks = [
    ...(alphaPlane ? writeChunk('ALPH', [alphaPlane.data]) : []),
    ...writeChunk(coded.type, [coded.data]),
  ];
  if (!placement) return chunks;
  const blending = [u8(placement, 15) & 3];
  return writeChunk('ANMF', [placement.subarray(0, 15), blending, ...chunks]);
};

/** Writes the extended header only where the picture cannot do without it. */
export const writeWebp = (webp: Webp, padding?: Uint8Array): Uint8Array => {
  const { hasAlpha, playback, bitmaps, icc, exif } = webp;
  const features =
    (playback ? flags.animation : 0) |
    (icc ? flags.profile : 0) |
    (exif ? flags.exif : 0);
  const simple =
    !padding && features === 0 && bitmaps[0]?.codesAlpha === hasAlpha;
  const header = writeChunk('VP8X', [
    littleEndian(features | (hasAlpha ? flags.alpha : 0), 4),
    littleEndian(webp.width - 1, 3),
    littleEndian(webp.height - 1, 3),
  ]);
  return join(
    writeChunk('RIFF', [
      'WEBP',
      ...(simple ? [] : header),
      ...(icc ? writeChunk('ICCP', [icc]) : []),
      ...(playback ? writeChunk('ANIM', [playback]) : []),
      ...bitmaps.flatMap(bitmapChunks),
      ...(exif ? writeChunk('EXIF', [exif]) : []),
      ...(padding ? writeChunk('JUNK', [padding]) : []),
    ]),
  );
};
