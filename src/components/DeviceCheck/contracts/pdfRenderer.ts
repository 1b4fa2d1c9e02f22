import { buildPdf } from '@/engine/pdf';
import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import { placementsIn } from '@/engine/pdf/placements';
import type { Rect } from '@/engine/picture';
import { contract, type Workbench } from './contract';
import { ensureEqual, ensureNear } from './ensure';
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
      perPage: 1,
      signal: new AbortController().signal,
      onProgress() {},
    },
  );
  return path;
};

export const pdfRendererContract = contract('PDF', [
  {
    title: 'Every picture of a batch is printed in its place',
    async run({ pdfRenderer }) {
      const page = { width: 595.28, height: 841.89 };
      const batch = [0, 30, 60].map((x) => ({
        page,
        images: [{ x, y: 2 * x, width: 595 - 2 * x, height: 841 - 4 * x }],
      }));
      const fourUp = [40, 440].flatMap((y) =>
        [30, 310].map((x) => ({ x, y, width: 99.2, height: 127.6 })),
      );
      batch.splice(1, 0, { page, images: fourUp });
      const places = await placementsIn(await pdfRenderer.render(batch));
      const planned = batch.flatMap(({ images }) => images);
      ensureEqual(places.length, planned.length);
      const sides = ({ x, y, width, height }: Rect) => [x, y, width, height];
      ensureNear(places.flatMap(sides), planned.flatMap(sides), 2);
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
