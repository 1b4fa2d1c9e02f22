import { targetWindow } from '../compress/window';
import { reasonOf, throwIfCancelled } from '../failure';
import { makeBundle } from './bundle';
import { fitWhole } from './fitWhole';
import { setStatus } from '../model/storedJob';
import { isCurrent, isFinished, unfinishedItems } from '../model/lookups';
import { makeImages } from './makeImages';
import { readText } from './readText';
import { forEachItem } from './context';
import type { JobContext } from './context';

const doWhatIsLeft = async (context: JobContext): Promise<void> => {
  const { record } = context.storedJob;
  const { targetKB, targetScope, output } = record.settings;
  const left = unfinishedItems(record);
  if (record.job.action === 'ocr') {
    return forEachItem(context, left, 1, (item) => {
      context.report(item.id, 0.3);
      return readText(context, item);
    });
  }
  const window = targetKB ? targetWindow(targetKB) : null;
  if (window && targetScope === 'whole') await fitWhole(context, window);
  else await makeImages(context, left, () => window);

  const { images, bundle } = context.storedJob.record;
  if (output !== 'files' && images.length > 0 && !isCurrent(bundle)) {
    await makeBundle(context, output).finally(() =>
      context.report('bundle', null),
    );
  }
};

/** Runs or resumes a job to its final status; whoever cancels sets that one. */
export const processJob = async (
  context: JobContext,
  prepared: Promise<void>,
): Promise<void> => {
  const { storedJob, signal } = context;
  try {
    await prepared;
    await doWhatIsLeft(context);
    throwIfCancelled(signal);
    const { record } = storedJob;
    const anyDone = record.items.some((item) => isFinished(record, item));
    await setStatus(storedJob, anyDone ? 'done' : 'failed');
  } catch (error) {
    if (signal.aborted) return;
    // On a full disk this is not stored, and the job reads as interrupted later.
    await setStatus(storedJob, 'failed', reasonOf(error)).catch(
      () => undefined,
    );
  }
};
