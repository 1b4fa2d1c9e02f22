import { throwIfCancelled } from './failure';
import { nextTurn } from './nextTurn';

const sliceMs = 12;

/** Await it between small pieces of work. It rejects once cancelled. */
export type YieldToUi = () => Promise<void>;

/**
 * Gives the screen a turn between slices of work. The turn is asked for when a
 * slice starts, so a timer's minimum delay has passed once it is waited for.
 */
export const createPacer = (signal: AbortSignal): YieldToUi => {
  let turn: Promise<void> | null = null;
  let sliceStart = 0;
  return async () => {
    if (turn && performance.now() - sliceStart >= sliceMs) await turn;
    throwIfCancelled(signal);
    if (turn) return;
    sliceStart = performance.now();
    turn = nextTurn().then(() => {
      turn = null;
    });
  };
};
