import { isWithin, limitBetween } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { isFinished, unfinishedItems } from '../model/lookups';
import { sum } from '../units';
import { budgetOf, bytesOf, sharingItems, takesShare } from './budget';
import type { JobContext } from './context';
import { makeImages } from './makeImages';
import { fixedNeed } from './needs';
import { printNeeds } from './printNeeds';
import { needOf, sharesOf } from './shares';
import type { LearntNeeds } from './shares';

const lastRound = 3;

/**
 * Usually one round does it. Files are made again if one could not use or keep
 * to its share, or if a page is hard to read while others have bytes to spare.
 */
const shareOut = async (
  context: JobContext,
  limit: SizeLimit,
): Promise<void> => {
  const { storedJob } = context;
  let learnt: LearntNeeds = new Map();
  for (let round = 0; round <= lastRound; round++) {
    const { record } = storedJob;
    const budget = budgetOf(record, limit);
    const open = sharingItems(record);
    // A retry that has nothing to make leaves results that fit as they are.
    const enough = round === 0 ? 0 : budget.min;
    const fits =
      open.every((item) => isFinished(record, item)) &&
      isWithin(budget.total, { ...budget, min: enough });
    // The last round is kept for meeting the limit.
    const print = round < lastRound ? printNeeds(record, limit, learnt) : null;
    if (fits && (round === 0 || !print?.worthwhile)) return;

    learnt = print?.needs ?? learnt;
    const limitFor = sharesOf(record, limit, learnt);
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
      const need = needOf(record, item, learnt);
      if (bytes < min) learnt.set(item.id, { ...need, most: bytes });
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
  const { total, atLeast, max } = budgetOf(record, limit);
  if (total >= atLeast) return;
  const open = sharingItems(record);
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
  // Pictures with a limit of their own come first, and a lost one gets its reason.
  const { record } = context.storedJob;
  const apart = unfinishedItems(record).filter(
    (item) => !takesShare(record, item),
  );
  await makeImages(context, apart);
  await shareOut(context, limit);
  await reachMinimum(context, limit);
};
