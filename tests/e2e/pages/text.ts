import { Screen } from './screen';

export class TextResult extends Screen {
  async pages() {
    const pages = this.page.getByTestId('pages');
    await pages.waitFor();
    await this.page.waitForFunction(
      (all) => !all.textContent.includes('Reading…'),
      await pages.elementHandle(),
    );
    return pages.getByTestId(/^page-/).evaluateAll((all) =>
      all.map((page) => {
        const error = page.querySelector('[data-testid=reason]')?.textContent;
        const text = page.querySelector('[data-testid=text]')?.textContent;
        return { error: error ?? null, text: error ? null : (text ?? '') };
      }),
    );
  }
}
