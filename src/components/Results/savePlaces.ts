import { device } from '@/device';
import type { SavePlace } from '@/engine/jobs/saving';
import { outputsOf, presentBundle } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';

const isPadded = (record: JobRecord): boolean =>
  outputsOf(record).some(({ notes }) => notes.includes('padded'));

/** Where the results can be saved, the best first. */
export const placesFor = (record: JobRecord): [SavePlace, SavePlace?] => {
  if (!device.exporter.gallery || presentBundle(record)) return ['files'];
  return isPadded(record) ? ['files', 'gallery'] : ['gallery', 'files'];
};

export const placeLabels: Record<SavePlace, string> = {
  gallery: 'Save to gallery',
  files: 'Save to folder',
};

/** What to know before saving, if anything. */
export const saveAdvice = (record: JobRecord): string =>
  [
    isPadded(record) &&
      'Upload from a folder: a gallery or a chat app may drop the padding that reaches the minimum.',
    device.exporter.savesOneAtMost &&
      outputsOf(record).length > 1 &&
      'Save opens the share sheet. Choose Save to Files there.',
  ]
    .filter(Boolean)
    .join(' ');
