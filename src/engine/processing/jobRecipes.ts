import type { SizeLimit } from '../compress/window';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { Recipe } from '../recipe/recipe';
import { recipeFor } from '../recipe/recipeFor';
import { wholeLimitOf } from './budget';
import { sharesOf } from './shares';

/** The previews and the job both ask here, so that their recipes are equal. */
export const jobRecipes =
  (
    { job, settings }: JobRecord,
    encodesWebp: boolean,
    shareFor?: (item: SourceImage) => SizeLimit,
  ) =>
  (item: SourceImage): Recipe =>
    recipeFor(item, job.action, settings, {
      share: shareFor?.(item),
      encodesWebp,
    });

/** Gives the recipe that a job would start each of its pictures with. */
export const firstRecipes = (
  record: JobRecord,
  encodesWebp: boolean,
): ((item: SourceImage) => Recipe) => {
  const limit = wholeLimitOf(record);
  const shareFor = limit ? sharesOf(record, limit) : undefined;
  return jobRecipes(record, encodesWebp, shareFor);
};
