import type { YieldToUi } from '../pacer';

/** Long work that pauses every few milliseconds. */
export type Steps<T = void> = Generator<void, T, void>;

export const runPaced = async <T>(
  steps: Steps<T>,
  yieldToUi: YieldToUi,
): Promise<T> => {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await yieldToUi();
  }
};

export const runAtOnce = <T>(steps: Steps<T>): T => {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
};
