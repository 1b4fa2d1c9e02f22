// Redraws docs/images/ from the browser build.
import sharp from 'sharp';
import { openApp } from '../tests/e2e/browser';
import type { App } from '../tests/e2e/pages/app';
import { Editor } from '../tests/e2e/pages/editor';
import { drawPortrait, drawScenes } from './drawnPictures';

type Tour = (app: App, shoot: () => Promise<void>) => Promise<void>;

const viewport = { width: 390, height: 760 };
const gap = 16;

const coreJob: Tour = async (app, shoot) => {
  await shoot();
  await app.setUp(await drawScenes());
  await app.pill('100 KB').click();
  await shoot();
  await app.process();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await shoot();
  await app.button('Details of sunset_small.jpg').click();
  await shoot();
};

const formPhoto: Tour = async (app, shoot) => {
  await app.setUp([await drawPortrait()]);
  await app.settings.choosePreset('formPhoto');
  await shoot();
  await app.settings.edit();
  await shoot();
  await new Editor(app.page).done();
  await app.process();
  await shoot();
};

const drawStrip = async (name: string, tour: Tour): Promise<void> => {
  const { app, close } = await openApp({ viewport });
  const shots: Buffer[] = [];
  await tour(app, async () => {
    // Sheets slide, and pictures are drawn, with no state to wait for.
    await app.page.waitForTimeout(1500);
    shots.push(await app.page.screenshot());
  }).finally(close);

  const width = shots.length * (viewport.width + gap) + gap;
  const height = viewport.height + 2 * gap;
  await sharp({ create: { width, height, channels: 3, background: '#1C4B4F' } })
    .composite(
      shots.map((input, index) => ({
        input,
        top: gap,
        left: gap + index * (viewport.width + gap),
      })),
    )
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
};

void drawStrip('screens', coreJob).then(() => drawStrip('forms', formPhoto));
