import { atom } from 'jotai';
import { device } from '@/device';
import { defaultPrefs, savePrefs } from '@/engine/model/prefs';
import type { Prefs } from '@/engine/model/prefs';
import { attempt } from '@/helpers/toasts';
import { store } from './store';

export const prefsAtom = atom(defaultPrefs);

export const changePrefs = (change: Partial<Prefs>): void => {
  store.set(prefsAtom, (prefs) => ({ ...prefs, ...change }));
  attempt(savePrefs(device.store, store.get(prefsAtom)));
};
