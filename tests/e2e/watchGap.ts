import type { Page } from '@playwright/test';

/**
 * Times what lies between `pickMs` and `ms`: the driver's taps, during which the
 * app may go on reading the files.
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
  return async (pickMs: number) => {
    const {
      picked,
      pressed,
      read = pressed,
    } = await clock.evaluate(({ stop, ...times }) => {
      stop.abort();
      return times;
    });
    const until = (time) =>
      picked && pressed ? Math.max(0, Math.round(time - picked - pickMs)) : 0;
    return {
      gapMs: until(pressed),
      gapReadingMs: until(Math.min(read, pressed)),
    };
  };
};
