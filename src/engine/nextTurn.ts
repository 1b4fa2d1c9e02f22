/** Lets touches, timers and drawing in, which promises and React Native's setImmediate do not. */
export const nextTurn = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve));
