import type { PDFDict, PDFObject, PDFPage } from 'pdf-lib';
import { loadPdfLib } from './loadPdfLib';

export const isImage = (object: PDFObject | undefined): boolean => {
  const { PDFName, PDFRawStream } = loadPdfLib();
  return (
    object instanceof PDFRawStream &&
    object.dict.lookup(PDFName.of('Subtype')) === PDFName.of('Image')
  );
};

const countImages = (resources: PDFDict | undefined): number => {
  const { PDFDict, PDFName, PDFStream } = loadPdfLib();
  const drawings = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  if (!drawings) return 0;
  return drawings.keys().reduce((count, name) => {
    const drawing = drawings.lookup(name, PDFStream);
    const inner = drawing.dict.lookupMaybe(PDFName.Resources, PDFDict);
    return count + (isImage(drawing) ? 1 : countImages(inner));
  }, 0);
};

/** The pages of a rendered batch that show one picture each, and so not the blank ones. */
export const drawnPages = async (rendered: Uint8Array): Promise<PDFPage[]> => {
  const { PDFDocument, ParseSpeeds } = loadPdfLib();
  const batch = await PDFDocument.load(rendered, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  return batch
    .getPages()
    .filter(({ node }) => countImages(node.Resources()) === 1);
};
