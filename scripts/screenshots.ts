// Redraws docs/images/screens.png from the browser build, on pictures drawn here.
import sharp from 'sharp';
import { openApp } from '../tests/e2e/browser';
import { onDisk } from '../tests/e2e/files';
import { photoLike } from '../tests/support/photos';
import { invented, withTags } from '../tests/support/taggedImages';

const scenes = {
  'sunset.jpg': ['#f6b26b', '#c2456a', '#3b2450'],
  'lake.jpg': ['#d9f0fb', '#4f9fd0', '#174a5c'],
  'hills.jpg': ['#fdf3cf', '#8fbf5a', '#24502c'],
};

const ridge = (top: number, phase: number): string =>
  Array.from({ length: 41 }, (_, step) => {
    const wave = Math.sin(step / 4 + phase) * 3 + Math.sin(step / 1.7 + phase);
    return `${step},${top + wave}`;
  }).join(' ');

const drawScene = async (
  [name, colours]: [string, string[]],
  seed: number,
): Promise<string> => {
  const [sky, far, near] = colours;
  const svg = `<svg width="4000" height="3000" viewBox="0 0 40 30">
    <rect width="40" height="30" fill="${sky}"/>
    <circle cx="${14 + 6 * seed}" cy="8" r="3.5" fill="#fff"/>
    <polygon fill="${far}" points="0,30 ${ridge(15, seed * 2)} 40,30"/>
    <polygon fill="${near}" points="0,30 ${ridge(23, seed * 3 + 2)} 40,30"/></svg>`;
  const grain = await photoLike({
    width: 4000,
    height: 3000,
    seed,
    grain: 0.6,
  });
  const input = await grain.greyscale().png({ compressionLevel: 0 }).toBuffer();
  const jpeg = await sharp(Buffer.from(svg))
    .composite([{ input, blend: 'soft-light' }])
    .jpeg({ quality: 95 })
    .toBuffer();
  const tags = [
    `-GPSLatitude=${-invented.latitude}`,
    `-GPSLongitude=${invented.longitude}`,
    `-Model=${invented.make} ${invented.model}`,
    `-DateTimeOriginal=${invented.date}`,
  ];
  return onDisk(name, withTags(jpeg, ...tags));
};

const viewport = { width: 390, height: 760 };
const gap = 16;

const main = async (): Promise<void> => {
  const files = await Promise.all(Object.entries(scenes).map(drawScene));
  const { app, close } = await openApp({ viewport });
  const shots: Buffer[] = [];
  const shoot = async (): Promise<void> => {
    await app.page.waitForTimeout(800);
    shots.push(await app.page.screenshot());
  };
  await shoot();
  await app.setUp(files, { mode: 'target' });
  await app.pill('100 KB').click();
  await shoot();
  await app.process();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await shoot();
  await app.button('Details of sunset_small.jpg').click();
  await shoot();
  await close();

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
    .png({ compressionLevel: 9 })
    .toFile('docs/images/screens.png');
};

void main();
