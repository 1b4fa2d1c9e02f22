import type { DraftJob } from '@/atoms/draft';
import type { Previewed } from '@/atoms/resultPreview';
import { estimateTotal } from '@/engine/previews/estimateTotal';
import { recipeFor } from '@/engine/recipe/recipeFor';
import { formatBytes } from '@/engine/units';
import { dimensionsOf, formatWords } from '@/helpers/words';

/** "96 KB · 1224 × 918 · JPEG". A share may yet change, and a page adds its wrapping. */
export const resultWords = (
  { items }: DraftJob,
  { recipe, result }: Previewed,
): string => {
  const isLikely = recipe.paged || (recipe.sharesLimit && items.length > 1);
  return [
    `${isLikely ? 'about ' : ''}${formatBytes(result.bytes)}`,
    dimensionsOf(result.size),
    recipe.paged ? 'PDF' : formatWords({ mime: result.format }),
  ].join(' · ');
};

const totalWords = (
  { items, action, settings }: DraftJob,
  { recipe, result }: Previewed,
): string => {
  const recipes = items.map((item) => recipeFor(item, action, settings));
  const total = estimateTotal(recipes, recipe, result.bytes);
  // Two figures, as more would claim too much.
  return `about ${formatBytes(Number(total.toPrecision(2)))} in all`;
};

/** "2 of 8 · was 3.2 MB · about 4 MB in all". */
export const contextWords = (
  job: DraftJob,
  index: number,
  made: Previewed | undefined,
): string => {
  const { items, settings } = job;
  const isBatch = items.length > 1;
  const byQuality = settings.mode === 'quality' && made?.recipe.limit === null;
  return [
    isBatch && `${index + 1} of ${items.length}`,
    `was ${formatBytes(items[index]?.bytes ?? 0)}`,
    isBatch && byQuality && totalWords(job, made),
    !isBatch && 'tap to compare',
  ]
    .filter(Boolean)
    .join(' · ');
};
