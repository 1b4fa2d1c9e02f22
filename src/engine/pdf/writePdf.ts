import pTimeout from 'p-timeout';
import type { PDFRef } from 'pdf-lib';
import { Failure, reasonOf, throwIfCancelled } from '../failure';
import type { Files, FileWriter, PdfPage, PdfRenderer } from '../ports';
import type { YieldToUi } from '../pacer';
import { drawnPages } from './drawnPages';
import { splitIntoBatches } from './layout';
import { loadPdfLib } from './loadPdfLib';
import { ObjectWriter } from './objectWriter';
import { putPage } from './putPage';

export interface PdfWork {
  files: Files;
  pdfRenderer: PdfRenderer;
  signal: AbortSignal;
  yieldToUi: YieldToUi;
  /** Told of each page that has been handled. */
  advance(step: 'written' | 'checked'): void;
}

const notDrawn = (first: number, count: number, reason: string): Failure => {
  const pages =
    count === 1 ? `Page ${first}` : `Pages ${first} to ${first + count - 1}`;
  return new Failure('badOutput', `${pages} could not be drawn: ${reason}`);
};

/** Renders the pages in batches and joins them as they come. Gives the size. */
export const writePdf = async (
  { files, pdfRenderer, signal, yieldToUi, advance }: PdfWork,
  pages: PdfPage[],
  writer: FileWriter,
): Promise<number> => {
  const context = loadPdfLib().PDFContext.create();
  const output = new ObjectWriter(writer);
  const [catalogue, tree] = [output.reserve(), output.reserve()];
  const kids: PDFRef[] = [];

  for (const batch of splitIntoBatches(pages, pdfRenderer.pagesPerBatch)) {
    const first = kids.length + 1;
    await yieldToUi();
    // A print engine cannot be stopped, so a cancel walks away from it.
    const sheets = await pTimeout(pdfRenderer.render(batch), {
      milliseconds: Infinity,
      signal,
    })
      .then(drawnPages)
      .catch((error: unknown) => {
        throwIfCancelled(signal);
        if (error instanceof Failure) throw error;
        throw notDrawn(first, batch.length, reasonOf(error));
      });

    for (const [index, { path, page }] of batch.entries()) {
      const sheet = sheets[index];
      if (!sheet || sheets.length !== batch.length)
        throw notDrawn(first, batch.length, 'a picture is missing or split.');
      const jpeg = await files.read(path);
      await yieldToUi();
      kids.push(putPage(output, tree, { sheet, size: page, jpeg }));
      await yieldToUi();
      await output.flush();
      advance('written');
    }
  }

  output.put(context.obj({ Type: 'Catalog', Pages: tree }), catalogue);
  output.put(
    context.obj({ Type: 'Pages', Kids: kids, Count: kids.length }),
    tree,
  );
  return output.finish();
};
