import { useFocusEffect } from 'expo-router';
import type { Atom } from 'jotai';
import { useCallback, useState } from 'react';
import { store } from '@/atoms/store';

/** A covered screen is not drawn again for each change; it catches up when it returns. */
export const useValueInView = <Value>(atom: Atom<Value>): Value => {
  const [value, setValue] = useState(() => store.get(atom));
  useFocusEffect(
    useCallback(() => {
      const show = (): void => setValue(store.get(atom));
      show();
      return store.sub(atom, show);
    }, [atom]),
  );
  return value;
};
