/** A phone runs one copy of the app, so the storage is always its own. */
export const claimDevice = (): Promise<void> => Promise.resolve();
