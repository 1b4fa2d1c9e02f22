import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Size } from '@/engine/picture';
import type { PdfPage, PdfRenderer } from '@/engine/ports';
import { deleteIfPresent, existing } from './cacheFolders';
import { fileAt } from './files';
import { onDisk } from './onDisk';

const inch = 72;

/**
 * Print engines round a sheet to whole points, mils or pixels, and whole inches
 * are all three. The spare inch keeps a picture that fills its page from
 * spilling onto another. The engine cuts the sheet to size.
 */
const sheetFor = (batch: PdfPage[]): Size => {
  const covering = (side: keyof Size): number =>
    inch * Math.ceil(Math.max(...batch.map(({ page }) => page[side])) / inch);
  return { width: covering('width'), height: covering('height') + inch };
};

const style = `@page { margin: 0 } body { margin: 0 }
  div + div { page-break-before: always } img { display: block; width: 100% }`;

const pageHtml = async (
  { path, image }: PdfPage,
  sheet: Size,
): Promise<string> => {
  // iOS prints a CSS point at another size, so lengths are shares of the width.
  const share = (points: number): string =>
    `${((100 * points) / sheet.width).toFixed(4)}%`;
  // iOS loads no local file into a page that it prints.
  const jpeg = await existing(fileAt(path)).base64();
  const box = `padding: ${share(image.y)} 0 0 ${share(image.x)}; width: ${share(image.width)}`;
  const shape = `aspect-ratio: ${image.width} / ${image.height}`;
  return `<div style="${box}"><img style="${shape}" src="data:image/jpeg;base64,${jpeg}"></div>`;
};

export const pdfRenderer: PdfRenderer = {
  // A batch is held several times over: as text, as pixels and as a PDF.
  pagesPerBatch: 4,

  async render(batch) {
    const sheet = sheetFor(batch);
    const pages = await Promise.all(batch.map((page) => pageHtml(page, sheet)));
    const html = `<!DOCTYPE html><style>${style}</style>${pages.join('')}`;
    const { uri } = await onDisk(() => printToFileAsync({ html, ...sheet }));
    const printed = new File(uri);
    try {
      return await printed.bytes();
    } finally {
      deleteIfPresent(printed);
    }
  },
};
