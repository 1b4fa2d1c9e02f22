import { Failure } from '../failure';
import { limits } from '../limits';
import type { Device } from '../ports';
import { createPacer } from '../pacer';
import { writeChecked } from '../writeChecked';
import { checkPdf } from './checkPdf';
import { layOutPage, type PageSettings, type PdfImage } from './layout';
import { writePdf, type PdfWork } from './writePdf';

const shareOfProgress = { written: 0.8, checked: 0.19 };

export interface PdfOptions extends PageSettings {
  /** A lighter PDF is brought up to this with blank padding. */
  minBytes?: number;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** The most that a PDF weighs beyond its pages' files, padding aside. */
export const pdfOverheadBytes = (pageCount: number): number =>
  280 + 550 * pageCount;

/** A page for each upright JPEG or 1-bit PNG, in order. Gives the size. */
export const buildPdf = async (
  { files, pdfRenderer }: Pick<Device, 'files' | 'pdfRenderer'>,
  images: PdfImage[],
  destination: string,
  { minBytes = 0, signal, onProgress, ...settings }: PdfOptions,
): Promise<number> => {
  if (images.length === 0)
    throw new Failure('empty', 'There are no pages for the PDF.');
  if (images.length > limits.pdfPages)
    throw new Failure(
      'overLimit',
      `A PDF holds at most ${limits.pdfPages} pages, and this has ${images.length}.`,
    );

  let done = 0;
  const work: PdfWork = {
    files,
    pdfRenderer,
    signal,
    yieldToUi: createPacer(signal),
    advance: (step) =>
      onProgress((done += shareOfProgress[step] / images.length)),
  };
  const pages = images.map((image) => layOutPage(image, settings));
  const paths = images.map(({ path }) => path);
  const bytes = await writeChecked(files, destination, {
    write: (writer) => writePdf(work, { pages, paths, minBytes }, writer),
    check: (draft) => checkPdf(work, draft, pages.length),
  });
  onProgress(1);
  return bytes;
};
