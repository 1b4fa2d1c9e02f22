import { longestSide, pixelCount, sameSize, type Size } from '../picture';
import type { PdfPage } from '../ports';

export type PdfImage = { path: string } & Size;

export interface PageSettings {
  pageSize: 'a4' | 'letter' | 'fit';
  marginMm: number;
}

const pointsPerMm = 72 / 25.4;
const papers = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
// The smallest page that PDF readers take, and a length well inside the largest.
const minSide = 3;
const maxSide = 5000;

const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(minSide, width * factor),
  height: Math.max(minSide, height * factor),
});

/** As much picture as an A4 sheet holds, so a long receipt stays readable. */
const pageAround = (image: Size, margin: number): Size => {
  const { width, height } = scaled(
    image,
    Math.min(
      Math.sqrt(pixelCount(papers.a4) / pixelCount(image)),
      maxSide / longestSide(image),
    ),
  );
  return { width: width + 2 * margin, height: height + 2 * margin };
};

const turnedLike = (image: Size, paper: Size): Size =>
  image.width > image.height
    ? { width: paper.height, height: paper.width }
    : paper;

/** The image whole, centred and as large as the margin lets it be. */
export const layOutPage = (
  image: Size,
  { pageSize, marginMm }: PageSettings,
): PdfPage => {
  const margin = marginMm * pointsPerMm;
  const page =
    pageSize === 'fit'
      ? pageAround(image, margin)
      : turnedLike(image, papers[pageSize]);
  const drawn = scaled(
    image,
    Math.min(
      (page.width - 2 * margin) / image.width,
      (page.height - 2 * margin) / image.height,
    ),
  );
  const x = Math.max(0, page.width - drawn.width) / 2;
  const y = Math.max(0, page.height - drawn.height) / 2;
  return { page, image: { x, y, ...drawn } };
};

/** Groups neighbouring pages of one size, in order. */
export const splitIntoBatches = (
  pages: PdfPage[],
  most: number,
): PdfPage[][] => {
  const batches: PdfPage[][] = [];
  for (const page of pages) {
    const batch = batches.at(-1);
    if (batch?.[0] && batch.length < most && sameSize(batch[0].page, page.page))
      batch.push(page);
    else batches.push([page]);
  }
  return batches;
};
