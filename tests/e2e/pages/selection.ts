import { Screen } from './screen';

/** Milliseconds, ample for this many pictures on a busy machine. */
const patience = (count: number) => 60_000 + 10_000 * count;

export class Selection extends Screen {
  readonly tiles = this.page.getByTestId('item');

  /**
   * Presses a button that opens the picker. Gives the milliseconds, by the page's
   * clock, from handing over the files until all are read. With `early`, that is
   * until Continue can be pressed.
   */
  async pickWith(button: string, files, { early = false } = {}) {
    const clock = await this.handOver(button, files);
    const reading = this.page.waitForFunction(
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
      { timeout: patience(files.length) },
    );
    const read = await reading.catch(async (cause) => {
      const alerts = await this.page.getByRole('alert').allTextContents();
      const message = ['The picked files did not reach Selection.', ...alerts];
      throw new Error(message.join(' '), { cause });
    });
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

  async edit(index: number) {
    const place = this.page.getByText(String(index + 1), { exact: true });
    const tile = this.tiles.filter({ has: place });
    if ((await tile.textContent()).includes('Unreadable')) {
      throw new Error(`File ${index + 1} was refused, so it cannot be edited.`);
    }
    await this.tap(tile.getByTestId('picture'));
  }

  /** Waits until it has ended. With nothing left to straighten, it does nothing. */
  async straightenAll() {
    await this.settled();
    const button = this.button('Straighten all');
    if (await button.isDisabled()) return;
    await button.click();
    await this.text(/^(Straightened \d|No page edges found)/).waitFor({
      timeout: patience(await this.tiles.count()),
    });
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
              refused: tile.textContent.includes('Unreadable'),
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
    const displaced = await this.tiles.nth(to).elementHandle();
    // The grid ignores a hold until it has placed its cells, just after it appears.
    await this.page.waitForFunction(
      (tile) =>
        getComputedStyle(tile.parentElement.parentElement).position ===
        'absolute',
      dragged,
    );
    await dragged.hover();
    const [start, end] = [await centre(from), await centre(to)];
    const [held, target] = await Promise.all(
      [dragged, displaced].map((tile) => tile.boundingBox()),
    );
    const until = (state, values) =>
      this.page.waitForFunction(state, values).catch((cause) => {
        const message = `Tile ${from + 1} does not move to place ${to + 1}.`;
        throw new Error(message, { cause });
      });
    await mouse.move(...start);
    await mouse.down();
    // A lifted tile grows, and the one under it makes way.
    await until(
      ([tile, { width }]) => tile.getBoundingClientRect().width > width + 2,
      [dragged, held],
    );
    await mouse.move(...end, { steps: 20 });
    await until(
      ([tile, was]) => {
        const { x, y } = tile.getBoundingClientRect();
        return Math.hypot(x - was.x, y - was.y) > was.width / 2;
      },
      [displaced, target],
    );
    await mouse.up();
    await until(
      ([picture, label]) => picture.ariaLabel.startsWith(label),
      [picture, `Edit ${to + 1}:`],
    );
    await dragged.waitForElementState('stable');
  }

  async choose(action: string) {
    if (await this.button(`Action: ${action}`).isVisible()) return;
    await this.button(/^Action: /).click();
    await this.pill(new RegExp(`^${action} `)).click();
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}
