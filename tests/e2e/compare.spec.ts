import { deskScene } from '../support/pageScenes';
import { colourAt, lookDifference } from '../support/photos';
import { rulerPicture } from '../support/rulerPicture';
import { onDisk, photosOnDisk, run, storedRecords } from './files';
import { expect, test } from './fixtures';

const openCompare = async (app) => {
  await app.tap(app.results.row(0).getByRole('button').first());
};

const look = async (app, name) => {
  await app.pill(new RegExp(`^${name}`)).click();
  await app.page.getByRole('img', { name }).evaluate((image) => image.decode());
  return app.page.getByTestId(name).screenshot();
};

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1200, height: 800 },
]) {
  test(`a double tap zooms on the tapped spot, ${viewport.width} wide`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await run(app, 'compress', await photosOnDisk(1));
    await openCompare(app);
    const picture = page.getByTestId('After');
    await page.getByRole('img', { name: 'After' }).waitFor();
    const spot = async () => {
      const { x, y, width, height } = await picture.boundingBox();
      return { x: x + width * 0.7, y: y + height * 0.3, width };
    };
    const { x, y, width } = await spot();
    await page.mouse.dblclick(x, y, { delay: 30 });
    await expect.poll(spot).toEqual({
      x: expect.closeTo(x, -1),
      y: expect.closeTo(y, -1),
      width: expect.closeTo(4 * width, 0),
    });
  });
}

test('Compare lines up a straightened page with its source', async ({
  app,
}) => {
  const file = onDisk('desk.jpg', (await deskScene(3)).jpeg);
  await run(
    app,
    'compress',
    [file],
    { quality: 95 },
    { edits: [{ straighten: true }] },
  );
  const [{ items }] = await storedRecords(app.page);
  expect(items[0].edit.corners).not.toBeNull();
  await openCompare(app);
  expect(
    await lookDifference(await look(app, 'Before'), await look(app, 'After')),
  ).toBeLessThan(2);
});

test('Before does not show what a cover hides', async ({ app }) => {
  const file = onDisk('ruler.jpg', await rulerPicture());
  await run(
    app,
    'compress',
    [file],
    {},
    { edits: [{ cover: [[0, 0, 0.5, 0.5]] }] },
  );
  await expect(app.results.row(0)).toContainText('1 part covered');
  await openCompare(app);
  const before = await look(app, 'Before');
  expect(
    Math.max(...(await colourAt(before, 150, 100)).slice(0, 3)),
  ).toBeLessThan(8);
  expect(
    Math.max(...(await colourAt(before, 300, 200)).slice(0, 3)),
  ).toBeGreaterThan(100);
});
