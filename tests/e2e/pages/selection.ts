import { Screen } from './screen';

export class Selection extends Screen {
  readonly tiles = this.page.getByTestId('item');

  /**
   * Presses a button that opens the picker. Gives the milliseconds, by the page's
   * clock, from handing over the files until all are read. With `early`, that is
   * until Continue can be pressed.
   */
  async pickWith(button: string, files, { early = false } = {}) {
    const clock = await this.handOver(button, files);
    const read = await this.page.waitForFunction(
      ([times, early]) => {
        const open = '[data-testid=continue]:not([aria-disabled=true])';
        const ready = `[data-testid=selection-read]${early ? `, ${open}` : ''}`;
        return (
          document.querySelector(ready) && {
            ms: Math.round(performance.now() - times.picked),
          }
        );
      },
      [clock, early],
      { timeout: 0 },
    );
    return (await read.jsonValue()).ms;
  }

  /** Hands the files to the picker, and does not wait for them to be read. */
  async handOver(button: string, files) {
    const clock = await this.page.evaluateHandle(() => {
      const times = {};
      addEventListener(
        'change',
        () => (times.picked ??= performance.now()),
        true,
      );
      return times;
    });
    const chooser = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (await chooser).setFiles(files);
    await this.page.waitForFunction((times) => times.picked, clock);
    return clock;
  }

  edit(index: number) {
    const place = this.page.getByText(String(index + 1), { exact: true });
    return this.tap(this.tiles.getByTestId('picture').filter({ has: place }));
  }

  settled() {
    return this.page
      .getByTestId('selection-read')
      .waitFor({ state: 'attached' });
  }

  addMore(files) {
    return this.pickWith('Add more', files);
  }

  /**
   * Watches the tiles, which are gone once the job has begun. The function that it
   * gives tells the last ones, in the order of their numbers.
   */
  async watchItems() {
    const seen = await this.page.evaluateHandle(() => {
      const seen = {
        tiles: [...document.querySelectorAll('[data-testid=item]')],
      };
      seen.watch = new MutationObserver(() => {
        const tiles = [...document.querySelectorAll('[data-testid=item]')];
        if (tiles.length >= seen.tiles.length) seen.tiles = tiles;
      });
      seen.watch.observe(document.body, { childList: true, subtree: true });
      return seen;
    });
    return () =>
      seen.evaluate(({ tiles, watch }) => {
        watch.disconnect();
        return tiles
          .map((tile) => {
            const picture = tile.querySelector('[data-testid=picture]');
            return {
              place: parseInt(picture.textContent.replace(/\D/g, ''), 10),
              name: picture
                .getAttribute('aria-label')
                .replace(/^Edit \d+: /, ''),
              hadGps: tile.textContent.includes('Location'),
            };
          })
          .sort((a, b) => a.place - b.place);
      });
  }

  async items() {
    return (await this.watchItems())();
  }

  async drag(from: number, to: number) {
    const centre = async (index) => {
      const box = await this.tiles.nth(index).boundingBox();
      return [box.x + box.width / 2, box.y + box.width / 2];
    };
    const { mouse } = this.page;
    const dragged = await this.tiles.nth(from).elementHandle();
    const picture = await dragged.$('[data-testid=picture]');
    // The grid ignores a hold until it has placed its cells, just after it appears.
    await this.page.waitForFunction(
      (tile) =>
        getComputedStyle(tile.parentElement.parentElement).position ===
        'absolute',
      dragged,
    );
    await dragged.hover();
    const [start, end] = [await centre(from), await centre(to)];
    await mouse.move(...start);
    await mouse.down();
    await this.page.waitForTimeout(700);
    await mouse.move(...end, { steps: 20 });
    await this.page.waitForTimeout(400);
    await mouse.up();
    await this.page.waitForTimeout(1000);
    const label = await picture.getAttribute('aria-label');
    if (!label.startsWith(`Edit ${to + 1}:`)) {
      throw new Error(`Tile ${from + 1} does not move to place ${to + 1}.`);
    }
  }

  async choose(action: string) {
    if (await this.button(`Action: ${action}`).isVisible()) return;
    await this.button(/^Action: /).click();
    await this.pill(new RegExp(`^${action} `)).click();
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}
