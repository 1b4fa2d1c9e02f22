import type { Locator, Page } from '@playwright/test';

/** The app drops the second half of a double tap, so this waits where a tap would be one. */
const waitOutDoubleTap = (control: Element) => {
  if (!('lastTap' in window)) {
    window.lastTap = null;
    addEventListener('click', (event) => (window.lastTap = event), true);
  }
  const { x, y, width, height } = control.getBoundingClientRect();
  const { clientX, clientY, timeStamp } = window.lastTap ?? {};
  const near =
    Math.hypot(x + width / 2 - clientX, y + height / 2 - clientY) < 50;
  const left = near ? timeStamp + 520 - performance.now() : 0;
  return left > 0 && new Promise((resolve) => setTimeout(resolve, left));
};

/** Finds controls by the role and name that a screen reader would announce. */
export class Screen {
  constructor(readonly page: Page) {}

  async tap(control: Locator, options = {}) {
    const { click } = Object.getPrototypeOf(control);
    await click.call(control, { ...options, trial: true });
    await control.evaluate(waitOutDoubleTap);
    await click.call(control, options);
  }

  /** Makes the locator's `click` a `tap`. */
  tappable(control: Locator) {
    return Object.assign(control, {
      click: (options) => this.tap(control, options),
    });
  }

  button(name: string | RegExp) {
    return this.tappable(this.page.getByRole('button', { name, exact: true }));
  }

  pill(name: string | RegExp) {
    return this.tappable(this.page.getByRole('radio', { name, exact: true }));
  }

  switch(name: string) {
    return this.tappable(
      this.page.getByRole('switch', { name: new RegExp(`^${name}`) }),
    );
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Screens further down the stack stay in the page, hidden. */
  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true });
  }

  /** Presses a button, and gives the downloads that it starts. */
  async download(button: string, count: number) {
    const downloads = [];
    const all = this.page.waitForEvent(
      'download',
      (download) => downloads.push(download) === count,
    );
    await this.button(button).click();
    await all;
    return downloads;
  }
}
