import type { Page } from '@playwright/test';

/**
 * Times what lies between `pickMs` and `ms`: the driver's taps, during which the
 * app may go on reading the files.
 */
export const watchGap = async (page: Page) => {
  const clock = await page.evaluateHandle(() => {
    const times = { stop: new AbortController() };
    const options = { capture: true, signal: times.stop.signal };
    const awaitRead = () => {
      if (document.querySelector('[data-testid=selection-read]')) {
        times.read = performance.now();
      } else if (!times.pressed) requestAnimationFrame(awaitRead);
    };
    const onPicked = ({ target }) => {
      if (target.type !== 'file' || times.picked) return;
      times.picked = performance.now();
      awaitRead();
    };
    const onPress = ({ target }) => {
      if (target.closest('[data-testid=process]'))
        times.pressed ??= performance.now();
    };
    addEventListener('change', onPicked, options);
    addEventListener('pointerup', onPress, options);
    return times;
  });
  return (pickMs: number) =>
    clock.evaluate(({ stop, picked, read, pressed }, pickMs) => {
      stop.abort();
      const until = (time) => Math.max(0, Math.round(time - picked - pickMs));
      return picked && pressed
        ? {
            gapMs: until(pressed),
            gapReadingMs: until(Math.min(read ?? pressed, pressed)),
          }
        : { gapMs: 0, gapReadingMs: 0 };
    }, pickMs);
};
