import { isAndroid, phone } from './phone';

const frameMs = 16;

const pending = new Map<NodeJS.Timeout, { dueAt: number; ring(): void }>();

/** Timers stay real, but can be stopped or rung early. */
export const watchTimers = () => {
  const { setTimeout: start, clearTimeout: stop } = globalThis;
  globalThis.clearTimeout = (timer) => {
    pending.delete(timer);
    stop(timer);
  };
  globalThis.setTimeout = (callback, ms = 0, ...args) => {
    const ring = () => {
      clearTimeout(timer);
      callback(...args);
    };
    // Android holds a timer back until the app is in front again.
    const ringInFront = () =>
      isAndroid && phone.inBackground && pending.has(timer)
        ? start(ringInFront, frameMs)
        : pending.has(timer) && ring();
    const timer = start(ringInFront, ms);
    pending.set(timer, { dueAt: Date.now() + ms, ring });
    return timer;
  };
  // React Native's scheduler runs these without a frame.
  globalThis.requestIdleCallback = (callback) => start(callback);
};

export const stopTimers = () => [...pending.keys()].forEach(clearTimeout);

/** Rings the timers that are due within this long, in their order. */
export const skipAhead = async (ms: number) => {
  const until = Date.now() + ms;
  const due = [...pending]
    .filter(([, { dueAt }]) => dueAt <= until)
    .sort(([, a], [, b]) => a.dueAt - b.dueAt);
  for (const [timer] of due) {
    pending.get(timer)?.ring();
    await new Promise(setImmediate);
  }
};
