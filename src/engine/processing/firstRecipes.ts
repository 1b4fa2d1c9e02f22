import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { Recipe } from '../recipe/recipe';
import { recipeFor } from '../recipe/recipeFor';
import { wholeLimitOf } from './budget';
import { sharesOf } from './shares';

/** Gives the recipe that a job would start each of its pictures with. */
export const firstRecipes = (
  record: JobRecord,
  encodesWebp: boolean,
): ((item: SourceImage) => Recipe) => {
  const limit = wholeLimitOf(record);
  const shareOf = limit && sharesOf(record, limit);
  return (item) =>
    recipeFor(item, record.job.action, record.settings, {
      share: shareOf?.(item),
      encodesWebp,
    });
};
