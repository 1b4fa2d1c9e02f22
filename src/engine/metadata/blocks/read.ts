import { u32 } from '../bytes';
import { bareExif } from '../exif/tiff';
import { findBox, metaBoxes, splitBoxes } from '../heic/boxes';
import { itemData, itemsOfType } from '../heic/items';
import { formatOf } from '../sniff';
import { readChunks } from '../webp/chunks';
import type { Blocks } from './blocks';
import { blocksWith } from './blocks';
import type { Extra } from './extras';
import { credentialExtras } from './extras';
import { jpegBlocks, jpegHeaderBlocks } from './jpeg';
import { pngBlocks } from './png';

const webpBlocks = (bytes: Uint8Array): Blocks => {
  const { chunks, trailer } = readChunks(bytes);
  const ofType = (wanted: string): Uint8Array[] =>
    chunks.filter(({ type }) => type === wanted).map(({ data }) => data);
  return blocksWith({
    exif: ofType('EXIF').map(bareExif),
    xmp: ofType('XMP '),
    extras: [
      ...ofType('C2PA').flatMap(credentialExtras),
      ...ofType('JUNK').map((): Extra => 'padding'),
    ],
    trailer,
  });
};

const heicBlocks = (bytes: Uint8Array): Blocks => {
  const meta = metaBoxes(bytes);
  const data = itemData(bytes, meta);
  const ofType = (type: string): Uint8Array[] =>
    itemsOfType(meta, type).flatMap((id) => data.get(id) ?? []);
  const links = splitBoxes(
    findBox(meta, 'iref')?.subarray(4) ?? new Uint8Array(),
  );
  return blocksWith({
    exif: ofType('Exif').map((item) =>
      bareExif(item.subarray(4 + u32(item, 0))),
    ),
    xmp: ofType('mime'),
    extras: [
      ...(findBox(links, 'thmb') ? (['thumbnail'] as const) : []),
      ...(findBox(links, 'auxl') ? (['layer'] as const) : []),
    ],
    // A motion photo's video has a box of its own.
    trailer: findBox(splitBoxes(bytes), 'mpvd') ?? new Uint8Array(),
  });
};

const readers = {
  jpeg: jpegBlocks,
  png: pngBlocks,
  webp: webpBlocks,
  heic: heicBlocks,
};

export const allBlocks = (bytes: Uint8Array): Blocks =>
  readers[formatOf(bytes)](bytes);

/** The blocks that can be found without walking the coded pixels. */
export const headerBlocks = (bytes: Uint8Array): Blocks =>
  formatOf(bytes) === 'jpeg' ? jpegHeaderBlocks(bytes) : allBlocks(bytes);
