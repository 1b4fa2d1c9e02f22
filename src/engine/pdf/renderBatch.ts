import pTimeout, { TimeoutError } from 'p-timeout';
import { Failure, reasonOf, throwIfCancelled } from '../failure';
import { sameSize, type Rect } from '../picture';
import type { PdfPage, PdfRenderer } from '../ports';
import { placementsIn } from './placements';

const patienceMs = 30_000;
// Print engines move an edge to a whole CSS pixel, which is up to 0.35 mm.
const snapPoints = 2;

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

/** Undoes a print engine's rounding, so that a true size stays true. */
const unsnapped = (placed: Rect, planned: Rect): Rect =>
  (['x', 'y', 'width', 'height'] as const).every(
    (side) => Math.abs(placed[side] - planned[side]) <= snapPoints,
  )
    ? planned
    : placed;

/** The pages as the renderer laid them out. `first` is the first one's number. */
export const renderBatch = async (
  renderer: PdfRenderer,
  batch: PdfPage[],
  first: number,
  signal: AbortSignal,
): Promise<PdfPage[]> => {
  // A print engine cannot be stopped, and never answers once the system has
  // killed it, so both a cancel and a timeout walk away from it.
  const print = () =>
    pTimeout(renderer.render(batch), {
      milliseconds: patienceMs,
      message: 'the print service did not answer.',
      signal,
    });
  try {
    const rendered = await print().catch((error: unknown) =>
      error instanceof TimeoutError ? print() : Promise.reject(error),
    );
    const places = await placementsIn(rendered);
    if (places.length !== batch.flatMap(({ images }) => images).length)
      throw new Error('a picture is missing or split.');
    return batch.map(({ page, images }) => ({
      page,
      images: images.map((image) => unsnapped(places.shift() as Rect, image)),
    }));
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof Failure) throw error;
    const pages =
      batch.length === 1
        ? `Page ${first}`
        : `Pages ${first} to ${first + batch.length - 1}`;
    throw new Failure(
      'badOutput',
      `${pages} could not be drawn: ${reasonOf(error)}`,
    );
  }
};
