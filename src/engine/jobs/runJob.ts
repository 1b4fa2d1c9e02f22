import { targetWindow } from '../compress/window';
import { reasonOf, throwIfCancelled } from '../failure';
import { makeBundle } from './bundle';
import { fitArchive } from './fitArchive';
import { setStatus } from './ledger';
import { isFinished, unfinishedItems } from './lookups';
import { makeImages } from './makeImages';
import { readText } from './readText';
import { forEachItem } from './run';
import type { Run } from './run';

const doWhatIsLeft = async (run: Run): Promise<void> => {
  const { record } = run.ledger;
  const { targetKB, targetScope, output } = record.settings;
  const left = unfinishedItems(record);
  if (record.job.action === 'ocr') {
    return forEachItem(run, left, 1, (item) => {
      run.report(item.id, 0.3);
      return readText(run, item);
    });
  }
  const window = targetKB ? targetWindow(targetKB) : null;
  if (window && targetScope === 'archive') await fitArchive(run, window);
  else await makeImages(run, left, () => window);

  const { images, bundle } = run.ledger.record;
  if (output !== 'files' && images.length > 0 && !bundle) {
    await makeBundle(run, output).finally(() => run.report('bundle', null));
  }
};

/** Runs or resumes a job to its final status; whoever cancels sets that one. */
export const runJob = async (
  run: Run,
  prepared: Promise<void>,
): Promise<void> => {
  const { ledger, signal } = run;
  try {
    await prepared;
    await doWhatIsLeft(run);
    throwIfCancelled(signal);
    const { record } = ledger;
    const anyDone = record.items.some((item) => isFinished(record, item));
    await setStatus(ledger, anyDone ? 'done' : 'failed');
  } catch (error) {
    if (signal.aborted) return;
    // On a full disk this is not stored, and the job reads as interrupted later.
    await setStatus(ledger, 'failed', reasonOf(error)).catch(() => undefined);
  }
};
