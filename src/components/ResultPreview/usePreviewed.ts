import { useEffect, useEffectEvent, useState } from 'react';
import type { DraftJob } from '@/atoms/draft';
import { jobManager } from '@/atoms/jobs';
import type { Previewed } from '@/atoms/resultPreview';
import { isFailure, reasonOf, throwIfCancelled } from '@/engine/failure';
import { outputOf } from '@/engine/model/outputs';
import type { SourceImage } from '@/engine/model/sourceItem';
import { picturesPerPage } from '@/engine/pdf/layout';
import { recipeKey } from '@/engine/recipe/recipe';
import type { Recipe } from '@/engine/recipe/recipe';

export interface PreviewState {
  /** The last that was made of this picture, with the others on its page. */
  page: Previewed[];
  outOfDate: boolean;
  error?: string;
}

interface Made extends Omit<PreviewState, 'outOfDate'> {
  key: string;
}

const pageAround = (
  { items, settings }: DraftJob,
  shown: SourceImage,
): SourceImage[] => {
  const count = outputOf(settings).paged ? picturesPerPage(settings) : 1;
  const first = Math.floor(items.indexOf(shown) / count) * count;
  return items.slice(first, first + count);
};

const makeAll = async (
  wanted: Omit<Previewed, 'result'>[],
  signal: AbortSignal,
): Promise<Previewed[]> => {
  const page: Previewed[] = [];
  for (const one of wanted) {
    throwIfCancelled(signal);
    page.push({ ...one, result: await jobManager.previews.make(one.recipe) });
  }
  return page;
};

/** Makes what Process would make of the shown picture, again at each change. */
export const usePreviewed = (
  job: DraftJob,
  shown: SourceImage,
  recipeOf: (item: SourceImage) => Recipe,
): PreviewState => {
  const wanted = pageAround(job, shown).map((item) => ({
    item,
    recipe: recipeOf(item),
  }));
  const key = wanted.map(({ recipe }) => recipeKey(recipe)).join();
  const [made, setMade] = useState<Made>({ key: '', page: [] });

  const make = useEffectEvent((signal: AbortSignal) => makeAll(wanted, signal));
  useEffect(() => {
    const overtaken = new AbortController();
    const { signal } = overtaken;
    make(signal).then(
      (page) => signal.aborted || setMade({ key, page }),
      (error: unknown) => {
        if (signal.aborted || isFailure(error, 'cancelled')) return;
        setMade({ key, page: [], error: reasonOf(error) });
      },
    );
    return () => overtaken.abort();
  }, [key]);

  const outOfDate = made.key !== key;
  const hasShown = made.page.some(({ item }) => item.id === shown.id);
  return {
    page: hasShown ? made.page : [],
    outOfDate,
    error: outOfDate ? undefined : made.error,
  };
};
