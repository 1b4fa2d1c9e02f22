import { Failure } from '../failure';
import { assertNothingPrivate } from '../metadata';
import { isImage } from './drawnPages';
import { loadPdfLib } from './loadPdfLib';
import { failedCheck, readObjects } from './readObjects';
import type { PdfWork } from './writePdf';

// Every date, name and ID in a PDF is a string or lies in one of these streams.
const telling = /\(|<[^<\s]|\/(Metadata|XML|PieceInfo|EmbeddedFile|Thumb)\b/;

/** Reads the PDF back from storage: its pages, and that it tells nothing else. */
export const checkPdf = async (
  { files, yieldToUi, advance }: PdfWork,
  path: string,
  expected: { pages: number; privacy: boolean },
): Promise<void> => {
  const { PDFPageLeaf, PDFPageTree, PDFRawStream } = loadPdfLib();
  const found = { listed: 0, counted: 0, pages: 0, pictures: 0 };

  await readObjects(files, path, async (object) => {
    await yieldToUi();
    const isStream = object instanceof PDFRawStream;
    if (
      expected.privacy &&
      telling.test(String(isStream ? object.dict : object))
    )
      throw new Failure(
        'leak',
        'The PDF still held details besides its pages, so it was deleted.',
      );
    if (object instanceof PDFPageTree) {
      found.listed += object.Kids().size();
      found.counted += object.Count().asNumber();
    } else if (object instanceof PDFPageLeaf) {
      found.pages++;
    } else if (isStream && isImage(object)) {
      if (expected.privacy) assertNothingPrivate(object.contents);
      found.pictures++;
      advance('checked');
    }
  });

  if (Object.values(found).some((count) => count !== expected.pages))
    throw failedCheck('it has the wrong number of pages');
};
