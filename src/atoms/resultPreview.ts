import { atom } from 'jotai';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { ResultPreview } from '@/engine/previews/resultPreviews';
import type { Recipe } from '@/engine/recipe/recipe';

export interface Previewed {
  item: SourceImage;
  recipe: Recipe;
  result: ResultPreview;
}

/** The preview that was tapped, for the screen that compares it with its source. */
export const comparedPreviewAtom = atom<Previewed | null>(null);
