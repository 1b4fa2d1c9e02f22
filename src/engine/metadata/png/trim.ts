import type { Piece } from '../bytes';
import { bigEndian, join } from '../bytes';
import { measureZlib } from '../coding/measureZlib';
import type { Steps } from '../steps';
import { pngSignature, writeChunk } from './chunks';
import type { Png } from './read';
import { repack } from './repack';
import type { Stream } from './streams';
import { packedRows, streamsOf } from './streams';

const chunkBytes = 0x40000;

/** The stream up to the end of its rows; the same array if that is all of it. */
function* trimStream(
  packed: Uint8Array,
  { rowBytes }: Stream,
): Steps<Uint8Array> {
  const measure = yield* measureZlib(packed);
  if (measure?.size !== rowBytes || !measure.tidy)
    return yield* repack(packed, rowBytes);
  return measure.end < packed.length ? packed.subarray(0, measure.end) : packed;
}

function* writeStreams(streams: Map<Stream, Uint8Array>): Steps<Piece[]> {
  const written: Piece[] = [];
  let sequence = 0;
  const numbered = (type: string, data: Uint8Array): Uint8Array =>
    writeChunk(type, bigEndian(sequence++, 4), data);
  for (const [{ control, chunks }, packed] of streams) {
    if (control) written.push(numbered('fcTL', control.data.subarray(4)));
    for (let at = 0; at < packed.length; at += chunkBytes) {
      const part = packed.subarray(at, at + chunkBytes);
      written.push(
        chunks[0]?.type === 'IDAT'
          ? writeChunk('IDAT', part)
          : numbered('fdAT', part),
      );
      yield;
    }
  }
  return written;
}

/** The chunks of pixels, with nothing after the rows. Throws if rows are missing. */
export function* trimFrames(png: Png): Steps<Piece[]> {
  const trimmed = new Map<Stream, Uint8Array>();
  let unchanged = png.closed;
  for (const stream of streamsOf(png)) {
    const packed = packedRows(stream);
    const kept = yield* trimStream(packed, stream);
    trimmed.set(stream, kept);
    unchanged &&= kept === packed;
  }
  return unchanged
    ? png.frames.map(({ whole }) => whole)
    : yield* writeStreams(trimmed);
}

/** The file with a proper end after its last row, and its other chunks as they were. */
export function* closePng(png: Png): Steps<Uint8Array> {
  const frames = new Set(png.frames);
  const others = png.chunks.filter((chunk) => !frames.has(chunk));
  const firstFrame = png.chunks.findIndex(({ type }) => type === 'IDAT');
  const leading = new Set(png.chunks.slice(0, firstFrame));
  return join([
    pngSignature,
    ...others.filter((chunk) => leading.has(chunk)).map(({ whole }) => whole),
    ...(yield* trimFrames(png)),
    ...others.filter((chunk) => !leading.has(chunk)).map(({ whole }) => whole),
    writeChunk('IEND'),
    png.trailer,
  ]);
}
