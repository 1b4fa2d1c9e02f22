import { existsSync } from 'node:fs';
import path from 'node:path';
import { Screen } from './screen';

export class Results extends Screen {
  readonly list = this.page.getByTestId('results');
  readonly totals = this.page.getByTestId('totals');

  row(order: number) {
    return this.page.getByTestId(`result-${order}`);
  }

  async status() {
    await this.list.evaluate((list) => {
      for (const part of [list, ...list.querySelectorAll('div')]) {
        part.scrollTop = 0;
      }
    });
    if (await this.text(/^Cancelled\./).isVisible()) return 'cancelled';
    return (await this.text(/^Failed\./).isVisible()) ? 'failed' : 'done';
  }

  /** What is said above the rows. */
  warnings() {
    return this.page
      .getByTestId('summary')
      .getByRole('alert')
      .allTextContents();
  }

  /** Scrolls through the list, which draws only the rows near the screen. */
  async rows(count: number) {
    const rows = [];
    for (let order = 0; order < count; order++) {
      const { words, reason } = await this.row(order).evaluate((row) => {
        row.scrollIntoView();
        const chips = [
          ...row.querySelectorAll('[data-testid=chips], [role=alert]'),
        ];
        return {
          words: chips.map((part) => part.textContent).join(),
          reason: row.querySelector('[data-testid=reason]')?.textContent,
        };
      });
      const missed = words.includes("Couldn't reach") ? false : null;
      rows.push({
        error: reason ?? null,
        targetMet: words.includes('Target met') || missed,
        metaStripped: words.includes('Metadata removed'),
        alreadyOptimal: /Already optimal|Exact pixels kept/.test(words),
      });
    }
    return rows;
  }

  /** Keeps what a button downloads in a folder, numbering a taken name as a browser would. */
  async save(folder: string, count: number, button = 'Save') {
    const saved = [];
    for (const download of await this.download(button, count)) {
      const { name, ext } = path.parse(download.suggestedFilename());
      let file = path.join(folder, name + ext);
      for (let copy = 2; existsSync(file); copy++) {
        file = path.join(folder, `${name}_${copy}${ext}`);
      }
      await download.saveAs(file);
      saved.push(file);
    }
    return saved;
  }
}
