import type { Rendition } from '../compress/compressPhoto';
import type { Order } from '../compress/plan';
import { Failure, throwIfCancelled } from '../failure';
import { assertNothingPrivate } from '../metadata';
import type { Files } from '../ports';
import type { ImageName } from './imageNames';
import { imageOf } from './lookups';
import { extensionOf, jobFile } from './paths';
import type { OutputFile } from './record';
import { withItemError } from './run';
import type { Run } from './run';

/** Writes a result, then judges what the storage really holds. */
const writeImage = async (
  files: Files,
  path: string,
  bytes: Uint8Array,
  { privacy }: { privacy: boolean },
): Promise<void> => {
  await files.write(path, bytes);
  const stored = await files.read(path);
  if (privacy) assertNothingPrivate(stored);
  if (stored.length !== bytes.length) {
    throw new Failure('badOutput', 'The saved file came back changed.');
  }
};

/** Records a result only once its file has passed; otherwise the file is deleted. */
export const keepImage = async (
  { device, ledger, signal }: Run,
  { item, plan, window }: Order,
  { bytes, size, notes, exifBytes }: Rendition,
  name: ImageName,
): Promise<void> => {
  const { job, settings } = ledger.record;
  const id = device.newId();
  const uri = jobFile(job.id, id, extensionOf(plan.format));
  try {
    await writeImage(device.files, uri, bytes, { privacy: !plan.keepExif });
    throwIfCancelled(signal);
  } catch (error) {
    await device.files.remove(uri);
    throw error;
  }

  const hasOwnTarget = window && settings.targetScope === 'each';
  const image: OutputFile = {
    ...name,
    id,
    jobId: job.id,
    sourceId: item.id,
    uri,
    mime: `image/${plan.format}`,
    bytes: bytes.length,
    width: size.width,
    height: size.height,
    metaStripped: !plan.keepExif,
    exifBytes,
    targetMet: hasOwnTarget ? bytes.length <= window.max : null,
    savedTo: 'none',
    notes,
  };
  const replaced = imageOf(ledger.record, item);
  await ledger.update((record) => ({
    images: [...record.images.filter((other) => other !== replaced), image],
    items: withItemError(record, item, null),
  }));
  if (replaced) await device.files.remove(replaced.uri);
};
