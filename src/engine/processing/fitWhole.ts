import { shareBudget } from '../compress/shareBudget';
import type { Need } from '../compress/shareBudget';
import { isWithin, limitBetween } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import {
  imageOf,
  isFinished,
  isReadable,
  presentImages,
  totalBytes,
  unfinishedItems,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { sum } from '../units';
import type { JobContext } from './context';
import { makeImages } from './makeImages';
import { firstNeed, fixedNeed } from './needs';
import { wrappingBytes } from './wrapping';

const maxRounds = 4;
// A search needs some width to land in.
const narrowestWindow = 0.96;

const bytesOf = (record: JobRecord, item: SourceImage): number => {
  const image = imageOf(record, item);
  return image?.gone === false ? image.bytes : 0;
};

/** It has not failed, and its source is still there. */
const canMake = ({ gone, error }: SourceImage): boolean => !gone && !error;

/** The items that the output will hold, and the limit on their images together. */
const budgetOf = (
  record: JobRecord,
  limit: SizeLimit,
): SizeLimit & { items: SourceImage[]; total: number } => {
  const items = record.items
    .filter(isReadable)
    .filter((item) => canMake(item) || bytesOf(record, item) > 0);
  const wrapping = wrappingBytes(record, items);
  return {
    items,
    total: totalBytes(presentImages(record)),
    min: limit.min - wrapping.min,
    max: limit.max - wrapping.max,
    atLeast: limit.atLeast - wrapping.min,
  };
};

/** Usually one round does it. If a file could not use or keep to its share, the others are made again. */
const shareOut = async (
  context: JobContext,
  limit: SizeLimit,
): Promise<void> => {
  const { storedJob } = context;
  const learnt = new Map<string, Need>();
  for (let round = 0; round < maxRounds; round++) {
    const { record } = storedJob;
    const budget = budgetOf(record, limit);
    const open = budget.items.filter(canMake);
    const allMade = open.every((item) => isFinished(record, item));
    // A retry that has nothing to make leaves results that fit as they are.
    const enough = round === 0 ? 0 : budget.min;
    if (allMade && isWithin(budget.total, { ...budget, min: enough })) return;

    const needOf = (item: SourceImage): Need =>
      canMake(item)
        ? (learnt.get(item.id) ?? firstNeed(item, record))
        : fixedNeed(bytesOf(record, item));
    const shareOf = shareBudget(budget.max, budget.items.map(needOf));
    const fullness = Math.min(budget.min / budget.max, narrowestWindow);
    const limitFor = (item: SourceImage): SizeLimit => {
      const max = shareOf(needOf(item));
      return { min: Math.ceil(max * fullness), max, atLeast: 0 };
    };
    const off = open.filter(
      (item) =>
        !isFinished(record, item) ||
        !isWithin(bytesOf(record, item), limitFor(item)),
    );
    if (off.length === 0) return;
    await makeImages(context, off, limitFor);

    for (const item of off) {
      const bytes = bytesOf(storedJob.record, item);
      const { min, max } = limitFor(item);
      if (bytes < min) learnt.set(item.id, { ...needOf(item), most: bytes });
      if (bytes > max) learnt.set(item.id, fixedNeed(bytes));
    }
  }
};

/** Each file makes up its part of what the whole lacks. */
const reachMinimum = async (
  context: JobContext,
  limit: SizeLimit,
): Promise<void> => {
  const { record } = context.storedJob;
  const { items, total, atLeast, max } = budgetOf(record, limit);
  if (total >= atLeast) return;
  const open = items.filter(canMake);
  const openTotal = sum(open.map((item) => bytesOf(record, item)));
  await makeImages(context, open, (item) => {
    const upTo = (whole: number): number =>
      bytesOf(record, item) * (1 + (whole - total) / openTotal);
    const most = Math.floor(upTo(max));
    return limitBetween(Math.min(most, Math.ceil(upTo(atLeast))), most);
  });
};

/** Makes the images so that their ZIP, their PDF or their sum lands in the limit. */
export const fitWhole = async (
  context: JobContext,
  limit: SizeLimit,
): Promise<void> => {
  // These only get their reason.
  const lost = unfinishedItems(context.storedJob.record).filter(
    ({ gone }) => gone,
  );
  await makeImages(context, lost, () => null);
  await shareOut(context, limit);
  await reachMinimum(context, limit);
};
