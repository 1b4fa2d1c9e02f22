import type { PDFObject } from 'pdf-lib';
import { Failure } from '../failure';
import { bufferOf, hasText } from '../metadata/bytes';
import type { Files } from '../ports';
import { loadPdfLib } from './loadPdfLib';
import { objectOpening, objectPieces, pdfEnding, pdfHeader } from './syntax';

const readAhead = 4096;

export const failedCheck = (fault: string): Failure =>
  new Failure('badOutput', `The PDF failed its check: ${fault}.`);

const damaged = (): Failure => failedCheck('it is damaged');

const parseObject = (number: number, bytes: Uint8Array): PDFObject => {
  const { PDFContext, PDFObjectParser } = loadPdfLib();
  const opening = objectOpening(number);
  let object: PDFObject;
  try {
    const body = bytes.subarray(opening.length);
    object = PDFObjectParser.forBytes(body, PDFContext.create()).parseObject();
  } catch {
    throw damaged();
  }
  // Around a stream's contents the bytes must be just what the object spells.
  let at = 0;
  for (const piece of objectPieces(number, object)) {
    if (typeof piece === 'string' && !hasText(bytes, piece, at))
      throw damaged();
    at += piece.length;
  }
  if (at !== bytes.length) throw damaged();
  return object;
};

/**
 * Reads one of our PDFs from storage, an object at a time, by its own table.
 * It accounts for every byte, so nothing can lie between or after the objects.
 */
export const readObjects = async (
  files: Files,
  path: string,
  visit: (object: PDFObject) => Promise<void>,
): Promise<void> => {
  const read = (start: number, end: number) =>
    files.read(path, { start, length: end - start });
  const readText = async (start: number, end: number) =>
    bufferOf(await read(start, end)).toString('latin1');

  const size = (await files.size(path)) ?? 0;
  const tail = await readText(Math.max(0, size - 40), size);
  const tableAt = Number(/startxref\n(\d+)/.exec(tail)?.[1] ?? size);
  if (tableAt >= size) throw damaged();
  const ending = await readText(tableAt, size);
  const offsets = (ending.match(/^\d{10}(?= 00000 n)/gm) ?? []).map(Number);
  const places = offsets
    .map((start, index) => ({ start, number: index + 1 }))
    .sort((a, b) => a.start - b.start);
  const isWhole =
    ending === pdfEnding(offsets, tableAt) &&
    offsets.every((start) => start < tableAt) &&
    (await readText(0, places[0]?.start ?? 0)) === pdfHeader;
  if (!isWhole) throw damaged();

  // The small objects that follow a picture come with the same read.
  let block: Uint8Array = new Uint8Array();
  let blockAt = 0;
  for (const [index, { start, number }] of places.entries()) {
    const end = places[index + 1]?.start ?? tableAt;
    if (end > blockAt + block.length)
      [block, blockAt] = [await read(start, end + readAhead), start];
    const bytes = block.subarray(start - blockAt, end - blockAt);
    await visit(parseObject(number, bytes));
  }
};
