import axe from 'axe-core';
import { transparentPng } from '../support/photos';
import { taggedImage } from '../support/taggedImages';
import { onDisk } from './files';
import { expect, test } from './fixtures';

const faultsOn = async (page) => {
  // Sheets slide in, and contrast is judged where they come to rest.
  for (const sheet of await page.getByRole('dialog').all()) {
    await sheet.getByRole('button', { name: 'Close' }).click({ trial: true });
  }
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    const small = [
      ...document.querySelectorAll(
        'button, [role=radio], [tabindex][role=switch]',
      ),
    ]
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          offsetWidth && Math.min(offsetWidth, offsetHeight) < 44,
      )
      .map(({ outerHTML }) => `small: ${outerHTML}`);
    const wide = document.documentElement.scrollWidth > innerWidth;
    return [...serious, ...small, ...(wide ? ['scrolls sideways'] : [])];
  });
};

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } });

    test('no screen has a serious access fault or a small target', async ({
      app,
      page,
    }) => {
      const steps = [
        async () =>
          app.pick([
            onDisk('a.jpg', await taggedImage('jpeg')),
            onDisk('logo.png', await transparentPng()),
            onDisk('empty.jpg', ''),
          ]),
        () => app.button(/^Action/).click(),
        () =>
          app
            .pill(/^Compress /)
            .click()
            .then(() =>
              page.getByRole('dialog').waitFor({ state: 'detached' }),
            ),
        () => app.button('Continue').click(),
        () =>
          app.settings.fill({ mode: 'target', output: 'zip', format: 'jpeg' }),
        () => app.settings.choosePreset('signature'),
        ...['resize', 'format', 'output', 'privacy'].map(
          (row) => () => app.settings.openSheet(row),
        ),
        () => app.settings.closeSheet(),
        () => app.button('More presets').click(),
        () => app.settings.closeSheet(),
        () => app.settings.choosePreset('email'),
        () => app.process(),
        () => app.button(/^Details of a/).click(),
        () => app.settings.closeSheet(),
        () => app.results.row(0).getByRole('button').first().click(),
        () => app.button('Back').click(),
        () =>
          app
            .button('Extract text')
            .click()
            .then(() => app.textResult.pages()),
        () => app.home(),
        () => app.button('App settings').click(),
        () => app.button('Clear job history').click(),
      ];
      expect(await faultsOn(page)).toEqual([]);
      for (const step of steps) {
        await step();
        expect.soft(await faultsOn(page), String(step)).toEqual([]);
      }
    });
  });
}

test('a wide window shows one centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.button('Compress').waitFor();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    x: 420,
    width: 560,
  });
});
