import { Screen } from './screen';

const cornerNames = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

export class Scanner extends Screen {
  readonly picture = this.page.getByRole('img', { name: 'Captured page' });

  handle(corner: string) {
    return this.button(`${corner} corner`);
  }

  async capture() {
    await this.button('Capture').click();
    await this.picture.waitFor();
  }

  /** Where the handles stand, as fractions of the picture on the screen. */
  async corners() {
    const centres = [];
    for (const name of cornerNames) {
      // A trial press waits until the handle has come to rest.
      await this.handle(name).click({ trial: true });
      const { x, y, width, height } = await this.handle(name).boundingBox();
      centres.push([x + width / 2, y + height / 2]);
    }
    const box = await this.picture.boundingBox();
    return centres.map(([x, y]) =>
      [(x - box.x) / box.width, (y - box.y) / box.height].map((share) =>
        Math.abs(Number(share.toFixed(4))),
      ),
    );
  }

  async drag(corner: string, [x, y]) {
    await this.handle(corner).hover();
    const box = await this.picture.boundingBox();
    const { mouse } = this.page;
    await mouse.down();
    await mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: 40,
    });
    await mouse.up();
  }

  /** Keeps what the camera shows with the corners found, and gives them. */
  async scanPage() {
    await this.capture();
    const corners = await this.corners();
    await this.button('Keep').click();
    return corners;
  }

  done() {
    return this.button(/^Done \(\d+\)$/).click();
  }
}
