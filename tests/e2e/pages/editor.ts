import { CoverBoard } from './coverBoard';
import { Screen } from './screen';

type Crop = [x: number, y: number, width: number, height: number];

/** Near enough, in fractions of the picture. */
const tolerance = 0.0005;

const turned = ([x, y, width, height]: Crop, degrees: number): Crop =>
  degrees === 0
    ? [x, y, width, height]
    : turned([1 - y - height, x, height, width], degrees - 90);

export class Editor extends Screen {
  readonly picture = this.page.getByRole('slider', {
    name: 'Picture in the frame',
  });

  /**
   * Edits the picture that is open, and presses Done. `crop` is in fractions of
   * the upright picture, straightened if that is asked for, before it is rotated.
   * `cover` is in fractions of the upright source, and is drawn first.
   */
  async apply({
    cover = [],
    crop = null,
    rotation = 0,
    straighten = false,
  } = {}) {
    await this.picture.waitFor();
    if (cover.length > 0) {
      const board = new CoverBoard(this.page);
      await this.button('Cover').click();
      for (const box of cover) await board.add(box);
      if (straighten || rotation || crop) await this.button('Crop').click();
    }
    if (straighten) {
      await this.button('Straighten').click();
      await this.button('Apply').click();
    }
    for (let degrees = 0; degrees < rotation; degrees += 90) {
      await this.picture.waitFor();
      await this.button('Rotate 90°').click();
    }
    if (crop) await this.cropTo(turned(crop, rotation));
    await this.done();
  }

  async done() {
    await this.button('Done').click();
    await this.button(/^(Straighten|Add box)$/).waitFor({ state: 'hidden' });
  }

  /** The picture's and the crop's boxes on the screen, once they are at rest. */
  async boxes() {
    await this.page
      .locator('[data-testid=crop-step][aria-busy=false]')
      .waitFor();
    return this.page.evaluate(async () => {
      const [stage, image, crop] = ['crop-stage', 'crop-picture', 'crop'].map(
        (id) => document.querySelector(`[data-testid=${id}]`),
      );
      let [last, stillFor] = ['', 0];
      while (stillFor < 4) {
        await new Promise(requestAnimationFrame);
        const { left, top } = stage.getBoundingClientRect();
        const { x, y, width, height } = crop.getBBox();
        const now = JSON.stringify([
          image.getBoundingClientRect(),
          { x: left + x, y: top + y, width, height },
        ]);
        stillFor = now === last ? stillFor + 1 : 0;
        last = now;
      }
      const [picture, frame] = JSON.parse(last);
      return { picture, frame };
    });
  }

  /** In fractions of the picture as it is turned on the screen. */
  async crop(): Promise<Crop> {
    const { picture, frame } = await this.boxes();
    return [
      (frame.x - picture.x) / picture.width,
      (frame.y - picture.y) / picture.height,
      frame.width / picture.width,
      frame.height / picture.height,
    ];
  }

  /** A frame of fixed shape is set to the largest centred part of the crop. */
  async cropTo(crop: Crop) {
    const [x, y, width, height] = crop;
    await this.boxes();
    if (await this.button('Top left corner').isVisible()) {
      await this.zoom(1 / 100);
      await this.bring(true, x + width, y + height, 1);
      await this.bring(true, x, y, 0);
      return;
    }
    const [, , shownWidth, shownHeight] = await this.crop();
    await this.zoom(Math.max(shownWidth / width, shownHeight / height));
    await this.bring(false, x + width / 2, y + height / 2, 0.5);
  }

  async zoom(factor: number) {
    await this.picture.hover({ position: { x: 1, y: 1 } });
    await this.page.mouse.wheel(0, -400 * Math.log2(factor));
  }

  /**
   * Drags a corner, or else the picture, until the point that lies `share` of
   * the way along the crop's diagonal is at x and y.
   */
  private async bring(corner: boolean, x, y, share: number) {
    const { mouse } = this.page;
    for (let tries = 0; tries < 6; tries++) {
      const { picture, frame } = await this.boxes();
      const from = [
        frame.x + share * frame.width,
        frame.y + share * frame.height,
      ];
      const dx = picture.x + x * picture.width - from[0];
      const dy = picture.y + y * picture.height - from[1];
      if (Math.hypot(dx / picture.width, dy / picture.height) < tolerance)
        return;
      // The picture's drag is measured from where it is recognised.
      const [sign, slop] = corner ? [1, 0] : [-1, 2];
      await mouse.move(from[0] - slop, from[1]);
      await mouse.down();
      await mouse.move(from[0], from[1]);
      await mouse.move(from[0] + sign * dx, from[1] + sign * dy, { steps: 2 });
      await mouse.up();
    }
    throw new Error(`The crop does not reach ${x}, ${y} in the picture.`);
  }
}
