import { shareBudget } from '../compress/shareBudget';
import type { Need } from '../compress/shareBudget';
import type { SizeLimit } from '../compress/window';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { budgetOf, bytesOf, takesShare } from './budget';
import { firstNeed, fixedNeed } from './needs';

/** By item, where results have told more than the thumbnail did. */
export type LearntNeeds = Map<string, Need>;

// A search needs some width to land in.
const narrowestWindow = 0.96;

export const needOf = (
  record: JobRecord,
  item: SourceImage,
  learnt: LearntNeeds,
): Need =>
  takesShare(record, item)
    ? (learnt.get(item.id) ?? firstNeed(item, record))
    : fixedNeed(bytesOf(record, item));

/** Each picture's share of a limit on the whole, given what is known of its need. */
export const sharesOf = (
  record: JobRecord,
  limit: SizeLimit,
  learnt: LearntNeeds = new Map(),
): ((item: SourceImage) => SizeLimit) => {
  const budget = budgetOf(record, limit);
  const needs = budget.items.map((item) => needOf(record, item, learnt));
  const shareOf = shareBudget(budget.max, needs);
  const fullness = Math.min(budget.min / budget.max, narrowestWindow);
  return (item) => {
    const max = shareOf(needOf(record, item, learnt));
    return { min: Math.ceil(max * fullness), max, atLeast: 0 };
  };
};
