import { shareBudget } from '../compress/shareBudget';
import type { Need } from '../compress/shareBudget';
import { isWithin, limitBetween } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { isFinished, unfinishedItems } from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { sum } from '../units';
import { budgetOf, bytesOf, takesShare } from './budget';
import type { JobContext } from './context';
import { makeImages } from './makeImages';
import { firstNeed, fixedNeed } from './needs';

const maxRounds = 4;
// A search needs some width to land in.
const narrowestWindow = 0.96;

/** Each picture's share of a limit on the whole, given what is known of its need. */
export const sharesOf = (
  record: JobRecord,
  limit: SizeLimit,
  learnt = new Map<string, Need>(),
): ((item: SourceImage) => SizeLimit) => {
  const budget = budgetOf(record, limit);
  const needOf = (item: SourceImage): Need =>
    takesShare(record, item)
      ? (learnt.get(item.id) ?? firstNeed(item, record))
      : fixedNeed(bytesOf(record, item));
  const shareOf = shareBudget(budget.max, budget.items.map(needOf));
  const fullness = Math.min(budget.min / budget.max, narrowestWindow);
  return (item) => {
    const max = shareOf(needOf(item));
    return { min: Math.ceil(max * fullness), max, atLeast: 0 };
  };
};

/**
 * Usually one round does it. If a file could not use or keep to its share, the
 * others are made again.
 */
const shareOut = async (
  context: JobContext,
  limit: SizeLimit,
): Promise<void> => {
  const { storedJob } = context;
  const learnt = new Map<string, Need>();
  for (let round = 0; round < maxRounds; round++) {
    const { record } = storedJob;
    const budget = budgetOf(record, limit);
    const open = budget.items.filter((item) => takesShare(record, item));
    const allMade = open.every((item) => isFinished(record, item));
    // A retry that has nothing to make leaves results that fit as they are.
    const enough = round === 0 ? 0 : budget.min;
    if (allMade && isWithin(budget.total, { ...budget, min: enough })) return;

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
      const need = learnt.get(item.id) ?? firstNeed(item, record);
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
  const { items, total, atLeast, max } = budgetOf(record, limit);
  if (total >= atLeast) return;
  const open = items.filter((item) => takesShare(record, item));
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
