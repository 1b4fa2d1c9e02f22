import { Failure, reasonOf, throwIfCancelled } from '../failure';
import {
  hasResult,
  needsBundle,
  presentBundle,
  unfinishedItems,
} from '../model/lookups';
import { changeJob } from '../model/storedJob';
import { wholeLimitOf } from './budget';
import { makeBundle } from './bundle';
import { forEachItem } from './context';
import type { JobContext } from './context';
import { fitWhole } from './fitWhole';
import { makeImages } from './makeImages';
import { readText } from './readText';

const pack = async (context: JobContext): Promise<void> => {
  const { record } = context.storedJob;
  const { output } = record.settings;
  if (output === 'files' || !needsBundle(record)) return;
  if (presentBundle(record) && record.images.some(({ gone }) => gone)) {
    throw new Failure(
      'missing',
      `The earlier ${output.toUpperCase()} stays, as it holds a picture that cannot be made again.`,
    );
  }
  await makeBundle(context, output).finally(() =>
    context.report('bundle', null),
  );
};

const doWhatIsLeft = async (context: JobContext): Promise<void> => {
  const { record } = context.storedJob;
  const left = unfinishedItems(record);
  if (record.job.action === 'ocr') {
    return forEachItem(context, left, 1, (item) => {
      context.report(item.id, 0.3);
      return readText(context, item);
    });
  }
  const limit = wholeLimitOf(record);
  await (limit ? fitWhole(context, limit) : makeImages(context, left));
  await pack(context);
};

/** Takes a job to its final status; whoever cancels sets that one. */
export const processJob = async (
  context: JobContext,
  recorded: Promise<void>,
): Promise<void> => {
  const { storedJob, signal } = context;
  try {
    await recorded;
    await doWhatIsLeft(context);
    throwIfCancelled(signal);
    const { record } = storedJob;
    const anyDone = record.items.some((item) => hasResult(record, item));
    await changeJob(storedJob, { status: anyDone ? 'done' : 'failed' });
  } catch (error) {
    if (signal.aborted) return;
    // On a full disk this is not stored, and the job reads as interrupted later.
    await changeJob(storedJob, {
      status: 'failed',
      error: reasonOf(error),
    }).catch(() => undefined);
  }
};
