import type { CompressRequest } from '../compress/plan';
import { qualities } from '../compress/qualities';
import { windowUnder } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { pixelCount, sameSize } from '../picture';
import { raiseToMinimum } from './raiseToMinimum';
import type { Encoded, Search } from './task';

const underSource = (search: Search, bytes: number): Promise<Encoded> =>
  search({ window: windowUnder(bytes), sizing: 'fixed' });

/** Where neither its format nor its size asks for it, a file does not outgrow its source. */
const withoutGrowth = async (
  search: Search,
  { item, plan }: CompressRequest,
  first: Encoded,
): Promise<Encoded> => {
  const grewUnasked =
    first.bytes.length > item.pictureBytes &&
    plan.original === 'never' &&
    !plan.cleaning &&
    plan.format === item.facts.format &&
    pixelCount(plan.size) <= pixelCount(item);
  if (!grewUnasked) return first;
  const lighter = await underSource(search, item.pictureBytes);
  const looksRight = (lighter.quality ?? Infinity) >= qualities.auto;
  return looksRight && lighter.bytes.length < first.bytes.length
    ? lighter
    : first;
};

/** A target is a limit: bytes beyond the source's own add nothing. */
const withinLimit = async (
  search: Search,
  request: CompressRequest,
  limit: SizeLimit,
): Promise<Encoded> => {
  const { item, plan } = request;
  if (item.pictureBytes < limit.min && item.pictureBytes >= limit.atLeast) {
    const modest = await search({ quality: qualities.modest });
    const { length } = modest.bytes;
    if (length < item.pictureBytes)
      return underSource(search, item.pictureBytes);
    if (length <= limit.max) return withoutGrowth(search, request, modest);
  }
  return search({ window: limit, sizing: plan.sizing });
};

/** The best file that the request allows, and no heavier than it has to be. */
export const rightSize = async (
  search: Search,
  request: CompressRequest,
): Promise<Encoded> => {
  const { plan, limit } = request;
  if (!limit) {
    return withoutGrowth(
      search,
      request,
      await search({ quality: plan.quality }),
    );
  }
  const found = await withinLimit(search, request, limit);
  // One that had to shrink is already as heavy as the limit lets it be.
  return sameSize(found.size, plan.size)
    ? raiseToMinimum(search, limit, found)
    : found;
};
