import { Screen } from './screen';

export class Selection extends Screen {
  readonly tiles = this.page.getByTestId('item');

  /** Presses a button that opens the picker, and waits for the files to be read. */
  async pickWith(button: string, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (await chooser).setFiles(files);
    await this.settled();
  }

  async settled() {
    await this.button('Add more').waitFor();
    await this.page.waitForFunction(
      () => !document.querySelector('[aria-label="Reading photos"]'),
    );
  }

  addMore(files) {
    return this.pickWith('Add more', files);
  }

  /** In the order of their numbers, which is not always the page's. */
  async items() {
    const tiles = await this.tiles.evaluateAll((all) =>
      all.map((tile) => {
        const picture = tile.querySelector('[role=img]');
        return {
          place: parseInt(picture.textContent.replace(/\D/g, ''), 10),
          name: picture.getAttribute('aria-label'),
          hadGps: tile.textContent.includes('Location'),
        };
      }),
    );
    return tiles.sort((a, b) => a.place - b.place);
  }

  async drag(from: number, to: number) {
    const centre = async (index) => {
      const box = await this.tiles.nth(index).boundingBox();
      return [box.x + box.width / 2, box.y + box.width / 2];
    };
    const { mouse } = this.page;
    await this.tiles.nth(from).hover();
    const [start, end] = [await centre(from), await centre(to)];
    await mouse.move(...start);
    await mouse.down();
    await this.page.waitForTimeout(700);
    await mouse.move(...end, { steps: 20 });
    await this.page.waitForTimeout(400);
    await mouse.up();
    await this.page.waitForTimeout(500);
  }

  async choose(action: string) {
    if (await this.button(`Action: ${action}`).isVisible()) return;
    await this.button(/^Action: /).click();
    await this.pill(new RegExp(`^${action} `)).click();
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}
