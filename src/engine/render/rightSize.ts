import type { CompressRequest } from '../compress/plan';
import { qualities } from '../compress/qualities';
import { windowUnder } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { pixelCount } from '../picture';
import type { Encoded, Search } from './task';

const underSource = (search: Search, bytes: number): Promise<Encoded> =>
  search({ window: windowUnder(bytes), sizing: 'fixed' });

/** Quality mode. Where neither format nor size asks for it, a file does not grow. */
const atQuality = async (
  search: Search,
  { item, plan }: CompressRequest,
): Promise<Encoded> => {
  const chosen = await search({ quality: plan.quality });
  const grewUnasked =
    chosen.bytes.length > item.pictureBytes &&
    plan.original === 'never' &&
    !plan.cleaning &&
    plan.format === item.facts.format &&
    pixelCount(plan.size) <= pixelCount(item);
  if (!grewUnasked) return chosen;
  const lighter = await underSource(search, item.pictureBytes);
  const looksRight = (lighter.quality ?? Infinity) >= qualities.auto;
  return looksRight && lighter.bytes.length < chosen.bytes.length
    ? lighter
    : chosen;
};

/** A target is a limit: bytes beyond the source's own add nothing. */
const withinLimit = async (
  search: Search,
  { item: { pictureBytes }, plan }: CompressRequest,
  window: SizeLimit,
): Promise<Encoded> => {
  if (pictureBytes < window.min) {
    const modest = await search({ quality: qualities.modest });
    const { length } = modest.bytes;
    if (length < pictureBytes) return underSource(search, pictureBytes);
    if (length <= window.max) {
      return modest.quality
        ? modest
        : lighterOf(modest, await underSource(search, pictureBytes));
    }
  }
  return search({ window, sizing: plan.sizing });
};

const lighterOf = (first: Encoded, second: Encoded): Encoded =>
  second.bytes.length < first.bytes.length ? second : first;

/** Spends quality, past the search's top if need be, to reach a minimum. */
const raisedTo = async (
  search: Search,
  { atLeast, max }: SizeLimit,
  first: Encoded,
): Promise<Encoded> => {
  let best = first;
  for (const quality of [qualities.search.max, 98, qualities.highest]) {
    if (best.bytes.length >= atLeast) break;
    if (quality <= (best.quality ?? Infinity)) continue;
    const raised = await search({ quality });
    if (raised.bytes.length > max) {
      const filled = await search({
        window: { min: atLeast, max },
        sizing: 'fixed',
      });
      const { length } = filled.bytes;
      return length <= max && length > best.bytes.length ? filled : best;
    }
    best = raised;
  }
  return best;
};

/** The best file that the request allows, and no heavier than it has to be. */
export const rightSize = async (
  search: Search,
  request: CompressRequest,
): Promise<Encoded> => {
  const { limit } = request;
  if (!limit) return atQuality(search, request);
  return raisedTo(search, limit, await withinLimit(search, request, limit));
};
