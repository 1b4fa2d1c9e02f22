import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Rect, Size } from '@/engine/picture';
import type { PdfPage, PdfRenderer } from '@/engine/ports';
import { deleteIfPresent } from './cacheFolders';
import { onDisk } from './onDisk';

const inch = 72;

/**
 * The engine puts the real picture in its place. Android cannot print more than
 * 11 MB of them at once. It has several colours, or WebKit might paint a fill.
 */
const standIn =
  'data:image/jpeg;base64,/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAQABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAABAX/xAAXEAADAQAAAAAAAAAAAAAAAAAAAwRh/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAWEQADAAAAAAAAAAAAAAAAAAAAAwT/2gAMAwEAAhEDEQA/AJqpsGKmwUqbBqpsDHEmoP/Z';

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

// A page's pictures share one grid cell, so each is measured from the top left.
const style = `@page { margin: 0 } body { margin: 0 }
  section { display: grid; grid-template-columns: 100% } div { grid-area: 1 / 1 }
  section + section { page-break-before: always } img { display: block; width: 100% }`;

const pictureHtml = (image: Rect, sheet: Size): string => {
  // iOS prints a CSS point at another size, so lengths are shares of the width.
  const share = (points: number): string =>
    `${((100 * points) / sheet.width).toFixed(4)}%`;
  const box = `padding: ${share(image.y)} 0 0 ${share(image.x)}; width: ${share(image.width)}`;
  const shape = `aspect-ratio: ${image.width} / ${image.height}`;
  return `<div style="${box}"><img style="${shape}" src="${standIn}"></div>`;
};

export const pdfRenderer: PdfRenderer = {
  // Each batch starts a web view, and reports no progress until it ends.
  pagesPerBatch: 50,

  async render(batch) {
    const sheet = sheetFor(batch);
    const pages = batch.map(
      ({ images }) =>
        `<section>${images.map((image) => pictureHtml(image, sheet)).join('')}</section>`,
    );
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
