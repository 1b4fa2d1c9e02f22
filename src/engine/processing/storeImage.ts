import { wholePicture } from '../crop/rects';
import { Failure, throwIfCancelled } from '../failure';
import { checkStored } from '../metadata';
import { imageOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { extensionOf, jobFile } from '../model/paths';
import { sameSize } from '../picture';
import type { Files } from '../ports';
import type { RenderedImage } from '../render/renderImage';
import type { RenderTask } from '../render/task';
import { withItemError } from './context';
import type { JobContext } from './context';
import { nameFor } from './imageNames';
import type { PlannedNames } from './imageNames';

/** Writes a result, then judges what the storage really holds. */
const writeImage = async (
  files: Files,
  path: string,
  { plan: { privacy, dpi }, yieldToUi }: RenderTask,
  { bytes, notes, original }: RenderedImage,
): Promise<void> => {
  await files.write(path, bytes);
  const stored = await files.read(path);
  const padded = notes.includes('padded');
  await checkStored(stored, { privacy, dpi, padded, original, yieldToUi });
  if (stored.length !== bytes.length) {
    throw new Failure('badOutput', 'The saved file came back changed.');
  }
};

/** Records a result only once its file has passed; otherwise the file is deleted. */
export const storeImage = async (
  { device, storedJob, signal }: JobContext,
  task: RenderTask,
  rendered: RenderedImage,
  names: PlannedNames,
): Promise<void> => {
  const { item, plan, limit } = task;
  const { bytes, format, size, notes, carried } = rendered;
  const { job, settings } = storedJob.record;
  const id = device.newId();
  const uri = jobFile(job.id, id, extensionOf(format));
  try {
    await writeImage(device.files, uri, task, rendered);
    throwIfCancelled(signal);
  } catch (error) {
    await device.files.remove(uri);
    throw error;
  }

  const hasOwnTarget = limit && settings.targetScope === 'each';
  const image: OutputFile = {
    ...nameFor(storedJob.record, names, item, format),
    id,
    jobId: job.id,
    sourceId: item.id,
    uri,
    mime: `image/${format}`,
    bytes: bytes.length,
    width: size.width,
    height: size.height,
    gone: false,
    outdated: false,
    region: sameSize(plan.region, wholePicture) ? null : plan.region,
    privacy: plan.privacy,
    carried,
    covered: 0,
    targetMet: hasOwnTarget ? bytes.length <= limit.max : null,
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
