import { assertBrowserIsFit } from './web/essentials';
import { siteFolder } from './web/siteFolder';

// Long enough for a reloaded page to let go of the lock.
const patienceMs = 1500;
// The offline copy is 30 MB, so it waits until the first screen is up.
const cacheDelayMs = 3000;

let claimed = false;

/** A second tab would sweep away the first one's work, so only one may run. */
export const claimDevice = async (): Promise<void> => {
  if (claimed) return;
  if (!window.isSecureContext) {
    throw new Error(
      'Browsers give an app its own storage only over HTTPS or on localhost.',
    );
  }
  await assertBrowserIsFit();
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(patienceMs) }, () => {
        claimed = true;
        granted();
        return new Promise(() => undefined);
      })
      .catch(() =>
        refused(new Error('The app is open in another tab. Close it first.')),
      );
  });
  if (__DEV__) return;
  setTimeout(
    () => void navigator.serviceWorker.register(`${siteFolder}/offline.js`),
    cacheDelayMs,
  );
};
