import { claimDevice, device } from '@/device';
import { loadPrefs } from '@/engine/jobs/prefs';
import { draftAtom } from './draft';
import { workshop } from './jobs';
import { addPick } from './picking';
import { prefsAtom } from './prefs';
import { store } from './store';

/** Loads what is stored and tidies up after the last run. */
export const launch = async (): Promise<void> => {
  await claimDevice();
  store.set(draftAtom, null);
  store.set(prefsAtom, await loadPrefs(device.store));
  await workshop.open();
  const recovered = await device.picker.recover().catch(() => []);
  if (recovered.length > 0) await addPick(recovered);
  await device.files.sweepTemporaries();
};
