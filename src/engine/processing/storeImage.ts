import type { CompressedImage } from '../compress/compressPhoto';
import type { CompressRequest } from '../compress/plan';
import { Failure, throwIfCancelled } from '../failure';
import { assertNothingPrivate } from '../metadata';
import type { Files } from '../ports';
import type { ImageName } from './imageNames';
import { imageOf } from '../model/lookups';
import { extensionOf, jobFile } from '../model/paths';
import type { OutputFile } from '../model/outputFile';
import { withItemError } from './context';
import type { JobContext } from './context';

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
export const storeImage = async (
  { device, storedJob, signal }: JobContext,
  { item, plan, window }: CompressRequest,
  { bytes, size, notes, carried }: CompressedImage,
  name: ImageName,
): Promise<void> => {
  const { job, settings } = storedJob.record;
  const id = device.newId();
  const uri = jobFile(job.id, id, extensionOf(plan.format));
  try {
    await writeImage(device.files, uri, bytes, {
      privacy: plan.privacy !== 'off',
    });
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
    gone: false,
    outdated: false,
    region: null,
    privacy: plan.privacy,
    carried,
    targetMet: hasOwnTarget ? bytes.length <= window.max : null,
    savedTo: 'none',
    notes,
  };
  const replaced = imageOf(storedJob.record, item);
  await storedJob.update((record) => ({
    images: [...record.images.filter((other) => other !== replaced), image],
    items: withItemError(record, item, null),
    bundle: record.bundle && { ...record.bundle, outdated: true },
    job: { ...record.job, shared: false },
  }));
  if (replaced) await device.files.remove(replaced.uri);
};
