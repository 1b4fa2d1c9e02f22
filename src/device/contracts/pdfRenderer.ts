import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import type { Size } from '@/engine/picture';
import { contract, type Workbench } from './contract';
import { ensure } from './ensure';
import { quadrantsSize, sample } from './pictures';

export const a4: Size = { width: 595.28, height: 841.89 };

export const samplePdf = async (
  { files, pdfRenderer, at }: Workbench,
  page: Size,
  count: number,
): Promise<Uint8Array> => {
  const path = at('page.jpg');
  await files.write(path, sample('quadrantsJpeg'));
  const image = { x: 20, y: 20, ...quadrantsSize };
  return pdfRenderer.render(
    Array.from({ length: count }, () => ({ path, page, image })),
  );
};

export const pdfRendererContract = contract('PDF', [
  {
    title: 'Every page of a run has room and a picture',
    async run(bench) {
      const { PDFDocument, PDFName } = loadPdfLib();
      const count = Math.min(3, bench.pdfRenderer.pagesPerRun);
      for (const size of [a4, { width: 400, height: 200 }]) {
        const pdf = await PDFDocument.load(await samplePdf(bench, size, count));
        const pages = pdf.getPages().slice(0, count);
        ensure(
          pages.length === count,
          `Only ${pages.length} of ${count} pages.`,
        );
        for (const [at, page] of pages.entries()) {
          const { width, height } = page.getSize();
          // The engine cuts a larger sheet to size.
          ensure(
            width >= size.width && height >= size.height,
            `Page ${at + 1} is only ${width}×${height} points.`,
          );
          ensure(
            page.node.Resources()?.has(PDFName.of('XObject')),
            `Page ${at + 1} is blank.`,
          );
        }
      }
    },
  },
]);
