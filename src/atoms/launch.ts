import { atom } from 'jotai';
import { claimDevice, device } from '@/device';
import { loadPrefs } from '@/engine/model/prefs';
import { attempt } from '@/helpers/toasts';
import { jobManager } from './jobs';
import { addPick } from './picking';
import { prefsAtom } from './prefs';
import { store } from './store';

/** JavaScript outlives an Android activity, so the screens can mount again mid-job. */
export const launchAtom = atom<{ loaded: Promise<void> } | null>(null);

const load = async (): Promise<void> => {
  await claimDevice();
  store.set(prefsAtom, await loadPrefs(device.store));
  await jobManager.open();
};

/** Loads what is stored, once, and takes up a pick that the system interrupted. */
export const launch = async (): Promise<void> => {
  const earlier = store.get(launchAtom);
  const loaded = earlier?.loaded ?? load();
  store.set(launchAtom, { loaded });
  await loaded.catch((error: unknown) => {
    store.set(launchAtom, null);
    throw error;
  });
  const added = addPick(await device.picker.recover().catch(() => []));
  if (earlier) return attempt(added);
  // The picker's copies lie among the temporaries. What resists waits for the next launch.
  await Promise.allSettled([added]);
  await Promise.allSettled([device.files.sweepTemporaries()]);
};
