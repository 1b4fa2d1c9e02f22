import type { ImageFacts, SourceFormat } from '../picture';
import { lengthOf } from './bytes';
import { inspectHeic } from './heic/inspect';
import { hasBlankStretch, setsColours } from './jpeg/blankStretch';
import { filterJpeg } from './jpeg/filter';
import { inspectJpeg } from './jpeg/inspect';
import { readJpeg } from './jpeg/read';
import { closeJpeg, trimLayers } from './jpeg/trim';
import { exifFor } from './keepOnlyPicture';
import { filterPng } from './png/filter';
import { assertPixelsIntact, inspectPng } from './png/inspect';
import { readPng } from './png/read';
import { closePng } from './png/trim';
import { formatOf } from './sniff';
import type { Steps } from './steps';
import { filterWebp } from './webp/filter';
import { inspectWebp } from './webp/inspect';
import { readWebp } from './webp/read';

/** All that one reading of a file's structure tells. */
export interface ParsedImage {
  facts: ImageFacts;
  /** What the file weighs without its metadata. */
  pictureBytes(): number;
  /** For a PNG, whose pixels have checksums. */
  assertIntact?(): Steps;
  /** For a file that lacks its end: gives it one, or throws if it is cut off. */
  close?(): Steps<Uint8Array>;
  /** For a JPEG, which can have its end and yet lack blocks. */
  blocks?: {
    /** The structure itself gives cause to count them. */
    inDoubt: boolean;
    /** Slow. Throws if more than a few are missing. */
    count(): Steps<unknown>;
  };
}

const parsers: Record<SourceFormat, (bytes: Uint8Array) => ParsedImage> = {
  jpeg(bytes) {
    const jpeg = readJpeg(bytes);
    const facts = inspectJpeg(jpeg);
    return {
      facts,
      pictureBytes: () =>
        lengthOf(filterJpeg(jpeg, exifFor(facts.orientation))),
      close: jpeg.closed ? undefined : () => closeJpeg(bytes, jpeg),
      blocks: {
        inDoubt:
          !jpeg.progress.complete ||
          jpeg.layers.some(
            (layer) => setsColours(layer) && hasBlankStretch(layer.coded),
          ),
        count: () => trimLayers(jpeg),
      },
    };
  },
  png(bytes) {
    const png = readPng(bytes);
    const facts = inspectPng(png);
    return {
      facts,
      pictureBytes: () => lengthOf(filterPng(png, exifFor(facts.orientation))),
      assertIntact: () => assertPixelsIntact(png),
      close: png.closed ? undefined : () => closePng(png),
    };
  },
  webp(bytes) {
    const webp = readWebp(bytes);
    const facts = inspectWebp(webp);
    return {
      facts,
      pictureBytes: () => filterWebp(webp, exifFor(facts.orientation)).length,
    };
  },
  heic: (bytes) => ({
    facts: inspectHeic(bytes),
    pictureBytes: () => bytes.length,
  }),
};

/** Throws the failures `empty`, `unsupported`, `truncated` and `corrupt`. */
export const parseImage = (bytes: Uint8Array): ParsedImage =>
  parsers[formatOf(bytes)](bytes);
