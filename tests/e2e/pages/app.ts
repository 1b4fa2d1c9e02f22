import { Results } from './results';
import { Screen } from './screen';
import { Selection } from './selection';
import { Settings } from './settings';
import { TextResult } from './text';

export class App extends Screen {
  readonly selection = new Selection(this.page);
  readonly settings = new Settings(this.page);
  readonly results = new Results(this.page);
  readonly textResult = new TextResult(this.page);
  readonly jobs = this.page.getByTestId('job');

  async open() {
    await this.page.goto('/');
    await this.button('Compress').waitFor();
  }

  async home() {
    while (!(await this.button('App settings').isVisible())) {
      await this.button('Back').click();
    }
  }

  pick(files, tile = 'Compress') {
    return this.selection.pickWith(tile, files);
  }

  /** From Home to the job's settings, filled in. */
  async setUp(files, settings = {}, tile = 'Compress') {
    await this.pick(files, tile);
    await this.button('Continue').click();
    await this.settings.fill(settings);
  }

  /**
   * Gives the milliseconds from the press to the frame that shows the results, by
   * the page's own clock. Throws what the form says if it refuses.
   */
  async process(button = 'Process') {
    const watching = await this.page.evaluateHandle(() => ({
      outcome: new Promise((resolve) => {
        let pressed;
        addEventListener(
          'pointerup',
          () => (pressed ??= performance.now()),
          true,
        );
        const look = () => {
          const refusal = document.querySelector(
            '[data-testid=field-error], [data-testid=refusal]',
          );
          if (pressed && refusal) resolve({ refusal: refusal.textContent });
          else if (
            document.querySelector(
              '[data-testid=result-0], [data-testid=pages]',
            )
          ) {
            resolve({ ms: Math.round(performance.now() - pressed) });
          } else requestAnimationFrame(look);
        };
        look();
      }),
    }));
    await this.button(button).click();
    const { ms, refusal } = await watching.evaluate(({ outcome }) => outcome);
    if (refusal) throw new Error(refusal);
    return ms;
  }
}
