import pTimeout, { TimeoutError } from 'p-timeout';
import { Failure, reasonOf, throwIfCancelled } from '../failure';
import type { PdfPage, PdfRenderer } from '../ports';
import { placementsIn } from './placements';

const patienceMs = 30_000;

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
    return batch.map(({ page }, index) => {
      const image = places[index];
      if (!image || places.length !== batch.length)
        throw new Error('a picture is missing or split.');
      return { page, image };
    });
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
