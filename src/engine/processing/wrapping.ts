import type { ByteWindow } from '../compress/window';
import { outputOf } from '../model/outputs';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { pdfOverheadBytes } from '../pdf';
import { zipOverheadBytes } from '../zip';
import { currentNames, plannedNames } from './imageNames';

// A PDF's overhead is known only as a bound, which is never further off than this.
const leastOfPdfBound = 0.75;

/** What the job's output weighs beyond these items' images. */
export const wrappingBytes = (
  record: JobRecord,
  items: SourceImage[],
): ByteWindow => {
  const { bundle, paged } = outputOf(record.settings);
  if (!bundle) return { min: 0, max: 0 };
  if (paged) {
    const max = pdfOverheadBytes(items.length, record.settings);
    return { min: Math.floor(max * leastOfPdfBound), max };
  }
  const names = currentNames(record, plannedNames(record));
  const bytes = zipOverheadBytes(
    items.map(({ id }) => names.get(id)?.name ?? ''),
  );
  return { min: bytes, max: bytes };
};
