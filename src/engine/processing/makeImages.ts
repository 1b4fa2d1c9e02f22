import pLimit from 'p-limit';
import type { SizeLimit } from '../compress/window';
import { throwIfCancelled } from '../failure';
import type { SourceImage } from '../model/sourceItem';
import { createPacer } from '../pacer';
import { heldDecodesOf } from '../raster/heldDecodes';
import type { Recipe } from '../recipe/recipe';
import { lanesFor } from '../render/lanes';
import { renderImage } from '../render/renderImage';
import { forEachItem } from './context';
import type { JobContext } from './context';
import { plannedNames } from './imageNames';
import type { PlannedNames } from './imageNames';
import { jobRecipes } from './jobRecipes';
import { storeImage } from './storeImage';

/** Makes, writes, checks and records each of these items. A preview spares the making. */
export const makeImages = (
  context: JobContext,
  items: SourceImage[],
  shareFor?: (item: SourceImage) => SizeLimit,
): Promise<void> => {
  const { device, storedJob, previews, signal } = context;
  const { encodesWebp } = device.codec;
  const recipes = items.map(
    jobRecipes(storedJob.record, encodesWebp, shareFor),
  );
  const lanes = lanesFor(recipes, device.codec);
  let names: PlannedNames | undefined;
  const yieldToUi = createPacer(signal);
  const inLane = pLimit(lanes);
  previews.stopIfOvertaken(recipes);

  // Twice as many are in hand, so the codec works on while a result is stored.
  return forEachItem(context, items, 2 * lanes, async (item) => {
    const recipe = recipes[items.indexOf(item)] as Recipe;
    let steps = 0;
    const onPass = (): void => {
      throwIfCancelled(signal);
      context.report(item.id, 1 - 0.7 ** ++steps);
    };
    const rendered = await inLane(async () => {
      onPass();
      const previewed = await previews.take(recipe);
      return previewed ?? renderImage(device, recipe, { onPass, yieldToUi });
    }).finally(() => heldDecodesOf(device.codec).drop(item.uri));
    // Not sooner, so that the codec is at work meanwhile.
    names ??= plannedNames(storedJob.record);
    await storeImage(context, { item, recipe, rendered }, names, yieldToUi);
  });
};
