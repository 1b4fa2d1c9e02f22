import type { PDFRef } from 'pdf-lib';
import { sniffFormat } from '../metadata';
import type { Files, FileWriter, PdfPage, PdfRenderer } from '../ports';
import type { YieldToUi } from '../pacer';
import { loadPdfLib } from './loadPdfLib';
import { ObjectWriter } from './objectWriter';
import { putBilevelPng } from './putBilevelPng';
import { putJpeg } from './putJpeg';
import { putPage } from './putPage';
import { renderBatch, splitIntoBatches } from './renderBatch';

export interface PdfWork {
  files: Files;
  pdfRenderer: PdfRenderer;
  signal: AbortSignal;
  yieldToUi: YieldToUi;
  /** Told of each picture that has been handled. */
  advance(step: 'written' | 'checked'): void;
}

export interface PdfPlan {
  pages: PdfPage[];
  /** The pictures, in the order of their places. */
  paths: string[];
  minBytes: number;
}

// Less than an empty stream and its line in the table weigh.
const paddingObjectBytes = 70;

/** Writes the pages as their batches are rendered. Gives the size. */
export const writePdf = async (
  { files, pdfRenderer, signal, yieldToUi, advance }: PdfWork,
  { pages, paths, minBytes }: PdfPlan,
  writer: FileWriter,
): Promise<number> => {
  const context = loadPdfLib().PDFContext.create();
  const output = new ObjectWriter(writer);
  const [catalogue, tree] = [output.reserve(), output.reserve()];
  const kids: PDFRef[] = [];
  const waiting = [...paths];

  const putPicture = async (path: string): Promise<PDFRef> => {
    const file = await files.read(path);
    await yieldToUi();
    const put = sniffFormat(file) === 'png' ? putBilevelPng : putJpeg;
    const picture = put(output, context, file);
    await yieldToUi();
    await output.flush();
    advance('written');
    return picture;
  };

  for (const batch of splitIntoBatches(pages, pdfRenderer.pagesPerBatch)) {
    await yieldToUi();
    const first = kids.length + 1;
    for (const page of await renderBatch(pdfRenderer, batch, first, signal)) {
      const pictures: PDFRef[] = [];
      for (const path of waiting.splice(0, page.images.length))
        pictures.push(await putPicture(path));
      kids.push(putPage(output, context, tree, { ...page, pictures }));
    }
  }

  output.put(context.obj({ Type: 'Catalog', Pages: tree }), catalogue);
  output.put(
    context.obj({ Type: 'Pages', Kids: kids, Count: kids.length }),
    tree,
  );
  const lacking = minBytes - output.finishedBytes();
  if (lacking > 0) {
    const blank = new Uint8Array(Math.max(0, lacking - paddingObjectBytes));
    output.put(context.stream(blank));
  }
  return output.finish();
};
