import type { Size } from '../../picture';
import { hasText, isZero, join, u16 } from '../bytes';
import type { Steps } from '../steps';
import type { Allowed } from './allowed';
import { densityFound, paddingFound } from './allowed';
import { Cursor, demand, leak } from './cursor';
import { takeCoded } from './jpegIntervals';
import type { CheckLayer } from './jpegLayers';
import { layerChecker } from './jpegLayers';
import { Tables } from './jpegTables';
import { checkProfile, profileFound } from './profile';

const frameMarkers = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

const strangers: Record<number, string | undefined> = {
  0xe1: 'XMP data',
  0xe2: 'an index of hidden pictures',
  0xeb: 'content credentials',
  0xed: 'IPTC or Photoshop data',
  0xfe: 'a comment',
};

const checkChannels = (body: Cursor, bytesEach: number): void => {
  const count = body.number(1);
  body.demand(count >= 1 && count <= 4);
  body.take(count * bytesEach);
};

const checkJfif = (body: Cursor, { dpi }: Allowed): void => {
  body.literal('JFIF\0\x01\x01');
  const density =
    dpi === null ? [0, 1, 1] : [1, Math.round(dpi), Math.round(dpi)];
  const stated = [body.number(1), body.number(2), body.number(2)];
  demand(stated.join() === density.join(), densityFound);
  body.zeros(2);
};

const checkSegment = (
  marker: number,
  bytes: Uint8Array,
  tables: Tables,
  allowed: Allowed,
): void => {
  const body = new Cursor(
    bytes,
    marker === 0xe0
      ? 'a thumbnail or print settings'
      : "extra bytes in the picture's header",
  );
  if (frameMarkers.includes(marker)) {
    body.take(5);
    checkChannels(body, 3);
  } else if (marker === 0xda) {
    checkChannels(body, 2);
    body.take(3);
  } else if ([0xdb, 0xc4, 0xcc, 0xdd].includes(marker)) {
    tables.read(marker, body);
  } else if (marker === 0xe0) {
    checkJfif(body, allowed);
  } else if (marker === 0xee) {
    body.literal('Adobe\0\x64\0\0\0\0');
    body.demand(body.number(1) <= 2);
  } else if (marker === 0xe1 && hasText(bytes, 'Exif\0\0')) {
    allowed.checkExif(body.rest().subarray(6));
  } else if (marker === 0xef && allowed.padded) {
    demand(isZero(body.rest()), paddingFound);
  } else {
    throw leak(strangers[marker] ?? 'an unknown block');
  }
  body.finish();
};

export function* checkJpeg(file: Cursor, allowed: Allowed): Steps<Size> {
  file.literal('\xff\xd8');
  const profile: Uint8Array[] = [];
  const seen = new Set<number>();
  const tables = new Tables();
  let checkLayer: CheckLayer | undefined;
  let size = { width: 0, height: 0 };
  for (;;) {
    file.literal('\xff');
    const marker = file.number(1);
    if (marker === 0xd9) break;
    const body = file.take(file.number(2) - 2);
    if (marker === 0xe2 && hasText(body, 'ICC_PROFILE\0')) {
      profile.push(body.subarray(12));
      continue;
    }
    checkSegment(marker, body, tables, allowed);
    const kind = frameMarkers.includes(marker) ? 0xc0 : marker;
    file.demand(
      !seen.has(kind) || (kind > 0xc0 && kind < 0xe0) || kind === 0xef,
    );
    seen.add(kind);
    if (kind === 0xc0) size = { width: u16(body, 3), height: u16(body, 1) };
    if (kind === 0xc0 && allowed.original)
      checkLayer = layerChecker(marker, body, tables);
    if (marker === 0xda) {
      file.demand(seen.has(0xc0));
      const coded = takeCoded(file);
      if (checkLayer) yield* checkLayer(body, coded);
    }
  }
  file.demand(seen.has(0xda));
  if (allowed.original) tables.demandAllUsed();
  demand(allowed.dpi === null || seen.has(0xe0), 'no print density');
  profile.forEach((part, index) =>
    demand(part[0] === index + 1 && part[1] === profile.length, profileFound),
  );
  if (profile.length > 0) {
    checkProfile(join(profile.map((part) => part.subarray(2))));
  }
  return size;
}
