import type { Encoded } from '../compress/encoded';
import { qualities } from '../compress/qualities';
import { windowUnder } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { sameSize } from '../picture';
import type { Size } from '../picture';
import type { Recipe } from '../recipe/recipe';
import { raiseToMinimum } from './raiseToMinimum';
import type { Search } from './task';

const underSource = (search: Search, bytes: number): Promise<Encoded> =>
  search({ window: windowUnder(bytes), sizing: 'fixed' });

const withoutGrowth = async (
  search: Search,
  { picture, staysUnderSource }: Recipe,
  first: Encoded,
): Promise<Encoded> => {
  const grew = first.bytes.length > picture.pictureBytes;
  if (!grew || !staysUnderSource) return first;
  const lighter = await underSource(search, picture.pictureBytes);
  const looksRight = (lighter.quality ?? Infinity) >= qualities.auto;
  return looksRight && lighter.bytes.length < first.bytes.length
    ? lighter
    : first;
};

/** A target is a limit: bytes beyond the source's own add nothing. */
const withinLimit = async (
  search: Search,
  recipe: Recipe,
  limit: SizeLimit,
): Promise<Encoded> => {
  const { picture, sizing } = recipe;
  if (
    picture.pictureBytes < limit.min &&
    picture.pictureBytes >= limit.atLeast
  ) {
    const modest = await search({ quality: qualities.modest });
    const { length } = modest.bytes;
    if (length < picture.pictureBytes)
      return underSource(search, picture.pictureBytes);
    if (length <= limit.max) return withoutGrowth(search, recipe, modest);
  }
  return search({ window: limit, sizing });
};

/** The best file that the recipe allows, and no heavier than it has to be. */
export const rightSize = async (
  search: Search,
  recipe: Recipe,
  asked: Size,
): Promise<Encoded> => {
  const { quality, limit } = recipe;
  if (!limit) {
    return withoutGrowth(search, recipe, await search({ quality }));
  }
  const found = await withinLimit(search, recipe, limit);
  // One that had to shrink is already as heavy as the limit lets it be.
  return sameSize(found.size, asked)
    ? raiseToMinimum(search, limit, found)
    : found;
};
