import type { Size } from '../../picture';
import { hasText, isZero, u24le } from '../bytes';
import type { Allowed } from './allowed';
import { paddingFound } from './allowed';
import { Cursor, demand, leak } from './cursor';
import { checkProfile } from './profile';

const surplus = "extra bytes in the picture's header";

const checkChunk = (
  type: string,
  body: Cursor,
  nested: boolean,
  allowed: Allowed,
): void => {
  if (type === 'VP8X') {
    body.demand((body.number(1) & ~0x3a) === 0);
    body.zeros(3);
    body.take(6);
  } else if (type === 'ANIM') {
    body.take(6);
  } else if (type === 'ANMF' && !nested) {
    body.take(15);
    body.demand(body.number(1) <= 3);
    demand(
      /^((ALPH)?VP8 |VP8L)$/.test(checkChunks(body, true, allowed)),
      surplus,
    );
  } else if (type === 'VP8 ') {
    body.demand(hasText(body.rest(), '\x9d\x01\x2a', 3));
  } else if (type === 'VP8L') {
    body.demand(hasText(body.rest(), '\x2f'));
  } else if (type === 'ALPH') {
    body.rest();
  } else if (type === 'ICCP') {
    checkProfile(body.rest());
  } else if (type === 'EXIF') {
    allowed.checkExif(body.rest());
  } else if (type === 'JUNK' && allowed.padded) {
    demand(isZero(body.rest()), paddingFound);
  } else {
    throw leak(type === 'XMP ' ? 'XMP data' : 'an unknown block');
  }
  body.finish();
};

/** Checks each chunk, and gives their types in order. */
const checkChunks = (
  list: Cursor,
  nested: boolean,
  allowed: Allowed,
): string => {
  let types = '';
  while (!list.done) {
    const type = list.text(4);
    const length = list.littleNumber(4);
    checkChunk(type, new Cursor(list.take(length), surplus), nested, allowed);
    list.zeros(length % 2);
    if (type !== 'ANMF' || !types.endsWith(type)) types += type;
  }
  return types;
};

const layout =
  /^(VP8[ L]|VP8X(ICCP)?(ANIMANMF|(ALPH)?VP8 |VP8L)(EXIF)?(JUNK)?)$/;

/** Gives the size in `VP8X`, which a file with Exif begins with. */
export const checkWebp = (file: Cursor, allowed: Allowed): Size => {
  file.literal('RIFF');
  const list = new Cursor(file.take(file.littleNumber(4)), surplus);
  list.literal('WEBP');
  demand(
    layout.test(checkChunks(list, false, allowed)),
    'blocks that draw nothing',
  );
  const side = (at: number): number => 1 + u24le(file.bytes, at);
  return { width: side(24), height: side(27) };
};
