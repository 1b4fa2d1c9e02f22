import { Failure } from '../failure';
import { limits } from '../limits';
import type { Device } from '../ports';
import { createPacer } from '../pacer';
import { writeChecked } from '../writeChecked';
import { checkPdf } from './checkPdf';
import { layOutPages, pageCount, picturesPerPage } from './layout';
import type { PageSettings, PrintedPicture } from './layout';
import { writePdf, type PdfWork } from './writePdf';

const shareOfProgress = { written: 0.8, checked: 0.19 };

export interface PdfOptions extends PageSettings {
  /** A lighter PDF is brought up to this with blank padding. */
  minBytes?: number;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** The most that a PDF weighs beyond its pictures' files, padding aside. */
export const pdfOverheadBytes = (
  pictures: number,
  settings: PageSettings,
): number => 280 + 240 * pageCount(pictures, settings) + 320 * pictures;

export const assertPagesFit = (
  pictures: number,
  settings: PageSettings,
): void => {
  const excess = pictures - limits.pdfPages * picturesPerPage(settings);
  if (excess > 0)
    throw new Failure(
      'overLimit',
      `A PDF holds at most ${limits.pdfPages} pages. Remove ${excess} and try again.`,
    );
};

/** Lays out upright JPEGs and 1-bit PNGs, in order. Gives the size. */
export const buildPdf = async (
  { files, pdfRenderer }: Pick<Device, 'files' | 'pdfRenderer'>,
  images: (PrintedPicture & { path: string })[],
  destination: string,
  { minBytes = 0, signal, onProgress, ...settings }: PdfOptions,
): Promise<number> => {
  if (images.length === 0)
    throw new Failure('empty', 'There are no pages for the PDF.');
  assertPagesFit(images.length, settings);

  let done = 0;
  const work: PdfWork = {
    files,
    pdfRenderer,
    signal,
    yieldToUi: createPacer(signal),
    advance: (step) =>
      onProgress((done += shareOfProgress[step] / images.length)),
  };
  const plan = {
    pages: layOutPages(images, settings),
    paths: images.map(({ path }) => path),
    minBytes,
  };
  const bytes = await writeChecked(files, destination, {
    write: (writer) => writePdf(work, plan, writer),
    check: (draft) => checkPdf(work, draft, plan),
  });
  onProgress(1);
  return bytes;
};
