import { Results } from './results';
import { Screen } from './screen';
import { Selection } from './selection';
import { Settings } from './settings';
import { TextResult } from './text';

const longestJobMs = 600_000;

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

  pick(files, tile = 'Compress', options = {}) {
    return this.selection.pickWith(tile, files, options);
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
    const refused = '[data-testid=field-error], [data-testid=refusal]';
    const shown = '[data-testid=result-0], [data-testid=pages]';
    const clock = await this.page.evaluateHandle(() => {
      const times = {};
      addEventListener(
        'pointerup',
        () => (times.pressed ??= performance.now()),
        true,
      );
      return times;
    });
    const outcome = this.page.waitForFunction(
      ([times, refused, shown]) => {
        const refusal = document.querySelector(refused)?.textContent;
        if (!times.pressed || !(refusal || document.querySelector(shown))) {
          return null;
        }
        return { refusal, ms: Math.round(performance.now() - times.pressed) };
      },
      [clock, refused, shown],
      { timeout: longestJobMs },
    );
    const ended = outcome.catch((cause) => {
      throw new Error(`No results came after ${button} was pressed.`, {
        cause,
      });
    });
    const [seen] = await Promise.all([ended, this.button(button).click()]);
    const { ms, refusal } = await seen.jsonValue();
    if (refusal) throw new Error(refusal);
    return ms;
  }
}
