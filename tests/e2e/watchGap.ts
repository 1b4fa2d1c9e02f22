import type { Page } from '@playwright/test';

/** The time that these spans cover between `from` and `to`, overlaps counted once. */
const covered = (spans, from: number, to: number) => {
  let [total, reached] = [0, from];
  for (const { start, end = to } of spans.toSorted(
    (a, b) => a.start - b.start,
  )) {
    const until = Math.min(end, to);
    total += Math.max(0, until - Math.max(start, reached));
    reached = Math.max(reached, until);
  }
  return Math.round(total);
};

/**
 * Times what lies between `pickMs` and `ms`: the driver's taps, during which the
 * app may go on reading the files, and make previews that the job then uses.
 */
export const watchGap = async (page: Page) => {
  // No function in here may have a name, as tsx would wrap it in a helper that the page lacks.
  const clock = await page.evaluateHandle(() => {
    const times = { stop: new AbortController() };
    const options = { capture: true, signal: times.stop.signal };
    addEventListener(
      'change',
      async ({ target }) => {
        if (target.type !== 'file' || times.picked) return;
        times.picked = performance.now();
        while (!document.querySelector('[data-testid=selection-read]')) {
          if (times.pressed || options.signal.aborted) return;
          await new Promise(requestAnimationFrame);
        }
        times.read = performance.now();
      },
      options,
    );
    addEventListener(
      'pointerup',
      ({ target }) => {
        if (!target.closest('[data-testid=process]')) return;
        times.pressed ??= performance.now();
      },
      options,
    );
    return times;
  });
  return async (pickMs: number, previewSpans) => {
    const {
      picked,
      pressed,
      read = pressed,
    } = await clock.evaluate(({ stop, ...times }) => {
      stop.abort();
      return times;
    });
    if (!picked || !pressed) return { gapMs: 0, gapReadingMs: 0 };
    const inGap = (spans) => covered(spans, picked + pickMs, pressed);
    return {
      gapMs: inGap([{ start: picked }]),
      gapReadingMs: inGap([{ start: picked, end: read }, ...previewSpans]),
    };
  };
};
