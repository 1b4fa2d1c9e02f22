import {
  imageOf,
  isReadable,
  outputsOf,
  presentBundle,
  totalBytes,
} from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { outputOf } from '../model/outputs';
import type { JobRecord } from '../model/record';
import { asMade } from '../model/retries';
import type { SourceImage } from '../model/sourceItem';
import { kilobyte } from '../units';

export interface Result {
  item: SourceImage;
  image: OutputFile;
}

/** Null where there is no limit on the whole, or not yet a whole to weigh. */
export const wholeTargetMet = (record: JobRecord): boolean | null => {
  const { job, settings } = record;
  const { targetKB, targetScope } = settings;
  if (!targetKB || targetScope !== 'whole') return null;
  if (outputOf(settings).bundle)
    return presentBundle(record)?.targetMet ?? null;
  if (totalBytes(outputsOf(record)) > targetKB * kilobyte) return false;
  const isWhole =
    job.status === 'done' && record.images.every(({ gone }) => !gone);
  return isWhole || null;
};

/** In Selection order, each with the settings that made it. */
export const presentResults = (record: JobRecord): Result[] =>
  record.items.filter(isReadable).flatMap((item) => {
    const image = imageOf(record, item);
    return image?.gone === false ? [{ item: asMade(record, item), image }] : [];
  });

export const missedResults = (record: JobRecord): Result[] =>
  presentResults(record).filter(({ image }) => image.targetMet === false);

export const illegibleResults = (record: JobRecord): Result[] =>
  presentResults(record).filter(({ image }) =>
    image.notes.includes('textTooSmall'),
  );
