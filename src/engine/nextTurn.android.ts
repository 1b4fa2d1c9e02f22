/**
 * Android rings timers on frames, and not at all while the app is in the
 * background. An idle callback waits only for the work that is already queued.
 */
export const nextTurn = (): Promise<void> =>
  new Promise((resolve) => requestIdleCallback(() => resolve()));
