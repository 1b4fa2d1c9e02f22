import { throwIfCancelled } from '../failure';
import { buildPdf } from '../pdf';
import type { NamedFile } from '../ports';
import { packZip } from '../zip';
import { isReadable, presentImages } from '../model/lookups';
import { outputOf } from '../model/outputs';
import { jobFile } from '../model/paths';
import type { JobRecord } from '../model/record';
import type { JobSettings } from '../model/settings';
import { settingsOf } from '../model/sourceItem';
import { wholeLimitOf } from './budget';
import type { JobContext } from './context';

// How far past its minimum a padded PDF may end.
const paddingSlack = 32;

type Packing = Omit<JobContext, 'storedJob'>;

const pack = (
  { device, signal, report }: Packing,
  record: JobRecord,
  output: JobSettings['output'],
  path: string,
): Promise<number> => {
  const { privacy, pageSize, marginMm, perPage } = record.settings;
  const sources = record.items.filter(isReadable);
  const parts = presentImages(record).map(
    ({ uri, name, width, height, sourceId }) => {
      const source = sources.find(({ id }) => id === sourceId);
      return {
        path: uri,
        name,
        takenAt: source?.takenAt,
        width: width ?? 0,
        height: height ?? 0,
        dpi: source && settingsOf(record.settings, source).dpi,
      };
    },
  );
  const options = {
    signal,
    onProgress: (fraction: number) => report('bundle', fraction),
  };
  report('bundle', 0);
  return outputOf({ output }).paged
    ? buildPdf(device, parts, path, {
        ...options,
        pageSize,
        marginMm,
        perPage,
        minBytes: wholeLimitOf(record)?.atLeast,
      })
    : packZip(device.files, parts, path, { ...options, privacy });
};

/** Turns the finished images into the job's one ZIP or PDF. */
export const makeBundle = async (
  context: JobContext,
  output: JobSettings['output'],
): Promise<void> => {
  const { device, storedJob, signal } = context;
  const { job, settings } = storedJob.record;
  const { paged, bundle } = outputOf({ output });
  if (!bundle) return;
  const id = device.newId();
  const uri = jobFile(job.id, id, bundle.extension);
  const bytes = await pack(context, storedJob.record, output, uri);
  if (signal.aborted) await device.files.remove(uri);
  throwIfCancelled(signal);
  const limit = wholeLimitOf(storedJob.record);
  const padded = paged
    ? bytes <= (limit?.atLeast ?? 0) + paddingSlack
    : presentImages(storedJob.record).some(({ notes }) =>
        notes.includes('padded'),
      );
  const replaced = storedJob.record.bundle;
  await storedJob.update((record) => ({
    bundle: {
      mime: bundle.mime,
      name: replaced?.name ?? bundle.name,
      id,
      jobId: job.id,
      sourceId: null,
      uri,
      renamed: false,
      bytes,
      width: null,
      height: null,
      gone: false,
      outdated: false,
      region: null,
      privacy: paged ? 'full' : settings.privacy,
      carried: [
        ...new Set(presentImages(record).flatMap(({ carried }) => carried)),
      ],
      covered: 0,
      targetMet: limit && bytes <= limit.max,
      savedTo: 'none',
      notes: padded ? ['padded'] : [],
    },
  }));
  if (replaced) await device.files.remove(replaced.uri);
};

/** Packs separate results for the share sheet. No record names the archive, so the next launch sweeps it. */
export const packForSharing = async (
  packing: Packing,
  record: JobRecord,
): Promise<NamedFile> => {
  const path = jobFile(record.job.id, 'shared', 'zip');
  await pack(packing, record, 'zip', path);
  return { name: 'photos.zip', mime: 'application/zip', path };
};
