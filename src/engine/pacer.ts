import { throwIfCancelled } from './failure';

const sliceMs = 12;

/** Await it between small pieces of work. It rejects once cancelled. */
export type YieldToUi = () => Promise<void>;

/**
 * Lets timers, touches and drawing in between slices of work, which promises
 * and React Native's setImmediate do not. The timer is set when a slice starts,
 * so its minimum delay has passed by the time that it is waited for.
 */
export const createPacer = (signal: AbortSignal): YieldToUi => {
  let turn: Promise<void> | null = null;
  let sliceStart = 0;
  return async () => {
    if (turn && performance.now() - sliceStart >= sliceMs) await turn;
    throwIfCancelled(signal);
    if (turn) return;
    sliceStart = performance.now();
    turn = new Promise((resolve) => {
      setTimeout(() => {
        turn = null;
        resolve();
      }, 0);
    });
  };
};
