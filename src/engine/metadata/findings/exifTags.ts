import './userAgent';
// Hermes cannot compile the default build, which has a dynamic import.
import exifr from 'exifr/dist/lite.umd.js';
import { join } from '../bytes';
import { compactExif } from '../exif/compact';
import { exifPrefix } from '../exif/tiff';
import { markers, writeSegment } from '../jpeg/segments';

export type Tags = Record<string, unknown>;

// A file has one block, or two when an editor has added its own.
export const mostBlocks = 4;

/** exifr opens neither WebP nor PNG, so it is given the block in a JPEG's shell. */
const parse = async (block: Uint8Array): Promise<Tags> => {
  const exif = compactExif(block);
  if (!exif) return {};
  const shell = join([
    [0xff, markers.start],
    ...writeSegment(markers.exif, exifPrefix, exif),
    [0xff, markers.end],
  ]);
  const options = { reviveValues: false, translateValues: false };
  return ((await exifr.parse(shell, options)) as Tags | undefined) ?? {};
};

export const exifTags = (blocks: Uint8Array[]): Promise<Tags[]> =>
  Promise.all(blocks.slice(0, mostBlocks).map(parse));
