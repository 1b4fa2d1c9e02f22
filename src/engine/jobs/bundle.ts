import { throwIfCancelled } from '../failure';
import { buildPdf } from '../pdf';
import type { NamedFile } from '../ports';
import { kilobyte } from '../units';
import { packZip } from '../zip';
import { orderedImages } from './lookups';
import { jobFile } from './paths';
import type { JobRecord } from './record';
import type { Run } from './run';

const kinds = {
  zip: { name: 'photos.zip', mime: 'application/zip' },
  pdf: { name: 'document.pdf', mime: 'application/pdf' },
};

type Packing = Omit<Run, 'ledger'>;

const pack = (
  { device, signal, report }: Packing,
  record: JobRecord,
  kind: keyof typeof kinds,
  path: string,
): Promise<number> => {
  const { stripMeta, pageSize, marginMm } = record.settings;
  const parts = orderedImages(record).map(({ uri, name, width, height }) => ({
    path: uri,
    name,
    width: width ?? 0,
    height: height ?? 0,
  }));
  const options = {
    privacy: stripMeta,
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
  run: Run,
  kind: keyof typeof kinds,
): Promise<void> => {
  const { device, ledger, signal } = run;
  const { job, settings } = ledger.record;
  const { targetKB, targetScope, stripMeta } = settings;
  const id = device.newId();
  const uri = jobFile(job.id, id, kind);
  const bytes = await pack(run, ledger.record, kind, uri);
  if (signal.aborted) await device.files.remove(uri);
  throwIfCancelled(signal);
  const hasTarget = targetKB && targetScope === 'archive';
  await ledger.update(() => ({
    bundle: {
      ...kinds[kind],
      id,
      jobId: job.id,
      sourceId: null,
      uri,
      renamed: false,
      bytes,
      width: null,
      height: null,
      metaStripped: stripMeta,
      exifBytes: 0,
      targetMet: hasTarget ? bytes <= targetKB * kilobyte : null,
      savedTo: 'none',
      notes: [],
    },
  }));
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
