import { strToU8 } from 'fflate';
import { cancelled, missingFile, throwIfCancelled } from '../failure';
import { outputsOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { jobFile } from '../model/paths';
import { changeJob } from '../model/storedJob';
import type { NamedFile } from '../ports';
import { packForSharing } from '../processing/bundle';
import type { JobContext } from '../processing/context';
import { noteMissingFiles } from './missingFiles';
import { asNamedFile, savers } from './saving';
import type { SavePlace, SaveReport } from './saving';

/** A system dialog stays open for as long as the user likes, so a cancel does not wait for it. */
const unlessCancelled = <Result>(
  { signal }: JobContext,
  dialog: () => Promise<Result>,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', () => reject(cancelled()));
    dialog().then(resolve, reject);
  });

const presentOutputs = async ({
  device,
  storedJob,
}: JobContext): Promise<[OutputFile, ...OutputFile[]]> => {
  const expected = outputsOf(storedJob.record).map(({ id }) => id);
  await noteMissingFiles(device.files, storedJob);
  const [first, ...rest] = outputsOf(storedJob.record);
  // Where the ZIP or PDF has just gone, its pictures are not what was asked for.
  if (!first || !expected.includes(first.id)) throw missingFile();
  return [first, ...rest];
};

export const share = async (
  context: JobContext,
  files: NamedFile[],
): Promise<void> => {
  await unlessCancelled(context, () => context.device.exporter.share(files));
  await changeJob(context.storedJob, { shared: true });
};

/** Saves the results that are not saved yet, or all of them again. */
export const saveResults = async (
  context: JobContext,
  place: SavePlace,
): Promise<SaveReport> => {
  const outputs = await presentOutputs(context);
  const unsaved = outputs.filter(({ savedTo }) => savedTo === 'none');
  return unlessCancelled(context, () =>
    savers[place](context, unsaved.length > 0 ? unsaved : outputs),
  );
};

export const shareResults = async (context: JobContext): Promise<void> =>
  share(context, (await presentOutputs(context)).map(asNamedFile));

export const packResults = async (context: JobContext): Promise<NamedFile> => {
  await presentOutputs(context);
  return packForSharing(context, context.storedJob.record).finally(() =>
    context.report('bundle', null),
  );
};

export const openResult = async (context: JobContext): Promise<void> => {
  const [output] = await presentOutputs(context);
  await unlessCancelled(context, () =>
    context.device.exporter.open(asNamedFile(output)),
  );
};

export const shareText = async (
  context: JobContext,
  text: string,
): Promise<void> => {
  const { job } = context.storedJob.record;
  const path = jobFile(job.id, 'shared', 'txt');
  await context.device.files.write(path, strToU8(`${text}\n`));
  await unlessCancelled(context, () =>
    context.device.exporter.share([
      { path, name: 'text.txt', mime: 'text/plain' },
    ]),
  );
  await noteTextTaken(context);
};

/** Text is the result only of a job that was made to read it. */
export const noteTextTaken = async ({
  storedJob,
}: JobContext): Promise<void> => {
  if (storedJob.record.job.action !== 'ocr') return;
  await changeJob(storedJob, { shared: true });
};
