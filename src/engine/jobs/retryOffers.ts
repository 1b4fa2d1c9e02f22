import { sizeOf } from '../model/lookups';
import type { JobRecord } from '../model/record';
import { remedyKinds } from '../model/remedy';
import type { Problem } from '../model/remedy';
import { vainRetries } from '../model/retries';
import { settingsOf } from '../model/sourceItem';
import type { Size } from '../picture';
import { kilobyte } from '../units';
import { remediesFor } from './remedies';
import type { Remedy } from './remedies';
import type { Revision } from './retry';
import { illegibleResults, presentResults, wholeTargetMet } from './verdict';
import type { Result } from './verdict';

export interface RetryOffer extends Revision {
  /** Of the results that it would replace. */
  sizes: Size[];
}

const resultsWith = (record: JobRecord, problem: Problem): Result[] => {
  if (problem === 'textTooSmall') return illegibleResults(record);
  const wholeMissed = wholeTargetMet(record) === false;
  return presentResults(record).filter(({ image: { targetMet } }) =>
    targetMet === null ? wholeMissed : !targetMet,
  );
};

/** Under a limit on the whole, every picture has to lose the same share. */
const limitFor = (
  record: JobRecord,
  { item, image }: Result,
): number | null => {
  const { targetKB } = settingsOf(record.settings, item);
  if (!targetKB) return null;
  const share =
    image.targetMet === null ? image.bytes / record.job.totalOutBytes : 1;
  return share * targetKB * kilobyte;
};

const untriedRemedies = (
  record: JobRecord,
  problem: Problem,
  result: Result,
): Remedy[] => {
  const { item, image } = result;
  if (item.gone) return [];
  const tried = vainRetries(image).map(({ remedy }) => remedy);
  return remediesFor(problem, item, record.settings, {
    ...image,
    ...sizeOf(image),
    limit: limitFor(record, result),
  }).filter(({ kind }) => !tried.includes(kind));
};

/** One retry for each remedy, over the results that it would help. */
export const retryOffers = (
  record: JobRecord,
  problem: Problem,
): RetryOffer[] => {
  const offers = new Map<Remedy['kind'], RetryOffer>();
  for (const result of resultsWith(record, problem)) {
    for (const { kind, change } of untriedRemedies(record, problem, result)) {
      const offer = offers.get(kind) ?? {
        remedy: kind,
        problem,
        changes: {},
        sizes: [],
      };
      offer.changes[result.item.id] = change;
      offer.sizes.push(sizeOf(result.image));
      offers.set(kind, offer);
    }
  }
  return remedyKinds.flatMap((kind) => offers.get(kind) ?? []);
};
