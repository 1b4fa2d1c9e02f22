import type { Page } from '@playwright/test';

const caption = '[data-testid=preview-caption]';

/** Waits until the shown picture's preview is up to date, and reads its caption. */
export const readPreview = async (page: Page) => {
  const words = await page.locator(`${caption}[aria-busy=false]`).innerText();
  const figures = /([\d.]+) (B|KB|MB) · (\d+) × (\d+)/.exec(words);
  if (!figures) return null;
  const [, amount, unit, width, height] = figures;
  return {
    kb: { B: amount / 1000, KB: +amount, MB: Math.round(amount * 1000) }[unit],
    width: Number(width),
    height: Number(height),
  };
};

/**
 * Follows the preview by the page's clock. Gives, for each picture that was shown,
 * the span from the last change until it and those prepared beside it are made.
 */
export const watchPreview = async (page: Page) => {
  // No function in here may have a name, as tsx would wrap it in a helper that the page lacks.
  const clock = await page.evaluateHandle((caption) => {
    const seen = { spans: {}, touched: 0, stop: new AbortController() };
    const options = { capture: true, signal: seen.stop.signal };
    const setting = 'input, [role=radio], [role=switch], [role=slider]';
    for (const type of ['input', 'click']) {
      addEventListener(
        type,
        ({ target, timeStamp }) => {
          seen.touched = timeStamp;
          const isOpen = seen.current && !seen.current.end;
          if (isOpen && target.closest(setting)) seen.current.start = timeStamp;
        },
        options,
      );
    }
    seen.watch = new MutationObserver(() => {
      const shown = document.querySelector(caption);
      if (!shown) return;
      const place = /(\d+) of \d+/.exec(shown.lastChild.textContent)?.[1] ?? 1;
      const span = seen.spans[place];
      if (shown.getAttribute('aria-busy') !== 'true') {
        if (!span) return;
        span.end ??= performance.now();
        if (!document.querySelector('[data-testid=preparing]'))
          span.idle ??= performance.now();
      } else if (!span || span.end || span !== seen.current) {
        seen.spans[place] = seen.current = { start: seen.touched };
      }
    });
    seen.watch.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-busy', 'data-testid'],
    });
    return seen;
  }, caption);
  return {
    lastMs: () =>
      clock.evaluate(({ current }) => Math.round(current.end - current.start)),
    stop: () =>
      clock.evaluate(({ spans, stop, watch }) => {
        stop.abort();
        watch.disconnect();
        return Object.values(spans).map(({ start, idle }) => ({
          start,
          end: idle,
        }));
      }),
  };
};
