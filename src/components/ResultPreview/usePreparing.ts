import { useEffect, useEffectEvent, useState } from 'react';
import { jobManager } from '@/atoms/jobs';
import { recipeKey } from '@/engine/recipe/recipe';
import type { Recipe } from '@/engine/recipe/recipe';

/** Has the next pictures made too, where the device has room. True while that goes on. */
export const usePreparing = (following: Recipe[]): boolean => {
  const key = following.map(recipeKey).join();
  const [prepared, setPrepared] = useState('');
  const prepare = useEffectEvent(() => jobManager.previews.prepare(following));
  useEffect(() => {
    let current = true;
    void prepare().then(() => current && setPrepared(key));
    return () => {
      current = false;
    };
  }, [key]);
  return prepared !== key;
};
