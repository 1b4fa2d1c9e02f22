import type { PDFRawStream } from 'pdf-lib';
import { Failure } from '../failure';
import { assertNothingPrivate } from '../metadata';
import { bigEndian, bufferOf, isZero, join } from '../metadata/bytes';
import { pngSignature, writeChunk } from '../metadata/png/chunks';
import { loadPdfLib } from './loadPdfLib';
import { failedCheck, readObjects } from './readObjects';
import { isImage } from './syntax';
import type { PdfPlan, PdfWork } from './writePdf';

// Every date, name and ID in a PDF is a string or lies in one of these streams.
const telling = /\(|<[^<\s]|\/(Metadata|XML|PieceInfo|EmbeddedFile|Thumb)\b/;
const onlyPictures = /^(q (-?[\d.]+ ){6}cm \/I\d Do Q\n)+$/;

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

const isProfileOrPadding = (stream: PDFRawStream): boolean =>
  entry(stream, 'N') !== undefined || isZero(stream.contents);

/** Reads the PDF back from storage: its pages, and that it tells nothing else. */
export const checkPdf = async (
  { files, yieldToUi, advance }: PdfWork,
  path: string,
  { pages, paths }: PdfPlan,
): Promise<void> => {
  const { PDFPageLeaf, PDFPageTree, PDFRawStream } = loadPdfLib();
  const found = { listed: 0, counted: 0, pages: 0, pictures: 0, drawn: 0 };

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
    } else if (isStream && !isProfileOrPadding(object)) {
      const drawing = bufferOf(object.contents).toString('latin1');
      if (!onlyPictures.test(drawing)) throw leak();
      found.drawn += drawing.split('Do').length - 1;
    }
  });

  const { pictures, drawn, ...pageCounts } = found;
  if (Object.values(pageCounts).some((count) => count !== pages.length))
    throw failedCheck('it has the wrong number of pages');
  if (pictures !== paths.length || drawn !== paths.length)
    throw failedCheck('it has the wrong number of pictures');
};
