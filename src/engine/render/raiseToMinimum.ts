import type { Encoded } from '../compress/encoded';
import { qualities } from '../compress/qualities';
import type { SizeLimit } from '../compress/window';
import type { Search } from './task';

const steps = [85, 90, qualities.search.max, 97, 99, qualities.highest];

/** Spends quality, past the search's top if need be, before any padding is. */
export const raiseToMinimum = async (
  search: Search,
  { atLeast, max }: SizeLimit,
  first: Encoded,
): Promise<Encoded> => {
  let best = first;
  for (const quality of steps.filter(
    (step) => step > (first.quality ?? Infinity),
  )) {
    if (best.bytes.length >= atLeast) break;
    const raised = await search({ quality });
    if (raised.bytes.length > max) break;
    if (raised.bytes.length > best.bytes.length) best = raised;
  }
  return best;
};
