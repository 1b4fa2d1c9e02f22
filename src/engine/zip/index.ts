import type { PrivacyLevel } from '../model/privacy';
import type { Files } from '../ports';
import { checkZip } from './checkZip';
import { entryDates } from './entryDates';
import type { ZipEntry } from './layout';
import { createPacer } from '../pacer';
import { planZip } from './planZip';
import type { ZipWork } from './readSlices';
import { writeChecked } from '../writeChecked';
import { writeZip } from './writeZip';

export { zipOverheadBytes } from './layout';

export interface PackOptions {
  privacy: PrivacyLevel;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Packs the entries in order, under names from `nameOutputs`. Gives the size. */
export const packZip = async (
  files: Files,
  entries: ZipEntry[],
  destination: string,
  { privacy, signal, onProgress }: PackOptions,
): Promise<number> => {
  const yieldToUi = createPacer(signal);
  await yieldToUi();
  const layout = await planZip(files, entries);

  // Every byte is handled twice: packed, then checked.
  let handled = 0;
  const work: ZipWork = {
    files,
    yieldToUi,
    dateOf: entryDates(privacy),
    advance: (bytes) => onProgress((handled += bytes) / (2 * layout.bytes)),
  };
  await writeChecked(files, destination, {
    write: (writer) => writeZip(work, layout, writer),
    check: (draft) => checkZip(work, layout, draft),
  });
  onProgress(1);
  return layout.bytes;
};
