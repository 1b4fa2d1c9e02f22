import { compressPhoto } from '../compress/compressPhoto';
import { planPhoto } from '../compress/plan';
import type { ByteWindow } from '../compress/window';
import { throwIfCancelled } from '../failure';
import { imageNames } from './imageNames';
import type { ImageName } from './imageNames';
import { imageOf } from './lookups';
import { extensionOf, jobFile } from './paths';
import type { OutputFile, Readable } from './record';
import { forEachItem, withItemError } from './run';
import type { Run } from './run';
import { writeImage } from './writeImage';

const makeImage = async (
  run: Run,
  item: Readable,
  name: ImageName,
  window: ByteWindow | null,
): Promise<void> => {
  const { device, ledger, signal } = run;
  const { job, settings } = ledger.record;
  const plan = planPhoto(item, job.action, settings);
  let passes = 0;
  const { bytes, size, notes, exifBytes } = await compressPhoto(device, {
    item,
    plan,
    window,
    onPass() {
      throwIfCancelled(signal);
      run.report(item.id, 1 - 0.5 ** ++passes);
    },
  });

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

/** Compresses, writes, checks and records each of these items. */
export const makeImages = (
  run: Run,
  items: Readable[],
  windowFor: (item: Readable) => ByteWindow | null,
): Promise<void> => {
  const nameOf = imageNames(run.ledger.record);
  return forEachItem(run, items, run.device.codec.lanes, (item) =>
    makeImage(run, item, nameOf(item), windowFor(item)),
  );
};
