import { frameFor } from '../compress/frame';
import { Failure } from '../failure';
import { limits } from '../limits';
import { outputOf } from '../model/outputs';
import { assertPagesFit } from '../pdf';
import { pixelCount } from '../picture';
import type { Files } from '../ports';
import { recipeFor } from '../recipe/recipeFor';
import { formatBytes, sum } from '../units';
import { unfinishedItems } from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { wholeLimitOf } from './budget';

const estimateImage = (
  item: SourceImage,
  { job, settings }: JobRecord,
): number => {
  const recipe = recipeFor(item, job.action, settings);
  const { original, format, frame, limit, sharesLimit } = recipe;
  if (original === 'always') return item.pictureBytes;
  const quality = limit || sharesLimit ? 95 : recipe.quality;
  const perPixel = format === 'png' ? 2 : 0.05 + (quality / 100) ** 4 / 2;
  return Math.min(
    pixelCount(frameFor(item, frame).size) * perPixel,
    original === 'never' ? Infinity : item.pictureBytes,
    limit?.max ?? Infinity,
  );
};

const estimateOutput = (record: JobRecord): number => {
  if (record.job.action === 'ocr') return 0;
  const images = sum(
    unfinishedItems(record).map((item) => estimateImage(item, record)),
  );
  return Math.ceil(Math.min(images, wholeLimitOf(record)?.max ?? Infinity));
};

/** Refuses a job that is past a limit, or that the storage cannot hold twice. */
export const assertJobFits = async (
  files: Files,
  record: JobRecord,
): Promise<void> => {
  const { settings, items } = record;
  if (outputOf(settings).paged) assertPagesFit(items.length, settings);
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
