import { strToU8 } from 'fflate';
import { cancelled, missingFile, throwIfCancelled } from '../failure';
import { outputsOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { jobFile } from '../model/paths';
import { changeJob } from '../model/storedJob';
import type { NamedFile, ShareOutcome } from '../ports';
import { packForSharing } from '../processing/bundle';
import type { JobContext } from '../processing/context';
import { noteMissingFiles } from './missingFiles';
import { asNamedFile, isSavedIn, savers } from './saving';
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

const offer = (
  context: JobContext,
  files: NamedFile[],
): Promise<ShareOutcome> =>
  unlessCancelled(context, () => context.device.exporter.share(files));

export const share = async (
  context: JobContext,
  files: NamedFile[],
): Promise<ShareOutcome> => {
  const outcome = await offer(context, files);
  if (outcome !== 'dismissed') {
    await changeJob(context.storedJob, { shared: true });
  }
  return outcome;
};

/** Saves the results that are not in this place yet, or all of them again. */
export const saveResults = async (
  context: JobContext,
  place: SavePlace,
): Promise<SaveReport> => {
  const outputs = await presentOutputs(context);
  const unsaved = outputs.filter((output) => !isSavedIn(output, place));
  const wanted = unsaved.length > 0 ? unsaved : outputs;
  const refused = await unlessCancelled(context, () =>
    savers[place](context, wanted),
  );
  if (!refused) return { saved: 0, shared: 0 };
  if (refused.length > 0) await share(context, refused.map(asNamedFile));
  return { saved: wanted.length - refused.length, shared: refused.length };
};

export const shareResults = async (
  context: JobContext,
): Promise<ShareOutcome> =>
  share(context, (await presentOutputs(context)).map(asNamedFile));

export const packResults = async (context: JobContext): Promise<NamedFile> => {
  await presentOutputs(context);
  return packForSharing(context, context.storedJob.record).finally(() =>
    context.report('bundle', null),
  );
};

/** The files are checked afterwards, as the viewer has to open within the tap. */
export const openResult = async (context: JobContext): Promise<void> => {
  const { device, storedJob } = context;
  const [output] = outputsOf(storedJob.record);
  if (!output) throw missingFile();
  await unlessCancelled(context, () =>
    device.exporter.open(asNamedFile(output)),
  ).finally(() => noteMissingFiles(device.files, storedJob));
};

export const shareText = async (
  context: JobContext,
  text: string,
): Promise<void> => {
  const { job } = context.storedJob.record;
  const path = jobFile(job.id, 'shared', 'txt');
  await context.device.files.write(path, strToU8(`${text}\n`));
  const file = { path, name: 'text.txt', mime: 'text/plain' };
  if ((await offer(context, [file])) !== 'dismissed') {
    await noteTextTaken(context);
  }
};

/** Text is the result only of a job that was made to read it. */
export const noteTextTaken = async ({
  storedJob,
}: JobContext): Promise<void> => {
  if (storedJob.record.job.action !== 'ocr') return;
  await changeJob(storedJob, { shared: true });
};
