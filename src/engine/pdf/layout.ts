import { mmPerInch } from '../model/settings';
import type { ChosenSettings } from '../model/settings';
import { longestSide, pixelCount, type Rect, type Size } from '../picture';
import type { PdfPage } from '../ports';
import { sum } from '../units';
import { cellOf, gridsFor } from './grids';

/** In pixels. With a DPI it has a true size. */
export type PrintedPicture = Size & { dpi?: number | null };

export type PageSettings = Pick<
  ChosenSettings,
  'pageSize' | 'marginMm' | 'perPage'
>;

const pointsPerInch = 72;
const papers = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
// The smallest page that PDF readers take, and a length well inside the largest.
const minSide = 3;
const maxSide = 5000;
const roundingError = 1e-6;

const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(minSide, width * factor),
  height: Math.max(minSide, height * factor),
});

const trueScale = ({ dpi }: PrintedPicture): number | null =>
  dpi ? pointsPerInch / dpi : null;

/** Whole and centred: at its true size where that fits, or else as large as fits. */
const placedIn = (cell: Rect, picture: PrintedPicture): Rect => {
  const drawn = scaled(
    picture,
    Math.min(
      cell.width / picture.width,
      cell.height / picture.height,
      trueScale(picture) ?? Infinity,
    ),
  );
  return {
    x: cell.x + (cell.width - drawn.width) / 2,
    y: cell.y + (cell.height - drawn.height) / 2,
    ...drawn,
  };
};

/** Without a true size, as much picture as A4 holds, so a long receipt stays readable. */
const pageAround = (picture: PrintedPicture, margin: number): PdfPage => {
  const { width, height } = scaled(
    picture,
    Math.min(
      trueScale(picture) ??
        Math.sqrt(pixelCount(papers.a4) / pixelCount(picture)),
      maxSide / longestSide(picture),
    ),
  );
  return {
    page: { width: width + 2 * margin, height: height + 2 * margin },
    images: [{ x: margin, y: margin, width, height }],
  };
};

// By ratios, so that no picture grows at a greater cost to another.
const largeness = ({ images }: PdfPage): number =>
  sum(images.map((image) => Math.log(pixelCount(image))));

const largest = (best: PdfPage, other: PdfPage): PdfPage =>
  largeness(other) > largeness(best) + roundingError ? other : best;

export const picturesPerPage = ({ pageSize, perPage }: PageSettings): number =>
  pageSize === 'fit' ? 1 : perPage;

export const pageCount = (pictures: number, settings: PageSettings): number =>
  Math.ceil(pictures / picturesPerPage(settings));

/** The pictures in order, on pages that are turned and divided to show them largest. */
export const layOutPages = (
  pictures: PrintedPicture[],
  settings: PageSettings,
): PdfPage[] => {
  const { pageSize, marginMm, perPage } = settings;
  const margin = (marginMm * pointsPerInch) / mmPerInch;
  if (pageSize === 'fit')
    return pictures.map((picture) => pageAround(picture, margin));

  return Array.from({ length: pageCount(pictures.length, settings) }, (_, n) =>
    gridsFor(papers[pageSize], perPage)
      .map((grid) => ({
        page: grid.page,
        images: pictures
          .slice(n * perPage, (n + 1) * perPage)
          .map((picture, at) => placedIn(cellOf(grid, margin, at), picture)),
      }))
      .reduce(largest),
  );
};
