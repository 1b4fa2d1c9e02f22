import { buildPdf } from '@/engine/pdf';
import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import { contract, type Workbench } from './contract';
import { ensure, ensureEqual, ensureNear } from './ensure';
import { quadrantsSize, sample } from './pictures';

const storedPage = async ({ files, at }: Workbench): Promise<string> => {
  await files.write(at('page.jpg'), sample('quadrantsJpeg'));
  return at('page.jpg');
};

/** Builds an A4 document as a job would, with its privacy check. Gives its path. */
export const samplePdf = async (
  bench: Workbench,
  pages: number,
): Promise<string> => {
  const image = { path: await storedPage(bench), ...quadrantsSize };
  const path = bench.at('document');
  await buildPdf(
    bench,
    Array.from({ length: pages }, () => image),
    path,
    {
      pageSize: 'a4',
      marginMm: 10,
      privacy: true,
      signal: new AbortController().signal,
      onProgress() {},
    },
  );
  return path;
};

export const pdfRendererContract = contract('PDF', [
  {
    title: 'Every page of a batch has room and a picture',
    async run(bench) {
      const { PDFDocument, PDFName } = loadPdfLib();
      const path = await storedPage(bench);
      const page = quadrantsSize;
      const batch = Array.from(
        { length: Math.min(3, bench.pdfRenderer.pagesPerBatch) },
        () => ({ path, page, image: { x: 0, y: 0, ...page } }),
      );
      const pdf = await PDFDocument.load(await bench.pdfRenderer.render(batch));
      const sheets = pdf.getPages().slice(0, batch.length);
      ensureEqual(sheets.length, batch.length);
      for (const [at, sheet] of sheets.entries()) {
        // The engine cuts a larger sheet to size.
        ensure(
          sheet.getWidth() >= page.width && sheet.getHeight() >= page.height,
          `Page ${at + 1} is too small.`,
        );
        ensure(
          sheet.node.Resources()?.has(PDFName.of('XObject')),
          `Page ${at + 1} is blank.`,
        );
      }
    },
  },
  {
    title: 'Rendered pages join into a document that passes its check',
    async run(bench) {
      const bytes = await bench.files.read(await samplePdf(bench, 2));
      const pdf = await loadPdfLib().PDFDocument.load(bytes);
      ensureEqual(pdf.getPageCount(), 2);
      const { width, height } = pdf.getPage(1).getSize();
      const sides = [Math.min(width, height), Math.max(width, height)];
      ensureNear(sides, [595.28, 841.89], 0.1);
    },
  },
]);
