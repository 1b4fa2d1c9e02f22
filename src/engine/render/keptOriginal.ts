import { cleanOriginal, fitsInPdf } from '../metadata';
import type { Device } from '../ports';
import type { Encoded, RenderTask } from './task';

/** The source's own coded pixels, or null where they cannot be used. */
export const keptOriginal = async (
  { files }: Device,
  { item: { uri, facts }, plan, yieldToUi }: RenderTask,
): Promise<Encoded | null> => {
  const { format, orientation, width, height } = facts;
  const source = await files.read(uri);
  if (format === 'heic' || (plan.forPdf && !fitsInPdf(source))) return null;
  const bytes = await cleanOriginal(source, { orientation, yieldToUi });
  const note = plan.original === 'always' ? 'exactPixels' : 'alreadyOptimal';
  return bytes && { bytes, format, size: { width, height }, notes: [note] };
};
