import type { PDFRawStream } from 'pdf-lib';
import { Failure } from '../failure';
import { assertNothingPrivate } from '../metadata';
import { bigEndian, bufferOf, isZero, join } from '../metadata/bytes';
import { pngSignature, writeChunk } from '../metadata/png/chunks';
import { loadPdfLib } from './loadPdfLib';
import { failedCheck, readObjects } from './readObjects';
import { isImage } from './syntax';
import type { PdfWork } from './writePdf';

// Every date, name and ID in a PDF is a string or lies in one of these streams.
const telling = /\(|<[^<\s]|\/(Metadata|XML|PieceInfo|EmbeddedFile|Thumb)\b/;
const onePicture = /^(-?[\d.]+ ){6}cm \/I Do$/;

const leak = (): Failure =>
  new Failure(
    'leak',
    'The PDF still held details besides its pages, so it was deleted.',
  );

const entry = ({ dict }: PDFRawStream, key: string) =>
  dict.get(loadPdfLib().PDFName.of(key));

/** A page's picture as the file that the images' own check reads. */
const pictureFile = (image: PDFRawStream): Uint8Array => {
  if (String(entry(image, 'Filter')) === '/DCTDecode') return image.contents;
  const side = (key: string) => bigEndian(Number(entry(image, key)), 4);
  return join([
    pngSignature,
    writeChunk('IHDR', side('Width'), side('Height'), [1, 0, 0, 0, 0]),
    writeChunk('IDAT', image.contents),
    writeChunk('IEND'),
  ]);
};

/** A colour profile, a page's drawing, or blank padding. */
const isHarmless = (stream: PDFRawStream): boolean =>
  entry(stream, 'N') !== undefined ||
  isZero(stream.contents) ||
  onePicture.test(bufferOf(stream.contents).toString('latin1'));

/** Reads the PDF back from storage: its pages, and that it tells nothing else. */
export const checkPdf = async (
  { files, yieldToUi, advance }: PdfWork,
  path: string,
  pageCount: number,
): Promise<void> => {
  const { PDFPageLeaf, PDFPageTree, PDFRawStream } = loadPdfLib();
  const found = { listed: 0, counted: 0, pages: 0, pictures: 0 };

  await readObjects(files, path, async (object) => {
    await yieldToUi();
    const isStream = object instanceof PDFRawStream;
    if (telling.test(String(isStream ? object.dict : object))) throw leak();
    if (object instanceof PDFPageTree) {
      found.listed += object.Kids().size();
      found.counted += object.Count().asNumber();
    } else if (object instanceof PDFPageLeaf) {
      found.pages++;
    } else if (isStream && isImage(object)) {
      assertNothingPrivate(pictureFile(object));
      found.pictures++;
      advance('checked');
    } else if (isStream && !isHarmless(object)) throw leak();
  });

  if (Object.values(found).some((count) => count !== pageCount))
    throw failedCheck('it has the wrong number of pages');
};
