import { throwIfCancelled } from '../failure';
import { buildPdf } from '../pdf';
import type { NamedFile } from '../ports';
import { kilobyte } from '../units';
import { packZip } from '../zip';
import { presentImages } from '../model/lookups';
import { jobFile } from '../model/paths';
import type { JobRecord } from '../model/record';
import type { JobContext } from './context';

const kinds = {
  zip: { name: 'photos.zip', mime: 'application/zip' },
  pdf: { name: 'document.pdf', mime: 'application/pdf' },
};

type Packing = Omit<JobContext, 'storedJob'>;

const pack = (
  { device, signal, report }: Packing,
  record: JobRecord,
  kind: keyof typeof kinds,
  path: string,
): Promise<number> => {
  const { privacy, pageSize, marginMm } = record.settings;
  const parts = presentImages(record).map(({ uri, name, width, height }) => ({
    path: uri,
    name,
    width: width ?? 0,
    height: height ?? 0,
  }));
  const options = {
    privacy: privacy !== 'off',
    signal,
    onProgress: (fraction: number) => report('bundle', fraction),
  };
  report('bundle', 0);
  return kind === 'zip'
    ? packZip(device.files, parts, path, options)
    : buildPdf(device, parts, path, { ...options, pageSize, marginMm });
};

/** Turns the finished images into the job's one ZIP or PDF. */
export const makeBundle = async (
  context: JobContext,
  kind: keyof typeof kinds,
): Promise<void> => {
  const { device, storedJob, signal } = context;
  const { job, settings } = storedJob.record;
  const { targetKB, targetScope, privacy } = settings;
  const id = device.newId();
  const uri = jobFile(job.id, id, kind);
  const bytes = await pack(context, storedJob.record, kind, uri);
  if (signal.aborted) await device.files.remove(uri);
  throwIfCancelled(signal);
  const hasTarget = targetKB && targetScope === 'whole';
  const replaced = storedJob.record.bundle;
  await storedJob.update((record) => ({
    bundle: {
      ...kinds[kind],
      name: replaced?.name ?? kinds[kind].name,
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
      privacy: kind === 'pdf' ? 'full' : privacy,
      carried: [
        ...new Set(presentImages(record).flatMap(({ carried }) => carried)),
      ],
      targetMet: hasTarget ? bytes <= targetKB * kilobyte : null,
      savedTo: 'none',
      notes: [],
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
  return { ...kinds.zip, path };
};
