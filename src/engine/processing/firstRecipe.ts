import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { Recipe } from '../recipe/recipe';
import { recipeFor } from '../recipe/recipeFor';
import { wholeLimitOf } from './budget';
import { sharesOf } from './shares';

/** The recipe that a job would start this picture with. */
export const firstRecipe = (
  record: JobRecord,
  item: SourceImage,
  encodesWebp: boolean,
): Recipe => {
  const limit = wholeLimitOf(record);
  return recipeFor(item, record.job.action, record.settings, {
    share: limit && sharesOf(record, limit)(item),
    encodesWebp,
  });
};
