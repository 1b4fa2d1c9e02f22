import type { Page } from '@playwright/test';

/** Finds controls by the role and name that a screen reader would announce. */
export class Screen {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pill(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  switch(name: string) {
    return this.page.getByRole('switch', { name: new RegExp(`^${name}`) });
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
