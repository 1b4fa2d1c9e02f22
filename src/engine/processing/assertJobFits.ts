import { planPhoto } from '../compress/plan';
import { Failure } from '../failure';
import { limits } from '../limits';
import { pixelCount } from '../picture';
import type { Files } from '../ports';
import { formatBytes, kilobyte, sum } from '../units';
import { unfinishedItems } from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';

const estimateImage = (
  item: SourceImage,
  { job, settings }: JobRecord,
): number => {
  const plan = planPhoto(item, job.action, settings);
  if (plan.original === 'always') return item.pictureBytes;
  const quality = settings.targetKB ? 95 : plan.quality;
  const perPixel = plan.format === 'png' ? 2 : 0.05 + (quality / 100) ** 4 / 2;
  return Math.min(
    pixelCount(plan.size) * perPixel,
    plan.original === 'never' ? Infinity : item.pictureBytes,
    (settings.targetKB ?? Infinity) * kilobyte,
  );
};

const estimateOutput = (record: JobRecord): number => {
  const { targetKB, targetScope } = record.settings;
  if (record.job.action === 'ocr') return 0;
  const images = sum(
    unfinishedItems(record).map((item) => estimateImage(item, record)),
  );
  const cap = targetScope === 'whole' && targetKB ? targetKB : Infinity;
  return Math.ceil(Math.min(images, cap * kilobyte));
};

/** Refuses a job that is past a limit, or that the storage cannot hold twice. */
export const assertJobFits = async (
  files: Files,
  record: JobRecord,
): Promise<void> => {
  const { settings, items } = record;
  if (settings.output === 'pdf' && items.length > limits.pdfPages) {
    throw new Failure(
      'overLimit',
      `A PDF holds at most ${limits.pdfPages} pages. Remove ${items.length - limits.pdfPages} and try again.`,
    );
  }
  const estimate = estimateOutput(record);
  if (settings.output === 'zip' && estimate > limits.zipBytes) {
    throw new Failure(
      'overLimit',
      `A ZIP holds at most ${formatBytes(limits.zipBytes)}, and this would be about ${formatBytes(estimate)}.`,
    );
  }
  const free = await files.freeBytes();
  if (free < 2 * estimate) {
    throw new Failure(
      'diskFull',
      `Not enough storage: this job needs ${formatBytes(2 * estimate)} free, and there is ${formatBytes(free)}.`,
    );
  }
};
