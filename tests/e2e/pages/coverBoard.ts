import { Screen } from './screen';

type Box = [x: number, y: number, width: number, height: number];

/** The editor's Cover step. Boxes are in fractions of the picture as it is turned. */
export class CoverBoard extends Screen {
  readonly picture = this.page.getByRole('slider', {
    name: 'Picture to cover',
  });

  /** Where the picture and the boxes stand on the screen. */
  async places() {
    await this.picture.waitFor();
    return this.page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++)
        await new Promise(requestAnimationFrame);
      const [stage, picture] = ['cover-stage', 'cover-picture'].map((id) =>
        document
          .querySelector(`[data-testid=${id}]`)
          .getBoundingClientRect()
          .toJSON(),
      );
      const drawn = document.querySelectorAll('[data-testid=cover-box]');
      const boxes = [...drawn].map((box) => {
        const { x, y, width, height } = box.getBBox();
        return { x: stage.x + x, y: stage.y + y, width, height };
      });
      return { stage, picture, boxes };
    });
  }

  async boxes(): Promise<Box[]> {
    const { picture, boxes } = await this.places();
    return boxes.map(({ x, y, width, height }) => [
      (x - picture.x) / picture.width,
      (y - picture.y) / picture.height,
      width / picture.width,
      height / picture.height,
    ]);
  }

  async drag([fromX, fromY], [toX, toY]) {
    const { mouse } = this.page;
    await mouse.move(fromX, fromY);
    await mouse.down();
    // A drag counts only once it has gone a few points.
    await mouse.move(fromX + 6, fromY + 6);
    await mouse.move(toX, toY, { steps: 2 });
    await mouse.up();
  }

  /** Zooms and scrolls until a part fills most of the stage, and gives its corners there. */
  async bringIntoView([x, y, width, height]: Box) {
    const { mouse, keyboard } = this.page;
    const { stage, ...first } = await this.places();
    let { picture } = first;
    const middle = [stage.x + stage.width / 2, stage.y + stage.height / 2];
    const factor =
      0.7 *
      Math.min(
        stage.width / (width * picture.width),
        stage.height / (height * picture.height),
      );
    await mouse.move(middle[0], middle[1]);
    await keyboard.down('Control');
    await mouse.wheel(0, (-400 / 6) * Math.log2(factor));
    await keyboard.up('Control');
    const at = (across, down) => [
      picture.x + (x + across * width) * picture.width,
      picture.y + (y + down * height) * picture.height,
    ];
    ({ picture } = await this.places());
    const [centreX, centreY] = at(0.5, 0.5);
    await mouse.wheel(centreX - middle[0], centreY - middle[1]);
    ({ picture } = await this.places());
    return { start: at(0, 0), centre: at(0.5, 0.5), end: at(1, 1) };
  }

  /** Adds a box and fits it by its handles, which also works where boxes overlap. */
  async add(box: Box) {
    const wanted = await this.bringIntoView(box);
    await this.button('Add box').click();
    const moves = [
      [0.5, wanted.centre],
      [0, wanted.start],
      [1, wanted.end],
    ];
    for (const [share, to] of moves) {
      const { x, y, width, height } = (await this.places()).boxes.at(-1);
      // A handle is taken from outside, clear of the other one.
      const out = 30 * (share - 0.5);
      await this.drag(
        [x + share * width + out, y + share * height + out],
        [to[0] + out, to[1] + out],
      );
    }
  }
}
