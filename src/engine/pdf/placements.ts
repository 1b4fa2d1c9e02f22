import type { PDFDict, PDFObject, PDFPage } from 'pdf-lib';
import { bufferOf } from '../metadata/bytes';
import type { Rect } from '../picture';
import { loadPdfLib } from './loadPdfLib';
import { isImage } from './syntax';

type Matrix = number[];

const identity = [1, 0, 0, 1, 0, 0];

const product = (
  [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: Matrix,
  [g = 1, h = 0, i = 0, j = 1, k = 0, l = 0]: Matrix,
): Matrix => [
  ...[a * g + b * i, a * h + b * j],
  ...[c * g + d * i, c * h + d * j],
  ...[e * g + f * i + k, e * h + f * j + l],
];

const wordsIn = (streams: (PDFObject | undefined)[]): string[] => {
  const { decodePDFRawStream, PDFRawStream } = loadPdfLib();
  return streams
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => bufferOf(decodePDFRawStream(stream).decode()))
    .flatMap((text) => text.toString('latin1').match(/\/?[^\s/]+/g) ?? []);
};

/** Follows a drawing's transforms, into its forms too, to each picture's own. */
const pictureMatrices = (
  words: string[],
  resources: PDFDict | undefined,
  start: Matrix,
): Matrix[] => {
  const { PDFArray, PDFDict, PDFName, PDFStream } = loadPdfLib();
  const drawings = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  const saved: Matrix[] = [];
  let matrix = start;
  return words.flatMap((word, at) => {
    if (word === 'q') saved.push(matrix);
    if (word === 'Q') matrix = saved.pop() ?? start;
    if (word === 'cm')
      matrix = product(words.slice(at - 6, at).map(Number), matrix);
    if (word !== 'Do' || !drawings) return [];
    const name = PDFName.of(words[at - 1]?.slice(1) ?? '');
    const drawing = drawings.lookup(name, PDFStream);
    if (isImage(drawing)) return [matrix];
    const own = drawing.dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
    return pictureMatrices(
      wordsIn([drawing]),
      drawing.dict.lookupMaybe(PDFName.Resources, PDFDict) ?? resources,
      product(own?.asArray().map(Number) ?? identity, matrix),
    );
  });
};

const picturesOn = (sheet: PDFPage): Rect[] => {
  const { node } = sheet;
  const contents = node.Contents();
  const streams =
    contents instanceof loadPdfLib().PDFArray
      ? contents.asArray().map((ref) => node.context.lookup(ref))
      : [contents];
  const box = sheet.getMediaBox();
  return pictureMatrices(wordsIn(streams), node.Resources(), identity).map(
    ([width = 0, , , height = 0, x = 0, y = 0]) => ({
      x: x - box.x,
      y: box.y + box.height - Math.max(y, y + height),
      width,
      height: Math.abs(height),
    }),
  );
};

/**
 * Where a renderer put each picture, from the top left of its sheet. Nothing
 * else is taken from it, so it can add neither weight nor notes.
 */
export const placementsIn = async (rendered: Uint8Array): Promise<Rect[]> => {
  const { PDFDocument, ParseSpeeds } = loadPdfLib();
  const batch = await PDFDocument.load(rendered, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  return batch.getPages().flatMap(picturesOn);
};
