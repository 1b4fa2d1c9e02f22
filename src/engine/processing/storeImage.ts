import { throwIfCancelled } from '../failure';
import { imageOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { extensionOf, jobFile } from '../model/paths';
import type { SourceImage } from '../model/sourceItem';
import type { YieldToUi } from '../pacer';
import type { Recipe } from '../recipe/recipe';
import type { RenderedImage } from '../render/renderImage';
import { checkImage } from './checkImage';
import { withItemError } from './context';
import type { JobContext } from './context';
import { nameFor } from './imageNames';
import type { PlannedNames } from './imageNames';
import { keepEarlier } from './keepEarlier';

export interface MadeImage {
  item: SourceImage;
  recipe: Recipe;
  rendered: RenderedImage;
}

/** Records a result only once its file has passed; otherwise the file is deleted. */
export const storeImage = async (
  { device, storedJob, signal }: JobContext,
  { item, recipe, rendered }: MadeImage,
  names: PlannedNames,
  yieldToUi: YieldToUi,
): Promise<void> => {
  const { limit, sharesLimit, privacy } = recipe;
  const { bytes, format, size, notes, carried, region } = rendered;
  const fits = bytes.length <= (limit?.max ?? Infinity);
  const attempt = { bytes: bytes.length, size, notes, fits };
  const kept = keepEarlier(storedJob.record, item, attempt);
  if (kept) return storedJob.update(() => kept);

  const jobId = storedJob.record.job.id;
  const id = device.newId();
  const uri = jobFile(jobId, id, extensionOf(format));
  let confirmed: Pick<OutputFile, 'covered'>;
  try {
    await device.files.write(uri, bytes);
    confirmed = await checkImage(device, uri, recipe, rendered, yieldToUi);
    throwIfCancelled(signal);
  } catch (error) {
    await device.files.remove(uri);
    throw error;
  }

  const image: OutputFile = {
    ...nameFor(storedJob.record, names, item, format),
    ...confirmed,
    id,
    jobId,
    sourceId: item.id,
    uri,
    mime: `image/${format}`,
    bytes: bytes.length,
    width: size.width,
    height: size.height,
    gone: false,
    outdated: false,
    region,
    privacy,
    carried,
    targetMet: limit && !sharesLimit ? fits : null,
    savedTo: 'none',
    notes,
    readableBytes: rendered.readableBytes,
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
