import { claimDevice, device } from '@/device';
import { loadPrefs } from '@/engine/model/prefs';
import { draftAtom } from './draft';
import { jobManager } from './jobs';
import { addPick } from './picking';
import { prefsAtom } from './prefs';
import { store } from './store';

/** Loads what is stored and tidies up after the last run. */
export const launch = async (): Promise<void> => {
  await claimDevice();
  store.set(draftAtom, null);
  store.set(prefsAtom, await loadPrefs(device.store));
  await jobManager.open();
  const recovered = await device.picker.recover().catch(() => []);
  if (recovered.length > 0) await addPick(recovered);
  await device.files.sweepTemporaries();
};
